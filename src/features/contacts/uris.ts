import { fold } from '../../storage/search';

export type UriScheme = 'tel' | 'sms' | 'mailto';

/** The keypad digit of each letter from a to z. */
const KEYPAD_DIGITS = '22233344455566677778889999';

const convertLettersToDigits = (text: string) =>
  text.replace(/[a-z]/g, (letter) =>
    KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'a'.charCodeAt(0)),
  );

/** Reduces a formatted phone number to dial characters. An extension follows a pause (","). */
const buildDialString = (phoneNumber: string) =>
  fold(phoneNumber)
    .replace(/^(\+.*)\(0\)/, '$1')
    .replace(/(\d)[\s;,]*(?:ext(?:ension)?|x)[\s.:=]*(?=\d)/, '$1,')
    // A parenthesized remark may contain digits, as in "(after 6pm)".
    .replace(/\([^()]*\)/g, (group) => (/\p{L}/u.test(group) ? '' : group))
    // Letters attached to a digit form a vanity number (1-800-FLOWERS). Other words are dropped.
    .replace(/\d[a-z-]+/g, convertLettersToDigits)
    .replace(/[^\d+*#,;]/g, '')
    .replace(/#/g, '%23');

/** Builds the URI that addresses `recipient`. Its text cannot add a recipient, a subject or a body. */
export function buildContactUri(scheme: UriScheme, recipient: string): string {
  switch (scheme) {
    case 'tel':
      return `tel:${buildDialString(recipient)}`;
    case 'sms':
      // In an sms: URI, "," and ";" separate recipients, so the extension is dropped.
      return `sms:${buildDialString(recipient).replace(/[,;].*/, '')}`;
    case 'mailto': {
      const address = /<(.+)>/.exec(recipient)?.[1] ?? recipient;
      return `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
    }
  }
}
