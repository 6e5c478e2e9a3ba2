import { beforeEach, describe, expect, test } from 'vitest';
import {
  blankReminder,
  deleteReminder,
  dueReminders,
  findReminder,
  listReminders,
  markDone,
  noteUnlock,
  reminderDraft,
  remindersIn,
  saveReminder,
  setPaused,
  snoozeReminder,
} from '.';
import { unlockedPhone } from '../../../test/support/phone';
import { DAY, HOUR, MINUTE } from '../../base/calendar';
import { search } from '../../storage/search';

let phone, space;
beforeEach(async () => void ({ phone, space } = await unlockedPhone()));

const at = (text) => Date.parse(`2027-03-${text}Z`);
const add = (fields) =>
  saveReminder(space, { ...blankReminder(space.clock), title: 'A', ...fields });
const find = (id) => findReminder(space, id);
const edit = async (id, fields) =>
  saveReminder(space, { ...reminderDraft(await find(id), space.clock), ...fields }, id);
const listed = async (limit = 50) =>
  (await listReminders(space, limit)).map(({ group, title }) => `${group} ${title}`);

test('the list runs from what came due since the last unlock, by next time, to what is done', async () => {
  await add({ title: 'later', day: '2027-04-01' });
  await add({ title: 'old', time: '10:00' });
  await add({ title: 'new', time: '12:00' });
  await add({ title: 'soon', time: '18:00', repeat: 'daily' });
  await markDone(space, await add({ title: 'over' }));
  await setPaused(space, await add({ title: 'resting' }), true);
  for (let unlock = 0; unlock < 2; unlock++) {
    phone.advance(2 * HOUR);
    await noteUnlock(space);
  }
  const all = [
    'fresh new',
    'overdue old',
    'upcoming soon',
    'upcoming later',
    'paused resting',
    'done over',
  ];
  expect(await listed()).toEqual(all);
  expect(await listed(3)).toEqual(all.slice(0, 3));
  expect(await dueReminders(space, 1)).toMatchObject({ count: 3, first: [{ title: 'new' }] });
});

describe('with one-time, repeating and snoozed reminders', () => {
  const EXPECTED_TITLES = ['12:00', '11:00', '10:00', '14:00', '15:00', '16:00', 'tomorrow'];

  beforeEach(async () => {
    await add({ title: 'tomorrow', day: '2027-03-11', time: '00:00' });
    for (const time of ['16:00', '10:00', '12:00']) await add({ title: time, time });
    for (const time of ['15:00', '11:00']) await add({ title: time, time, repeat: 'daily' });
    const snoozedId = await add({ title: '14:00', time: '12:30' });
    phone.advance(4 * HOUR);
    await snoozeReminder(space, snoozedId, HOUR);
  });

  test('every limit gives a prefix of the list', async () => {
    for (let limit = 0; limit <= EXPECTED_TITLES.length; limit++) {
      const titles = (await listReminders(space, limit)).map(({ title }) => title);
      expect(titles).toEqual(EXPECTED_TITLES.slice(0, limit));
    }
  });

  test('the count for today includes those beyond the limit', async () => {
    expect((await dueReminders(space, 1)).count).toBe(6);
  });
});

test('done settles what is due, or else the next time, and can be undone', async () => {
  const id = await add({ repeat: 'daily', time: '09:01' });
  phone.advance(MINUTE);
  expect(await find(id)).toMatchObject({ dueAt: at('10T09:01'), nextAt: at('11T09:01') });
  await markDone(space, id);
  expect(await find(id)).toMatchObject({ dueAt: null, nextAt: at('11T09:01') });
  const undo = await markDone(space, id);
  expect((await find(id)).nextAt).toBe(at('12T09:01'));
  await undo();
  expect((await find(id)).nextAt).toBe(at('11T09:01'));
});

test('a snooze comes due again, and leaves the rule alone', async () => {
  const id = await add({ repeat: 'hourly', everyHours: '٦', time: '10:00' });
  phone.advance(HOUR);
  await snoozeReminder(space, id, 30 * MINUTE);
  expect(await find(id)).toMatchObject({ dueAt: null, nextAt: at('10T10:30') });
  phone.advance(30 * MINUTE);
  expect(await find(id)).toMatchObject({ dueAt: at('10T10:30'), nextAt: at('10T16:00') });
});

test('after a pause a repeating reminder goes on, and a single one is still owed', async () => {
  const ids = [await add({ repeat: 'daily' }), await add({})];
  for (const id of ids) await setPaused(space, id, true);
  phone.advance(3 * DAY);
  expect((await dueReminders(space, 5)).count).toBe(0);
  for (const id of ids) await setPaused(space, id, false);
  expect(await find(ids[0])).toMatchObject({ dueAt: null, nextAt: at('13T10:00') });
  expect(await find(ids[1])).toMatchObject({ dueAt: at('10T10:00'), nextAt: null });
});

test('after travel a daily rule keeps its wall time and the others their instants, edited or not', async () => {
  const daily = await add({ repeat: 'daily', time: '20:00' });
  const once = await add({ time: '20:00' });
  const hourly = await add({ repeat: 'hourly', time: '20:00' });
  phone.state.setState({ timeZone: 'Asia/Tokyo' });
  for (const id of [daily, once, hourly]) await edit(id, { title: 'B' });
  expect((await find(daily)).nextAt).toBe(at('10T11:00'));
  expect((await find(once)).nextAt).toBe(at('10T20:00'));
  expect((await find(hourly)).nextAt).toBe(at('10T20:00'));
});

test('new words leave an overdue reminder due, and a new time starts it afresh', async () => {
  const id = await add({});
  phone.advance(DAY);
  await edit(id, { title: 'B' });
  expect(await find(id)).toMatchObject({ title: 'B', dueAt: at('10T10:00') });
  await markDone(space, id);
  await edit(id, { day: '2027-03-20' });
  expect(await find(id)).toMatchObject({ status: 'active', dueAt: null, nextAt: at('20T10:00') });
});

test('done, pressed while the date was wrong, silences nothing once it is right', async () => {
  const id = await add({ repeat: 'daily' });
  phone.setDate(at('10T12:00') + 400 * DAY);
  await markDone(space, id);
  phone.setDate(at('10T12:00'));
  expect((await find(id)).nextAt).toBe(at('11T10:00'));
});

test('a draft that cannot ring is refused with the reason', async () => {
  await expect(add({ title: ' ' })).rejects.toThrow('Enter a title.');
  await expect(add({ time: '08:59' })).rejects.toThrow('That time has passed.');
  await expect(add({ day: '0027-03-10', repeat: 'daily' })).rejects.toThrow('Check the year.');
  await expect(add({ repeat: 'weekly', weekdays: [] })).rejects.toThrow('at least one day');
  for (const everyHours of ['', '0', '1.5', '721'])
    await expect(add({ repeat: 'hourly', everyHours })).rejects.toThrow('from 1 to 720');
  expect(await listed()).toEqual([]);
});

test('search follows a reminder through an edit, a delete and its undo', async () => {
  const found = async (query) => (await search(space.db, query, { limit: 5 })).map(({ id }) => id);
  const id = await add({ title: 'Dentist', body: 'bring the referral' });
  await edit(id, { title: 'Optician' });
  expect([await found('dentist'), await found('optician referral')]).toEqual([[], [id]]);
  const undo = await deleteReminder(space, id);
  expect(await found('optician')).toEqual([]);
  await undo();
  expect(await found('optician')).toEqual([id]);
});

test('a range of days gives each reminder with its times', async () => {
  await add({ title: 'gym', repeat: 'weekly', weekdays: [1, 5], time: '00:00' });
  await add({ title: 'out', day: '2027-03-16', time: '00:00' });
  expect(await remindersIn(space, { from: '2027-03-12', to: '2027-03-15' })).toMatchObject([
    { title: 'gym', times: [at('12T00:00'), at('15T00:00')] },
  ]);
});
