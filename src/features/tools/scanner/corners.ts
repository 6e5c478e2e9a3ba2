import { clamp } from 'es-toolkit';
import type { Corners, Point } from '../../../engines/tool-messages';

/** Rejects a corner that is concave, nearly straight or too close to its neighbor. */
const MIN_CROSS_PRODUCT = 0.002;

const getCrossProduct = (a: Point, b: Point, c: Point) =>
  (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);

function isConvex([a, b, c, d]: Corners): boolean {
  const crossProducts = [
    getCrossProduct(a, b, c),
    getCrossProduct(b, c, d),
    getCrossProduct(c, d, a),
    getCrossProduct(d, a, b),
  ];
  return Math.min(...crossProducts) >= MIN_CROSS_PRODUCT;
}

/** Clamps `target` to the image. Returns `corners` unchanged if the result would not be convex. */
export function moveCorner(corners: Corners, index: number, target: Point): Corners {
  const moved: Corners = [...corners];
  moved[index] = { x: clamp(target.x, 0, 1), y: clamp(target.y, 0, 1) };
  return isConvex(moved) ? moved : corners;
}
