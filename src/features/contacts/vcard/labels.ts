import { capitalize, uniq } from 'es-toolkit';
import { decodeOctets } from './properties';

/** The words of a label that vCard has a TYPE for. */
const TYPES = new Map([
  ['home', 'HOME'],
  ['work', 'WORK'],
  ['other', 'OTHER'],
  ['main', 'MAIN'],
  ['mobile', 'CELL'],
  ['fax', 'FAX'],
  ['pager', 'PAGER'],
]);

/** Types that every field of their kind has, or that say how it is written. */
const UNSPOKEN =
  /^(?:pref|voice|internet|x-internet|postal|parcel|dom|intl|quoted-printable|base64|[78]bit)$/i;

function wordOf(type: string): string {
  // Android's own label, as in X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=42=6F=61=74).
  const custom = /^X-CUSTOM\((?:.*,)?(.*)\)$/i.exec(type)?.[1];
  if (custom !== undefined) return /^[ -~]*$/.test(custom) ? decodeOctets(custom, true) : custom;
  return type.replace(/^X-/i, '').replace(/^cell$/i, 'mobile');
}

export function labelFrom(types: string[]): string {
  const words = types.map((type) => type.trim()).filter((type) => !UNSPOKEN.test(type));
  return capitalize(uniq(words.map(wordOf)).join(' '));
}

/** Apple wraps its own labels, as in `_$!<HomePage>!$_`. */
export function appleLabel(label: string): string {
  const own = /^_\$!<(.*)>!\$_$/.exec(label)?.[1];
  return own === undefined ? label : capitalize(own.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

/** The types that stand for a label, or null if it has to be written out. */
export function typesFor(label: string): string[] | null {
  const types = label.split(' ').flatMap((word) => TYPES.get(word.toLowerCase()) ?? []);
  return labelFrom(types) === label ? types : null;
}
