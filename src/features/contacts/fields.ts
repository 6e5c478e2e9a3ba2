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

const getSortIndex = ({ type }: ContactField) =>
  ORDER.includes(type) ? ORDER.indexOf(type) : ORDER.length;

/** A copy of `fields` in display order. Fields of one type keep their relative order. */
export const sortFields = <Field extends ContactField>(fields: Field[]): Field[] =>
  [...fields].sort((a, b) => getSortIndex(a) - getSortIndex(b));

export const isDateType = (type: string): boolean => /^BDAY$|ANNIVERSARY$|^X-ABDATE$/.test(type);

export const reachesThem = ({ type }: ContactField): boolean => type === 'TEL' || type === 'EMAIL';

/** Equal for two fields that say the same, however each is spaced or capitalised. */
export const fieldKey = ({ type, value }: ContactField): string =>
  `${type}:${fold(value).replace(type === 'TEL' ? /[^\p{L}\p{N}]/gu : /[\s,]/g, '')}`;
