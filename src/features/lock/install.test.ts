import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { CHOICES, DURESS_PIN, guardedPhone } from '../../../test/support/guarded-phone';
import { PIN } from '../../../test/support/phone';
import { slotName } from '../../storage/slots';
import { changePin, duressPinStatus, readIdleMinutes, saveIdleMinutes, setDuressPin } from '.';
import { setUp, surveyInstall } from './install';

const keysOf = async (ports) => (await surveyInstall(ports)).keys;
const startAgain = (ports, pin) => setUp(ports, { ...CHOICES, pin, duressPin: null });

test('slots that outlive a reinstall are a fresh install', async () => {
  const { phone, ports } = await guardedPhone();
  rmSync(join(phone.dataFolder, 'app'), { recursive: true });
  expect(await keysOf(ports)).toBe('none');
  expect(await phone.spaceOf(PIN)).toBeNull();
});

test('a new start after a lost record overwrites nothing, so a record that comes back opens', async () => {
  const { phone, ports, real } = await guardedPhone({ duressPin: null });
  await saveIdleMinutes((await phone.open(PIN)).space, 30);
  const record = await ports.keyStore.get(slotName(real.id));
  await ports.keyStore.remove(slotName(real.id));
  expect(await keysOf(ports)).toBe('allLost');

  const fresh = await startAgain(ports, '1111');
  expect(await keysOf(ports)).toBe('whole');
  await ports.keyStore.set(slotName(real.id), record);
  expect(await phone.enter('1111')).toBe(fresh.id);
  expect(await readIdleMinutes((await phone.open(PIN)).space)).toBe(30);
});

test('a record that the key store refuses does not keep the other space shut', async () => {
  const { phone, ports, real, decoy } = await guardedPhone();
  const { get } = ports.keyStore;
  ports.keyStore.get = (name) =>
    name === slotName(decoy.id) ? Promise.reject(new Error('Could not decrypt')) : get(name);
  expect(await keysOf(ports)).toBe('someLost');
  expect(await phone.enter(PIN)).toBe(real.id);
});

test('a decoy whose record is lost comes back whole when its PIN is set again', async () => {
  const { phone, ports, real, decoy } = await guardedPhone();
  await saveIdleMinutes((await phone.open(DURESS_PIN)).space, 30);
  await ports.keyStore.remove(slotName(decoy.id));
  expect(await duressPinStatus(ports, real)).toBe('broken');

  await setDuressPin(ports, real, DURESS_PIN);
  expect(await keysOf(ports)).toBe('whole');
  expect(await readIdleMinutes((await phone.open(DURESS_PIN)).space)).toBe(30);
});

test('a decoy that outlives its parent cannot test guesses at the space that replaced it', async () => {
  const { phone, ports, real, decoy } = await guardedPhone();
  await ports.keyStore.remove(slotName(real.id));
  await startAgain(ports, '1111');
  await changePin(ports, decoy, '1111');
  expect(await phone.enter('1111')).toBe(decoy.id);
});

test('a new start does not refill the guess budget', async () => {
  const { phone, ports, decoy } = await guardedPhone();
  await ports.keyStore.remove(slotName(decoy.id));
  await phone.miss(20, 'calculator');
  await startAgain(ports, '1111');
  expect(await phone.enter(PIN)).toBeNull();
});

test('a slot from a newer app is neither lost nor fresh', async () => {
  const { phone, ports, real } = await guardedPhone({ duressPin: null });
  await ports.keyStore.set(slotName(real.id), '{"version":2}');
  expect(await keysOf(ports)).toBe('whole');
  await expect(phone.enter(PIN)).rejects.toThrow('newer version');
});
