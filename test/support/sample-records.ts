import { sourceOf } from '../../src/base/bytes';
import { today } from '../../src/base/calendar';
import { ME, saveContact, saveGroup } from '../../src/features/contacts';
import { saveHint } from '../../src/features/hints';
import {
  dosesIn,
  logDose,
  saveExpense,
  saveHabit,
  saveMedication,
  saveProfile,
  saveReading,
  tickHabit,
} from '../../src/features/insights';
import { createTextNote } from '../../src/features/notes';
import { blankReminder, saveReminder } from '../../src/features/reminders';
import { addFile, createFolder, saveSort, trashItems } from '../../src/features/vault';
import { habits, SELF_PROFILE_ID } from '../../src/storage/schema/insights';
import { intruderEvents } from '../../src/storage/schema/intruders';
import { voiceClipParts, voiceClips } from '../../src/storage/schema/notes';
import { scanPages } from '../../src/storage/schema/scanner';
import { MARKER } from './disk';

export const NOTE_TITLE = 'ملاحظة 📝';

const toBytes = (content) => new Uint8Array(Buffer.from(content));

const storeBlobs = (space, contents) =>
  Promise.all(contents.map((content) => space.blobs.store(sourceOf(toBytes(content)))));

export const addVaultFile = (vault, name, content, fields = {}) =>
  addFile(vault, { name, folderId: null, ...fields }, sourceOf(toBytes(content)));

export const addVaultFolder = (space, name, fields = {}) =>
  createFolder(space, { name, parentId: null, hidden: false, ...fields });

export const saveMeCard = (space, name, fields = {}) =>
  saveContact(space, { name, notes: '', fields: [], groupIds: [], ...fields }, ME);

async function populateVault({ space, vault }) {
  const visibleId = await addVaultFolder(space, 'Work');
  const hiddenId = await addVaultFolder(space, 'Sources', { hidden: true });
  await addVaultFile(vault, 'scan.pdf', '%PDF-1.7 scan', { folderId: visibleId, text: MARKER });
  await addVaultFile(vault, `${MARKER}.txt`, `Hidden ${MARKER}`, { folderId: hiddenId });
  await trashItems(space, [await addVaultFile(vault, 'trashed.txt', 'Trashed')]);
  await saveSort(space, 'name');
}

async function addNoteWithVoiceClip(space) {
  const noteId = await createTextNote(space, { title: NOTE_TITLE, text: `${MARKER}\nsecond line` });
  const clip = { id: space.newId(), noteId, createdAt: 0, sampleRate: 16_000, size: 4 };
  const blobs = await storeBlobs(space, ['ab', 'cd']);
  const parts = blobs.map(({ id }, index) => ({ clipId: clip.id, start: 2 * index, blobId: id }));
  await space.write(async (tx) => {
    await tx.insert(voiceClips).values(clip);
    await tx.insert(voiceClipParts).values(parts);
  }, blobs);
}

async function populateInsights({ phone, space }) {
  const { locale } = phone.ports;
  const target = { profileId: SELF_PROFILE_ID };
  const day = today(space.clock);
  const expense = { amount: '12.50', refund: false, currency: 'GBP', category: 'Groceries' };
  const reading = { type: 'bp', value1: '120', value2: '80', weightUnit: 'kg', time: '08:00' };

  await saveProfile(space, MARKER, SELF_PROFILE_ID);
  await saveExpense(space, target, { ...expense, day, note: MARKER }, locale);
  await saveReading(space, target, { ...reading, day, note: '' }, locale);
  await saveMedication(space, target, { name: 'Ramipril', dose: '5 mg', times: ['22:00'] });
  const [dose] = await dosesIn(space, SELF_PROFILE_ID, { from: day, to: day });
  await logDose(space, dose, { status: 'skipped' });
  await saveHabit(space, target, { name: 'Walk', targetPerWeek: 7 });
  const [habit] = await space.db.select().from(habits);
  await tickHabit(space, habit.id, day, true);
}

export async function addScanPage(space) {
  const [photo, preview] = await storeBlobs(space, ['scan photo', 'scan preview']);
  const row = {
    id: space.newId(),
    position: 0,
    photoId: photo.id,
    previewId: preview.id,
    width: 640,
    height: 480,
    corners: [
      { x: 0, y: 0 },
      { x: 1, y: 0 },
      { x: 1, y: 1 },
      { x: 0, y: 1 },
    ],
    quarterTurns: 1,
    shadowsRemoved: true,
    hidden: false,
  };
  await space.write((tx) => tx.insert(scanPages).values(row), [photo, preview]);
}

async function addIntruderEvent(space) {
  const [photo] = await storeBlobs(space, ['intruder photo']);
  const row = { id: space.newId(), at: space.clock.now(), attempts: 3, photoId: photo.id };
  await space.write((tx) => tx.insert(intruderEvents).values(row), [photo]);
}

/** Adds at least one row to every backed-up table. One record of each searchable kind has `MARKER`. */
export async function populateSpace({ phone, space, vault }) {
  await populateVault({ space, vault });
  await addNoteWithVoiceClip(space);
  await saveMeCard(space, `Me ${MARKER}`, {
    fields: [{ type: 'TEL', label: 'Mobile', value: '+44 7700 900123' }],
    groupIds: [await saveGroup(space, 'Family')],
    face: { jpeg: toBytes('face photo') },
  });
  await saveHint(space, { site: MARKER, username: '', hint: 'first pet' });
  await saveReminder(space, { ...blankReminder(space.clock), title: MARKER, repeat: 'daily' });
  await populateInsights({ phone, space });
  await addScanPage(space);
  await addIntruderEvent(space);
}
