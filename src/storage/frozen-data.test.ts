/**
 * `test/fixtures/data-v1` stands for the installs that users already have, so it must never be
 * regenerated. If a migration changes how its rows look, update the expected rows in `data-v1.json`.
 */
import { cpSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { nodeCipher } from '../../dev/stand-ins/node/cipher';
import expected from '../../test/fixtures/data-v1.json';
import { dumpRecords, searchKinds } from '../../test/support/backup';
import { MARKER } from '../../test/support/disk';
import { ALL, createFreshPhone } from '../../test/support/phone';
import { collectIntruders, listIntruders } from '../features/lock';
import { surveyInstall } from '../features/lock/install';
import { lastSchedules } from '../features/reminders/alarms/schedules';

function loadFrozenPhone() {
  const phone = createFreshPhone();
  phone.ports.cipher = nodeCipher;
  cpSync('test/fixtures/data-v1', phone.dataFolder, { recursive: true });
  return phone;
}

async function openFrozenSpace(pin) {
  const phone = loadFrozenPhone();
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
