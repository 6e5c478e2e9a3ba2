import { cpSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createFaultInjector } from '../../../test/faults/harness/fault-modes';
import { interceptStorage } from '../../../test/faults/harness/interception';
import { filesUnder } from '../../../test/support/disk';
import { CHOICES, DURESS_PIN, guardedPhone, quickPhone } from '../../../test/support/guarded-phone';
import { PIN } from '../../../test/support/phone';
import { findSpace } from '../../storage/slots';
import { changePin, duressPinStatus, mendInstall, removeDuressPin, setDuressPin } from '.';
import { setUp, surveyInstall } from './install';

/** Kills `work` at each of its writes, on a copy of `original`. Returns the distinct results of `inspect`. */
async function collectOutcomes(original, work, inspect) {
  const outcomes = new Set();
  for (let pointIndex = 0, wasKilled = true; wasKilled; pointIndex++) {
    const phone = quickPhone();
    cpSync(original.dataFolder, phone.dataFolder, { recursive: true });
    const injector = createFaultInjector('kill', pointIndex);
    await work(interceptStorage(phone.ports, injector.intercept)).catch((error) => {
      if (!injector.hasTriggered()) throw error;
    });
    wasKilled = injector.hasTriggered();
    await mendInstall(phone.ports);
    expect((await surveyInstall(phone.ports)).keys).not.toMatch(/Lost/);
    outcomes.add(await inspect(phone));
  }
  return [...outcomes];
}

/** The duress PIN's status must be the truth, and removing it must leave nothing but the real space. */
async function duressOutcome(phone) {
  const real = await findSpace(phone.ports, PIN);
  const status = await duressPinStatus(phone.ports, real);
  expect((await phone.enter(DURESS_PIN)) !== null).toBe(status === 'set');
  await removeDuressPin(phone.ports, real);
  const ids = filesUnder(phone.dataFolder).flatMap((path) => path.match(/[0-9a-f]{32}/) ?? []);
  expect(new Set(ids)).toEqual(new Set([real.id]));
  return status;
}

test('a kill in a PIN change leaves the old PIN or the new, on the same key', async () => {
  const { phone, real } = await guardedPhone();
  const outcomes = await collectOutcomes(
    phone,
    (ports) => changePin(ports, real, '1111'),
    async ({ ports }) => {
      const [old, changed] = [await findSpace(ports, PIN), await findSpace(ports, '1111')];
      expect([old, changed].filter(Boolean)).toEqual([real]);
      expect(await duressPinStatus(ports, real)).toBe('set');
      return old ? 'old' : 'new';
    },
  );
  expect(outcomes).toEqual(['old', 'new']);
});

test('a kill while a duress PIN is set leaves none, a warning, or one that works', async () => {
  const { phone, real } = await guardedPhone({ duressPin: null });
  const work = (ports) => setDuressPin(ports, real, DURESS_PIN);
  expect(await collectOutcomes(phone, work, duressOutcome)).toEqual(['none', 'broken', 'set']);
});

test('a kill while a duress PIN is removed leaves no decoy out of its parent’s reach', async () => {
  const { phone, ports, real, decoy } = await guardedPhone();
  await setDuressPin(ports, decoy, '3333');
  const work = (dying) => removeDuressPin(dying, real);
  expect(await collectOutcomes(phone, work, duressOutcome)).toEqual(['set', 'broken', 'none']);
});

test('a kill in Setup never drops a chosen protection in silence', async () => {
  const outcomes = await collectOutcomes(
    quickPhone(),
    (ports) => setUp(ports, { ...CHOICES, disguise: true }),
    async (phone) => {
      if ((await surveyInstall(phone.ports)).keys === 'none') return 'fresh';
      expect(phone.state.getState().disguised).toBe(true);
      return duressOutcome(phone);
    },
  );
  expect(outcomes).toEqual(['fresh', 'broken', 'set']);
});
