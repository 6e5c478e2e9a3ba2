import { expect, test, vi } from 'vitest';
import { correctNote, indexEditedNotes, listNotes, openDraft, readNoteText, searchNotes } from '.';
import { ALL, PIN, unlockedPhone } from '../../../test/support/phone';
import { fromPlainText, plainText } from './plain-text';

async function openNewDraft() {
  const { phone, session, space } = await unlockedPhone();
  const draft = await openDraft(session, phone.ports.lifecycle, space.newId());
  const readStoredText = async () => (await readNoteText(space, draft.id))?.text;
  return { phone, session, space, draft, readStoredText };
}

function replaceBody(draft, text) {
  const deleteCount = draft.getBody().length;
  draft.patchBody({ startIndex: 0, deleteCount, blocks: fromPlainText(text) });
}

test('patchBody replaces only the given blocks', async () => {
  const { draft } = await openNewDraft();
  replaceBody(draft, 'a\nb\nc');
  draft.patchBody({ startIndex: 1, deleteCount: 1, blocks: fromPlainText('x\ny') });
  expect(plainText(draft.getBody())).toBe('a\nx\ny\nc');
});

test('continuous typing is saved within one second', async () => {
  const { phone, draft, readStoredText } = await openNewDraft();
  for (const text of ['a', 'ab', 'abc']) {
    replaceBody(draft, text);
    phone.advance(300);
  }
  await expect.poll(readStoredText).toBe('abc');
});

test('moving to the background saves without waiting for the timer', async () => {
  const { phone, draft, readStoredText } = await openNewDraft();
  replaceBody(draft, 'text');
  phone.setAppState('background');
  await expect.poll(readStoredText).toBe('text');
});

test('a change resets the idle timeout', async () => {
  const { phone, session, draft } = await openNewDraft();
  phone.advance(100);
  replaceBody(draft, 'text');
  expect(session.touchedAt()).toBe(phone.ports.clock.elapsed());
});

test('a lock saves a change that was made during a save', async () => {
  const { phone, session, draft } = await openNewDraft();
  draft.setTitle('Sour');
  const firstSave = draft.save();
  await Promise.resolve();
  draft.setTitle('Source');
  await Promise.all([firstSave, session.close()]);

  const nextSession = await phone.unlock(PIN);
  expect(await listNotes(nextSession.space, ALL)).toMatchObject([{ title: 'Source' }]);
  await nextSession.close();
});

test('a failed autosave sets saveError', async () => {
  const { phone, space, draft } = await openNewDraft();
  const error = new Error('ENOSPC');
  vi.spyOn(space, 'write').mockRejectedValueOnce(error);
  draft.setTitle('Title');
  phone.advance(1000);
  await expect.poll(() => draft.state.getState().saveError).toBe(error);
});

test('the next save includes the changes of a failed save', async () => {
  const { space, draft } = await openNewDraft();
  vi.spyOn(space, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  draft.setTitle('Title');
  await expect(draft.save()).rejects.toThrow('ENOSPC');

  replaceBody(draft, 'text');
  await draft.save();
  expect(await readNoteText(space, draft.id)).toEqual({ title: 'Title', text: 'text' });
  expect(draft.state.getState()).toMatchObject({ saveError: null, status: 'saved' });
});

test('closing a draft makes its text searchable', async () => {
  const { space, draft } = await openNewDraft();
  replaceBody(draft, 'harbour');
  await draft.close();
  expect(await searchNotes(space, ALL, 'harbour')).toHaveLength(1);
});

test('indexEditedNotes indexes an autosaved draft that was never closed', async () => {
  const { phone, space, draft, readStoredText } = await openNewDraft();
  replaceBody(draft, 'harbour');
  phone.advance(1000);
  await expect.poll(readStoredText).toBe('harbour');
  await indexEditedNotes(space);
  expect(await searchNotes(space, ALL, 'harbour')).toHaveLength(1);
});

test('closing an empty draft deletes its note', async () => {
  const { space, draft } = await openNewDraft();
  await draft.setLabels({ color: 'blue' });
  expect(await listNotes(space, ALL)).toHaveLength(1);
  await draft.close();
  expect(await listNotes(space, ALL)).toEqual([]);
});

test('a draft reloads a body that another writer changed', async () => {
  const { space, draft } = await openNewDraft();
  replaceBody(draft, 'teh');
  await draft.save();
  await correctNote(space, draft.id, 'teh', [{ start: 0, end: 3, replacement: 'the' }]);
  await expect.poll(() => draft.state.getState().reloadCount).toBe(1);
  expect(plainText(draft.getBody())).toBe('the');
});
