export {
  CHARACTER_SETS,
  checkRecipe,
  generatePassword,
  MAX_LENGTH,
  MIN_LENGTH,
  type CharacterSet,
} from './generator';
export {
  checkHint,
  findHint,
  hintSearch,
  hintTrash,
  listHints,
  looksLikePassword,
  saveHint,
  type Hint,
} from './hints';
