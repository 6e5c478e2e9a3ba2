/** The syntax of vCard 2.1, 3.0 and 4.0: cards, folded lines, parameters and encodings. */
import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  normalizeEncoding,
} from '@exodus/bytes/encoding.js';
import { toUtf8 } from '../../../base/bytes';
import { decodeText } from '../../../base/decode-text';
import { MAX_PROPERTIES, vcardFailure } from './failures';

export interface Property {
  /** Ties a property to its label, as "item1" does in "item1.TEL". */
  group: string;
  name: string;
  /** The values of TYPE, as written. */
  types: string[];
  params: Map<string, string>;
  /** Whether the value is base64. */
  binary: boolean;
  /** Decoded, but with its backslash escapes. */
  value: string;
}

export interface RawCard {
  properties: Property[];
  /** Why the card cannot be imported. */
  error?: unknown;
  /** How much of the file has been read, from 0 to 1. */
  share: number;
}

const HEAD = /^(?:([\w.-]{1,200})\.)?([\w-]{1,200})(;(?:[^":]|"[^"]*"){0,4000})?:/;
const QUOTED_PRINTABLE = /^[^:]{0,4000}QUOTED-PRINTABLE/i;
const BEGIN = /^(?:\xef\xbb\xbf|\s)*BEGIN:\s*VCARD\s*$/i;
/** Files that were joined end to end may have no line break between two cards. */
const END = /^END:\s*VCARD[ \t]*/i;

function paramsOf(text: string): Pick<Property, 'types' | 'params'> {
  const types: string[] = [];
  const params = new Map<string, string>();
  for (const param of text.match(/(?:[^";]|"[^"]*")+/g) ?? []) {
    const [, name = 'TYPE', value = ''] = /^(?:([\w-]+)=)?(.*)/.exec(param.replace(/"/g, '')) ?? [];
    if (name.toUpperCase() !== 'TYPE') params.set(name.toUpperCase(), value);
    else types.push(...(value.match(/(?:[^,(]|\([^)]*\))+/g) ?? []));
  }
  return { types, params };
}

/** The text of a string that holds one byte in each character. */
export function decodeOctets(octets: string, quotedPrintable: boolean, charset = 'utf-8'): string {
  const plain = quotedPrintable
    ? octets.replace(/=[\da-f]{2}/gi, (code) => String.fromCharCode(parseInt(code.slice(1), 16)))
    : octets;
  if (!/[^\t -~]/.test(plain)) return plain;
  if (!normalizeEncoding(charset)) throw vcardFailure('unknownCharset');
  return decodeText(isomorphicEncode(plain), charset).replace(/\r\n?/g, '\n');
}

function propertyOf(line: string, unicode: boolean): Property {
  const [head = '', group = '', name = '', paramText = ''] = HEAD.exec(line) ?? [];
  const { types, params } = paramsOf(decodeOctets(paramText, false));
  const quotedPrintable = QUOTED_PRINTABLE.test(head);
  const binary = [params.get('ENCODING') ?? '', ...types].some((word) =>
    /^b(?:ase64)?$/i.test(word),
  );
  // A file that an editor saved as Unicode still names the charsets that it once had.
  const charset = unicode && !quotedPrintable ? undefined : params.get('CHARSET');
  const octets = line.slice(head.length);
  const value = binary ? octets : decodeOctets(octets, quotedPrintable, charset);
  const dataUri = /^data\\?:[^,]{0,200};base64\\?,/i.exec(value)?.[0];
  return {
    group: group.toLowerCase(),
    name: name.toUpperCase(),
    types,
    params,
    binary: binary || dataUri !== undefined,
    // Quoted-printable writes its own line breaks, so the backslash in "C:\new" is a real one.
    value: quotedPrintable ? value.replace(/\\(?![;,])/g, '\\\\') : value.slice(dataUri?.length),
  };
}

/** Joins folded lines, and lines that a careless writer broke without folding. */
function unfold(lines: string[]): string[] {
  const unfolded: string[][] = [];
  let quotedPrintable = false;
  let softBreak = false;
  for (const line of lines) {
    const folded = !softBreak && /^[ \t]/.test(line);
    const starts = !softBreak && HEAD.test(line) && !/^\w+:\/\//.test(line);
    if (starts) {
      if (unfolded.push([]) > MAX_PROPERTIES) throw vcardFailure('cardTooLarge');
      quotedPrintable = QUOTED_PRINTABLE.test(line);
    }
    const piece: string = folded ? line.slice(1) : starts || softBreak ? line : `\n${line}`;
    softBreak = quotedPrintable && piece.trimEnd().endsWith('=');
    if (line) unfolded.at(-1)?.push(softBreak ? piece.trimEnd().slice(0, -1) : piece);
  }
  return unfolded.map((pieces) => pieces.join(''));
}

/** Each card of a file. A card inside another, as 2.1 writes an assistant, comes out by itself. */
export function* rawCardsOf(file: Uint8Array): Generator<RawCard> {
  // Each property may name its own charset, and a line may be folded in the middle of a character.
  // So the file is taken apart as bytes, and each value is decoded alone.
  const unicode = getBOMEncoding(file) !== null;
  const octets = isomorphicDecode(unicode ? toUtf8(decodeText(file)) : file);
  const open: string[][] = [];

  function close(at: number, error?: unknown): RawCard {
    const card: RawCard = { properties: [], error, share: at / octets.length };
    try {
      for (const line of unfold(open.pop() ?? [])) card.properties.push(propertyOf(line, unicode));
      return card;
    } catch (reason) {
      return { ...card, error: reason };
    }
  }

  for (const match of octets.matchAll(/([^\r\n]*)(?:\r{0,2}\n|\r|$)/g)) {
    let line = match[1] ?? '';
    if (open.length > 0 && END.test(line)) {
      yield close(match.index);
      line = line.replace(END, '');
    }
    const lines = open.at(-1);
    if (!BEGIN.test(line) || (lines && /^[ \t]/.test(line))) lines?.push(line);
    else {
      if (lines && !/^AGENT\b[^:]*:\s*$/i.test(lines.at(-1) ?? ''))
        yield close(match.index, vcardFailure('cutOff'));
      open.push([]);
    }
  }
  while (open.length > 0) yield close(octets.length, vcardFailure('cutOff'));
}

export const unescapeText = (value: string): string =>
  value.replace(/\\([n\\,;:"])/gi, (_, sign: string) => (/n/i.test(sign) ? '\n' : sign)).trim();

/** The components of a structured value, or the entries of a list. */
export function splitValue(value: string, separator: ';' | ','): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const { 0: sign, index } of value.matchAll(/\\[^]|[;,]/g)) {
    if (sign !== separator) continue;
    parts.push(value.slice(start, index));
    start = index + 1;
  }
  return [...parts, value.slice(start)].map(unescapeText);
}
