import { Temporal } from '@js-temporal/polyfill';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  getScheduledUntilStore,
  blankReminder,
  followSpace,
  keepAlarmsToppedUp,
  markDone,
  saveReminder,
  setPaused,
} from '..';
import { simulateAlarms } from '../../../../dev/stand-ins/simulation/alarms';
import { filesHolding, MARKER } from '../../../../test/support/disk';
import { fillDisk } from '../../../../test/support/guarded-phone';
import { createFreshPhone, PIN } from '../../../../test/support/phone';
import { DAY, daysUpTo, HOUR, MINUTE } from '../../../base/calendar';
import { reminders } from '../../../storage/schema/reminders';
import { activeProfile, dosesIn, logDose, saveMedication } from '../../insights';
import { setDuressPin } from '../../lock';

const SYSTEMS = {
  iOS: { capacity: 64, repeatsInUtc: true },
  Android: { capacity: 450, repeatsInUtc: false },
};

const at = (text) => Date.parse(`2027-${text}Z`);

/** An unlocked phone on Wednesday 10 March at 09:00 UTC. `heard` is all that its alarm port was told. */
async function ringingPhone(limits = SYSTEMS.iOS, timeZone = 'UTC') {
  const phone = createFreshPhone({ state: { timeZone } });
  phone.setPermission('notifications', 'granted');
  const { alarms, tray } = simulateAlarms(phone, limits);
  const heard = [];
  const overhear =
    (call) =>
    (...args) => (heard.push(args), call(...args));
  const ports = {
    ...phone.ports,
    alarms: { ...alarms, set: overhear(alarms.set), cancel: overhear(alarms.cancel) },
  };
  const work = [];
  const settled = () => Promise.all(work.splice(0));
  async function follow(opening) {
    const session = await opening;
    onTestFinished(() => session.close());
    followSpace(ports, session, (task) => work.push(task()));
    await settled();
    return session;
  }
  const session = await follow(phone.setUp(PIN));
  const { space } = session;
  return {
    ...phone,
    ports,
    space,
    heard,
    settled,
    lock: session.close,
    unlock: (pin) => follow(phone.unlock(pin)),
    launch: () => onTestFinished(keepAlarmsToppedUp(ports)),
    add: (fields) =>
      saveReminder(space, {
        ...blankReminder(space.clock),
        title: MARKER,
        body: MARKER,
        ...fields,
      }),
    medicate: async (times) =>
      saveMedication(
        space,
        { profileId: (await activeProfile(space)).id },
        { name: MARKER, dose: MARKER, times },
      ),
    async getScheduledUntil() {
      await settled();
      return getScheduledUntilStore(session).getState();
    },
    pending: () => tray.getState().pending,
    rung: () => tray.getState().delivered.map((notification) => notification.at),
  };
}

describe.each(Object.entries(SYSTEMS))('on %s', (_system, limits) => {
  test.each(['Europe/London', 'Australia/Lord_Howe', 'America/Santiago'])(
    '60 locked days in %s, with a reboot and a clock change, ring each daily and weekly reminder once each time',
    async (timeZone) => {
      const phone = await ringingPhone(limits, timeZone);
      // Each zone changes its clocks in these weeks, and skips or repeats one of the first two times.
      const rules = [
        { repeat: 'daily', time: '01:45', day: '2027-03-01' },
        { repeat: 'weekly', time: '23:30', day: '2027-03-01', weekdays: [3, 6] },
        { repeat: 'daily', time: '08:00', day: '2027-03-01' },
        { repeat: 'daily', time: '21:15', day: '2027-03-11' },
        { repeat: 'weekly', time: '12:00', day: '2027-03-20', weekdays: [1] },
      ];
      for (const rule of rules) await phone.add(rule);
      await phone.medicate(['22:10']);
      await phone.lock();

      const start = phone.ports.clock.now();
      phone.advance(15 * DAY);
      phone.reboot();
      phone.advance(25 * DAY);
      phone.setDate(phone.ports.clock.now() - 5 * HOUR);
      phone.advance(20 * DAY + 5 * HOUR);

      const expected = [...rules, { time: '22:10', day: '2027-03-01' }]
        .flatMap(({ day, time, weekdays = range(7) }) =>
          range(75)
            .map((days) => Temporal.PlainDate.from(day).add({ days }))
            .filter((date) => weekdays.includes(date.dayOfWeek % 7))
            .map((date) => date.toZonedDateTime({ timeZone, plainTime: time }).epochMilliseconds),
        )
        .filter((instant) => instant > start && instant <= start + 60 * DAY);
      expect(expected.length).toBeGreaterThan(250);
      expect(phone.rung()).toEqual(expected.sort((a, b) => a - b));
      expect(JSON.stringify(phone.heard)).not.toContain(MARKER);
      expect(filesHolding(phone.dataFolder)).toEqual([]);
    },
  );

  test('a rule that the system cannot repeat rings up to the date shown, and a locked launch carries it on', async () => {
    const phone = await ringingPhone(limits);
    await phone.add({ repeat: 'hourly', everyHours: '5', time: '10:00' });
    const reach = await phone.getScheduledUntil();
    await phone.lock();
    expect(reach).toBeGreaterThan(at('03-23T00:00'));
    phone.advance(reach - phone.ports.clock.now());
    expect(phone.pending()).toEqual([]);

    phone.launch();
    await expect.poll(() => phone.pending().length).toBeGreaterThanOrEqual(64);
    phone.advance(50 * HOUR);
    expect(phone.rung()).toEqual(range(at('03-10T10:00'), reach + 51 * HOUR, 5 * HOUR));
  });

  test('a frequent rule crowds out neither a far appointment nor the end of a month', async () => {
    const phone = await ringingPhone(limits);
    await phone.add({ repeat: 'hourly', everyHours: '1', time: '10:00', day: '2027-03-12' });
    await phone.add({ day: '2027-05-01', time: '10:20' });
    await phone.add({ repeat: 'monthly', day: '2027-01-31', time: '10:40' });
    await phone.lock();
    phone.advance(60 * DAY);
    expect(phone.rung().filter((instant) => instant % HOUR > 0)).toEqual(
      ['03-31T10:40', '04-30T10:40', '05-01T10:20'].map(at),
    );
  });
});

test('rules that the system can repeat never run out, and follow travel while locked', async () => {
  const phone = await ringingPhone();
  await phone.add({ repeat: 'daily', time: '20:00' });
  await phone.add({ repeat: 'monthly', day: '2027-02-11', time: '07:00' });
  await phone.add({ repeat: 'hourly', everyHours: '12', time: '10:00' });
  expect(await phone.getScheduledUntil()).toBe(null);
  await phone.lock();
  phone.state.setState({ timeZone: 'Asia/Tokyo' });
  phone.advance(DAY - MINUTE);
  expect(phone.rung()).toEqual(
    ['03-10T10:00', '03-10T11:00', '03-10T22:00', '03-10T22:00'].map(at),
  );
});

test('with more rules than the system holds, every alarm up to the date shown rings', async () => {
  const phone = await ringingPhone();
  for (const minute of range(10, 21))
    await phone.add({ repeat: 'weekly', weekdays: range(7), time: `10:${minute}` });
  const reach = await phone.getScheduledUntil();
  await phone.lock();
  phone.advance(reach - phone.ports.clock.now());
  const all = range(7).flatMap((day) =>
    range(11).map((n) => at('03-10T10:10') + day * DAY + n * MINUTE),
  );
  expect(phone.rung()).toEqual(all.filter((instant) => instant <= reach));
  expect(phone.rung().length).toBeGreaterThan(40);
});

test('what is done early, taken early or paused stays silent, and the next day rings', async () => {
  const phone = await ringingPhone();
  const { space } = phone;
  await markDone(space, await phone.add({ repeat: 'daily', time: '10:00' }));
  await setPaused(space, await phone.add({ repeat: 'daily', time: '11:00' }), true);
  await phone.medicate(['09:10', '21:00']);
  const [dose] = await dosesIn(space, (await activeProfile(space)).id, daysUpTo('2027-03-10', 1));
  await logDose(space, dose, { status: 'taken', takenAt: space.clock.now() });
  await phone.lock();
  phone.advance(DAY + 3 * HOUR);
  expect(phone.rung()).toEqual(['03-10T21:00', '03-11T09:10', '03-11T10:00'].map(at));
});

test('alarms follow rows that something else wrote, as a restore does', async () => {
  const phone = await ringingPhone();
  await phone.add({ repeat: 'daily' });
  const rows = await phone.space.write((tx) => tx.delete(reminders).returning());
  await phone.settled();
  expect(phone.pending()).toEqual([]);
  await phone.space.write((tx) => tx.insert(reminders).values(rows));
  await phone.settled();
  expect(phone.pending()).toMatchObject([{ trigger: { kind: 'daily', time: '10:00' } }]);
});

test('the decoy clears what has rung and hears nothing more, until the real space is opened again', async () => {
  const phone = await ringingPhone();
  await setDuressPin(phone.ports, phone.space.key, '1111');
  await phone.add({ repeat: 'daily' });
  await phone.lock();
  phone.advance(DAY);
  expect(phone.rung()).toHaveLength(1);

  const decoy = await phone.unlock('1111');
  phone.launch();
  await decoy.close();
  phone.advance(DAY);
  expect([phone.rung(), phone.pending()]).toEqual([[], []]);

  await phone.unlock(PIN);
  phone.advance(DAY);
  expect(phone.rung()).toEqual([at('03-12T10:00')]);
});

test.each([
  { name: 'adds no real alarm to the decoy', pin: '1111', expectedCount: 0 },
  { name: 'keeps the alarms of the real space', pin: PIN, expectedCount: 1 },
])('a launch on a full disk $name', async ({ pin, expectedCount }) => {
  const phone = await ringingPhone();
  await setDuressPin(phone.ports, phone.space.key, '1111');
  await phone.add({ repeat: 'daily' });
  await phone.lock();
  fillDisk(phone.ports);
  await (await phone.unlock('1111')).close();

  const session = await phone.unlock(pin);
  phone.heard.length = 0;
  phone.launch();
  await session.close();
  expect(phone.heard).toEqual([]);
  expect(phone.pending()).toHaveLength(expectedCount);
});

test('inexact alarms still ring, and become exact once that is allowed', async () => {
  const phone = await ringingPhone(SYSTEMS.Android);
  phone.setPermission('exactAlarms', 'denied');
  await phone.add({ time: '10:00' });
  await phone.add({ repeat: 'daily', time: '12:00' });
  await phone.settled();
  phone.advance(HOUR + MINUTE);
  phone.launch();
  await phone.lock();
  phone.advance(30 * MINUTE);
  expect(phone.rung()).toEqual([at('03-10T10:10')]);

  phone.setPermission('exactAlarms', 'granted');
  await expect.poll(() => phone.pending()).toMatchObject([{ due: at('03-10T12:00') }]);
});

test('an alarm that the system refuses is reported, and tried again', async () => {
  const phone = await ringingPhone();
  const { set } = phone.ports.alarms;
  phone.ports.alarms.set = () => Promise.reject(new Error('No'));
  await phone.add({});
  await expect(phone.settled()).rejects.toThrow('a reminder may not ring');
  phone.ports.alarms.set = set;
  await phone.lock();
  expect(phone.pending()).toHaveLength(1);
});
