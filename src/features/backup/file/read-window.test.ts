import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { sourceOf } from '../../../base/bytes';
import { addReadWindow } from './read-window';

const WINDOW_BYTES = 20;
const CONTENT = Uint8Array.from({ length: 70 }, (_value, index) => index);

test('concurrent reads in any order return the bytes of the source', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(90), fc.nat(30))), async (ranges) => {
      const source = addReadWindow(sourceOf(CONTENT), WINDOW_BYTES);
      const actual = await Promise.all(ranges.map((range) => source.read(...range)));
      const expected = ranges.map(([offset, length]) => CONTENT.slice(offset, offset + length));
      expect(actual).toEqual(expected);
    }),
    { seed: 6 },
  ));

test('ascending reads share one read of the source for each window', async () => {
  const read = vi.fn(sourceOf(CONTENT).read);
  const source = addReadWindow({ size: CONTENT.length, read }, WINDOW_BYTES);

  for (let offset = 0; offset < CONTENT.length; offset += 5) await source.read(offset, 5);
  expect(read.mock.calls.map(([offset]) => offset)).toEqual([0, 20, 40, 60]);
});
