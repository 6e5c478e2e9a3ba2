/** Splits a vCard file into cards, with memory bounded for any input. */
import { getBOMEncoding, isomorphicDecode } from '@exodus/bytes/encoding.js';
import { toUtf8 } from '../../../base/bytes';
import { decodeText } from '../../../base/decode-text';
import { MAX_CARD_TEXT, vcardFailure } from './failures';
import { parseProperty, unfoldLines, type Property } from './properties';

export interface RawCard {
  properties: Property[];
  /** The reason why the card cannot be imported. */
  error?: unknown;
  /** The fraction of the file that precedes the end of this card. */
  progress: number;
}

/** Sufficient for a folded 25 MB photo. */
const MAX_CARD_LINE_COUNT = 500_000;
const MAX_NESTING_DEPTH = 4;

const LINE = /([^\r\n]*)(?:\r{0,2}\n|\r|$)/g;
const BEGIN = /^[\xef\xbb\xbf\s]*BEGIN:\s*VCARD\s*$/i;
/** Not anchored at the end: concatenated files may have no line break between two cards. */
const END = /^END:\s*VCARD[ \t]*/i;
/** In vCard 2.1, an AGENT property with an empty value is followed by a nested card. */
const EMPTY_AGENT = /^AGENT\b[^:]*:\s*$/i;
const MEDIA_PROPERTY = /PHOTO|LOGO|SOUND|PICTURE/;

/** On a failure, returns the error with the properties parsed so far, which may name the card. */
function parseLines(lines: string[], hasBom: boolean): Omit<RawCard, 'progress'> {
  const properties: Property[] = [];
  let textLength = 0;
  try {
    if (lines.length >= MAX_CARD_LINE_COUNT) throw vcardFailure('cardTooLarge');
    for (const line of unfoldLines(lines)) {
      const property = parseProperty(line, hasBom);
      const isMedia = property.binary && MEDIA_PROPERTY.test(property.name);
      textLength += isMedia ? line.length - property.value.length : line.length;
      if (textLength > MAX_CARD_TEXT) throw vcardFailure('cardTooLarge');
      properties.push(property);
    }
    return { properties };
  } catch (error) {
    return { properties, error };
  }
}

/** Yields each card of `file`. A nested card is yielded separately, before its parent. */
export function* splitCards(file: Uint8Array): Generator<RawCard> {
  // Each property may declare its own charset, and a fold may split a multi-byte character.
  // The file is therefore split as octets, and each value is decoded separately.
  const hasBom = getBOMEncoding(file) !== null;
  const octets = isomorphicDecode(hasBom ? toUtf8(decodeText(file)) : file);
  /** The lines of each card that has begun and not ended, outermost first. */
  const openCards: string[][] = [];

  const closeCard = (offset: number, error?: unknown): RawCard => ({
    error,
    ...parseLines(openCards.pop() ?? [], hasBom),
    progress: offset / octets.length,
  });

  for (const match of octets.matchAll(LINE)) {
    let line = match[1] ?? '';
    if (openCards.length > 0 && END.test(line)) {
      yield closeCard(match.index);
      line = line.replace(END, '');
    }
    const lines = openCards.at(-1);
    const isFolded = lines !== undefined && /^[ \t]/.test(line);
    if (!isFolded && BEGIN.test(line)) {
      const isNested =
        EMPTY_AGENT.test(lines?.at(-1) ?? '') && openCards.length < MAX_NESTING_DEPTH;
      if (lines && !isNested) yield closeCard(match.index, vcardFailure('cutOff'));
      openCards.push([]);
    } else if (lines && lines.length < MAX_CARD_LINE_COUNT) {
      lines.push(line);
    }
  }
  while (openCards.length > 0) yield closeCard(octets.length, vcardFailure('cutOff'));
}
