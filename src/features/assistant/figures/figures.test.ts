import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { parseFigureQuestion, runFigureQuery } from '.';
import { createNodePhone } from '../../../../dev/stand-ins/node/phone';
import { seedHousehold } from '../../../../test/support/household';
import { PIN } from '../../../../test/support/phone';
import {
  listMedications,
  saveExpense,
  saveHabit,
  saveMedication,
  saveProfile,
  switchProfile,
} from '../../insights';
import { blankReminder, saveReminder } from '../../reminders';
import { TOPIC_NAMES } from './topics';

/** Seeds one household for the enclosing suite. Its tests must not write to it. */
function setUpHousehold({ localeTag, seedMore } = {}) {
  let space;
  let locale;
  beforeAll(async () => {
    const directory = mkdtempSync(join(tmpdir(), 'toolkit-'));
    const phone = createNodePhone(directory, {
      frozenAt: Date.now(),
      localeTag,
      state: { timeZone: 'UTC' },
    });
    const session = await phone.setUp(PIN);
    space = session.space;
    locale = phone.ports.locale;
    const targets = await seedHousehold({ phone, space });
    await seedMore?.({ space, locale, ...targets });
    return () => session.close().then(() => rmSync(directory, { recursive: true }));
  }, 120_000);

  /** Parses `questions` as one conversation, and returns the result of the last. */
  async function parseQuestions(...questions) {
    let result;
    for (const question of questions)
      result = await parseFigureQuestion(space, locale, question, result?.query);
    return result;
  }

  async function getFigure(...questions) {
    const query = (await parseQuestions(...questions))?.query;
    return query ? runFigureQuery(space, query, locale) : null;
  }

  return { parseQuestions, getFigure };
}

const readFixtureRows = (name) =>
  readFileSync(`test/fixtures/figure-questions/${name}.txt`, 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split(' | '));

describe('with the household’s records', () => {
  const { parseQuestions, getFigure } = setUpHousehold();

  test.each([...TOPIC_NAMES, 'held-out'].flatMap(readFixtureRows))(
    'answers: %s',
    async (question, expectedHeadline, ...expectedTexts) => {
      const figure = await getFigure(question);
      expect(figure?.headline.slice(0, expectedHeadline.length)).toBe(expectedHeadline);
      for (const expectedText of expectedTexts)
        expect([figure.headline, ...figure.details].join('\n')).toContain(expectedText);
    },
  );

  test.each(readFixtureRows('unanswerable'))('declines: %s', async (question) => {
    expect(await getFigure(question)).toBeNull();
  });

  test('an answer states how the question was parsed', async () => {
    const { interpretation } = await getFigure('How much did I spend on food last month?');
    expect(interpretation).toEqual([
      'Expenses',
      'Total',
      'Food',
      'Me',
      '1 Feb 2027 to 28 Feb 2027',
    ]);
  });

  test('an answer states each spelling correction', async () => {
    expect((await getFigure('my wieght')).interpretation).toContain('“wieght” as “weight”');
  });

  test('an answer states the remark that it ignored', async () => {
    const { interpretation } = await getFigure('I feel awful. How did I sleep last night?');
    expect(interpretation).toContain('Ignoring “I feel awful.”');
  });

  test('missed doses are listed newest first', async () => {
    const { details } = await getFigure('Which doses did Mum miss this month?');
    expect(details[0]).toContain('9 Mar 2027');
  });

  test('an empty agenda still counts overdue reminders in its headline', async () => {
    expect((await getFigure('What is due today?')).headline).toContain('1 reminder overdue');
  });

  test('a declined figure question reports its unknown tokens', async () => {
    expect(await parseQuestions('How much did I spend in Paris?')).toMatchObject({
      query: null,
      unknownTokens: ['paris'],
    });
  });

  test.each([
    'What did Omar say about the expenses?',
    'Where do I meet Omar?',
    'How much did the port pay Brightwater?',
    'When is the report due?',
    'spending '.repeat(30),
  ])('leaves "%s" to text search', async (question) => {
    expect(await parseQuestions(question)).toBeNull();
  });

  const FOOD = 'How much did I spend on food last month?';
  test.each([
    [[FOOD, 'and this month?'], '11.55 GBP'],
    [[FOOD, 'January?', 'What about transport?'], '12.00 GBP'],
    [[FOOD, 'and overall?'], '828.10 GBP'],
    [[FOOD, 'What did I spend today?'], '2.95 GBP'],
    [[FOOD, 'And what did I spend today?'], '2.95 GBP'],
    [[FOOD, 'and my weight?'], '73.5 kg'],
    [[FOOD, 'What did I do last week?'], undefined],
    [[FOOD, 'and in Paris?'], undefined],
    [['Average blood pressure this week', 'and Mum?'], '142/88 mmHg'],
    [['Mum’s BP in February', 'and the highest?'], '160/95 mmHg'],
    [['Mum’s BP', 'What does she weigh?'], '61.5 kg'],
    [['Mum’s BP', 'latest weight'], '72.4 kg'],
    [['Did Mum take her Ramipril?', 'and on Monday?'], 'Skipped'],
    [['Did I run this week?', 'and Mum?'], 'No habit of that name'],
  ])('the conversation %j ends with %s', async (questions, expectedHeadline) => {
    expect((await getFigure(...questions))?.headline).toBe(expectedHeadline);
  });

  const tokenizedQuestions = TOPIC_NAMES.flatMap(readFixtureRows)
    .filter(([question]) => !/[.,] /.test(question))
    .map(([question]) => question.split(' '));

  test('inserting an unknown token anywhere makes the parser decline', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...tokenizedQuestions),
        fc.constantFrom('never', 'unless', 'per', 'zzyzx', '>', '日本', 'twice', 'Omar'),
        fc.nat(8),
        async (tokens, unknownToken, index) => {
          expect(await getFigure(tokens.toSpliced(index, 0, unknownToken).join(' '))).toBeNull();
        },
      ),
      { seed: 7 },
    ));

  test('random token sequences never throw', () => {
    const token = fc.oneof(
      {
        weight: 9,
        arbitrary: fc.constantFrom(...tokenizedQuestions.flat(), '999', '00', '2099', 'years'),
      },
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(token, { maxLength: 6 }), async (tokens) => {
        await expect(getFigure(tokens.join(' '))).resolves.toBeDefined();
      }),
      { seed: 7 },
    );
  });
});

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
