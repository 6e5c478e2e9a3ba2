import { sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Db } from '../database';
import { readEntries } from './entries';
import { KINDS, LONG, recordOf, tagOf, type SearchKind } from './layout';
import { cluesOf, type Clue } from './question';

export interface RetrievedRecord {
  kind: SearchKind;
  id: string;
  title: string;
  /** The part of the body that fits the question best, at most 1,200 characters. */
  passage: string;
}

const TAGS = KINDS.flatMap((kind) => [tagOf(kind, 'whole'), tagOf(kind, 'passage')]);

const matchOf = ({ word, prefix }: Clue) =>
  TAGS.map((tag) => `"${tag}${word}"${prefix ? '*' : ''}`).join(' OR ');

/** The records that best answer a question, best first. None if no telling word of it is found. */
export async function retrieve(
  db: Db,
  question: string,
  limit: number,
): Promise<RetrievedRecord[]> {
  const clues = cluesOf(question);
  if (clues.length === 0) return [];
  const match = `(${clues.map(matchOf).join(' OR ')}) NOT "${LONG}"`;
  const rows = await db.values<[number]>(sql`
    select id from (${sql.join(
      clues.map((clue) => sql`select rowid as id from search_words(${matchOf(clue)})`),
      sql` union all `,
    )}) where id in (select rowid from search_words(${match}))
    group by id order by count(*) desc limit 200`);
  const entries = await readEntries(db, uniqBy(rows.flat(), recordOf).slice(0, limit));
  return entries.map(({ kind, recordId, title, passage }) => ({
    kind,
    id: recordId,
    title,
    passage,
  }));
}
