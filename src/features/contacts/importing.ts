import { fromBase64 } from '@exodus/bytes/base64.js';
import { eq, inArray } from 'drizzle-orm';
import { attemptAsync } from 'es-toolkit';
import { readAll, sourceOf } from '../../base/bytes';
import { closing } from '../../base/closing';
import { throwIfCancelled, wasStopped } from '../../base/failure';
import { pipeline } from '../../base/pipeline';
import type { Images } from '../../device/media';
import type { PickedFile } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import { openPicked } from '../../session/open-picked';
import { inBatches } from '../../storage/batches';
import type { BlobRow } from '../../storage/blobs';
import type { Db, Tx } from '../../storage/database';
import { contacts } from '../../storage/schema/contacts';
import { reindex } from '../../storage/search';
import type { Space } from '../../storage/space';
import { createFaceJpeg } from './faces';
import { addToNamedGroups } from './groups';
import { idFor, merged, nameKey, samePerson } from './matching';
import { ME } from './reading';
import { contactSearch } from './search';
import { MAX_CARD_COUNT, MAX_FILE_BYTES, MAX_GROUP_COUNT, vcardFailure } from './vcard/failures';
import { readCards, type ReadCard } from './vcard/read';

interface Problem {
  name: string;
  error: unknown;
}

export interface ImportReport {
  added: number;
  /** Contacts that were there, and to which a card added something. */
  updated: number;
  unchanged: number;
  /** Cards, or whole files, that did not go in. */
  failed: Problem[];
  /** Cards that went in without some part. */
  partial: Problem[];
}

interface FileImport {
  space: Space;
  images: Images;
  report: ImportReport;
  /** The ids of the contacts from before this file, by name. The cards of one file are never merged. */
  namesakes: Map<string, string[]>;
  /** The contact that each card's uid has become. */
  uids: Map<string, string>;
  skippedGroupCount: number;
}

interface Match {
  card: ReadCard;
  id: string;
  known?: typeof contacts.$inferSelect;
}

/** A batch is one transaction, so a lock or a kill keeps the batches that have committed. */
const MAX_BATCH_CARD_COUNT = 250;
const MAX_BATCH_BYTES = 2_000_000;

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value) {
  if (!lists.get(key)?.push(value)) lists.set(key, [value]);
}

async function matchCards(
  db: Db,
  namesakes: FileImport['namesakes'],
  cards: Map<string, ReadCard>,
) {
  const candidates = (card: ReadCard) => namesakes.get(nameKey(card)) ?? [];
  const rows = new Map<string, Match['known']>();
  await inBatches(
    [...new Set([...cards.keys(), ...[...cards.values()].flatMap(candidates)])],
    async (ids) => {
      for (const row of await db.select().from(contacts).where(inArray(contacts.id, ids)))
        rows.set(row.id, row);
    },
  );
  return [...cards].map(([id, card]): Match => {
    const known =
      rows.get(id) ??
      candidates(card)
        .map((other) => rows.get(other))
        .find((row) => row && samePerson(row, card));
    return { card, id: known?.id ?? id, known };
  });
}

/** Stores the photos of those cards whose contact has no face yet. */
async function storePhotos({ space, images }: FileImport, matches: Match[]) {
  const photos = new Map<string, BlobRow>();
  async function store({ card, id, known }: Match) {
    if (!card.photo || known?.photoId || known?.faceItemId) return;
    const base64 = card.photo.replace(/\\n|[\s=]/g, '');
    const [, jpeg] = await attemptAsync(async () => createFaceJpeg(images, fromBase64(base64)));
    if (jpeg) photos.set(id, await space.blobs.store(sourceOf(jpeg)));
    else card.warnings.push(vcardFailure('photoUnreadable'));
  }
  await pipeline(
    matches.length,
    (index) => store(matches[index] as Match),
    () => undefined,
  );
  return photos;
}

async function importGroups(
  context: FileImport,
  tx: Tx,
  memberships: Iterable<[string, string[]]>,
) {
  context.skippedGroupCount += await addToNamedGroups(
    tx,
    memberships,
    context.space.newId,
    MAX_GROUP_COUNT,
  );
}

async function importBatch(context: FileImport, batch: ReadCard[]) {
  if (batch.length === 0) return;
  const { space, report, namesakes, uids } = context;
  const cards = new Map(batch.map((card) => [idFor(card), card]));
  const cardsWithPhoto = new Map([...cards].filter(([, card]) => card.photo));
  const photos = await storePhotos(context, await matchCards(space.db, namesakes, cardsWithPhoto));
  const newRows: (typeof contacts.$inferInsert)[] = [];
  const updatedIds: string[] = [];
  const memberships = new Map<string, string[]>();

  await space.write(
    async (tx) => {
      for (const { card, id, known: existingRow } of await matchCards(tx, namesakes, cards)) {
        const { name, nameParts, fields, notes } = card;
        const photoId = photos.get(id)?.id;
        const commonColumns = { photoId, updatedAt: space.clock.now(), trashedAt: null };
        const mergedColumns = existingRow && merged(existingRow, card);
        if (!existingRow) newRows.push({ id, name, nameParts, fields, notes, ...commonColumns });
        else if (mergedColumns || photoId || existingRow.trashedAt !== null) {
          // A later card of this batch may match the same row, and must merge into these values.
          Object.assign(existingRow, mergedColumns);
          await tx
            .update(contacts)
            .set({ ...mergedColumns, ...commonColumns })
            .where(eq(contacts.id, id));
          updatedIds.push(id);
        }
        if (id === ME) continue;
        for (const group of card.groups) append(memberships, group, id);
        if (card.uid) uids.set(card.uid, id);
      }
      await inBatches(newRows, (rows) => tx.insert(contacts).values(rows));
      await importGroups(context, tx, memberships);
      await reindex(tx, contactSearch, [...newRows.map((row) => row.id), ...updatedIds]);
    },
    [...photos.values()],
  );

  report.added += newRows.length;
  report.updated += updatedIds.length;
  report.unchanged += batch.length - newRows.length - updatedIds.length;
  for (const { name, warnings } of cards.values())
    report.partial.push(...warnings.map((error) => ({ name, error })));
}

const readVcardFile = (file: PickedFile) =>
  closing(openPicked(file), (reader) => {
    if (reader.size > MAX_FILE_BYTES) throw vcardFailure('fileTooLarge');
    return readAll(reader);
  });

async function importFile(context: FileImport, file: PickedFile, job: Job) {
  const { space, report, namesakes, uids } = context;
  const bytes = await readVcardFile(file);
  for (const row of await space.db.select({ id: contacts.id, name: contacts.name }).from(contacts))
    append(namesakes, nameKey(row), row.id);

  const batch: ReadCard[] = [];
  const groups: { name: string; memberUids: string[] }[] = [];
  let cardCount = 0;
  let committedProgress = 0;
  for (const card of readCards(bytes)) {
    if (++cardCount > MAX_CARD_COUNT) {
      report.failed.push({ name: file.name, error: vcardFailure('tooManyCards') });
      break;
    }
    const label = `Card ${cardCount} of ${file.name}${card.name && ` (${card.name.slice(0, 60)})`}`;
    if (card.error) report.failed.push({ name: label, error: card.error });
    else if (card.members) groups.push({ name: card.name, memberUids: card.members });
    else batch.push(card);

    const batchBytes = (card.progress - committedProgress) * bytes.length;
    if (cardCount % MAX_BATCH_CARD_COUNT === 0 || batchBytes > MAX_BATCH_BYTES) {
      await importBatch(context, batch.splice(0));
      committedProgress = card.progress;
      job.progress(committedProgress);
      throwIfCancelled(job.signal);
    }
  }
  if (cardCount === 0) throw vcardFailure('noCards');
  await importBatch(context, batch);

  // Group cards are resolved last, since they may precede the cards of their members.
  const memberships = groups.map(({ name, memberUids }): [string, string[]] => [
    name,
    memberUids.flatMap((uid) => uids.get(uid) ?? []),
  ]);
  if (groups.length > 0) await space.write((tx) => importGroups(context, tx, memberships));
  if (context.skippedGroupCount > 0)
    report.partial.push({ name: file.name, error: vcardFailure('tooManyGroups') });
}

/** Imports vCard files. If `signal` aborts, resolves with a report of the committed batches. */
export async function importContacts(
  { space, images }: { space: Space; images: Images },
  files: PickedFile[],
  { signal, progress }: Job,
): Promise<ImportReport> {
  const report: ImportReport = { added: 0, updated: 0, unchanged: 0, failed: [], partial: [] };
  for (const [index, file] of files.entries()) {
    if (signal.aborted) break;
    const fileJob = {
      signal,
      progress: (fraction: number) => progress((index + fraction) / files.length, file.name),
    };
    const context: FileImport = {
      space,
      images,
      report,
      namesakes: new Map(),
      uids: new Map(),
      skippedGroupCount: 0,
    };
    fileJob.progress(0);
    try {
      await importFile(context, file, fileJob);
    } catch (error) {
      if (!wasStopped(error)) report.failed.push({ name: file.name, error });
    }
  }
  return report;
}
