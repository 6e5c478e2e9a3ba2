import { expect, test } from 'vitest';
import { getWeightedLength, MAX_SENTENCE_LENGTH, splitSentences } from './sentences';

test.each([
  ['abbreviations and quotes', ' ', ['Dr. J. Smith paid $3.50.', 'Did he?', '“Yes!”']],
  ['numbers', ' ', ['1. Buy milk.', 'It was 2019.', 'Then go.']],
  ['Chinese', '', ['老马看见红牛。', '白马有白桌子！']],
  ['Arabic', ' ', ['هل أنت هنا؟', 'نعم.']],
  ['Hindi', ' ', ['वह घर गया।', 'मैं यहाँ हूँ।']],
])('sentence boundaries: %s', (_, separator, sentences) => {
  expect(splitSentences(sentences.join(separator))).toEqual(sentences);
});

test.each(['one clause after another, ', 'word ', '没有标点的句子'])(
  'a sentence of 300 times %j is split near the length limit',
  (segment) => {
    const lengths = splitSentences(segment.repeat(300)).map(getWeightedLength);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_SENTENCE_LENGTH);
    expect(lengths[0]).toBeGreaterThan(MAX_SENTENCE_LENGTH / 2);
  },
);
