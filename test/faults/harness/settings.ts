import fc from 'fast-check';
import { range } from 'es-toolkit';

/** True under `npm run test:faults`. `npm test` runs a sample of the same cases. */
export const IS_EXHAUSTIVE = process.env.MODE === 'exhaustive';

export const SEED = Number(process.env.FAULT_SEED ?? 1);

/** Returns up to `sampleSize` distinct indexes below `length`, determined by `SEED` and `label`. */
export function sampleIndexes(label, length, sampleSize) {
  const size = Math.min(length, sampleSize);
  const arbitrary = fc.subarray(range(length), { minLength: size, maxLength: size });
  const [indexes] = fc.sample(arbitrary, {
    seed: fc.hash(`${SEED} ${label}`),
    numRuns: 1,
    unbiased: true,
  });
  return indexes;
}
