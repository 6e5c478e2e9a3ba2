import { meanBy } from 'es-toolkit';

/** BM25's term frequency saturation. */
const K1 = 0.9;
/** BM25's document length normalization. */
const B = 0.6;
/** One word yields many n-grams, so each is weighted below a term. */
const NGRAM_WEIGHT = 0.4;

/** BM25's inverse document frequency. */
export const calculateIdf = (matchCount: number, documentCount: number): number =>
  Math.log(1 + (documentCount - matchCount + 0.5) / (matchCount + 0.5));

function countOccurrences(text: string, substring: string): number {
  let count = 0;
  let index = text.indexOf(substring);
  for (; index >= 0; index = text.indexOf(substring, index + 1)) count++;
  return count;
}

/**
 * Scores `candidates` by BM25 and sorts them by descending score. `terms` carry their IDF over the
 * whole index. The IDF of each of `ngrams` is computed over `candidates`.
 */
export function rankCandidates<Candidate extends { text: string }>(
  candidates: Candidate[],
  terms: { substring: string; idf: number }[],
  ngrams: string[],
): (Candidate & { score: number })[] {
  const results = candidates.map((candidate) => ({ ...candidate, score: 0 }));
  const meanLength = meanBy(results, ({ text }) => text.length);

  function addScores(substring: string, getWeight: (matchCount: number) => number) {
    const matches = results.filter(({ text }) => text.includes(substring));
    const weight = getWeight(matches.length);
    for (const match of matches) {
      const frequency = countOccurrences(match.text, substring);
      const lengthNorm = 1 - B + (B * match.text.length) / meanLength;
      match.score += (weight * frequency) / (frequency + K1 * lengthNorm);
    }
  }

  for (const { substring, idf } of terms) addScores(substring, () => idf);
  for (const ngram of ngrams)
    addScores(ngram, (matchCount) => NGRAM_WEIGHT * calculateIdf(matchCount, results.length));
  return results.sort((a, b) => b.score - a.score);
}
