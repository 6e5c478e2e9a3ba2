/** Writes vCard 3.0, the version that every phone and mail program reads. */
import { toUtf8 } from '../../../base/bytes';
import type { ContactField } from '../../../storage/schema/contacts';
import { typesFor } from './labels';
import type { Card } from './read';

const MAX_LINE_BYTES = 74;
/** Values that are not text in vCard's sense, and whose commas and semicolons are their own. */
const VERBATIM = /^(?:TEL|URL|FBURL|IMPP|GEO|GENDER|PHOTO)$/;

const escapeLines = (text: string) => text.replace(/\\/g, '\\\\').replace(/\r\n?|\n/g, '\\n');
const escapeText = (text: string) => escapeLines(text).replace(/[,;]/g, '\\$&');

function foldLine(line: string): string {
  const pieces: string[] = [];
  for (let start = 0; start < line.length;) {
    let piece = line.slice(start, start + MAX_LINE_BYTES);
    if (/[\u0080-\uffff]/.test(piece))
      while (toUtf8(piece).length > MAX_LINE_BYTES) piece = piece.replace(/[^]$/u, '');
    pieces.push(piece);
    start += piece.length;
  }
  return `${pieces.join('\r\n ')}\r\n`;
}

/** What follows a field's name and types. */
function restOf({ type, value, parts }: ContactField): string {
  if (parts) return `:${parts.map(escapeText).join(';')}`;
  if (type === 'ADR') return `:;;${escapeText(value)};;;;`;
  if (type === 'KEY' && /^[a-z\d+/]+=*$/i.test(value)) return `;ENCODING=b:${value}`;
  const text = VERBATIM.test(type) ? escapeLines(value) : escapeText(value);
  return `${type === 'PHOTO' ? ';VALUE=uri' : ''}:${text}`;
}

function linesOf(field: ContactField, index: number): string[] {
  const types = typesFor(field.label);
  if (types) return [field.type + types.map((type) => `;TYPE=${type}`).join('') + restOf(field)];
  const item = `item${index + 1}`;
  return [`${item}.${field.type}${restOf(field)}`, `${item}.X-ABLabel:${escapeText(field.label)}`];
}

/** Phones show the structured name and not the full one, so a typed name is split at its last space. */
function partsOf(name: string): string[] {
  const cut = name.lastIndexOf(' ');
  return [...(cut < 0 ? ['', name] : [name.slice(cut + 1), name.slice(0, cut)]), '', '', ''];
}

export function writeCard({ name, nameParts, fields, notes, groups, photo }: Card): string {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escapeText(name)}`,
    `N:${(nameParts.length > 0 ? nameParts : partsOf(name)).map(escapeText).join(';')}`,
    ...fields.flatMap(linesOf),
    notes && `NOTE:${escapeText(notes)}`,
    groups.length > 0 ? `CATEGORIES:${groups.map(escapeText).join(',')}` : '',
    photo ? `PHOTO;ENCODING=b;TYPE=JPEG:${photo}` : '',
    'END:VCARD',
  ];
  return lines.filter(Boolean).map(foldLine).join('');
}
