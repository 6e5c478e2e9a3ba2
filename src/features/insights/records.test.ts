import { describe, expect, test } from 'vitest';
import { recorderFor } from '../../../test/support/insight-records';
import { insightsPhone } from '../../../test/support/insights';
import { ALL } from '../../../test/support/phone';
import { addDays, daysUpTo, HOUR } from '../../base/calendar';
import { search } from '../../storage/search';
import { getAgenda } from './agenda';
import { listDoseSchedules } from './dose-alarms';
import { logDose } from './doses';
import { deleteExpense, expenseChoices, expenseDraft, findExpense, listExpenses } from './expenses';
import { habitProgress, tickHabit, ticksIn } from './habits';
import { isCompletePressure } from './measures';
import {
  activeProfile,
  deleteProfile,
  listProfiles,
  profileContents,
  saveProfile,
  switchProfile,
} from './profiles';
import { deleteReading, getReadingSummary } from './readings';
import { topicsInUse } from './topics';
import { spendingOverview } from './totals';

const TODAY = '2027-03-10';
const WEEK = daysUpTo(TODAY, 7);
const MONDAY = 1;

test('the default topic is the first that has records', async () => {
  const { space, prescribe } = await insightsPhone();
  await prescribe({});
  expect((await topicsInUse(space)).defaultTopic).toBe('medications');
});

describe('typing a blood pressure', () => {
  test.each([
    ['12', false],
    ['30', false],
    ['95', true],
    ['120', true],
    ['120/80', false],
  ])('isCompletePressure(%j) is %s', (text, expected) => {
    expect(isCompletePressure(text)).toBe(expected);
  });

  test('a slash typed before the diastolic value is ignored', async () => {
    const { space, profileId, measure } = await insightsPhone();
    await measure({ value1: '120', value2: '/80' });
    const { latest } = await getReadingSummary(space, profileId, 'bp', WEEK);
    expect(latest.values).toEqual(['120', '80']);
  });
});

describe('expenses', () => {
  test('totals are exact, per currency, net of refunds, and follow the first day of the week', async () => {
    const { space, profileId, spend } = await insightsPhone();
    await spend({ amount: '0,1' });
    await spend({ amount: '.2', category: ' groceries ' });
    await spend({ amount: '5', currency: 'eur ', refund: true, category: '' });
    await spend({ amount: '10', day: '2027-03-07', category: 'Bills' });
    await spend({ amount: '100', day: '2027-03-01' });
    await spend({ amount: '1000', day: '2027-02-28' });

    const sums = (totals) => totals.map(({ total, currency }) => `${total} ${currency}`);
    const { week, month, totals } = await spendingOverview(space, profileId, WEEK, MONDAY);
    expect(sums(week)).toEqual(['0.3 GBP', '-5 EUR']);
    expect(sums(month)).toEqual(['110.3 GBP', '-5 EUR']);
    expect(totals[0].daily.map((day) => day?.total ?? '-').join(' ')).toBe('- - - 10 - - 0.3');
    expect(totals[0].categories).toMatchObject([{ total: '10' }, { total: '0.3', count: 2 }]);
    expect(totals[1].categories).toMatchObject([{ category: 'Other' }]);
    expect(sums((await spendingOverview(space, profileId, WEEK, 0)).week)[0]).toBe('10.3 GBP');
  });

  test('an edit changes only what was edited, and a delete can be undone', async () => {
    const { space, profileId, locale, spend } = await insightsPhone({ localeTag: 'de-DE' });
    const id = await spend({ amount: '-1,234', currency: 'KWD' });
    await spend({ ...expenseDraft(await findExpense(space, id), locale), note: 'shoes' }, id);
    const undo = await deleteExpense(space, id);
    expect(await listExpenses(space, ALL, profileId)).toEqual([]);
    await undo();
    expect(await listExpenses(space, ALL, profileId)).toMatchObject([
      { amount: '-1.234', note: 'shoes' },
    ]);
    expect((await expenseChoices(space, profileId)).currencies).toEqual(['KWD']);
  });

  test('a bad draft is refused with the reason', async () => {
    const { spend } = await insightsPhone();
    for (const amount of ['', '0', '1.2.3'])
      await expect(spend({ amount })).rejects.toThrow('such as 12.50');
    await expect(spend({ currency: '£' })).rejects.toThrow('three letters');
    await expect(spend({ day: '2027-03-11' })).rejects.toThrow('has not come yet');
  });
});

describe('readings', () => {
  test('each type keeps to its range', async () => {
    const { measure } = await insightsPhone();
    const outcome = (type, value1, value2 = '') =>
      measure({ type, value1, value2 }).then(
        () => 'saved',
        ({ message }) => message,
      );
    for (const [expected, ...reading] of [
      [/^Systolic must be higher$/, 'bp', '80', '120'],
      [/^Systolic must be higher$/, 'bp', '80/120'],
      [/^Systolic must be higher$/, 'bp', '90', '90'],
      [/saved/, 'bp', '300', '40'],
      [/saved/, 'bp', '١٢٠ / ٨٠'],
      [/40 to 300/, 'bp', '301', '80'],
      [/40 to 300/, 'bp', '120', '39'],
      [/40 to 300/, 'bp', '120'],
      [/saved/, 'sleep', '0'],
      [/saved/, 'sleep', '24'],
      [/0 to 24/, 'sleep', '24,1'],
      [/0 to 24/, 'sleep', ''],
      [/saved/, 'mood', '5'],
      [/1 to 5/, 'mood', '0'],
      [/1 to 5/, 'mood', '2.5'],
      [/above 0/, 'weight', '0'],
      [/700 kg/, 'weight', '72,500'],
    ])
      expect(await outcome(...reading), reading.join(' ')).toMatch(expected);
  });

  test('weights in both units are averaged in the latest, and each stays as it was entered', async () => {
    const { space, profileId, measure } = await insightsPhone();
    await measure({ type: 'weight', value1: '150', weightUnit: 'lb', day: '2027-03-09' });
    const latest = await measure({ type: 'weight', value1: '70,25' });
    expect(await getReadingSummary(space, profileId, 'weight', WEEK)).toMatchObject({
      average: { values: ['69.1'], unit: 'kg' },
      lowest: { values: ['150'], unit: 'lb' },
      daily: [
        ...Array(5).fill(null),
        { average: { values: ['68'] } },
        { average: { values: ['70.25'] } },
      ],
    });
    await deleteReading(space, latest);
    expect((await getReadingSummary(space, profileId, 'weight', WEEK)).average.unit).toBe('lb');
    expect(await getReadingSummary(space, profileId, 'bp', WEEK)).toBe(null);
  });
});

test('a streak counts days, or weeks on target, and is not broken by a day or week still under way', async () => {
  const { space, profileId, resolve } = await insightsPhone();
  const id = await resolve({ targetPerWeek: 3 });
  await resolve({ name: 'Read' });
  for (const back of [1, 2, 3, 5, 9, 10, 11, 16, 17, 24, 25, 26])
    await tickHabit(space, id, addDays(TODAY, -back), true);
  const progress = () => habitProgress(space, profileId, TODAY, MONDAY);
  expect(await progress()).toMatchObject([
    { dayStreak: 3, weekStreak: 2 },
    { dayStreak: 0, weekStreak: 0 },
  ]);

  await tickHabit(space, id, TODAY, true);
  await tickHabit(space, id, TODAY, true);
  expect((await progress())[0]).toMatchObject({ dayStreak: 4, weekStreak: 3 });
  await tickHabit(space, id, '2027-03-07', false);
  expect((await progress())[0]).toMatchObject({ dayStreak: 3, weekStreak: 1 });
  expect(await ticksIn(space, profileId, WEEK)).toMatchObject({ total: 4, target: 10 });
  await expect(tickHabit(space, id, '2027-03-11', true)).rejects.toThrow('has not come yet');
});

describe('profiles', () => {
  test('deleting one takes its records and its alarms, and nobody else’s', async () => {
    const { phone, space, locale, profileId, spend } = await insightsPhone();
    const mumId = await saveProfile(space, 'Mum');
    const mum = recorderFor(space, locale, mumId);
    await spend({});
    await mum.spend({});
    await mum.measure({ value1: '120/80' });
    await mum.prescribe({});
    await tickHabit(space, await mum.resolve({}), TODAY, true);
    expect(await search(space.db, 'ramipril', { limit: 5 })).toEqual([]);

    phone.advance(HOUR);
    expect(await getAgenda(space)).toMatchObject({
      doses: [],
      habits: [],
      otherSummaries: [{ profile: { name: 'Mum' }, dueCount: 1 }],
    });
    await switchProfile(space, mumId);
    await logDose(space, (await getAgenda(space)).doses[0], { status: 'skipped' });
    expect(Object.values(await profileContents(space, mumId))).toEqual([1, 1, 1, 1, 1]);

    await deleteProfile(space, mumId);
    expect(Object.values(await profileContents(space, mumId))).toEqual([0, 0, 0, 0, 0]);
    expect(await listDoseSchedules(space)).toEqual([]);
    expect((await activeProfile(space)).id).toBe(profileId);
    expect(await listExpenses(space, ALL, profileId)).toHaveLength(1);
  });

  test('the self profile can be renamed but not deleted, and no two share a name', async () => {
    const { space, profileId } = await insightsPhone();
    await saveProfile(space, 'Mum');
    await saveProfile(space, ' Sam ', profileId);
    await expect(saveProfile(space, 'MUM')).rejects.toThrow('Another profile has that name.');
    await expect(saveProfile(space, ' ')).rejects.toThrow('Enter a name.');
    await expect(deleteProfile(space, profileId)).rejects.toThrow('cannot be deleted');
    expect((await listProfiles(space)).map(({ name }) => name)).toEqual(['Sam', 'Mum']);
  });
});
