import { expect, test } from 'vitest';
import { createTextNote, labelNotes, listNoteIds, listNotes, noteTrash, searchNotes } from '.';
import { ALL, unlockedPhone } from '../../../test/support/phone';

const getTitles = (notes) => notes.map((note) => note.title);

/** Creates the notes "Old", "Middle" and "New", one second apart. */
async function createThreeNotes() {
  const { phone, space } = await unlockedPhone();
  const idsByTitle = {};
  for (const title of ['Old', 'Middle', 'New']) {
    idsByTitle[title] = await createTextNote(space, { title, text: 'At the café' });
    phone.advance(1000);
  }
  return { space, idsByTitle };
}

test('listNotes orders pinned notes first, then by last edit', async () => {
  const { space, idsByTitle } = await createThreeNotes();
  await labelNotes(space, [idsByTitle.Old], { pinned: true });
  expect(getTitles(await listNotes(space, ALL))).toEqual(['Old', 'New', 'Middle']);
});

test('listNotes filters by color', async () => {
  const { space, idsByTitle } = await createThreeNotes();
  await labelNotes(space, [idsByTitle.Middle], { color: 'red' });
  expect(getTitles(await listNotes(space, ALL, 'red'))).toEqual(['Middle']);
});

test('searchNotes applies the color filter before the page limit', async () => {
  const { space, idsByTitle } = await createThreeNotes();
  await labelNotes(space, [idsByTitle.Middle], { color: 'red' });
  const results = await searchNotes(space, { offset: 0, limit: 1 }, 'CAFE', 'red');
  expect(getTitles(results)).toEqual(['Middle']);
});

test('listNoteIds returns every match of a query', async () => {
  const { space, idsByTitle } = await createThreeNotes();
  await createTextNote(space, { title: 'Other', text: '' });
  expect((await listNoteIds(space, 'cafe')).sort()).toEqual(Object.values(idsByTitle).sort());
});

test('an untitled note uses its first line as the title', async () => {
  const { space } = await unlockedPhone();
  await createTextNote(space, { title: ' ', text: '\nCall Ana\n\nat five' });
  expect(await listNotes(space, ALL)).toMatchObject([{ title: 'Call Ana', preview: 'at five' }]);
});

test('a trashed note is listed only in Trash', async () => {
  const { space } = await unlockedPhone();
  const id = await createTextNote(space, { title: '', text: 'Call Ana' });
  await noteTrash.put(space, [id]);
  expect(await listNotes(space, ALL)).toEqual([]);
  expect(await searchNotes(space, ALL, 'ana')).toEqual([]);
  expect(getTitles(await noteTrash.list(space.db, ALL))).toEqual(['Call Ana']);
});

test('a truncated preview ends with an ellipsis', async () => {
  const { space } = await unlockedPhone();
  await createTextNote(space, { title: 'Long', text: 'harbour'.repeat(50) });
  const [{ preview }] = await listNotes(space, ALL);
  expect(preview).toMatch(/…$/);
});
