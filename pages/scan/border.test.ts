import { expect, test } from 'vitest';
import { clearBorder } from './border';

const SIDE = 200;

function createPage(isDark) {
  const pixels = Uint8ClampedArray.from({ length: SIDE * SIDE }, (_, index) =>
    isDark(index % SIDE, Math.floor(index / SIDE)) ? 0 : 255,
  );
  return { width: SIDE, height: SIDE, pixels };
}

const countDarkPixels = ({ pixels }) => pixels.filter((value) => value === 0).length;

test('a dark strip along each edge is removed', () => {
  const page = createPage((x, y) => Math.min(x, y) < 3 || Math.max(x, y) >= SIDE - 3);
  expect(countDarkPixels(clearBorder(page))).toBe(0);
});

test('ink that does not touch an edge is kept', () => {
  const page = createPage((x, y) => x === 1 && y >= 50 && y < 70);
  expect(countDarkPixels(clearBorder(page))).toBe(20);
});
