import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createActor, waitFor } from 'xstate';
import {
  CHOICES,
  DURESS_PIN,
  fillDisk,
  guardedPhone,
  quickPhone,
  WRONG_PIN,
} from '../../../test/support/guarded-phone';
import { PIN } from '../../../test/support/phone';
import { HOUR, MINUTE, SECOND } from '../../base/calendar';
import { slotName } from '../../storage/slots';
import { lockMachine, readIdleMinutes, saveIdleMinutes } from '.';

async function launch({ ports }) {
  const actor = createActor(lockMachine, { input: ports }).start();
  const settled = () => waitFor(actor, (state) => !state.hasTag('busy'));
  async function send(...events) {
    for (const event of events) actor.send(event);
    return (await settled()).context;
  }
  onTestFinished(() => send({ type: 'lock' }).then(() => void actor.stop()));
  await settled();
  return {
    send,
    enter: (...pins) => send(...pins.map((pin) => ({ type: 'tryPin', pin }))),
    shows: async () => {
      const { session, face } = await send();
      return session ? 'Home' : face;
    },
  };
}

function leaveFor(phone, time) {
  phone.setAppState('background');
  phone.advance(time);
  phone.setAppState('active');
}

test('calculator entries that come faster than they are checked are all checked, until one opens', async () => {
  const { phone, decoy } = await guardedPhone({ disguise: true });
  const app = await launch(phone);
  expect((await app.enter(WRONG_PIN, DURESS_PIN, PIN)).session.space.id).toBe(decoy.id);
  await app.enter(PIN);
  await app.send({ type: 'lock' });
  expect(await app.shows()).toBe('Calculator');
});

test('a PIN whose check outlasts a long absence opens nothing', async () => {
  const { phone } = await guardedPhone();
  const app = await launch(phone);
  const entering = app.enter(PIN);
  leaveFor(phone, MINUTE);
  await entering;
  expect(await app.shows()).toBe('Lock');
});

test('a PIN entered after a return is checked, also while an earlier check is running', async () => {
  const { phone } = await guardedPhone({ disguise: true });
  const app = await launch(phone);
  app.enter(WRONG_PIN);
  leaveFor(phone, SECOND);
  await app.enter(PIN);
  expect(await app.shows()).toBe('Home');
});

test('a lockout that began before the launch is in the context', async () => {
  const { phone, ports } = await guardedPhone();
  await phone.miss(5);
  const { install } = await (await launch(phone)).send();
  expect(install.retryAt).toBe(ports.clock.elapsed() + 30 * SECOND);
});

test('Setup that fails on a full disk can be finished once there is room', async () => {
  const phone = quickPhone();
  const app = await launch(phone);
  const finish = () => app.send({ type: 'setUp', choices: CHOICES, restoring: false });
  const freeRoom = fillDisk(phone.ports);
  expect(await finish()).toMatchObject({ face: 'Setup', error: { code: 'diskFull' } });
  freeRoom();
  await finish();
  expect(await app.shows()).toBe('Home');
});

test('five idle minutes lock the app, counted from the last touch or the end of a job', async () => {
  const { phone } = await guardedPhone();
  const app = await launch(phone);
  const { session } = await app.enter(PIN);
  phone.advance(4 * MINUTE);
  session.touch();
  phone.advance(4 * MINUTE);
  const finishJob = session.jobs.hold();
  phone.advance(HOUR);
  finishJob();
  phone.advance(5 * MINUTE - SECOND);
  expect(await app.shows()).toBe('Home');
  phone.advance(SECOND);
  expect(await app.shows()).toBe('Lock');
  expect(session.space.key.dataKey).toEqual(new Uint8Array(32));
});

test('a job does not keep the app open in the background', async () => {
  const { phone } = await guardedPhone();
  const app = await launch(phone);
  (await app.enter(PIN)).session.jobs.hold();
  leaveFor(phone, 31 * SECOND);
  expect(await app.shows()).toBe('Lock');
});

test('idle time that runs out in the background locks at the moment of return', async () => {
  const { phone } = await guardedPhone();
  const { session } = await (await launch(phone)).enter(PIN);
  phone.advance(5 * MINUTE - 10 * SECOND);
  phone.setAppState('background');
  phone.advance(20 * SECOND);
  phone.state.setState({ appState: 'active' });
  expect(session.isOpen()).toBe(false);
});

test('each space has its own idle time, which applies as soon as it is saved', async () => {
  const { phone } = await guardedPhone();
  const app = await launch(phone);
  const { space } = (await app.enter(DURESS_PIN)).session;
  await saveIdleMinutes(space, 60);
  expect(await readIdleMinutes(space)).toBe(60);
  phone.advance(59 * MINUTE);
  expect(await app.shows()).toBe('Home');
  phone.advance(MINUTE);
  expect(await app.shows()).toBe('Lock');
  await app.enter(PIN);
  phone.advance(5 * MINUTE);
  expect(await app.shows()).toBe('Lock');
});

test('with every key lost, the calculator stays until a PIN is entered', async () => {
  const { phone, ports, real } = await guardedPhone({ disguise: true, duressPin: null });
  await ports.keyStore.remove(slotName(real.id));
  const app = await launch(phone);
  expect(await app.shows()).toBe('Calculator');
  expect(await app.enter(PIN)).toMatchObject({ face: 'Setup', install: { keys: 'allLost' } });
  leaveFor(phone, MINUTE);
  expect(await app.shows()).toBe('Calculator');
});

test('the same wrong PIN twice lifts the disguise only if a key is lost', async () => {
  const { phone, ports, real } = await guardedPhone({ disguise: true });
  expect((await (await launch(phone)).enter(WRONG_PIN, WRONG_PIN)).face).toBe('Calculator');
  await ports.keyStore.remove(slotName(real.id));
  const app = await launch(phone);
  expect((await app.enter(WRONG_PIN, PIN)).face).toBe('Calculator');
  expect(await app.enter(PIN)).toMatchObject({ face: 'Setup', install: { keys: 'someLost' } });
});

test('the Lock screen leads to Setup only if a key is lost', async () => {
  const { phone, ports, real } = await guardedPhone();
  const explained = async () => (await (await launch(phone)).send({ type: 'explainLoss' })).face;
  expect(await explained()).toBe('Lock');
  await ports.keyStore.remove(slotName(real.id));
  expect(await explained()).toBe('Setup');
});

describe('Try again on the lost-key screen', () => {
  let app, restoreSlot;

  beforeEach(async () => {
    const { phone, ports, real } = await guardedPhone({ disguise: true, duressPin: null });
    const record = await ports.keyStore.get(slotName(real.id));
    restoreSlot = () => ports.keyStore.set(slotName(real.id), record);
    await ports.keyStore.remove(slotName(real.id));
    app = await launch(phone);
    await app.enter(PIN);
  });

  test('stays there while the key is still lost', async () => {
    expect((await app.send({ type: 'lookAgain' })).face).toBe('Setup');
  });

  test('restores the disguise once the key is back', async () => {
    await restoreSlot();
    expect((await app.send({ type: 'lookAgain' })).face).toBe('Calculator');
  });
});

test('the protections chosen in Setup are in the context before the first lock', async () => {
  const app = await launch(quickPhone());
  const protections = { disguise: true, capture: true };
  const choices = { ...CHOICES, ...protections };
  const { install } = await app.send({ type: 'setUp', choices, restoring: false });
  expect(install).toMatchObject(protections);
});
