import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { runPipeline } from './pipeline';

const createStage = (transform) => async (sentences) => sentences.map(transform);
const identityStage = createStage((sentence) => sentence);
const uppercaseStage = createStage((sentence) => sentence.toUpperCase());
const lossyStage = createStage((sentence) => (/two/i.test(sentence) ? '.' : sentence));

const runStages = (text, stages, separator = ' ') => runPipeline(text, stages, separator, () => {});

test('every non-whitespace character reaches the output', async () => {
  const fragments = [
    'Mr. ',
    'A',
    'b c',
    '. ',
    '。',
    '狗',
    '\n',
    ', ',
    '؟',
    '🙂',
    'long '.repeat(90),
  ];
  const arbitraryText = fc
    .array(fc.oneof(fc.constantFrom(...fragments), fc.string()))
    .map((parts) => parts.join(''));
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  await fc.assert(
    fc.asyncProperty(arbitraryText, async (source) => {
      const { text } = await runStages(source, [identityStage]);
      expect(removeWhitespace(text)).toBe(removeWhitespace(source));
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('blank lines and indentation are preserved', async () => {
  const { text } = await runStages('One. Two.\r\n\r\n  Three', [uppercaseStage]);
  expect(text).toBe('ONE. TWO.\n\n  THREE');
});

test('sentences are joined with the separator of the target language', async () => {
  expect((await runStages('One. Two.', [uppercaseStage], '')).text).toBe('ONE.TWO.');
});

test.each(['12:30', 'ana@example.org', 'https://example.org/a'])(
  '%s is copied unchanged',
  async (text) => {
    const translation = await runStages(text, [createStage(() => 'Changed')]);
    expect(translation).toEqual({ text, incompleteSentences: [] });
  },
);

test.each(['请发邮件到ana@example.org。', 'https://example.orgを見てください。'])(
  '%s is translated although it has an address and no space',
  async (text) => {
    expect((await runStages(text, [createStage(() => 'Changed')])).text).toBe('Changed');
  },
);

test.each([
  ['first', [lossyStage, uppercaseStage]],
  ['second', [uppercaseStage, lossyStage]],
])('a sentence that the %s stage drops is kept untranslated and reported', async (_, stages) => {
  expect(await runStages('One. Two. Three.', stages)).toEqual({
    text: 'ONE. Two. THREE.',
    incompleteSentences: ['Two.'],
  });
});

test('a long sentence with a very short translation is reported', async () => {
  const longSentence = 'The minister denied that any of the money had ever left the country.';
  const stages = [createStage(() => 'Nein.')];
  const { incompleteSentences } = await runStages(`${longSentence} Thank you very much.`, stages);
  expect(incompleteSentences).toEqual([longSentence]);
});

test('progress increases across both stages', async () => {
  const onProgress = vi.fn();
  await runPipeline('Go on. '.repeat(32), [identityStage, identityStage], ' ', onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});
