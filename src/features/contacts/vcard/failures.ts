import { defineFailures } from '../../../base/failure';

export const MAX_FILE_BYTES = 100_000_000;
export const MAX_CARD_COUNT = 100_000;
export const MAX_GROUP_COUNT = 200;
export const MAX_PROPERTIES = 5000;
/** Of all of a card's text together. Pictures do not count. */
export const MAX_CARD_TEXT = 1_000_000;

const SAVE_AS_UTF8 = 'Save the file as UTF-8 and import it again.';

export const vcardFailure = defineFailures({
  fileTooLarge: 'It is larger than 100 MB. Export the contacts in smaller parts.',
  tooManyCards: 'Only its first 100,000 cards were read. Export the contacts in smaller parts.',
  noCards: 'It holds no vCard. Export the contacts as a .vcf file.',
  cutOff: 'The card is cut off before its end.',
  emptyCard: 'The card is empty.',
  cardTooLarge: 'The card has more than 5,000 fields or 1 MB of text.',
  unknownCharset: `The card names a character set that is not known. ${SAVE_AS_UTF8}`,
  garbledName: `The name is not in UTF-8, and the card does not say what it is in. ${SAVE_AS_UTF8}`,
  garbledText: 'Imported, but some characters could not be read and show as �.',
  tooManyGroups: 'Imported without some of its groups, since there are 200 already.',
  photoUnreadable: 'Imported without its photo, which could not be read.',
  mediaLeftOut: 'Imported without a sound, logo or second picture that it held.',
});
