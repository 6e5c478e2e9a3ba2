import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayNear, layOutChart } from './layout';
import { curve } from './paths';
import { ticksFor } from './scale';

test('an axis has round marks', () => {
  expect(ticksFor(78, 141, 10)).toEqual([60, 80, 100, 120, 140, 160]);
  expect(ticksFor(-0.1, 0.3, 0.01)).toEqual([-0.1, 0, 0.1, 0.2, 0.3]);
  expect(ticksFor(0, 0, 1)).toEqual([0, 1]);
});

test('any values fit between the marks, and give a drawing with no broken number', () => {
  const values = fc.array(fc.option(fc.integer().map((cents) => cents / 100)), {
    minLength: 7,
    maxLength: 90,
  });
  fc.assert(
    fc.property(values, fc.constantFrom('bars', 'lines'), (series, kind) => {
      const { shapes, ticks } = layOutChart(
        { kind, series: [series], smallestStep: 0.01 },
        300,
        170,
      );
      expect(JSON.stringify(shapes)).not.toMatch(/NaN|Infinity|null/);
      expect(ticks.length).toBeLessThanOrEqual(6);
      const fits = (value) =>
        value === null || (value >= ticks[0].value && value <= ticks.at(-1).value);
      expect(series.every(fits)).toBe(true);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a curve is level at a peak, so it never rises above the reading', () => {
  expect(
    curve([
      { x: 0, y: 9 },
      { x: 3, y: 0 },
      { x: 6, y: 3 },
    ]),
  ).toBe('M0 9C1 6 2 0 3 0C4 0 5 2 6 3');
});

test('a tap finds the nearest day that has a value', () => {
  const data = { series: [[null, 0, null, null, null, 4, null]] };
  expect([0, 0.45, 0.55, 1].map((share) => dayNear(data, share))).toEqual([1, 1, 5, 5]);
});
