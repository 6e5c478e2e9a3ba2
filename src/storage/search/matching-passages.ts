import { inArray, sql } from 'drizzle-orm';
import { partition, uniq } from 'es-toolkit';
import type { Db } from '../database';
import { selectJsonValues } from '../json-values';
import { searchEntries } from '../schema/core';
import { readEntries, selectSiblingId, type Entry } from './entries';
import { getBlockId, ID_STEP, type Field } from './layout';
import { buildMatchAll, buildMatchAny, type Term } from './query';
import { firstMatches } from './snippets';

/** `blockId` is the block that holds the record's passages. */
type LongRecord = Entry & { blockId: number };

async function addBlockIds(db: Db, records: Entry[]): Promise<LongRecord[]> {
  if (records.length === 0) return [];
  const rows = await db.values<[number, number]>(sql`
    select id, ${selectSiblingId('min')} from search_entries
    where ${inArray(searchEntries.id, selectJsonValues(records.map((record) => record.id)))}`);
  const lowestIds = new Map(rows);
  return records.map((record) => ({
    ...record,
    blockId: getBlockId(lowestIds.get(record.id) ?? record.id),
  }));
}

/** The passage with the lowest id that matches in each of the blocks `blockIds`. */
async function findFirstPassages(db: Db, blockIds: number[], match: string): Promise<Entry[]> {
  if (blockIds.length === 0) return [];
  const rows = await db.values<[number]>(sql`
    select min(rowid) from search_words(${match})
    where rowid > cast(${Math.min(...blockIds)} as integer)
      and rowid < cast(${Math.max(...blockIds) + ID_STEP} as integer)
    group by rowid / ${sql.raw(String(ID_STEP))}`);
  const passageIds = rows.flat().filter((id) => blockIds.includes(getBlockId(id)));
  return readEntries(db, passageIds);
}

/** By record row id, a passage that shows the match, for the long records whose opening does not. */
export async function findMatchingPassages(
  db: Db,
  records: Entry[],
  terms: Term[],
): Promise<Map<number, string | undefined>> {
  const countTerms = (text: string) => firstMatches(text, terms).length;
  const longRecords = await addBlockIds(
    db,
    records.filter(
      ({ long, title, passage }) => long && countTerms(`${title}\n${passage}`) < terms.length,
    ),
  );
  const passagesByBlockId = new Map<number, string>();

  async function addFirstPassages(candidates: LongRecord[], match: string) {
    const blockIds = candidates.map((record) => record.blockId);
    for (const { id, passage } of await findFirstPassages(db, blockIds, match))
      passagesByBlockId.set(getBlockId(id), passage);
  }

  async function addBestPassages(candidates: LongRecord[], field: Field) {
    const kinds = uniq(candidates.map((record) => record.kind));
    await addFirstPassages(candidates, buildMatchAll(terms, kinds, field));
    const unmatched = candidates.filter(
      ({ blockId, passage }) => !passagesByBlockId.has(blockId) && countTerms(passage) === 0,
    );
    await addFirstPassages(unmatched, buildMatchAny(terms, kinds, field));
  }

  const [largeRecords, otherRecords] = partition(longRecords, ({ id, blockId }) => blockId !== id);
  await addBestPassages(largeRecords, 'largePassage');
  await addBestPassages(otherRecords, 'passage');
  return new Map(longRecords.map(({ id, blockId }) => [id, passagesByBlockId.get(blockId)]));
}
