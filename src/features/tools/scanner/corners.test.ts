import { expect, test } from 'vitest';
import { FULL_FRAME } from '../../../engines/tool-messages';
import { moveCorner } from './corners';

test('a corner is clamped to the image', () => {
  expect(moveCorner(FULL_FRAME, 0, { x: -1, y: 0.3 })[0]).toEqual({ x: 0, y: 0.3 });
});

test('a move that makes the outline concave is rejected', () => {
  expect(moveCorner(FULL_FRAME, 0, { x: 0.7, y: 0.7 })).toEqual(FULL_FRAME);
});

test('a move onto another corner is rejected', () => {
  expect(moveCorner(FULL_FRAME, 1, { x: 0, y: 0 })).toEqual(FULL_FRAME);
});
