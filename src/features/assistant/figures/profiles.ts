import type { Profile } from '../../insights';
import { toNamePattern, type Scanner } from './scanner';

const SYNONYM_GROUPS = [
  ['mum', 'mom', 'mam', 'mother', 'mummy', 'mommy', 'mama', 'mammy', 'ma'],
  ['dad', 'father', 'daddy', 'papa', 'pa'],
  ['grandma', 'grandmother'],
  ['grandpa', 'grandfather'],
];

/** The optional `s` is a possessive typed without its apostrophe. */
function toWordPattern(word: string): string {
  const synonyms = SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [word];
  return `(?:${synonyms.join('|')})s?`;
}

/** Money spent "on Mum" is not her expense, and "in May" or "5 May" is not a person named May. */
const NOT_AFTER_PREPOSITION =
  '(?<! (?:(?<!(?:what is|streak|status|latest|numbers|stats|progress) )on|in|since|during|last|\\d+)(?: my)? )';
const FIRST_PERSON = `i|my|mine|${NOT_AFTER_PREPOSITION}me`;
const THIRD_PERSON = `she|he|${NOT_AFTER_PREPOSITION}hers?|his`;
/** The carer in "Did I give Mum her pills?", whose own records are not meant. */
const CARER = `(?:i|we|anyone|anybody|someone)(?= (?:\\S+ ){0,3}(?:${[
  'give|gave|given|giving|(?:check|record|weigh)(?:ed)?|measured?|log|logged',
  '(?:take|took|taken|do|done) .*(?:pressure|bp|weight)|(?<=(?:pressure|bp|reading) .*)took',
].join('|')}) )`;

/**
 * Consumes the words that name whose records are meant, and returns the matching profiles. Words
 * for a second person stay unconsumed. `antecedent` is the profile that "she" or "he" refers to.
 */
export function consumeProfiles(
  scanner: Scanner,
  profiles: Profile[],
  antecedent?: Profile,
): Profile[] {
  const names = scanner.consumeName(
    profiles.map(({ name }) => name),
    (name) => `${NOT_AFTER_PREPOSITION}(?:my )?${toNamePattern(name, toWordPattern)}`,
  );
  let matches = profiles.filter(({ name }) => names.includes(name));
  if (matches.length === 0 && antecedent?.isSelf === false && scanner.contains(THIRD_PERSON))
    matches = [antecedent];
  if (matches.length === 0 && scanner.contains(FIRST_PERSON))
    matches = profiles.filter(({ isSelf }) => isSelf);

  const [profile] = matches;
  if (profile?.isSelf) scanner.consumeAll(FIRST_PERSON);
  else if (profile) scanner.consumeAll(`${THIRD_PERSON}|her(?! $)|their|${CARER}`);
  return matches;
}
