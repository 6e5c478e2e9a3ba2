import { expect, test, vi } from 'vitest';
import { runSmokeTest, TEST_SENTENCES } from './smoke-test';

const translateCorrectly = async ({ to }) => ({ text: TEST_SENTENCES[to].sentence });

test('a correct translator passes in all 28 directions', async () => {
  const logLine = vi.fn();
  expect(await runSmokeTest(TEST_SENTENCES, translateCorrectly, logLine)).toEqual([]);
  expect(logLine).toHaveBeenCalledTimes(28);
});

test('a translator that returns its input fails in all 28 directions', async () => {
  const returnInput = async ({ text }) => ({ text });
  expect(await runSmokeTest(TEST_SENTENCES, returnInput, vi.fn())).toHaveLength(28);
});
