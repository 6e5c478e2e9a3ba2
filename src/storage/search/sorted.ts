/** Titles are sealed, so SQL cannot sort by them. The index keeps its words in order, and can. */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../database';
import { fold } from './fold';
import { tagOf, type SearchKind } from './layout';

const MAX_SORT_WORD = 64;

/** A whole title as one index word. "0" stands for a space, and "Flat 9" comes before "Flat 10". */
export function sortWord(title: string): string {
  const words = fold(title).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const padded = words.map((word) => word.replace(/\d+/g, (number) => number.padStart(6, '0')));
  return Array.from(padded.join('0')).slice(0, MAX_SORT_WORD).join('');
}

interface SortedOptions {
  limit: number;
  offset?: number;
  /** A query for the ids of the records that may be listed. The quicker way to pick a few. */
  among?: SQLWrapper;
  /** A condition on a record's id. The quicker way to leave a few out. */
  where?: (id: SQL) => SQL | undefined;
}

/** The ids of one kind's records, from A to Z. */
export async function idsByTitle(
  db: Db,
  kind: SearchKind,
  { limit, offset = 0, among, where }: SortedOptions,
): Promise<string[]> {
  const tag = tagOf(kind, 'order');
  const conditions = [
    sql`term >= ${tag} and term <= ${`${tag}\u{10ffff}`}`,
    among &&
      sql`doc in (select id from search_entries where kind = ${kind} and record_id in ${among})`,
    where?.(sql`entry.record_id`),
  ].filter((condition) => condition !== undefined);
  const rows = await db.values<[string]>(sql`
    select record_id from search_words_sorted cross join search_entries as entry on entry.id = doc
    where ${sql.join(conditions, sql` and `)}
    order by term limit ${limit} offset ${offset}`);
  return rows.flat();
}
