import { defineFailures } from '../../base/failure';

/** Bounds the size of the PDF, which is built in memory. */
export const MAX_PAGE_COUNT = 100;

export const toolFailure = defineFailures({
  unsupportedImage: 'This is not a picture that the phone can read.',
  tooManyPages: `A scan holds up to ${MAX_PAGE_COUNT} pages. Save this one, then start another.`,
  noPages: 'Add a page first.',
  tooLongForQr:
    'This is too long for a QR code. One holds about 2,900 Latin letters, 1,400 Cyrillic or Arabic ones, or 950 Chinese characters.',
});
