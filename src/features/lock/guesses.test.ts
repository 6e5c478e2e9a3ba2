import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DURESS_PIN, fillDisk, guardedPhone, WRONG_PIN } from '../../../test/support/guarded-phone';
import { PIN } from '../../../test/support/phone';
import { DAY, MINUTE, SECOND } from '../../base/calendar';
import { nextGuessAt, reenter, unlock } from '.';
import { guess } from './guesses';
import { mendInstall } from './install';

async function waitAt(ports, place) {
  const at = await nextGuessAt(ports, place);
  return at === null ? 0 : at - ports.clock.elapsed();
}

test('the fifth wrong PIN shuts the Lock screen for 30 seconds, doubling up to 15 minutes', async () => {
  const { phone, ports } = await guardedPhone();
  const waits = [];
  for (let count = 0; count < 11; count++) {
    await phone.miss(1);
    const wait = await waitAt(ports, 'lock');
    waits.push(wait / SECOND);
    phone.advance(wait);
  }
  expect(waits).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 900, 900]);
});

test.each([PIN, DURESS_PIN])(
  'a lockout refuses even %s, which afterwards ends the run',
  async (pin) => {
    const { phone, ports } = await guardedPhone();
    await phone.miss(5);
    phone.advance(29 * SECOND);
    expect(await phone.enter(pin)).toBeNull();
    phone.advance(SECOND);
    expect(await phone.enter(pin)).toBe(await phone.spaceOf(pin));
    await phone.miss(4);
    expect(await waitAt(ports, 'lock')).toBe(0);
  },
);

test('neither a new date nor a reboot shortens a lockout', async () => {
  const { phone, ports } = await guardedPhone();
  phone.reboot();
  phone.advance(15 * SECOND);
  await phone.miss(5);
  phone.setDate(ports.clock.now() + 400 * DAY);
  expect(await waitAt(ports, 'lock')).toBe(30 * SECOND);

  phone.reboot();
  phone.advance(10 * SECOND);
  await mendInstall(ports);
  expect(await waitAt(ports, 'lock')).toBe(20 * SECOND);
  phone.advance(10 * SECOND);
  expect(await waitAt(ports, 'lock')).toBe(10 * SECOND);
});

test('duress unlocks between guesses dodge the lockout, but not the budget', async () => {
  const { phone, ports, real, decoy } = await guardedPhone();
  for (let round = 0; round < 5; round++) {
    expect(await phone.enter(DURESS_PIN)).toBe(decoy.id);
    await phone.miss(4);
  }
  expect(await phone.enter(PIN)).toBeNull();
  expect(await waitAt(ports, 'lock')).toBe(15 * MINUTE);

  phone.advance(15 * MINUTE);
  expect(await phone.enter(PIN)).toBe(real.id);
  await phone.miss(1);
  expect(await waitAt(ports, 'lock')).toBe(15 * MINUTE);
});

test('the calculator, re-entry and the Lock screen share one budget, which never tops 20', async () => {
  const { phone, ports, real } = await guardedPhone();
  phone.advance(100 * DAY);
  await phone.miss(10, 'calculator');
  for (let count = 0; count < 9; count++) await reenter(ports, real.id, WRONG_PIN);
  expect(await waitAt(ports, 'lock')).toBe(0);
  await phone.miss(1);

  phone.roundsAsked.length = 0;
  expect(await phone.enter(PIN, 'calculator')).toBeNull();
  expect((await reenter(ports, real.id, PIN)).match).toBeNull();
  expect(phone.roundsAsked).toEqual([]);
});

test('a guess that is cut off before its answer is paid for', async () => {
  const { ports } = await guardedPhone();
  const killed = () => Promise.reject(new Error('killed'));
  for (let count = 0; count < 5; count++)
    await expect(guess(ports, 'lock', killed)).rejects.toThrow('killed');
  expect(await waitAt(ports, 'lock')).toBe(30 * SECOND);
});

test('on a full disk guesses still count, and both PINs still open', async () => {
  const { phone, ports, real, decoy } = await guardedPhone();
  fillDisk(ports);
  await phone.miss(5);
  expect(await waitAt(ports, 'lock')).toBe(30 * SECOND);
  await phone.miss(15, 'calculator');
  expect(await waitAt(ports, 'calculator')).toBe(15 * MINUTE);
  phone.advance(15 * MINUTE);
  expect(await phone.enter(DURESS_PIN)).toBe(decoy.id);
  expect(await phone.enter(PIN)).toBe(real.id);
});

test('a guess that cannot be paid for is not checked, and the calculator does not say so', async () => {
  const { phone, ports } = await guardedPhone();
  fillDisk(ports);
  ports.files.openWrite = () => Promise.reject(new Error('ENOSPC'));
  phone.roundsAsked.length = 0;
  await expect(unlock(ports, 'lock', PIN)).rejects.toThrow('not enough free space');
  expect(await phone.enter(PIN, 'calculator')).toBeNull();
  expect(phone.roundsAsked).toEqual([]);
});

test('a damaged tally leaves one guess', async () => {
  const { phone, ports, real } = await guardedPhone();
  writeFileSync(join(phone.dataFolder, 'app/install/guesses.json'), '{"at":1');
  expect(await phone.enter(PIN)).toBe(real.id);
  await phone.miss(1);
  expect(await waitAt(ports, 'lock')).toBe(15 * MINUTE);
});

test.each([PIN, DURESS_PIN, WRONG_PIN])('%s costs one PBKDF2 of 600,000 rounds', async (pin) => {
  const { phone } = await guardedPhone();
  phone.roundsAsked.length = 0;
  await phone.enter(pin);
  expect(phone.roundsAsked).toEqual([600_000]);
});

test('re-entry takes the other space’s PIN for a wrong one, in both directions', async () => {
  const { ports, real, decoy } = await guardedPhone();
  const wrong = await reenter(ports, real.id, WRONG_PIN);
  expect(wrong.match).toBeNull();
  expect(await reenter(ports, real.id, DURESS_PIN)).toEqual(wrong);
  expect(await reenter(ports, decoy.id, PIN)).toEqual(wrong);
  expect((await reenter(ports, decoy.id, DURESS_PIN)).match).toBe(true);
});
