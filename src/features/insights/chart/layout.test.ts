import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayNear, layOutChart } from './layout';
import { curve } from './paths';
import { computeAxis } from './scale';

test.each([
  { values: [78, 141], minStep: 10, expected: [60, 80, 100, 120, 140, 160] },
  { values: [-0.1, 0.3], minStep: 0.01, expected: [-0.1, 0, 0.1, 0.2, 0.3] },
  { values: [0], minStep: 1, expected: [0, 1] },
])('the axis of $values has round ticks', ({ values, minStep, expected }) => {
  expect(computeAxis(values, minStep).ticks).toEqual(expected);
});

test('a small negative value extends the axis without adding a tick', () => {
  expect(computeAxis([-4, 130], 1)).toEqual({ ticks: [0, 50, 100, 150], min: -4, max: 150 });
});

const amount = fc.integer().map((cents) => cents / 100);
const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

test('an axis contains every value within at most six ticks', () => {
  fc.assert(
    fc.property(fc.array(amount, { minLength: 1 }), (values) => {
      const { ticks, min, max } = computeAxis(values, 0.01);
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(values.filter((value) => value < min || value > max)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every coordinate of a chart is finite', () => {
  const dailyValues = fc.array(fc.option(amount), { minLength: 7, maxLength: 90 });
  fc.assert(
    fc.property(dailyValues, fc.constantFrom('bars', 'lines'), (values, kind) => {
      const { shapes } = layOutChart({ kind, series: [values], smallestStep: 0.01 }, 300, 170);
      expect(JSON.stringify(shapes)).not.toMatch(/NaN|Infinity|null/);
    }),
    PROPERTY_OPTIONS,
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
