import { sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Span } from '../../base/spans';
import type { Db } from '../database';
import { searchEntries } from '../schema/core';
import { readEntries, type Entry } from './entries';
import { ID_STEP, KINDS, recordOf, type Field, type SearchKind } from './layout';
import { buildMatchAll, buildMatchAny, termsOf, type Term } from './query';
import { firstMatches, highlight, snippetOf } from './snippets';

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

async function newestMatching(db: Db, match: string, limit: number, where?: SQL) {
  const narrowed =
    where && sql`cross join ${searchEntries} on ${searchEntries.id} = found.rowid where ${where}`;
  const rows = await db.values<[number]>(sql`
    select found.rowid from search_words(${match}) as found ${narrowed}
    order by found.rowid desc limit ${limit}`);
  return rows.flat();
}

/** The first passage that matches in each of these long records. */
async function firstPassages(db: Db, records: Entry[], match: string): Promise<Entry[]> {
  if (records.length === 0) return [];
  const ids = records.map((record) => record.id);
  const rows = await db.values<[number]>(sql`
    select min(rowid) from search_words(${match})
    where rowid > cast(${Math.min(...ids)} as integer)
      and rowid < cast(${Math.max(...ids) + ID_STEP} as integer)
    group by rowid / ${sql.raw(String(ID_STEP))}`);
  return readEntries(
    db,
    rows.flat().filter((id) => ids.includes(recordOf(id))),
  );
}

/** For long records whose opening does not show why they match, the passage that does. */
async function betterPassages(db: Db, records: Entry[], terms: Term[]) {
  const held = (text: string) => firstMatches(text, terms).length;
  const lacking = records.filter(
    ({ long, title, passage }) => long && held(`${title}\n${passage}`) < terms.length,
  );
  const kinds = uniq(lacking.map((record) => record.kind));
  const better = new Map<number, string>();
  async function look(among: Entry[], match: string) {
    for (const { id, passage } of await firstPassages(db, among, match))
      better.set(recordOf(id), passage);
  }
  await look(lacking, buildMatchAll(terms, kinds, 'passage'));
  await look(
    lacking.filter(({ id, passage }) => !better.has(id) && held(passage) === 0),
    buildMatchAny(terms, kinds, 'passage'),
  );
  return better;
}

/**
 * The records that hold every word of `query` as a prefix. Those that match by their title alone
 * come first, and within each half the last changed does.
 */
export async function search(
  db: Db,
  query: string,
  { kind, limit, offset = 0, where }: SearchOptions,
): Promise<SearchHit[]> {
  const terms = termsOf(query);
  if (terms.length === 0) return [];
  const kinds = kind ? [kind] : KINDS;
  const end = offset + limit;
  const newest = (field: Field) =>
    newestMatching(db, buildMatchAll(terms, kinds, field), end, where);
  const byTitle = await newest('title');
  const others = byTitle.length < end ? await newest('whole') : [];
  const records = await readEntries(db, uniq([...byTitle, ...others]).slice(offset, end));
  const better = await betterPassages(db, records, terms);
  return records.map((record) => ({
    kind: record.kind,
    id: record.recordId,
    title: record.title,
    markedTitle: highlight(record.title, terms),
    snippet: snippetOf(better.get(record.id) ?? record.passage, terms),
  }));
}
