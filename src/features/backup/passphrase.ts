import type { FieldErrors } from '../../base/fields';

/** In code points, after normalization. */
export const MIN_PASSPHRASE_LENGTH = 12;

export interface PassphraseDraft {
  passphrase: string;
  confirmation: string;
}

/** Removes differences that keyboards introduce: Unicode forms, smart quotes and outer whitespace. */
export const normalizePassphrase = (input: string): string =>
  input.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').trim();

const isTooShort = (input: string) =>
  Array.from(normalizePassphrase(input)).length < MIN_PASSPHRASE_LENGTH;

export function checkPassphrase(draft: PassphraseDraft): FieldErrors<PassphraseDraft> {
  if (isTooShort(draft.passphrase))
    return { passphrase: `Use at least ${MIN_PASSPHRASE_LENGTH} characters.` };
  if (normalizePassphrase(draft.passphrase) !== normalizePassphrase(draft.confirmation))
    return { confirmation: 'The two passphrases do not match.' };
  return {};
}

/**
 * The minimum log10 guess count for scores 1, 2 and 3. A backup is exposed to an offline attack, so
 * these are far above zxcvbn's own thresholds.
 */
const SCORE_THRESHOLDS = [10, 14, 17];

/** The log10 size of the dictionary that an attacker needs for one word. */
const WORD_GUESSES_LOG10 = 4;

/** zxcvbn overrates a plain sequence of words, so this returns an upper bound on its log10 guesses. */
function getWordSequenceBound(passphrase: string): number {
  const tokens = passphrase.split(/[\s.,_-]+/).filter(Boolean);
  const isWord = (token: string) => /^[\p{Lu}\p{Ll}]{1,12}$/u.test(token);
  return tokens.length > 1 && tokens.every(isWord) ? tokens.length * WORD_GUESSES_LOG10 : Infinity;
}

/** Lazily loads the dictionaries, and resolves to a function that scores a passphrase from 0 to 3. */
export async function loadStrengthEstimator(): Promise<(passphrase: string) => number> {
  const [{ ZxcvbnFactory }, { adjacencyGraphs, dictionary }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  // These bound the cost per keystroke on Hermes, which has no JIT.
  const limits = { maxLength: 48, l33tMaxSubstitutions: 8 };
  const estimator = new ZxcvbnFactory({ graphs: adjacencyGraphs, dictionary, ...limits });
  return (passphrase) => {
    if (isTooShort(passphrase)) return 0;
    const text = normalizePassphrase(passphrase);
    const guessesLog10 = Math.min(estimator.check(text).guessesLog10, getWordSequenceBound(text));
    return SCORE_THRESHOLDS.filter((threshold) => guessesLog10 >= threshold).length;
  };
}
