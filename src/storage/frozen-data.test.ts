/**
 * `test/fixtures/data-v*` stand for the installs that users already have, so they must never be
 * regenerated. If a migration changes how rows look, update the expected rows in `data-v1.json`.
 */
import { cpSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { nodeCipher } from '../../dev/stand-ins/node/cipher';
import expected from '../../test/fixtures/data-v1.json';
import { dumpRecords, searchKinds } from '../../test/support/backup';
import { MARKER } from '../../test/support/disk';
import { ALL, createFreshPhone } from '../../test/support/phone';
import { collectIntruders, listIntruders } from '../features/lock';
import { surveyInstall } from '../features/lock/install';
import { correctNote, listNoteIds, noteTrash, readNoteText } from '../features/notes';
import { lastSchedules } from '../features/reminders/alarms/schedules';
import { rebuildIndex, retrieve, search } from './search';

function loadFrozenPhone(version = 1) {
  const phone = createFreshPhone();
  phone.ports.cipher = nodeCipher;
  cpSync(`test/fixtures/data-v${version}`, phone.dataFolder, { recursive: true });
  return phone;
}

async function openFrozenSpace(pin, version = 1) {
  const phone = loadFrozenPhone(version);
  const session = await phone.unlock(pin);
  onTestFinished(() => session.close());
  return { ports: phone.ports, space: session.space };
}

test.each(['real', 'decoy'])('the %s space of version 1 has every row and blob', async (name) => {
  const { space } = await openFrozenSpace(expected[name].pin);
  expect(await dumpRecords(space)).toMatchObject(expected[name].records);
});

test('the search index of version 1 finds every kind of record', async () => {
  const { space } = await openFrozenSpace(expected.real.pin);
  expect(await searchKinds(space, MARKER)).toEqual(['contact', 'file', 'hint', 'note', 'reminder']);
});

test('the search index of version 1 finds every kind of record after its rebuild', async () => {
  const { space } = await openFrozenSpace(expected.real.pin);
  await rebuildIndex(space);
  expect(await searchKinds(space, MARKER)).toEqual(['contact', 'file', 'hint', 'note', 'reminder']);
});

test('a pending intruder event of version 1 is logged with its photo', async () => {
  const { ports, space } = await openFrozenSpace(expected.real.pin);
  await collectIntruders(ports, space);

  const events = await listIntruders(space, ALL);
  expect(events).toHaveLength(expected.real.records.intruder_events.length + 1);
  expect(events.filter((event) => event.photoId === null)).toEqual([]);
});

test('the protections and the lockout of version 1 stay in force', async () => {
  expect(await surveyInstall(loadFrozenPhone().ports)).toEqual({
    disguise: true,
    capture: true,
    keys: 'whole',
    retryAt: expect.any(Number),
  });
});

test('the alarm schedules of version 1 are readable while locked', async () => {
  const schedules = await lastSchedules.read(loadFrozenPhone().ports.files);
  expect(schedules.map(({ rule }) => rule.repeat)).toEqual(['daily', 'daily']);
});

// Version 1 indexed the first note of `data-v2` as a long record. The second is a large record.
describe.each([
  ['Layout 1', 'Harbour', 'ferry'],
  ['Layout 2', 'Station', 'train'],
])('the many-passage note "%s" of version 2', (title, firstWord, lastWord) => {
  async function openNote() {
    const { space } = await openFrozenSpace('4821', 2);
    const [id] = await listNoteIds(space, firstWord);
    return { space, id };
  }

  test('matches across its passages', async () => {
    const { space } = await openNote();
    expect(await search(space.db, `${firstWord} ${lastWord}`, ALL)).toMatchObject([{ title }]);
  });

  test('shows a match in its last passage', async () => {
    const { space } = await openNote();
    const [hit] = await search(space.db, lastWord, ALL);
    expect(hit.snippet).toContainEqual({ text: lastWord, marked: true });
  });

  test('matches only its new text after an edit', async () => {
    const { space, id } = await openNote();
    const { text } = await readNoteText(space, id);
    await correctNote(space, id, text, [{ start: 0, end: firstWord.length, replacement: 'Quay' }]);
    expect(await listNoteIds(space, `quay ${lastWord}`)).toEqual([id]);
    expect(await listNoteIds(space, firstWord)).toEqual([]);
  });

  test('leaves the index when it is trashed', async () => {
    const { space, id } = await openNote();
    await noteTrash.put(space, [id]);
    expect(await search(space.db, lastWord, ALL)).toEqual([]);
    expect(await retrieve(space.db, lastWord, 10)).toEqual([]);
  });
});
