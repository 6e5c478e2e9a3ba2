import { beforeEach, describe, expect, test } from 'vitest';
import { insightsPhone } from '../../../test/support/insights';
import { DAY, daysUpTo, HOUR, MINUTE, today } from '../../base/calendar';
import { adherenceIn } from './adherence';
import { getAgenda } from './agenda';
import { dosesIn, doubledDose, extraDose, logDose, logDoses, selectDueDoses } from './doses';
import { findMedication, setMedicationActive } from './medications';

let phone, space, profileId, prescribe;
beforeEach(async () => void ({ phone, space, profileId, prescribe } = await insightsPhone()));

const now = () => space.clock.now();
const doses = (days = 1) => dosesIn(space, profileId, daysUpTo(today(space.clock), days));
const shown = async (days) =>
  (await doses(days)).map((one) => `${one.time} ${one.dose} ${one.status}`);
const take = (dose) => logDose(space, dose, { status: 'taken', takenAt: now() });
const extra = async (id) => extraDose(space, await findMedication(space, id), now());

test('a dose is due for two hours, then missed, and none is owed from before it was prescribed', async () => {
  await prescribe({ times: ['10:00', '08:00'] });
  expect(await shown(3)).toEqual(['10:00 5 mg upcoming']);
  phone.advance(HOUR);
  expect(await shown()).toEqual(['10:00 5 mg due']);
  phone.advance(2 * HOUR);
  expect(await shown()).toEqual(['10:00 5 mg missed']);

  const [dose] = await doses();
  await logDose(space, dose, { status: 'skipped' });
  const undo = await take(dose);
  expect(await doses()).toMatchObject([{ status: 'taken', takenAt: now() }]);
  await undo();
  expect(await shown()).toEqual(['10:00 5 mg skipped']);
  await expect(logDose(space, dose, { status: 'taken', takenAt: now() + MINUTE })).rejects.toThrow(
    'has not come yet',
  );
});

test('a late dose is still on Home after midnight', async () => {
  await prescribe({ times: ['23:30'] });
  phone.advance(15 * HOUR + 10 * MINUTE);
  expect((await getAgenda(space)).visibleDoses.map(({ status }) => status)).toEqual([
    'due',
    'upcoming',
  ]);
});

test('the agenda counts yesterday’s unlogged doses, but not those logged as missed', async () => {
  await prescribe({});
  await logDose(space, (await doses())[0], { status: 'missed' });
  phone.advance(DAY);
  expect((await getAgenda(space)).yesterdayUnloggedCount).toBe(1);
});

describe('logging several doses', () => {
  const toTakenEntry = (dose) => ({ dose, outcome: { status: 'taken', takenAt: now() } });
  beforeEach(async () => {
    await prescribe({ times: ['10:00', '11:00'] });
  });

  test('writes each of them', async () => {
    await logDoses(space, (await doses()).map(toTakenEntry));
    expect(await shown()).toEqual(['10:00 5 mg taken', '11:00 5 mg taken']);
  });

  test('is undone in one step', async () => {
    await logDose(space, (await doses())[0], { status: 'skipped' });
    const undo = await logDoses(space, (await doses()).map(toTakenEntry));
    await undo();
    expect(await shown()).toEqual(['10:00 5 mg skipped', '11:00 5 mg upcoming']);
  });

  test('offers only one due dose of each medication', async () => {
    await prescribe({ name: 'Metformin', times: ['11:00'] });
    phone.advance(2 * HOUR);
    expect(selectDueDoses(await doses())).toMatchObject([
      { name: 'Ramipril', time: '10:00' },
      { name: 'Metformin', time: '11:00' },
    ]);
  });
});

test('a new dose keeps the history, and a stop leaves no missed doses', async () => {
  const id = await prescribe({});
  phone.advance(DAY + HOUR);
  await take((await doses())[0]);
  await prescribe({ dose: '10 mg' }, id);
  expect(await shown(2)).toEqual([
    '10:00 5 mg missed',
    '22:00 5 mg missed',
    '10:00 5 mg taken',
    '22:00 10 mg upcoming',
  ]);

  await setMedicationActive(space, id, false);
  phone.advance(3 * DAY + HOUR);
  await setMedicationActive(space, id, true);
  await prescribe({ name: 'Tritace', dose: '10 mg' }, id);
  await take(await extra(id));
  expect(await shown()).toEqual(['11:00 10 mg taken', '22:00 10 mg upcoming']);
  expect((await findMedication(space, id)).history).toHaveLength(4);
  expect(await adherenceIn(space, profileId, daysUpTo(today(space.clock), 7))).toMatchObject({
    taken: 1,
    missed: 2,
    total: 3,
  });
});

describe('on the day that the times change', () => {
  test('a dose that was taken is not asked for again', async () => {
    const id = await prescribe({});
    phone.advance(HOUR);
    await take((await doses())[0]);
    await prescribe({ times: ['11:00', '23:00'] }, id);
    expect(await shown()).toEqual(['10:00 5 mg taken', '23:00 5 mg upcoming']);
  });

  test('a dose moved to an hour that has passed is not lost', async () => {
    await prescribe({ times: ['08:00', '20:00'] }, await prescribe({}));
    expect(await shown()).toEqual(['08:00 5 mg due', '20:00 5 mg upcoming']);
  });

  test('a dose that is due takes the new amount, and a time that is added counts from now', async () => {
    const id = await prescribe({});
    phone.advance(HOUR + MINUTE);
    await prescribe({ dose: '2 mg', times: ['06:00', '10:00', '16:00', '22:00'] }, id);
    await take((await doses())[2]);
    expect(await shown()).toEqual(['10:00 2 mg due', '16:00 2 mg upcoming', '22:00 2 mg taken']);
  });

  test('a later dose that was skipped ahead does not take an earlier one away', async () => {
    const id = await prescribe({});
    await logDose(space, (await doses())[1], { status: 'skipped' });
    await prescribe({ dose: '2 mg' }, id);
    expect(await shown()).toEqual(['10:00 2 mg upcoming', '22:00 5 mg skipped']);
  });
});

describe('a double dose is', () => {
  test('one taken within half the interval of another, across midnight too', async () => {
    await prescribe({ times: ['23:00'] });
    phone.advance(14 * HOUR);
    const [tonight] = await doses();
    expect(await doubledDose(space, tonight, now())).toBe(null);
    await take(tonight);
    const takenAt = now();
    expect(await doubledDose(space, tonight, now() - MINUTE)).toBe(null);

    phone.advance(2 * HOUR);
    const [next] = await doses();
    expect(await doubledDose(space, next, now())).toBe(takenAt);
    expect(await doubledDose(space, next, takenAt + 12 * HOUR)).toBe(null);
  });

  test('one more than the day calls for', async () => {
    const id = await prescribe({ times: ['09:00'] });
    await take((await doses())[0]);
    phone.advance(14 * HOUR);
    expect(await doubledDose(space, await extra(id), now())).toBe(now() - 14 * HOUR);
  });

  test('one within four hours, for what is taken as needed', async () => {
    const id = await prescribe({ times: [] });
    await take(await extra(id));
    expect(await doubledDose(space, await extra(await prescribe({ name: 'Other' })), now())).toBe(
      null,
    );
    phone.advance(4 * HOUR - MINUTE);
    expect(await doubledDose(space, await extra(id), now())).not.toBe(null);
    phone.advance(MINUTE);
    expect(await doubledDose(space, await extra(id), now())).toBe(null);
  });
});
