import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { throwIfCancelled } from '../../../base/failure';
import type { Job } from '../../../session/jobs';
import { inBatches } from '../../../storage/batches';
import type { Tx } from '../../../storage/database';
import { contacts } from '../../../storage/schema/contacts';
import { hints } from '../../../storage/schema/hints';
import { notes } from '../../../storage/schema/notes';
import { reminders } from '../../../storage/schema/reminders';
import { vaultItems } from '../../../storage/schema/vault';
import { reindex, type SearchSource } from '../../../storage/search';
import { RESTORE_PHASES, startPhase } from '../progress';
import type { Row } from './tables';

const TABLES_BY_KIND: Record<SearchSource['kind'], SQLiteTable> = {
  file: vaultItems,
  note: notes,
  contact: contacts,
  hint: hints,
  reminder: reminders,
};

/** Collects the rows that a restore inserts, and adds the searchable ones to the index. */
export function createIndexer(searchSources: SearchSource[]) {
  const records: { source: SearchSource; id: string; modifiedAt: number }[] = [];

  return {
    addRows(table: SQLiteTable, rows: Row[]): void {
      const source = searchSources.find(({ kind }) => TABLES_BY_KIND[kind] === table);
      if (!source) return;
      for (const { id, updatedAt, createdAt } of rows)
        records.push({ source, id: String(id), modifiedAt: Number(updatedAt ?? createdAt) });
    },
    /** Search lists the most recently indexed record first, so the oldest are indexed first. */
    async writeIndex(tx: Tx, job: Job): Promise<void> {
      records.sort((a, b) => a.modifiedAt - b.modifiedAt);
      const reportRecords = startPhase(job, RESTORE_PHASES.index, records.length);
      await inBatches(records, async (batch) => {
        throwIfCancelled(job.signal);
        for (const source of searchSources) {
          const ids = batch.filter((record) => record.source === source).map(({ id }) => id);
          await reindex(tx, source, ids);
        }
        reportRecords(batch.length);
      });
    },
  };
}
