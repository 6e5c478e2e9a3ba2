const IRREGULAR_FORMS = new Map([
  ['run', 'ran|jog(?:s|ged|ging)?'],
  ['walk', 'strolls?'],
  ['swim', 'swam|swum'],
  ['drink', 'drank|drunk'],
  ['writ', 'wrote|written'],
  ['eat', 'ate|eaten'],
  ['study', 'studied'],
]);

/** Matches a habit named "Running" as "run", "runs" or "ran". */
export function toVerbPattern(word: string): string {
  const stem = word.replace(/(?<=...)(ing|ion|e|s)$/, '').replace(/(.)\1$/, '$1');
  if (!/^[a-z]{3,}$/.test(stem)) return word;
  return `${stem}${stem.slice(-1)}?(?:ing|ions?|ed|es|e|s)?|${IRREGULAR_FORMS.get(stem) ?? word}`;
}

/** Matches a category named "Gifts" as "gift", and "Transport" as "transportation". */
export const toNounPattern = (word: string) =>
  word.length < 3 ? word : `${word.replace(/(ies|y|s)$/, '')}(?:ies|y|s|ation)?`;
