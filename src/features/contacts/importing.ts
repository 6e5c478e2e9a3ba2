import { fromBase64 } from '@exodus/bytes/base64.js';
import { eq, inArray } from 'drizzle-orm';
import { attemptAsync } from 'es-toolkit';
import { readAll, sourceOf } from '../../base/bytes';
import { closing } from '../../base/closing';
import { failure, failureIn, throwIfCancelled, wasStopped } from '../../base/failure';
import { pipeline } from '../../base/pipeline';
import type { Images } from '../../device/media';
import type { PickedFile } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import { inBatches } from '../../storage/batches';
import type { BlobRow } from '../../storage/blobs';
import type { Db } from '../../storage/database';
import { contacts } from '../../storage/schema/contacts';
import { reindex } from '../../storage/search';
import type { Space } from '../../storage/space';
import { fillGroups } from './groups';
import { idFor, merged, nameKey, samePerson } from './matching';
import { ME } from './reading';
import { faceFrom } from './saving';
import { contactSearch } from './search';
import { MAX_CARD_COUNT, MAX_FILE_BYTES, vcardFailure } from './vcard/failures';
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
    const [, jpeg] = await attemptAsync(async () => faceFrom(images, fromBase64(base64)));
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

async function importBatch(run: FileImport, batch: ReadCard[]) {
  const { space, report, namesakes, uids } = run;
  const cards = new Map(batch.map((card) => [idFor(card), card]));
  const withPhoto = new Map([...cards].filter(([, card]) => card.photo));
  const photos = await storePhotos(run, await matchCards(space.db, namesakes, withPhoto));
  const added: (typeof contacts.$inferInsert)[] = [];
  const updated: string[] = [];
  const groups = new Map<string, string[]>();

  await space.write(
    async (tx) => {
      for (const { card, id, known } of await matchCards(tx, namesakes, cards)) {
        const { name, nameParts, fields, notes } = card;
        const stamp = {
          photoId: photos.get(id)?.id,
          updatedAt: space.clock.now(),
          trashedAt: null,
        };
        const more = known && merged(known, card);
        if (!known) added.push({ id, name, nameParts, fields, notes, ...stamp });
        else if (more || stamp.photoId || known.trashedAt !== null) {
          // Two cards can add to one contact, and the second must see what the first added.
          Object.assign(known, more);
          await tx
            .update(contacts)
            .set({ ...more, ...stamp })
            .where(eq(contacts.id, id));
          updated.push(id);
        }
        if (id === ME) continue;
        for (const group of card.groups) append(groups, group, id);
        if (card.uid) uids.set(card.uid, id);
      }
      await inBatches(added, (rows) => tx.insert(contacts).values(rows));
      await fillGroups(tx, groups, space.newId);
      await reindex(tx, contactSearch, [...added.map((row) => row.id), ...updated]);
    },
    [...photos.values()],
  );

  report.added += added.length;
  report.updated += updated.length;
  report.unchanged += batch.length - added.length - updated.length;
  for (const { name, warnings } of cards.values())
    report.partial.push(...warnings.map((error) => ({ name, error })));
}

const readVcardFile = (file: PickedFile) =>
  closing(file.open(), (reader) => {
    if (reader.size > MAX_FILE_BYTES) throw vcardFailure('fileTooLarge');
    return readAll(reader);
  }).catch((error: unknown) => Promise.reject(failureIn(error) ?? failure('unreadable')));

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
  if (groups.length > 0) await space.write((tx) => fillGroups(tx, memberships, space.newId));
}

/** Imports vCard files. When it is cancelled, it resolves with what it has done. */
export async function importContacts(
  { space, images }: { space: Space; images: Images },
  files: PickedFile[],
  { signal, progress }: Job,
): Promise<ImportReport> {
  const report: ImportReport = { added: 0, updated: 0, unchanged: 0, failed: [], partial: [] };
  for (const [index, file] of files.entries()) {
    if (signal.aborted) break;
    const job = {
      signal,
      progress: (share: number) => progress((index + share) / files.length, file.name),
    };
    job.progress(0);
    try {
      await importFile({ space, images, report, namesakes: new Map(), uids: new Map() }, file, job);
    } catch (error) {
      if (!wasStopped(error)) report.failed.push({ name: file.name, error });
    }
  }
  return report;
}
