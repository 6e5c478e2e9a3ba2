import type { Corners, Point } from '../../src/engines/tool-messages';

/** As a multiple of the photo's longer side. It equals a 28 mm lens, typical of a phone's main camera. */
const FOCAL_LENGTH = 0.8;

/** Twice the signed area of the triangle. */
const getDeterminant = (a: Point, b: Point, c: Point) =>
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

/**
 * Estimates width over height of the rectangle that a pinhole camera projects to `corners`, which
 * are in pixels. The edge lengths in the photo understate the side that tilts away from the camera.
 */
export function estimateAspectRatio(
  [topLeft, topRight, bottomRight, bottomLeft]: Corners,
  photoSize: { width: number; height: number },
): number {
  const focalLength = FOCAL_LENGTH * Math.max(photoSize.width, photoSize.height);
  const center = { x: photoSize.width / 2, y: photoSize.height / 2 };

  /** The 3D length of the edge from `topLeft` to `end`. `opposite` is the corner diagonal to `end`. */
  function getEdgeLength(end: Point, opposite: Point): number {
    // The depth of `end` relative to `topLeft`, given that the corners form a parallelogram in 3D.
    const depth =
      getDeterminant(topLeft, bottomRight, opposite) / getDeterminant(end, bottomRight, opposite);
    return Math.hypot(
      depth * (end.x - center.x) - (topLeft.x - center.x),
      depth * (end.y - center.y) - (topLeft.y - center.y),
      (depth - 1) * focalLength,
    );
  }
  return getEdgeLength(topRight, bottomLeft) / getEdgeLength(bottomLeft, topRight);
}
