import { max, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { inBatches } from '../batches';
import type { Db, Tx } from '../database';
import { searchEntries } from '../schema/core';
import { ID_STEP, LONG, tagOf, type Field, type SearchKind } from './layout';
import { passagesOf, wholeCharacter } from './passages';
import { removeRecords } from './removal';
import { sortWord } from './sorted';
import { indexWords } from './words';

export interface SearchDocument {
  id: string;
  title: string;
  body: string;
  /** The text by which `idsByTitle` sorts the record. Defaults to `title`. */
  sortKey?: string;
}

/** What a feature provides so that search and the assistant can find its records. */
export interface SearchSource {
  kind: SearchKind;
  /** Those of the given records that may be found now: none that is missing, hidden or trashed. */
  read(db: Db, ids: string[]): Promise<SearchDocument[]>;
}

type Entry = typeof searchEntries.$inferSelect;

const MAX_TITLE = 300;

function buildEntries(kind: SearchKind, document: SearchDocument, id: number): Entry[] {
  const buildTokens = (field: Field, text: string) =>
    ['', ...indexWords(text)].join(` ${tagOf(kind, field)}`);
  const title = document.title.slice(0, wholeCharacter(document.title, MAX_TITLE));
  const passages = passagesOf(document.body.trim());
  const commonColumns = { kind, recordId: document.id, title, long: false };
  const recordEntry = {
    ...commonColumns,
    id,
    passage: passages[0] ?? '',
    words: [
      buildTokens('title', title),
      buildTokens('whole', `${document.title}\n${document.body}`),
      tagOf(kind, 'order') + sortWord(document.sortKey ?? title),
    ].join(' '),
  };
  if (passages.length === 1) return [recordEntry];
  return [
    { ...recordEntry, long: true, words: LONG + recordEntry.words },
    ...passages.map((passage, index) => ({
      ...commonColumns,
      id: id + index + 1,
      passage,
      words: buildTokens('passage', `${title}\n${passage}`),
    })),
  ];
}

async function insertDocuments(tx: Tx, kind: SearchKind, documents: SearchDocument[]) {
  if (documents.length === 0) return;
  const [lastEntry] = await tx.select({ id: max(searchEntries.id) }).from(searchEntries);
  const nextSequenceNumber = Math.floor((lastEntry?.id ?? 0) / ID_STEP) + 1;
  const entries = documents.flatMap((document, index) =>
    buildEntries(kind, document, (nextSequenceNumber + index) * ID_STEP),
  );
  await tx.insertRows(searchEntries, entries);
  await inBatches(entries, async (batch) => {
    const rows = batch.map(({ id, words }) => sql`(${id}, ${words})`);
    await tx.run(sql`insert into search_words (rowid, words) values ${sql.join(rows, sql`, `)}`);
  });
}

/** Synchronizes the index with the records `ids`. Call it after any insert, update or delete of them. */
export async function reindex(tx: Tx, source: SearchSource, ids: readonly string[]): Promise<void> {
  const uniqueIds = uniq(ids);
  await removeRecords(tx, source.kind, uniqueIds);
  await inBatches(uniqueIds, async (batch) =>
    insertDocuments(tx, source.kind, await source.read(tx, batch)),
  );
}
