import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { v5 as createNamedUuid } from 'uuid';
import { toUtf8 } from '../../../base/bytes';
import { inBatches } from '../../../storage/batches';
import { notes } from '../../../storage/schema/notes';
import { vaultItems } from '../../../storage/schema/vault';
import type { Space } from '../../../storage/space';

const NOTE_ID_NAMESPACE = '7d1c5b0e-3f6a-4c29-8e47-b2a9d04f61c8';

/** The id is derived from the PDF's, so that the link survives a rename, an edit and a restore. */
export const getScanNoteId = (itemId: string): string =>
  createNamedUuid(toUtf8(itemId), NOTE_ID_NAMESPACE);

/** Finds the notes that were created with the scans among `itemIds`, including those in Trash. */
export async function findScanNotes({ db }: Space, itemIds: string[]) {
  const scanNotes: { id: string; title: string }[] = [];
  const isScan = and(eq(vaultItems.kind, 'pdf'), isNotNull(vaultItems.text));
  await inBatches(itemIds, async (batch) => {
    const scans = await db
      .select({ id: vaultItems.id })
      .from(vaultItems)
      .where(and(inArray(vaultItems.id, batch), isScan));
    const noteIds = scans.map((scan) => getScanNoteId(scan.id));
    const rows = await db
      .select({ id: notes.id, title: notes.title })
      .from(notes)
      .where(inArray(notes.id, noteIds));
    scanNotes.push(...rows);
  });
  return scanNotes;
}
