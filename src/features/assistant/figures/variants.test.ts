import { describe, expect, test } from 'vitest';
import { setUpHousehold } from '../../../../test/support/figures';
import { asUtc } from '../../../base/calendar';
import {
  listMedications,
  saveExpense,
  saveHabit,
  saveMedication,
  saveProfile,
  switchProfile,
} from '../../insights';
import { blankReminder, saveReminder } from '../../reminders';

describe('on a US phone with Mum as the active profile', () => {
  const { getFigure } = setUpHousehold({
    localeTag: 'en-US',
    seedMore: ({ space, mum }) => switchProfile(space, mum.profileId),
  });

  test('the week starts on Sunday', async () => {
    expect((await getFigure('How often did I meditate this week?')).headline).toBe('4 days');
  });

  test('a question that names nobody is about the active profile', async () => {
    expect((await getFigure('latest weight')).headline).toBe('61.5 kg');
  });

  test('"my" still means the owner', async () => {
    expect((await getFigure('my latest weight')).headline).toBe('72.4 kg');
  });

  test('"her" means the active profile', async () => {
    expect((await getFigure('her latest weight')).headline).toBe('61.5 kg');
  });

  test('an empty answer about the owner suggests the active profile', async () => {
    const { details } = await getFigure('What did I spend on 3 March?');
    expect(details).toEqual([expect.stringContaining('“and Mum?”')]);
  });

  test('a request for a definition gets no figure', async () => {
    expect(await getFigure('What is metformin?')).toBeNull();
  });
});

describe('with names that resemble other words', () => {
  const { getFigure } = setUpHousehold({
    async seedMore({ space, locale, me, mum }) {
      const may = { profileId: await saveProfile(space, 'May') };
      await saveHabit(space, me, { name: 'Reading', targetPerWeek: 7 });
      for (const [target, category, amount] of [
        [may, 'Toys', '8'],
        [me, 'Food & drink (café)', '1.10'],
        [me, 'طعام', '2.20'],
        [me, '***', '9'],
        [mum, 'Eating out', '0.20'],
        [mum, 'Bills', '70'],
      ]) {
        const expense = { amount, currency: 'GBP', category, day: '2027-03-10', note: '' };
        await saveExpense(space, target, expense, locale);
      }
    },
  });

  test('a right-to-left category is isolated from its amount', async () => {
    expect((await getFigure('spending on طعام')).details).toContain(
      '\u200e\u2068طعام\u2069: 2.20 GBP',
    );
  });

  test.each([
    ['How much did May spend?', '8.00 GBP', 'May'],
    ['Spending in May', 'Nothing recorded', '1 May 2026 to 31 May 2026'],
    ['spending on food and drink cafe', '1.10 GBP', 'Food & drink (café)'],
    ['spending on طعام in the last ٣ days', '2.20 GBP', 'طعام'],
    ['my latest blood pressure reading', '116/76 mmHg', 'Blood pressure'],
    ['Mum’s food bill this year', '15.20 GBP', 'Groceries and Eating out'],
    ['How much did Mum spend on bills?', '70.00 GBP', 'Bills'],
  ])('"%s" is %s', async (question, headline, label) => {
    expect(await getFigure(question)).toMatchObject({
      headline,
      interpretation: expect.arrayContaining([label]),
    });
  });
});

describe('with a changed dose and notes on expenses', () => {
  const { getFigure } = setUpHousehold({
    async seedMore({ space, locale, mum }) {
      const medications = await listMedications(space, mum.profileId);
      const { id, name } = medications.find((medication) => medication.name === 'Ramipril');
      await saveMedication(space, { ...mum, id }, { name, dose: '10 mg', times: ['08:00'] });
      for (const note of ['Boots', 'Plasters from Boots', 'Late night taxi']) {
        const expense = { amount: '3', currency: 'GBP', category: '', day: '2027-03-10', note };
        await saveExpense(space, mum, expense, locale);
      }
    },
  });

  test('the dose history lists the change first', async () => {
    expect(await getFigure('When did Mum’s ramipril dose change?')).toMatchObject({
      headline: '1 change',
      details: [
        'From 10 Mar 2027 · Ramipril · 10 mg · 8:00',
        'Added 1 Mar 2027 · Ramipril · 5 mg · 8:00',
      ],
    });
  });

  test('a merchant selects the expenses whose note names it', async () => {
    expect((await getFigure('How much did Mum spend at Boots?')).headline).toBe('6.00 GBP');
  });

  test('a word that starts no note is not a merchant', async () => {
    expect(await getFigure('How much did Mum spend at night?')).toBeNull();
  });
});

describe('with a reminder later today', () => {
  const { getFigure } = setUpHousehold({
    seedMore: ({ space }) =>
      saveReminder(space, {
        ...blankReminder(space.clock),
        title: 'Lock up',
        day: '2027-03-10',
        time: '23:00',
      }),
  });

  test('it is the next reminder', async () => {
    expect((await getFigure('What is my next reminder?')).headline).toBe('Lock up');
  });

  test('it is not overdue', async () => {
    expect((await getFigure('What is overdue?')).details).toEqual([
      expect.stringContaining('Call editor'),
    ]);
  });
});

describe('after midnight, with an unlogged late dose and a distant reminder', () => {
  const { getFigure } = setUpHousehold({
    async seedMore({ phone, space, mum }) {
      await saveMedication(space, mum, { name: 'Zopiclone', dose: '1 tablet', times: ['23:00'] });
      await saveReminder(space, {
        ...blankReminder(space.clock),
        title: 'Visa',
        day: '2027-09-01',
      });
      phone.setDate(asUtc('2027-03-11', '00:30'));
    },
  });

  test('"tonight" in the past tense is the evening before midnight', async () => {
    expect((await getFigure('Did Mum take her metformin tonight?')).headline).toBe(
      'Taken at 20:05',
    );
  });

  test('"tonight" in the present tense is the coming evening', async () => {
    expect((await getFigure('What does Mum need to take tonight?')).headline).toBe(
      '2 doses to take',
    );
  });

  test('the last dose of the day is the last scheduled one, not the latest', async () => {
    const { details } = await getFigure('Did Mum take her last dose of the day?');
    expect(details).toEqual(['23:00 · Zopiclone 1 tablet']);
  });

  test('a count of missed doses also states the dose that is due', async () => {
    expect((await getFigure('Did Mum forget her zopiclone?')).headline).toBe(
      '0 doses missed, 1 due now',
    );
  });

  test('a list of all reminders includes the distant one', async () => {
    expect((await getFigure('List all my reminders')).details.join()).toContain('Visa');
  });
});
