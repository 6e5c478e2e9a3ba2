export {
  calculateEntropyBits,
  CHARACTER_SETS,
  checkRecipe,
  generatePassword,
  MAX_LENGTH,
  MIN_LENGTH,
  type CharacterSet,
  type Recipe,
} from './generator';
export {
  checkHint,
  findHint,
  hintSearch,
  hintTrash,
  listHints,
  looksLikePassword,
  saveHint,
  stripUrlPrefix,
  type Hint,
  type ListedHint,
} from './hints';
