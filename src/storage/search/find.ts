import { inArray, sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Span } from '../../base/spans';
import type { Db } from '../database';
import { selectJsonValues } from '../json-values';
import { searchEntries } from '../schema/core';
import { readEntries } from './entries';
import { findLargeRecords } from './large-records';
import { KINDS, type Field, type SearchKind } from './layout';
import { findMatchingPassages } from './matching-passages';
import { buildMatchAll, termsOf, type Term } from './query';
import { highlight, snippetOf } from './snippets';

export interface SearchHit {
  kind: SearchKind;
  id: string;
  title: string;
  markedTitle: Span[];
  /** A line of the body around its first match. Empty if the record has no body. */
  snippet: Span[];
}

interface SearchOptions {
  kind?: SearchKind;
  limit: number;
  offset?: number;
  /** A further condition on `searchEntries.recordId`. */
  where?: SQL;
}

/** The ids of the matching record rows, in result order. */
async function findRecordRowIds(
  db: Db,
  terms: Term[],
  { kind, limit, offset = 0, where }: SearchOptions,
): Promise<number[]> {
  if (terms.length === 0) return [];
  const kinds = kind ? [kind] : KINDS;
  const end = offset + limit;
  const filter =
    where && sql`cross join ${searchEntries} on ${searchEntries.id} = found.rowid where ${where}`;

  async function findNewestIds(field: Field) {
    const rows = await db.values<[number]>(sql`
      select found.rowid from search_words(${buildMatchAll(terms, kinds, field)}) as found ${filter}
      order by found.rowid desc limit ${end}`);
    return rows.flat();
  }

  const titleMatchIds = await findNewestIds('title');
  if (titleMatchIds.length === end) return titleMatchIds.slice(offset);
  const bodyMatchIds = (await findNewestIds('whole'))
    .concat(await findLargeRecords(db, terms, kinds, where))
    .sort((a, b) => b - a);
  return uniq([...titleMatchIds, ...bodyMatchIds]).slice(offset, end);
}

/**
 * The records that hold every word of `query` as a prefix. Those that match by their title alone
 * come first, and within each half the last changed does.
 */
export async function search(db: Db, query: string, options: SearchOptions): Promise<SearchHit[]> {
  const terms = termsOf(query);
  const records = await readEntries(db, await findRecordRowIds(db, terms, options));
  const matchingPassages = await findMatchingPassages(db, records, terms);
  return records.map((record) => ({
    kind: record.kind,
    id: record.recordId,
    title: record.title,
    markedTitle: highlight(record.title, terms),
    snippet: snippetOf(matchingPassages.get(record.id) ?? record.passage, terms),
  }));
}

/** The ids of all records that `search` would find, in no order. Nothing is unsealed. */
export async function searchIds(
  db: Db,
  query: string,
  options: Pick<SearchOptions, 'kind' | 'where'>,
): Promise<string[]> {
  const limit = Number.MAX_SAFE_INTEGER;
  const rowIds = await findRecordRowIds(db, termsOf(query), { ...options, limit });
  const rows = await db
    .select({ id: searchEntries.recordId })
    .from(searchEntries)
    .where(inArray(searchEntries.id, selectJsonValues(rowIds)));
  return rows.map((row) => row.id);
}
