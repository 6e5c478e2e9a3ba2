/** Two-stage retrieval: the index selects candidate passages, and only those are unsealed and ranked. */
import { sql } from 'drizzle-orm';
import { takeWhile, uniqBy } from 'es-toolkit';
import type { Db } from '../database';
import { searchEntries } from '../schema/core';
import { calculateIdf, rankCandidates } from './bm25';
import { readEntries } from './entries';
import { getBlockId, KINDS, LONG, quotePhrase, tagOf, type SearchKind } from './layout';
import { normalizePassage, parseQuestion, type RetrievalTerm } from './question';

export interface RetrievedRecord {
  kind: SearchKind;
  id: string;
  title: string;
  /** The highest-scoring passage of the body, at most 1,200 characters. */
  passage: string;
}

type WeightedTerm = RetrievalTerm & { rowCount: number; idf: number };

const CANDIDATES_PER_RESULT = 6;
const MIN_CANDIDATE_COUNT = 60;
/** Bounds the postings that candidate selection reads. More frequent terms only affect the ranking. */
const MAX_POSTING_COUNT = 20_000;
const MIN_SELECTION_TERM_COUNT = 2;
/** The minimum score of a result relative to the top score, with and without a keyword match. */
const MIN_SCORE_RATIO_WITH_KEYWORD = 0.15;
const MIN_SCORE_RATIO_WITHOUT_KEYWORD = 0.4;

const FIELDS = ['whole', 'passage', 'largePassage'] as const;
const TAGS = KINDS.flatMap((kind) => FIELDS.map((field) => tagOf(kind, field)));

/** A table expression of the short records, and the passages of long ones, that match a term. */
function buildTermTable({ phrase, isPrefix }: RetrievalTerm) {
  const alternatives = TAGS.map((tag) => quotePhrase(tag, phrase) + (isPrefix ? '*' : ''));
  return sql`search_words(${`(${alternatives.join(' OR ')}) NOT "${LONG}"`})`;
}

/** Adds each term's row count and IDF, drops terms without a match, and sorts by ascending row count. */
async function weightTerms(db: Db, terms: RetrievalTerm[]): Promise<WeightedTerm[]> {
  const countQueries = [searchEntries, ...terms.map(buildTermTable)].map(
    (table) => sql`select count(*) from ${table}`,
  );
  const rows = await db.values<[number]>(sql.join(countQueries, sql` union all `));
  const [totalRowCount = 0, ...rowCounts] = rows.flat();
  return terms
    .map((term, index) => ({ ...term, rowCount: rowCounts[index] ?? 0 }))
    .filter(({ rowCount }) => rowCount > 0)
    .map((term) => ({ ...term, idf: calculateIdf(term.rowCount, totalRowCount) }))
    .sort((a, b) => a.rowCount - b.rowCount);
}

/** The ids of the `limit` entries with the highest IDF sum over the rarest of `terms`. */
async function selectCandidateIds(db: Db, terms: WeightedTerm[], limit: number): Promise<number[]> {
  if (terms.length === 0) return [];
  let postingCount = 0;
  const rarestTerms = takeWhile(terms, ({ rowCount }, index) => {
    postingCount += rowCount;
    return postingCount <= MAX_POSTING_COUNT || index < MIN_SELECTION_TERM_COUNT;
  });
  const postingQueries = rarestTerms.map(
    (term) => sql`select rowid as id, ${term.idf} as idf from ${buildTermTable(term)}`,
  );
  const rows = await db.values<[number]>(sql`
    select id from (${sql.join(postingQueries, sql` union all `)})
    group by id order by sum(idf) desc, id desc limit ${limit}`);
  return rows.flat();
}

/** Up to `limit` records by descending relevance. Empty if no candidate has a keyword of `question`. */
export async function retrieve(
  db: Db,
  question: string,
  limit: number,
): Promise<RetrievedRecord[]> {
  const { terms, ngrams, keywords } = parseQuestion(question);
  const weightedTerms = await weightTerms(db, terms);
  const candidateCount = Math.max(limit * CANDIDATES_PER_RESULT, MIN_CANDIDATE_COUNT);
  const entries = await readEntries(
    db,
    await selectCandidateIds(db, weightedTerms, candidateCount),
  );
  const candidates = entries.map((entry) => {
    const text = normalizePassage(`${entry.title}\n${entry.passage}`);
    return { ...entry, text, hasKeyword: keywords.some((keyword) => text.includes(keyword)) };
  });
  if (!candidates.some(({ hasKeyword }) => hasKeyword)) return [];

  const results = uniqBy(rankCandidates(candidates, weightedTerms, ngrams), ({ id }) =>
    getBlockId(id),
  );
  const topScore = results[0]?.score ?? 0;
  return results
    .filter(({ score, hasKeyword }) => {
      const minRatio = hasKeyword ? MIN_SCORE_RATIO_WITH_KEYWORD : MIN_SCORE_RATIO_WITHOUT_KEYWORD;
      return score >= topScore * minRatio;
    })
    .slice(0, limit)
    .map(({ kind, recordId, title, passage }) => ({ kind, id: recordId, title, passage }));
}
