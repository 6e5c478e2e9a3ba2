import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { filesUnder } from '../../../test/support/disk';
import { fingerprints } from '../../../test/support/fingerprints';
import { DURESS_PIN, fillDisk, guardedPhone } from '../../../test/support/guarded-phone';
import { PIN } from '../../../test/support/phone';
import {
  changePin,
  changeProtections,
  collectIntruders,
  duressPinStatus,
  readIdleMinutes,
  removeDuressPin,
  saveIdleMinutes,
  setDuressPin,
} from '.';
import { surveyInstall } from './install';

test('a changed PIN or duress PIN opens the same data, and the old one nothing', async () => {
  const { phone, ports, real } = await guardedPhone();
  await saveIdleMinutes((await phone.open(PIN)).space, 30);
  await saveIdleMinutes((await phone.open(DURESS_PIN)).space, 1);
  await changePin(ports, real, '001111');
  await setDuressPin(ports, real, '222222222222');

  expect([await phone.spaceOf(PIN), await phone.spaceOf(DURESS_PIN)]).toEqual([null, null]);
  expect(await readIdleMinutes((await phone.open('001111')).space)).toBe(30);
  expect(await readIdleMinutes((await phone.open('222222222222')).space)).toBe(1);
});

test('a new PIN must differ from the space’s own and from its descendants’', async () => {
  const { ports, real, decoy } = await guardedPhone();
  await setDuressPin(ports, decoy, '3333');
  await expect(setDuressPin(ports, real, PIN)).rejects.toThrow('your PIN already');
  await expect(setDuressPin(ports, real, '3333')).rejects.toThrow('opens a decoy');
  await expect(changePin(ports, real, DURESS_PIN)).rejects.toThrow('opens a decoy');
  await expect(changePin(ports, real, '3333')).rejects.toThrow('opens a decoy');
  for (const text of ['123', '1234567890123', '12a4'])
    await expect(changePin(ports, real, text)).rejects.toThrow('4 to 12 digits');
});

test('a decoy can take the real PIN without noticing, and the real space is back once it lets go', async () => {
  const { phone, ports, real, decoy } = await guardedPhone();
  await changePin(ports, real, '1111');
  await changePin(ports, decoy, '1111');
  expect(await phone.enter('1111')).toBe(decoy.id);
  await changePin(ports, decoy, DURESS_PIN);
  expect(await phone.enter('1111')).toBe(real.id);

  await setDuressPin(ports, decoy, '1111');
  expect([real.id, decoy.id, null]).not.toContain(await phone.enter('1111'));
  await removeDuressPin(ports, decoy);
  expect(await phone.enter('1111')).toBe(real.id);
});

test('removing the duress PIN leaves no file or slot of any descendant', async () => {
  const { phone, ports, real, decoy } = await guardedPhone();
  await setDuressPin(ports, decoy, '3333');
  const descendants = new RegExp(`${decoy.id}|${await phone.spaceOf('3333')}`);
  await phone.miss(3);
  const youngest = await phone.open('3333');
  await collectIntruders(ports, youngest.space);
  await youngest.close();

  await removeDuressPin(ports, real);
  expect(await duressPinStatus(ports, real)).toBe('none');
  expect(filesUnder(phone.dataFolder).filter((path) => descendants.test(path))).toEqual([]);
});

test('a slot’s size does not tell whether it has a child', async () => {
  const { phone } = await guardedPhone();
  const [first, second] = filesUnder(join(phone.dataFolder, 'key-store'));
  expect(statSync(first).size).toBe(statSync(second).size);
});

test('a decoy’s first unlock has nothing to build', async () => {
  const { phone, decoy } = await guardedPhone();
  const spaces = join(phone.dataFolder, 'app/spaces');
  const before = fingerprints(spaces);
  expect(await phone.enter(DURESS_PIN)).toBe(decoy.id);
  expect(fingerprints(spaces)).toEqual(before);
});

test('a lock in the middle of a PIN change does not store the wiped key', async () => {
  const { phone, ports } = await guardedPhone();
  const session = await phone.open(PIN);
  await saveIdleMinutes(session.space, 30);
  const pbkdf2 = (...args) => session.close().then(() => ports.cipher.pbkdf2(...args));
  await changePin({ ...ports, cipher: { ...ports.cipher, pbkdf2 } }, session.space.key, '1111');
  await expect(changePin(ports, session.space.key, '2222')).rejects.toThrow();
  expect(await readIdleMinutes((await phone.open('1111')).space)).toBe(30);
});

test('a full disk, or a key store that garbles a write, leaves the old PIN', async () => {
  const { phone, ports, real } = await guardedPhone();
  const freeRoom = fillDisk(ports);
  await expect(changePin(ports, real, '1111')).rejects.toThrow('not enough free space');
  freeRoom();

  const garbage = ['garbled'];
  const set = (name, value) => ports.keyStore.set(name, garbage.pop() ?? value);
  await expect(
    changePin({ ...ports, keyStore: { ...ports.keyStore, set } }, real, '1111'),
  ).rejects.toThrow('Nothing was changed');
  expect(await phone.enter(PIN)).toBe(real.id);
});

test('the disguise stays off if the launcher refuses its icon', async () => {
  const { ports } = await guardedPhone();
  ports.launcher = { setDisguised: () => Promise.reject(new Error('refused')) };
  await expect(changeProtections(ports, { disguise: true })).rejects.toThrow('icon');
  expect((await surveyInstall(ports)).disguise).toBe(false);
});
