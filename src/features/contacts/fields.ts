import { capitalize } from 'es-toolkit';
import type { ContactField } from '../../storage/schema/contacts';
import { fold } from '../../storage/search';

/** In the order in which a card shows them. */
const TYPE_NAMES: Record<string, string> = {
  TEL: 'Phone',
  EMAIL: 'E-mail',
  IMPP: 'Messenger',
  ORG: 'Organisation',
  TITLE: 'Job title',
  ROLE: 'Role',
  ADR: 'Address',
  URL: 'Website',
  NICKNAME: 'Nickname',
  BDAY: 'Birthday',
  'X-ABDATE': 'Date',
  'X-ABRELATEDNAMES': 'Related',
  'X-SOCIALPROFILE': 'Profile',
  'X-MS-IMADDRESS': 'Messenger',
  'X-MS-TEL': 'Other phone',
  GEO: 'Location',
  TZ: 'Time zone',
  LANG: 'Language',
  FBURL: 'Calendar',
  PHOTO: 'Photo link',
  KEY: 'Public key',
};
const ORDER = Object.keys(TYPE_NAMES);

export const typeName = (type: string): string =>
  TYPE_NAMES[type] ?? capitalize(type.replace(/^X-(?:MS-|EVOLUTION-)?/, '').replace(/[-_]/g, ' '));

const rank = ({ type }: ContactField) =>
  ORDER.includes(type) ? ORDER.indexOf(type) : ORDER.length;

export const inCardOrder = (fields: ContactField[]): ContactField[] =>
  [...fields].sort((a, b) => rank(a) - rank(b));

export const isDateType = (type: string): boolean => /^BDAY$|ANNIVERSARY$|^X-ABDATE$/.test(type);

export const reachesThem = ({ type }: ContactField): boolean => type === 'TEL' || type === 'EMAIL';

/** Equal for two fields that say the same, however each is spaced or capitalised. */
export const fieldKey = ({ type, value }: ContactField): string =>
  `${type}:${fold(value).replace(type === 'TEL' ? /[^\p{L}\p{N}]/gu : /[\s,]/g, '')}`;

const KEYPAD = '22233344455566677778889999';

function dialled(number: string): string {
  const keys = fold(number)
    .replace(/^(\+.*)\(0\)/, '$1')
    .replace(/(\d)[\s;,]*(?:ext(?:ension)?|x)[\s.:=]*(?=\d)/, '$1,')
    // Letters that hang on the number are keys, as in 1-800-FLOWERS. Other words are remarks.
    .replace(/\d(?:-?[a-z]+)+/g, (word) =>
      word.replace(/[a-z]/g, (letter) => KEYPAD.charAt(letter.charCodeAt(0) - 97)),
    );
  return keys.replace(/[^\d+*#,;]/g, '').replace(/#/g, '%23');
}

/** What calls or writes to a field. Nothing in the value can add a recipient, a subject or a body. */
export const linkTo = ({ type, value }: ContactField): string =>
  type === 'TEL'
    ? `tel:${dialled(value)}`
    : `mailto:${encodeURIComponent(/<(.+)>/.exec(value)?.[1] ?? value).replace('%40', '@')}`;
