/** The output directory of `npm run assets`, relative to the project root. */
export const LANGUAGE_DATA_DIRECTORY = 'build/languages';
