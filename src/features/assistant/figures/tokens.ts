import { fold } from '../../../storage/search';
import { WEEKDAYS } from './period-rules';

type Rewrite = [pattern: RegExp, replacement: string];

const CONTRACTIONS: Rewrite[] = [
  [/\b(what|when|how|where|there)'?s\b/g, '$1 is'],
  [/\b(what|how)'?re\b/g, '$1 are'],
  [/\bcan'?t\b|\bcannot\b/g, 'can not'],
  [/n't\b|(?<=\b(?:did|has|have|do|does|is|was))nt\b/g, ' not'],
  [/'ve\b|(?<=\b(?:i|what))ve\b/g, ' have'],
  [/'m\b|(?<=\bi)m\b/g, ' am'],
  [/\b(what|when|how|where|much)'d\b/g, '$1 did'],
  [/'d\b/g, ' would'],
  [/'s\b/g, ''],
];

const NOTATION: Rewrite[] = [
  [/\b([abp])[./]([mp])\b/g, '$1$2'],
  [/[&+]/g, ' and '],
  [/(?:#|\bno\.?|\bnum) of\b|# /g, 'number of '],
  [/(?<=\b(?:mon|tue|wed|thu|fri|sat|sun|\w+day))[-–](?=mon|tue|wed|thu|fri|sat|sun)/g, ' to '],
  [/(?<=\b(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)[a-z]*)-(?=[a-z])/g, ' to '],
  [/(?<=\p{L})[-/](?=\p{L})/gu, ' '],
  [/[–—]|--+/g, '-'],
  [/\b(\d{1,3})d\b/g, '$1 days'],
  [/\b(\d{1,3})(?=(?:day|night|week|wk|month)s?\b)/g, '$1 '],
  [/\b(\d\d?)\.(\d\d)(?= ?[ap]m\b)/g, '$1:$2'],
  [/(?<=\d) (?=[ap]m\b)/g, ''],
  // Only faces and gestures: another emoji could stand for a category.
  [/[\u{1f600}-\u{1f64f}\u{1f44d}\u{1f914}]/gu, ' '],
];

/** Phrases that several topics share, each mapped to the one that the rules know. */
const SYNONYMS: Rewrite[] = [
  [/\b(?:the )?(?:previous|prior|prev)(?= (?:\S+ )?(?:days|week|month|quarter|year))/g, 'last'],
  [/(?<=\w )\bthat (?=(?:i|she|he|is|are|was|were|has|have|needs?) )/g, ''],
  [/\b(?:what|which) (?:is|was) the (?:total )?number of\b/g, 'how many'],
  [/\b(?:on )?how many occasions\b|\bhow frequently\b/g, 'how many times'],
  [
    /\b(?:at present|presently|atm(?=\W*$)|rn|nowadays|at the minute|as it stands|as things stand)\b/g,
    'currently',
  ],
  [
    /\b(did|has|have) (.+) or (?:did|has|have) (?:i|she|he) (?:skip|miss|forg[eo]t)\w*(?: it| them)?\W*$/,
    '$1 $2',
  ],
  [/(?<=\b(?:last|past|next) )few (?=days|nights|weeks|months)/g, 'three '],
  [/\bmy (week|weekend|month)\b(?! ahead)/g, 'this $1'],
  [/\bmy (week|month) ahead\b/g, 'the $1 ahead'],
  [/\b(?:what|which) (?:sort|kind|type)s? of\b/g, 'what'],
  [/\bhow much (?:in total|in all|altogether|overall|total)\b/g, 'how much'],
  [/\bhow many (?:separate|different|individual|total) /g, 'how many '],
  [
    /\b(days|nights) (?:out )?of the (?:last|past) (\d+|seven|ten|thirty)\b(?! \1)/g,
    '$1 in the last $2 days',
  ],
  [/\b(than) (?:i|she|he|it) (?:did|was|had)\b/g, '$1'],
  [/\b(?:over|in|during) the course of\b/g, 'during'],
  [/\bvalentines? day\b/g, '14 february'],
  [/\bchristmas day\b|(?<=since )christmas\b/g, '25 december'],
  [/\bnew years? day\b/g, '1 january'],
  [/\bthe first of\b/g, 'the 1st of'],
  [/\b(?:the )?(week|month|year|weekend) just gone\b/g, 'last $1'],
  [/\b(?<!last )(?:this |the )?(week|month|year) (?:to date|so far)\b/g, 'this $1'],
  [/\b(?:the )?current (week|month|year)\b/g, 'this $1'],
  [/\b(this|last) calendar (week|month|year)\b/g, '$1 $2'],
  [
    /\b(this (week|month|year) (?:than|vs\.?|versus|\w+ (?:to|with)|to|with|and|or) last)\W*$/,
    '$1 $2',
  ],
  [/\ball (week|month|year)\b/g, 'this $1'],
  [
    /\b(?:the whole|all) of (?=this|last|next|jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec|20)/g,
    '',
  ],
  [/\bup to date\b/g, 'keeping up'],
  [/\b(?:a )?couple (?:of )?(?=days|nights|weeks|months|years)/g, 'two '],
  [/\bfrom (.+) (?:onwards?|(?:up )?(?:to|until|till) (?:now|date))\b/g, 'since $1'],
  [/\bbetween now and\b|\bfrom now (?:to|until|till)\b/g, 'until'],
  [
    /\b(?:since|from) (?:the )?(?:start|beginning) of (?:the |this )?(?=week|month|year)/g,
    'since this ',
  ],
  [/\bsince the (week|month|year) (?:began|started)\b/g, 'since this $1'],
  [/\bsince (?:the )?new year\b/g, 'since this year'],
  [/\b(?:by|before|until|till) (?:the )?end of (?:the |this )?(?=week|month|year)/g, 'until this '],
  [/\btonights?\b/g, 'this evening'],
  [/\b(?:the )?night before last\b/g, 'day before yesterday night'],
  [/\b(?<!the )last (?:night|evening)s?\b|\bovernight\b/g, 'yesterday night'],
  [/\bnights ago\b/g, 'days ago night'],
  [
    /\bhow (?:long|many days) (?:has it been |is it |is it been )?since\b/g,
    'when was the last time',
  ],
  [/\bhow (?:long|many days) ago\b/g, 'when'],
  [/\bhow (?:(?:long|many days) (?:is it )?(?:until|till|before)|soon is)\b/g, 'when is'],
];

const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const WEEKDAY_RANGE = `(?<!(?:this|last|next|past|coming) )(${WEEKDAY}) ((?:to|and|until|till|through|-) ${WEEKDAY})`;
const WEEK = '((?:this|last|next) week)';

/** In "Friday to Sunday next week", the week applies to both weekdays. */
const SHARED_WEEK: Rewrite[] = [
  [new RegExp(`\\b${WEEKDAY_RANGE} (?:of )?${WEEK}\\b`, 'g'), '$1 $3 $2 $3'],
  [new RegExp(`\\b${WEEK},? (from |between |on |)${WEEKDAY_RANGE}\\b`, 'g'), '$2$3 $1 $4 $1'],
];

const REWRITES = [...CONTRACTIONS, ...NOTATION, ...SYNONYMS, ...SHARED_WEEK];

/** A date, a time, a word, or a symbol such as `>` or `%`, which changes a question's meaning. */
const TOKEN =
  /\d{4}-\d\d-\d\d|\d+(?:\/\d+)+|\d\d?:\d\d(?:[ap]m)?|[\p{L}\p{M}\p{N}]+|[^\s.,;:?!'"‘“”()\ufffc]/gu;

export function tokenize(text: string): string[] {
  let normalized = fold(text);
  for (const [pattern, replacement] of REWRITES)
    normalized = normalized.replace(pattern, replacement);
  return normalized.match(TOKEN) ?? [];
}
