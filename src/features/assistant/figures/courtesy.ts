const INTERJECTIONS = [
  '(?:hey|hi|hello)(?: there)?|hiya|yo|good (?:morning|afternoon|evening)|assistant',
  'ok|okay|alright|right(?! now)|so|well|oh|u+[hm]+|erm?|hm+|ugh|wait|hang on|also|but|just|about(?= how | my )',
  'sorry|excuse me|out of (?:curiosity|interest)|be honest|honestly',
  '(?:a )?quick(?:ly| question| one| q| check)?|question|one more thing|before i forget',
];

const REQUESTS = [
  '(?:can|could|would|will) you|(?:tell|show|give|get|remind(?! me to )|help) me|gimme',
  '(?:let me|lemme|lets?) (?:know|see|check)|(?:can|could|may) i (?:see|get|have|check|ask|know)',
  'do you (?:happen to )?(?:know|remember)|any (?:idea|clue)|(?:are you|be) able to|mind (?:telling|showing) me',
  'what (?:do|does) (?:my|the) (?:records|log|logs|data|app) (?:say|show) (?:about|for)',
  '(?:i (?:would like|would love|want|need)|need|want) to (?:know|see|check)|(?:i )?wanna (?:know|see)',
  'i (?:would like|want|need)(?= (?:the|a|an|my) )',
  '(?:i )?(?:am |was )?(?:just )?(?:wonder|wondering|wondered|curious|checking)',
  '(?:i )?(?:can|do) not (?:remember|recall|know)|i (?:forget|(?:forgot|have forgotten)(?= (?:how|what|when|if|whether) )|(?:have )?lost track(?: of)?)|(?:i am )?not sure',
  '(?:the|my|her|his) (?:doctor|gp|nurse|pharmacist|accountant) (?:wants|needs|asked|is asking)(?: to know| for)?',
  '(?:run|walk|take|talk) me through(?! tomorrow| today)|(?:fill me in|catch me up) on|any chance of',
  'show|display|(?:pull|bring|look) up|calculate|(?:work|figure|find) out|find|summari[sz]e',
  '(?:double )?check(?! off| in)|confirm(?: that)?|(?:an? |any )?update(?: me)? on|if|whether',
];

const PREFIX = new RegExp(`^(?:(?:${[...INTERJECTIONS, ...REQUESTS, '-'].join('|')}) )+`);

/** "For me" after a request is courtesy, but after these verbs it names the beneficiary. */
const REQUEST_SUFFIX = /(?<=\b(?:can|could|would|will) you .*)(?<!pay|paid|spen[dt]|due) for me$/;

const ANYWHERE = new RegExp(
  ` (?:${[
    'please|pls|plz|thanks|thx|thank you|cheers|lol|by any chance|by the way|btw',
    '(?:so|thus) far|to date|(?:up to|up until|until|till|as of) now',
    'again|exactly|precisely|specifically|roughly|approximately|approx|ballpark|give or take',
    'actually|really|definitely|basically|literally|kindly|maybe|perhaps|anyway|at all|real quick|on earth',
    'if (?:any|anything|possible|you can|you do not mind)|do you think|would you say|for the record',
    'according to (?:my|the) (?:records|log|logs|data|app)',
    '(?<!(?:set|pay|paid|get|got)(?: \\S+)? )back(?= (?:in|on) )',
  ].join('|')})(?= |$)`,
  'g',
);

const QUESTION_TAG =
  / (?:right|eh|huh|or not|or what|yes or no|any idea|i wonder|do you know|remind me|(?:did|has|have|is|was) not (?:she|he|i|it))$/;

/** An answer about one record already gives its amount, its name and its time. */
const SECOND_QUESTION =
  / (?:and|if so) (?:(?:at )?what time|when|how much|which(?: ones?)?|what(?= (?:was|were|is) ))(?: (?:was|were|is|are) (?:it|that|they)(?: for)?)?$/;

/** Removes the words around a question that cannot change its answer. `text` is tokenized. */
export const stripCourtesy = (text: string): string =>
  ` ${text}`
    .replace(ANYWHERE, '')
    .trim()
    .replace(REQUEST_SUFFIX, '')
    .replace(QUESTION_TAG, '')
    .replace(SECOND_QUESTION, '')
    .replace(PREFIX, '');
