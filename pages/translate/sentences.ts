const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** A trailing initial, title or list number, whose period does not end a sentence. */
const ABBREVIATION =
  /(?:(?:^|[\s(.])(?:\p{L}|Mrs?|Ms|Mme|Dra?|Prof|Sra?|Srta|Sig|Dott|St|Nr|Hr|Fr|ul|ул|вул|vs)|^\d+)\.\s*$/u;
const MAX_ABBREVIATION_LENGTH = 12;
const CLAUSE = /.+?(?:[,;:،؛]\s|[，、；：]|$)/gsu;
const CJK_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;
const MID_SENTENCE_END = /[\p{L}\p{N},]$/u;
const LOWERCASE_FIRST_WORD = /^\p{Ll}[\p{L}'’-]*[,.;:!?]?(?:\s|$)/u;
/** A shorter line is a list item, an address or a verse, and its line break is intentional. */
const MIN_WRAPPED_LINE_LENGTH = 40;

/** The models are trained on sentences of ordinary length, and omit parts of longer ones. */
export const MAX_SENTENCE_LENGTH = 400;

/** Counts a CJK character as 2.5, so that lengths are comparable across scripts. */
export const getWeightedLength = (text: string): number =>
  text.length + 1.5 * (text.match(CJK_CHARACTER)?.length ?? 0);

/** Appends each segment to the previous one, after `separator`, where `shouldMerge` returns true. */
function mergeAdjacent(
  segments: string[],
  shouldMerge: (previous: string, next: string) => boolean,
  separator = '',
): string[] {
  const merged: string[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (previous === undefined || !shouldMerge(previous, segment)) merged.push(segment);
    else merged[merged.length - 1] = previous + separator + segment;
  }
  return merged;
}

const segmentText = (segmenter: Intl.Segmenter, text: string) =>
  Array.from(segmenter.segment(text), ({ segment }) => segment);

const isWithinLimit = (text: string) => getWeightedLength(text) <= MAX_SENTENCE_LENGTH;

const endsWithAbbreviation = (text: string) =>
  ABBREVIATION.test(text.slice(-MAX_ABBREVIATION_LENGTH));

const isHardWrapped = (line: string, nextLine: string) =>
  line.length >= MIN_WRAPPED_LINE_LENGTH &&
  LOWERCASE_FIRST_WORD.test(nextLine) &&
  MID_SENTENCE_END.test(line);

/** Splits between clauses, and between words where one clause exceeds the limit. */
function splitLongSentence(sentence: string): string[] {
  const segments = (sentence.match(CLAUSE) ?? []).flatMap((clause) =>
    isWithinLimit(clause) ? clause : segmentText(wordSegmenter, clause),
  );
  return mergeAdjacent(segments, (previous, next) => isWithinLimit(previous + next));
}

/** Rejoins a sentence that is hard-wrapped, as in an email or a scan, so that it is translated whole. */
export function splitLines(text: string): string[] {
  const lines = text.split(LINE_BREAK).map((line) => line.trimEnd());
  return mergeAdjacent(lines, isHardWrapped, ' ');
}

export const splitSentences = (line: string): string[] =>
  mergeAdjacent(segmentText(sentenceSegmenter, line.trim()), endsWithAbbreviation)
    .flatMap(splitLongSentence)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
