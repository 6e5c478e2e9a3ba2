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
const SCORE_THRESHOLDS = [10, 14, 18];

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
    const { guessesLog10 } = estimator.check(normalizePassphrase(passphrase));
    return SCORE_THRESHOLDS.filter((threshold) => guessesLog10 >= threshold).length;
  };
}
