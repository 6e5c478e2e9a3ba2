import { cpSync, readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { filesUnder } from '../../../test/support/disk';
import { DURESS_PIN, fillDisk, guardedPhone } from '../../../test/support/guarded-phone';
import { ALL, PIN } from '../../../test/support/phone';
import { SECOND } from '../../base/calendar';
import { blobFolder } from '../../storage/paths';
import { clearIntruders, collectIntruders, deleteIntruder, listIntruders } from '.';
import { recordIntruder } from './intruders';
import { listPending } from './pending-events';

async function watchedPhone({ capture = true, camera = 'granted' } = {}) {
  const guarded = await guardedPhone({ capture });
  guarded.phone.setPermission('camera', camera);
  return { ...guarded, pending: join(guarded.phone.dataFolder, 'app/pending', guarded.real.id) };
}

async function logOf(phone, pin) {
  const { space } = await phone.open(pin);
  await collectIntruders(phone.ports, space);
  return { space, events: await listIntruders(space, ALL) };
}

test('every third wrong PIN in a row is logged with an upright photo, which goes with its event', async () => {
  const { phone, ports } = await watchedPhone();
  const start = ports.clock.now();
  await phone.miss(2);
  await phone.enter(PIN);
  await phone.miss(5);
  await logOf(phone, PIN);
  phone.advance(30 * SECOND);
  await phone.miss(1);

  const { space, events } = await logOf(phone, PIN);
  expect(events).toMatchObject([
    { attempts: 6, at: start + 30 * SECOND },
    { attempts: 3, at: start },
  ]);
  const picture = await sharp(await space.blobs.read(events[0].photoId)).metadata();
  expect(picture).toMatchObject({ width: 480, height: 640 });
  await deleteIntruder(space, events[0].id);
  expect(await ports.files.list(blobFolder(space.id))).toEqual([events[1].photoId]);
});

test.each([{ camera: 'denied' }, { camera: 'undecided' }, { capture: false }])(
  'with %o the event is logged and the camera left alone',
  async (options) => {
    const { phone, ports } = await watchedPhone(options);
    const capture = vi.spyOn(ports.camera, 'captureUnseen');
    await phone.miss(3);
    expect((await logOf(phone, PIN)).events).toMatchObject([{ attempts: 3, photoId: null }]);
    expect(capture).not.toHaveBeenCalled();
  },
);

test('wrong entries on the calculator log nothing', async () => {
  const { phone } = await watchedPhone();
  await phone.miss(6, 'calculator');
  expect((await logOf(phone, PIN)).events).toEqual([]);
});

test('a camera that hangs delays neither the next PIN nor the event', async () => {
  const { phone, ports, real } = await watchedPhone();
  ports.camera.captureUnseen = () => new Promise(() => {});
  await phone.miss(3);
  expect(await phone.enter(PIN)).toBe(real.id);
  await expect.poll(() => listPending(ports.files, real.id), { timeout: 60_000 }).toHaveLength(1);
  phone.advance(10 * SECOND);
  expect((await logOf(phone, PIN)).events).toMatchObject([{ photoId: null }]);
});

test('the decoy sees an event as the real space would, and cannot take it from the real space', async () => {
  const { phone } = await watchedPhone();
  await phone.miss(3);
  const decoy = await logOf(phone, DURESS_PIN);
  const event = { ...decoy.events[0], attempts: 3, photoId: expect.any(String) };
  expect(decoy.events).toEqual([event]);
  await clearIntruders(decoy.space);
  expect((await logOf(phone, DURESS_PIN)).events).toEqual([]);
  expect((await logOf(phone, PIN)).events).toEqual([event]);
});

test('an event that the real space has taken in never reaches the decoy', async () => {
  const { phone } = await watchedPhone();
  await phone.miss(3);
  await logOf(phone, PIN);
  expect((await logOf(phone, DURESS_PIN)).events).toEqual([]);
});

test('a flood keeps the first ten events and the newest ten', async () => {
  const { phone, ports } = await watchedPhone({ capture: false });
  for (const attempts of range(1, 26)) await recordIntruder(ports, attempts);
  const kept = (await logOf(phone, PIN)).events.map((event) => event.attempts).reverse();
  expect(kept).toEqual([...range(1, 11), ...range(16, 26)]);
});

test('a pending photo is sealed, and is logged once even if a kill leaves its file', async () => {
  const { phone, ports, pending } = await watchedPhone();
  await recordIntruder(ports, 3);
  const box = readFileSync(filesUnder(pending)[0]);
  cpSync(pending, `${pending}.copy`, { recursive: true });
  const { space, events } = await logOf(phone, PIN);
  expect(box.includes((await space.blobs.read(events[0].photoId)).subarray(0, 32))).toBe(false);

  cpSync(`${pending}.copy`, pending, { recursive: true });
  expect((await logOf(phone, PIN)).events).toEqual(events);
});

test.each([0, 20, 100])('an event cut to %i bytes does not hold up the next', async (length) => {
  const { phone, ports, pending } = await watchedPhone({ capture: false });
  await recordIntruder(ports, 3);
  await recordIntruder(ports, 6);
  truncateSync(filesUnder(pending)[0], length);
  expect((await logOf(phone, PIN)).events).toMatchObject([{ attempts: 6 }]);
});

test('on a full disk an event waits until there is room', async () => {
  const { phone, ports } = await watchedPhone();
  await recordIntruder(ports, 3);
  const freeRoom = fillDisk(ports);
  await expect(logOf(phone, PIN)).rejects.toThrow('not enough free space');
  freeRoom();
  expect((await logOf(phone, PIN)).events).toMatchObject([{ photoId: expect.any(String) }]);
});
