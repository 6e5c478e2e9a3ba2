/** A large record has no row with all of its tokens, so it is matched across its passages. */
import { sql, type SQL } from 'drizzle-orm';
import { intersection, uniq } from 'es-toolkit';
import type { Db } from '../database';
import { selectSiblingId } from './entries';
import { ID_STEP, type SearchKind } from './layout';
import { buildMatchPhrase, type Term } from './query';

async function findBlocksWithPhrase(db: Db, phrase: string[], kinds: readonly SearchKind[]) {
  const rows = await db.values<[number]>(sql`
    select distinct rowid - rowid % ${sql.raw(String(ID_STEP))}
    from search_words(${buildMatchPhrase(phrase, kinds, 'largePassage')})`);
  return rows.flat();
}

async function findBlocksWithTerm(db: Db, term: Term, kinds: readonly SearchKind[]) {
  const blockIdsByReading: number[][] = [];
  for (const phrases of term.readings) {
    const blockIdsByPhrase = await Promise.all(
      phrases.map((phrase) => findBlocksWithPhrase(db, phrase, kinds)),
    );
    blockIdsByReading.push(blockIdsByPhrase.reduce((a, b) => intersection(a, b)));
  }
  return uniq(blockIdsByReading.flat());
}

/** The row ids of the large records that match all `terms` and `where`, in no order. */
export async function findLargeRecords(
  db: Db,
  terms: Term[],
  kinds: readonly SearchKind[],
  where?: SQL,
): Promise<number[]> {
  let blockIds: number[] | undefined;
  for (const term of terms) {
    const termBlockIds = await findBlocksWithTerm(db, term, kinds);
    blockIds = blockIds ? intersection(blockIds, termBlockIds) : termBlockIds;
    if (blockIds.length === 0) return [];
  }
  const rows = await db.values<[number]>(sql`
    select ${selectSiblingId('max')} from json_each(${JSON.stringify(blockIds)}) as block
    cross join search_entries on search_entries.id = (
      select min(id) from search_entries as passage where passage.id > block.value
    ) ${where && sql`where ${where}`}`);
  return rows.flat();
}
