import { mergeAdjacent } from '../text/merge-adjacent';

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** A trailing initial, title or list number, whose period does not end a sentence. */
const ABBREVIATION =
  /(?:(?:^|[\s(.])(?:\p{L}|Mrs?|Ms|Mme|Dra?|Prof|Sra?|Srta|Sig|Dott|St|Nr|Hr|Fr|ul|ул|вул|vs)|^\d+)\.\s*$/u;
const MAX_ABBREVIATION_LENGTH = 12;
const CLAUSE = /.+?(?:[,;:،؛]\s|[，、；：]|$)/gsu;
const CJK_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;

/** The models are trained on sentences of ordinary length, and omit parts of longer ones. */
export const MAX_SENTENCE_LENGTH = 400;

/** Counts a CJK character as 2.5, so that lengths are comparable across scripts. */
export const getWeightedLength = (text: string): number =>
  text.length + 1.5 * (text.match(CJK_CHARACTER)?.length ?? 0);

const segmentText = (segmenter: Intl.Segmenter, text: string) =>
  Array.from(segmenter.segment(text), ({ segment }) => segment);

const isWithinLimit = (text: string) => getWeightedLength(text) <= MAX_SENTENCE_LENGTH;

const endsWithAbbreviation = (text: string) =>
  ABBREVIATION.test(text.slice(-MAX_ABBREVIATION_LENGTH));

/** Splits between clauses, and between words where one clause exceeds the limit. */
function splitLongSentence(sentence: string): string[] {
  const segments = (sentence.match(CLAUSE) ?? []).flatMap((clause) =>
    isWithinLimit(clause) ? clause : segmentText(wordSegmenter, clause),
  );
  return mergeAdjacent(segments, (previous, next) => isWithinLimit(previous + next));
}

export const splitSentences = (line: string): string[] =>
  mergeAdjacent(segmentText(sentenceSegmenter, line.trim()), endsWithAbbreviation)
    .flatMap(splitLongSentence)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
