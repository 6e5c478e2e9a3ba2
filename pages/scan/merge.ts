/** Merges several OCR passes over one page, by a confidence-weighted vote on each word. */
import { dropRightWhile, dropWhile, groupBy, maxBy, minBy, sortBy, sumBy } from 'es-toolkit';
import {
  getBaselineY,
  getMeanConfidence,
  hasAccurateBoxes,
  listWords,
  RELIABLE_CONFIDENCE,
  type Line,
  type Paragraph,
  type Word,
} from './layout';

interface Candidate extends Word {
  passIndex: number;
}

/** A line or a punctuation mark with a lower confidence is discarded as noise. */
const NOISE_THRESHOLD = 35;
/** In line heights. */
const MAX_BASELINE_DISTANCE = 0.4;
/** In word heights. */
const MIN_OVERLAP = 0.2;

const scorePass = (pass: Paragraph[]) =>
  sumBy(listWords(pass), (word) => (word.confidence - NOISE_THRESHOLD) * word.text.length);

/** Finds the line of `referenceLines` that corresponds to `word` in `line` of another pass. */
function findReferenceLine(referenceLines: Line[], line: Line, word: Word): Line | undefined {
  const x = (word.left + word.right) / 2;
  const alignedLines = referenceLines.filter((reference) => {
    const distance = Math.abs(getBaselineY(reference, x) - getBaselineY(line, x));
    return distance < MAX_BASELINE_DISTANCE * Math.min(reference.height, line.height);
  });
  return minBy(alignedLines, ({ words }) =>
    Math.min(...words.map(({ left }) => Math.abs(left - x))),
  );
}

/** Returns clusters of horizontally overlapping candidates, from left to right. */
function clusterCandidates(candidates: Candidate[]): Candidate[][] {
  if (!hasAccurateBoxes(candidates)) return [candidates];

  const clusters: Candidate[][] = [];
  let right = -Infinity;
  for (const candidate of sortBy(candidates, ['left'])) {
    if (right - candidate.left < MIN_OVERLAP * candidate.height) clusters.push([]);
    clusters.at(-1)?.push(candidate);
    right = Math.max(right, candidate.right);
  }
  // Restores the reading order within each cluster.
  return clusters.map((cluster) => candidates.filter((candidate) => cluster.includes(candidate)));
}

const joinWords = (words: Word[]) => words.map(({ text }) => text).join(' ');

/** Selects the text with the highest total confidence, and returns its most confident occurrence. */
function selectByVote(alternatives: Word[][]): Word[] {
  const groups = [...new Set(alternatives.map(joinWords))].map((text) =>
    alternatives.filter((words) => joinWords(words) === text),
  );
  const bestGroup = maxBy(groups, (group) => sumBy(group, getMeanConfidence)) ?? [];
  return maxBy(bestGroup, getMeanConfidence) ?? [];
}

function selectWords(cluster: Candidate[], passCount: number): Word[] {
  const alternatives = Object.values(groupBy(cluster, ({ passIndex }) => passIndex));
  const words = selectByVote(alternatives);
  const confidence = getMeanConfidence(words);
  const isUnconfirmed = passCount > 1 && alternatives.length === 1;
  const isPunctuation = !words.some(({ text }) => /[\p{L}\p{N}]/u.test(text));
  if (isUnconfirmed && confidence < RELIABLE_CONFIDENCE) return [];
  if (isPunctuation && confidence < NOISE_THRESHOLD) return [];
  return words;
}

/** A `|` at either end of a line separates nothing: it is a table rule or the edge of the paper. */
function trimBars(words: Word[]): Word[] {
  const isBar = (word: Word) => word.text === '|';
  return dropRightWhile(dropWhile(words, isBar), isBar);
}

/** The highest-scoring pass is the reference, which defines the lines and paragraphs of the result. */
export function mergePasses(passes: Paragraph[][]): Paragraph[] {
  const referencePass = maxBy(passes, scorePass) ?? [];
  const referenceLines = referencePass.flat();
  const candidatesByLine = new Map(referenceLines.map((line): [Line, Candidate[]] => [line, []]));

  for (const [passIndex, pass] of passes.entries()) {
    for (const line of pass.flat()) {
      for (const word of line.words) {
        const referenceLine =
          pass === referencePass ? line : findReferenceLine(referenceLines, line, word);
        if (referenceLine) candidatesByLine.get(referenceLine)?.push({ ...word, passIndex });
      }
    }
  }

  function mergeLine(line: Line): Line {
    const clusters = clusterCandidates(candidatesByLine.get(line) ?? []);
    const words = clusters.flatMap((cluster) => selectWords(cluster, passes.length));
    return { ...line, words: trimBars(words) };
  }
  const isText = ({ words }: Line) => getMeanConfidence(words) >= NOISE_THRESHOLD;
  return referencePass
    .map((paragraph) => paragraph.map(mergeLine).filter(isText))
    .filter((paragraph) => paragraph.length > 0);
}
