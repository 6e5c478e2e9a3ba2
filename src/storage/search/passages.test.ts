import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createCorpusGenerator } from '../../../bench/search/corpus';
import { splitPassages } from './passages';

const { generateText } = createCorpusGenerator();
const TEXT = generateText(20_000);

test('the passages concatenate to the text', () => {
  expect(splitPassages(TEXT).join('')).toBe(TEXT);
});

test('an insertion at the start changes only a few passages', () => {
  const editedText = `${generateText(30)} ${TEXT}`;
  expect(difference(splitPassages(editedText), splitPassages(TEXT)).length).toBeLessThan(8);
});

test('a phone number is not split between passages', () => {
  const passages = splitPassages(`${'#a '.repeat(396)}020 7946 0958 is the desk`);
  expect(passages).toContainEqual(expect.stringContaining('020 7946 0958'));
});
