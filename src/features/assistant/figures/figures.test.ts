import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { parseFigureQuestion, runFigureQuery } from '.';
import { createNodePhone } from '../../../../dev/stand-ins/node/phone';
import { seedHousehold } from '../../../../test/support/household';
import { PIN } from '../../../../test/support/phone';
import { saveExpense, saveHabit, saveProfile, switchProfile } from '../../insights';
import { blankReminder, saveReminder } from '../../reminders';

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
  readFileSync(`test/fixtures/${name}.txt`, 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split(' | '));

describe('with the household’s records', () => {
  const { parseQuestions, getFigure } = setUpHousehold();

  test.each([
    ['figure-questions', 0.9],
    ['more-figure-questions', 1],
    ['held-out-figure-questions', 0.8],
  ])('%s get no wrong answer, and an answer rate of at least %d', async (name, minAnswerRate) => {
    const rows = readFixtureRows(name);
    const declined = [];
    for (const [question, expectedHeadline, ...expectedTexts] of rows) {
      const figure = await getFigure(question);
      if (!figure) {
        declined.push(question);
        continue;
      }
      expect
        .soft(figure.headline.slice(0, expectedHeadline.length), question)
        .toBe(expectedHeadline);
      for (const expectedText of expectedTexts)
        expect
          .soft([figure.headline, ...figure.details].join('\n'), question)
          .toContain(expectedText);
    }
    const answerRate = 1 - declined.length / rows.length;
    expect(answerRate, declined.join('\n')).toBeGreaterThanOrEqual(minAnswerRate);
  });

  test.each(readFixtureRows('unanswerable-questions'))('declines: %s', async (question) => {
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

  const tokenizedQuestions = readFixtureRows('figure-questions').map(([question]) =>
    question.split(' '),
  );

  test('inserting an unknown token anywhere makes the parser decline', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...tokenizedQuestions),
        fc.constantFrom('not', 'before', 'or', 'zzyzx', '>', '日本', 'twice', 'except'),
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
