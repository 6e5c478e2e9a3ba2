import { sum, uniq } from 'es-toolkit';
import { requireValid, type FieldErrors } from '../../base/fields';
import type { Cipher } from '../../device/cipher';

export const CHARACTER_SETS = {
  lower: 'abcdefghijklmnopqrstuvwxyz',
  upper: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
  // No quotes, brackets or slashes, which many sites refuse.
  symbols: '!#$%&*+-.=?@^_',
};
export type CharacterSet = keyof typeof CHARACTER_SETS;

export const MIN_LENGTH = 8;
export const MAX_LENGTH = 64;

export interface Recipe {
  length: number;
  sets: CharacterSet[];
}

export function checkRecipe({ length, sets }: Recipe): FieldErrors<Recipe> {
  const errors: FieldErrors<Recipe> = {};
  if (!Number.isInteger(length) || length < MIN_LENGTH || length > MAX_LENGTH)
    errors.length = `Enter a length from ${MIN_LENGTH} to ${MAX_LENGTH}.`;
  if (sets.length === 0) errors.sets = 'Turn on at least one kind of character.';
  return errors;
}

function draw(cipher: Pick<Cipher, 'randomBytes'>, alphabet: string, length: number): string[] {
  // Bytes past the last whole multiple of the alphabet would favour its first characters.
  const fair = 256 - (256 % alphabet.length);
  const bytes: number[] = [];
  while (bytes.length < length)
    bytes.push(...cipher.randomBytes(length).filter((byte) => byte < fair));
  return bytes.slice(0, length).map((byte) => alphabet.charAt(byte % alphabet.length));
}

/**
 * Every password of this length that holds each set is equally likely. One that lacks a set is
 * drawn again, since planting a character from each would favour the small sets.
 */
export function generatePassword(cipher: Pick<Cipher, 'randomBytes'>, recipe: Recipe): string {
  requireValid(checkRecipe(recipe));
  const sets = [...new Set(recipe.sets)].map((name) => CHARACTER_SETS[name]);
  for (;;) {
    const characters = draw(cipher, sets.join(''), recipe.length);
    if (sets.every((set) => characters.some((character) => set.includes(character))))
      return characters.join('');
  }
}

/** The number of strings of `length` characters that contain each set, by inclusion-exclusion. */
function countPasswords(length: number, alphabetSize: number, requiredSetSizes: number[]): number {
  const [setSize, ...otherSizes] = requiredSetSizes;
  if (setSize === undefined) return alphabetSize ** length;
  const countWithoutSet = countPasswords(length, alphabetSize - setSize, otherSizes);
  return countPasswords(length, alphabetSize, otherSizes) - countWithoutSet;
}

/** The entropy of the output of `generatePassword` for a valid recipe. */
export function calculateEntropyBits({ length, sets }: Recipe): number {
  const setSizes = uniq(sets).map((name) => CHARACTER_SETS[name].length);
  return Math.log2(countPasswords(length, sum(setSizes), setSizes));
}
