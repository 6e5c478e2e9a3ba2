import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { inBatches } from '../batches';
import type { Db, Tx } from '../database';
import { searchEntries } from '../schema/core';
import { ID_STEP, LONG, tagOf, type Field, type SearchKind } from './layout';
import { passagesOf, wholeCharacter } from './passages';
import { sortWord } from './sorted';
import { indexWords } from './words';

export interface SearchDocument {
  id: string;
  title: string;
  body: string;
}

/** What a feature provides so that search and the assistant can find its records. */
export interface SearchSource {
  kind: SearchKind;
  /** Those of the given records that may be found now: none that is missing, hidden or trashed. */
  read(db: Db, ids: string[]): Promise<SearchDocument[]>;
}

type Entry = typeof searchEntries.$inferSelect;

const MAX_TITLE = 300;

function entriesOf(kind: SearchKind, document: SearchDocument, id: number): Entry[] {
  const tagged = (field: Field, text: string) =>
    ['', ...indexWords(text)].join(` ${tagOf(kind, field)}`);
  const title = document.title.slice(0, wholeCharacter(document.title, MAX_TITLE));
  const passages = passagesOf(document.body.trim());
  const shared = { kind, recordId: document.id, title, long: false };
  const record = {
    ...shared,
    id,
    passage: passages[0] ?? '',
    words: [
      tagged('title', title),
      tagged('whole', `${document.title}\n${document.body}`),
      tagOf(kind, 'order') + sortWord(title),
    ].join(' '),
  };
  if (passages.length === 1) return [record];
  return [
    { ...record, long: true, words: LONG + record.words },
    ...passages.map((passage, index) => ({
      ...shared,
      id: id + index + 1,
      passage,
      words: tagged('passage', `${title}\n${passage}`),
    })),
  ];
}

async function forget(tx: Tx, kind: SearchKind, ids: string[]) {
  const entries = await tx
    .delete(searchEntries)
    .where(and(eq(searchEntries.kind, kind), inArray(searchEntries.recordId, ids)))
    .returning({ id: searchEntries.id, words: searchEntries.words });
  // The index writes out all that it has gathered whenever an id is lower than the last.
  entries.sort((a, b) => a.id - b.id);
  await inBatches(entries, (batch) => {
    const rows = batch.map(({ id, words }) => sql`('delete', ${id}, ${words})`);
    return tx.run(
      sql`insert into search_words (search_words, rowid, words) values ${sql.join(rows, sql`, `)}`,
    );
  });
}

async function remember(tx: Tx, kind: SearchKind, documents: SearchDocument[]) {
  if (documents.length === 0) return;
  const [last] = await tx.select({ id: max(searchEntries.id) }).from(searchEntries);
  const next = Math.floor((last?.id ?? 0) / ID_STEP) + 1;
  const entries = documents.flatMap((document, index) =>
    entriesOf(kind, document, (next + index) * ID_STEP),
  );
  await inBatches(entries, async (batch) => {
    await tx.insert(searchEntries).values(batch);
    const rows = batch.map(({ id, words }) => sql`(${id}, ${words})`);
    await tx.run(sql`insert into search_words (rowid, words) values ${sql.join(rows, sql`, `)}`);
  });
}

/** Brings the index in line with these records. Call it after any change to them, deletes included. */
export function reindex(tx: Tx, source: SearchSource, ids: readonly string[]): Promise<void> {
  return inBatches(ids, async (batch) => {
    await forget(tx, source.kind, batch);
    await remember(tx, source.kind, await source.read(tx, batch));
  });
}
