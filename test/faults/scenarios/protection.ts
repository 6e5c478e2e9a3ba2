import assert from 'node:assert/strict';
import {
  changePin,
  collectIntruders,
  duressPinStatus,
  listIntruders,
  reenter,
  removeDuressPin,
  setDuressPin,
} from '../../../src/features/lock';
import { setUp, surveyInstall } from '../../../src/features/lock/install';
import { recordIntruder } from '../../../src/features/lock/intruders';
import { findSpace } from '../../../src/storage/slots';
import { DURESS_PIN, PIN, SETUP_CHOICES } from '../harness/app';
import { assertStepState } from '../harness/invariants';

const NEW_PIN = '1111';

async function filterValidPins({ ports }, pins) {
  const keys = await Promise.all(pins.map((pin) => findSpace(ports, pin)));
  return pins.filter((_pin, index) => keys[index] !== null);
}

/** The status that Settings shows must be `set` exactly when one of `pins` opens a space. */
async function assertDuressStatusIsAccurate(app, pins) {
  const status = await duressPinStatus(app.ports, app.space.key);
  assert.equal((await filterValidPins(app, pins)).length, status === 'set' ? 1 : 0);
}

const setup = {
  name: 'setup',
  initialState: 'notSetUp',
  async run({ ports }, { acknowledge }) {
    await setUp(ports, SETUP_CHOICES);
    acknowledge('set up');
  },
  async unlockAfterRestart(app, { acknowledged }) {
    if ((await surveyInstall(app.ports)).keys === 'none') {
      assert.deepEqual(acknowledged, []);
      await setUp(app.ports, SETUP_CHOICES);
    }
    await app.unlock();
  },
  async verify(app) {
    assert.equal(app.phone.state.getState().disguised, true);
    assert.notEqual(await duressPinStatus(app.ports, app.space.key), 'none');
    await assertDuressStatusIsAccurate(app, [DURESS_PIN]);
  },
};

const pinChange = {
  name: 'PIN change',
  initialState: 'unlocked',
  isLongJob: true,
  async run({ ports, space, runJob }, { acknowledge }) {
    await reenter(ports, space.id, PIN);
    await runJob(() => changePin(ports, space.key, NEW_PIN));
    acknowledge('changed');
  },
  async unlockAfterRestart(app) {
    const [pin] = await filterValidPins(app, [PIN, NEW_PIN]);
    await app.unlock(pin);
  },
  async verify(app, outcome) {
    assertStepState(await filterValidPins(app, [PIN, NEW_PIN]), [[PIN], [NEW_PIN]], outcome);
    assert.equal(await duressPinStatus(app.ports, app.space.key), 'set');
  },
};

const decoyReplacement = {
  name: 'decoy replacement',
  initialState: 'unlocked',
  async run({ ports, space }, { acknowledge }) {
    await removeDuressPin(ports, space.key);
    acknowledge('removed');
    await setDuressPin(ports, space.key, NEW_PIN);
    acknowledge('set');
  },
  async verify(app, { acknowledged }) {
    const validPins = await filterValidPins(app, [DURESS_PIN, NEW_PIN]);
    if (acknowledged.includes('removed')) assert(!validPins.includes(DURESS_PIN));
    if (acknowledged.includes('set')) assert(validPins.includes(NEW_PIN));
    await assertDuressStatusIsAccurate(app, [DURESS_PIN, NEW_PIN]);
  },
};

const intruderEvent = {
  name: 'intruder event and unlock',
  initialState: 'locked',
  hasEmptySpace: true,
  async run(app, { acknowledge }) {
    await recordIntruder(app.ports, 3);
    acknowledge('recorded');
    await app.unlock();
    await collectIntruders(app.ports, app.space);
  },
  async verify({ space }, { acknowledged, isFatal }) {
    const events = await listIntruders(space, { offset: 0, limit: 2 });
    assert(events.length <= 1, 'The event is logged twice');
    // `recordIntruder` also resolves after a failed write, because the locked app shows no error.
    if (isFatal && acknowledged.includes('recorded')) assert(events[0]?.photoId);
  },
};

export const protectionScenarios = [setup, pinChange, decoyReplacement, intruderEvent];
