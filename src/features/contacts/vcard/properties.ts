/** The line syntax of vCard 2.1, 3.0 and 4.0: folding, parameters and encodings. */
import { isomorphicEncode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { decodeText } from '../../../base/decode-text';
import { MAX_CARD_TEXT, MAX_PROPERTIES, vcardFailure } from './failures';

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

const MAX_HEADER_LENGTH = 4000;
/** A property's group, name and parameters, up to the colon before its value. */
const HEADER = /^(?:([\w.-]{1,200})\.)?([\w-]{1,200})(;(?:[^":]|"[^"]*")*)?:/;
const QUOTED_PRINTABLE_HEADER = /^(?=[^:]*:)[^:]*QUOTED-PRINTABLE/i;
const DATA_URI_PREFIX = /^data\\?:[^,]{0,200};base64\\?,/i;
const URL_PREFIX = /^\w+:\/\//;

const matchHeader = (line: string) => HEADER.exec(line.slice(0, MAX_HEADER_LENGTH));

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

function decodeValue(octets: string, isQuotedPrintable: boolean, charset?: string): string {
  if (octets.length > MAX_CARD_TEXT) throw vcardFailure('cardTooLarge');
  // The decoder treats "us-ascii" as Windows-1252, which would silently corrupt UTF-8 text.
  const encoding = charset?.toLowerCase() === 'us-ascii' ? 'utf-8' : charset;
  const text = decodeOctets(octets, isQuotedPrintable, encoding).replaceAll('\0', '');
  // Quoted-printable encodes line breaks itself, so the backslash in "C:\new" is a literal.
  return isQuotedPrintable ? text.replace(/\\(?![;,])/g, '\\\\') : text;
}

/** Parses one line from `unfoldLines`. `hasBom` is whether the file starts with a byte order mark. */
export function parseProperty(line: string, hasBom: boolean): Property {
  const [header = '', group = '', name = '', paramText = ''] = matchHeader(line) ?? [];
  const { types, params } = paramsOf(decodeOctets(paramText, false));
  const octets = line.slice(header.length);
  const isQuotedPrintable = QUOTED_PRINTABLE_HEADER.test(header);
  const isBase64 =
    DATA_URI_PREFIX.test(octets) ||
    [params.get('ENCODING') ?? '', ...types].some((encoding) => /^b(?:ase64)?$/i.test(encoding));
  // A file that an editor converted to Unicode keeps its obsolete CHARSET parameters.
  const charset = hasBom && !isQuotedPrintable ? undefined : params.get('CHARSET');
  return {
    group: group.toLowerCase(),
    name: name.toUpperCase(),
    types,
    params,
    binary: isBase64,
    value: isBase64
      ? octets.replace(DATA_URI_PREFIX, '')
      : decodeValue(octets, isQuotedPrintable, charset),
  };
}

/** Joins folded lines and quoted-printable soft line breaks, and drops empty lines. */
function joinContinuations(lines: string[]): string[] {
  const segmentLists: string[][] = [];
  let lineStart = '';
  let followsSoftBreak = false;
  for (const line of lines) {
    const isFolded = !followsSoftBreak && /^[ \t]/.test(line);
    if (line && !isFolded && !followsSoftBreak) {
      segmentLists.push([]);
      lineStart = '';
    }
    const segment: string = isFolded ? line.slice(1) : line;
    lineStart += segment.slice(0, MAX_HEADER_LENGTH - lineStart.length);
    followsSoftBreak = segment.trimEnd().endsWith('=') && QUOTED_PRINTABLE_HEADER.test(lineStart);
    segmentLists.at(-1)?.push(followsSoftBreak ? segment.trimEnd().slice(0, -1) : segment);
  }
  return segmentLists.map((segments) => segments.join(''));
}

/** One line per property. A line without a header continues the previous value after a line break. */
export function unfoldLines(lines: string[]): string[] {
  const properties: string[][] = [];
  for (const line of joinContinuations(lines)) {
    if (matchHeader(line) && !URL_PREFIX.test(line)) properties.push([]);
    if (properties.length > MAX_PROPERTIES) throw vcardFailure('cardTooLarge');
    properties.at(-1)?.push(line);
  }
  return properties.map((propertyLines) => propertyLines.join('\n'));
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
