import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../database';
import { searchEntries } from '../schema/core';
import type { SearchDocument, SearchKind } from './reindex';
import { wordsOf } from './words';

export interface SearchHit extends SearchDocument {
  kind: SearchKind;
}

/** The records that hold every word of `query` as a prefix, last changed first. */
export async function search(
  db: Db,
  query: string,
  { kind, limit }: { kind?: SearchKind; limit: number },
): Promise<SearchHit[]> {
  const match = wordsOf(query)
    .map((word) => `"${word}"*`)
    .join(' ');
  if (!match) return [];
  return db
    .select({
      kind: searchEntries.kind,
      id: searchEntries.recordId,
      title: searchEntries.title,
      body: searchEntries.body,
    })
    .from(sql`search_words`)
    .crossJoin(searchEntries)
    .where(
      and(
        sql`search_words match ${match}`,
        eq(searchEntries.id, sql`search_words.rowid`),
        kind && eq(searchEntries.kind, kind),
      ),
    )
    .orderBy(desc(sql`search_words.rowid`))
    .limit(limit);
}
