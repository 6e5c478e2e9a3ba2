import { legacyHookDecode } from '@exodus/bytes/encoding.js';

/**
 * The text of an imported file, as a browser reads it: a byte-order mark decides and is dropped,
 * and otherwise `charset` does. Bytes that do not fit become U+FFFD. An unknown charset throws.
 */
export const decodeText = (bytes: Uint8Array, charset = 'utf-8'): string =>
  legacyHookDecode(bytes, charset);
