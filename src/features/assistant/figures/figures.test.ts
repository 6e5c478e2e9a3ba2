import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { setUpHousehold } from '../../../../test/support/figures';
import { TOPIC_NAMES } from './topics';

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
    [[FOOD, 'and excluding rent?'], '28.10 GBP'],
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
    [['Did Mum take her 8pm dose?', 'and in the morning?'], '2 of 2 doses taken'],
    [['What is Mum’s schedule of pills?', 'and yesterday?'], undefined],
    [['When is the dentist?', 'what about overdue?'], '1 reminder overdue'],
    [['How did I sleep last night?', 'and today?'], '7.2 h'],
    [['How many hours did I sleep this week?', 'and blood pressure?'], '120/78 mmHg'],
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
