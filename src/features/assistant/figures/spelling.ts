/**
 * Spelling correction for tokens that no topic recognizes. It accepts only the usual kinds of typo,
 * because a general edit distance would turn "height" into "weight" and "hostel" into "hotel".
 */

/** No short function words that a misspelling would share with a name, such as "been" and "Ben". */
const VOCABULARY = `
  how much many what when which have last this next since total average latest highest lowest biggest
  today tonight yesterday tomorrow morning afternoon evening night week weeks weekend month months year
  monday tuesday wednesday thursday friday saturday sunday between recent often times
  january february march april august september october november december
  spend spent spending expense expenses expensive purchase purchases payment payments bought money
  category breakdown blood pressure reading readings weigh weight weighed sleep slept mood hours
  take taken taking took miss missed skip skipped forgot dose doses pill pills tablet tablets
  medication medications medicine medicines adherence habit habits streak
  reminder reminders overdue schedule scheduled appointment anything coming upcoming`
  .trim()
  .split(/\s+/);

/** Abbreviations, and misspellings that `isMisspelling` does not cover. */
const SHORT_FORMS = new Map(
  Object.entries({
    what: 'wat wot',
    when: 'wen',
    you: 'u',
    have: 'hav',
    much: 'mutch',
    did: 'dd',
    today: '2day',
    tonight: 'tonite 2nite',
    night: 'nite',
    yesterday: 'yday yest ystrdy',
    tomorrow: 'tmr tmrw tmw tmro tomoz tomoro 2moro 2morrow',
    wednesday: 'wensday wendsday',
    february: 'febuary feburary',
    week: 'weak',
    month: 'mo mth mnt',
    months: 'mths',
    'this week': 'wtd',
    'this month': 'mtd',
    'this year': 'ytd',
    average: 'av ave',
    amount: 'amt',
    total: 'tot',
    weight: 'wt',
    paid: 'payed',
    spent: 'spended',
    appointment: 'appt',
    appointments: 'appts',
    through: 'thru',
    until: 'til',
    vitamin: 'vit',
  }).flatMap(([word, forms]) => forms.split(' ').map((form) => [form, word] as const)),
);

/** Real words that are one typo away from a different word of the vocabulary. */
const DISTINCT_WORDS = new Set(
  'sending meditation meditations mediation remainder tables moths form does'.split(' '),
);

const MIN_LENGTH_FOR_OMISSION = 6;
const MIN_LENGTH_FOR_ANY_EDIT = 9;
const INNER_VOWELS = /(?<=.)[aeiou]/g;

const collapseRepeats = (word: string) => word.replace(/(.)\1+/g, '$1');
const removeLetter = (word: string, index: number) => word.slice(0, index) + word.slice(index + 1);
const swapLetters = (word: string, index: number) =>
  word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);

/** Equal for words that differ only in their choice of vowels, or of "c" and "s". */
const toSoundKey = (word: string) =>
  collapseRepeats(word.replace(/c(?=[ei])/g, 's').replace(/y(?=s$)|(?<=.)[aeiou]/g, '*'));

function isMisspelling(token: string, word: string): boolean {
  const indexes = Array.from(word, (_letter, index) => index);
  if (collapseRepeats(token) === collapseRepeats(word)) return true;
  if (indexes.some((index) => token === swapLetters(word, index))) return true;
  if (!word.startsWith(token.charAt(0))) return false;
  if (token === word.replace(INNER_VOWELS, '')) return true;

  const omittedIndex = indexes.slice(0, -1).find((index) => token === removeLetter(word, index));
  if (word.length < MIN_LENGTH_FOR_OMISSION)
    return omittedIndex !== undefined && 'aeiou'.includes(word.charAt(omittedIndex));
  if (omittedIndex !== undefined || toSoundKey(token) === toSoundKey(word)) return true;

  if (word.length < MIN_LENGTH_FOR_ANY_EDIT) return false;
  return [...indexes, word.length].some(
    (index) =>
      token === removeLetter(word, index) ||
      [word, removeLetter(word, index)].includes(removeLetter(token, index)),
  );
}

/** Returns the one word that `token` misspells, from the vocabulary or the owner's `nameWords`. */
export function correctSpelling(token: string, nameWords: string[]): string | undefined {
  const words = [...new Set([...VOCABULARY, ...nameWords])];
  if (words.includes(token) || DISTINCT_WORDS.has(token)) return undefined;
  if (SHORT_FORMS.has(token) || !/^[a-z]{2,}$/.test(token)) return SHORT_FORMS.get(token);
  const matches = words.filter((word) => isMisspelling(token, word));
  const stems = new Set(matches.map((word) => word.replace(/s$/, '')));
  return stems.size === 1 ? matches[0] : undefined;
}
