import { expect, test } from 'vitest';
import { estimateAspectRatio } from './aspect-ratio';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const A4_CORNERS_MM = [
  [-105, -148.5],
  [105, -148.5],
  [105, 148.5],
  [-105, 148.5],
];

/** Projects an off-center A4 sheet at 350 mm through a 26 mm equivalent lens. */
function projectSheet(tiltDegrees) {
  const tilt = (tiltDegrees * Math.PI) / 180;
  return A4_CORNERS_MM.map(([x, y]) => {
    const scale = 3000 / (350 - y * Math.sin(tilt));
    return { x: 1500 + (x + 20) * scale, y: 2000 + y * Math.cos(tilt) * scale };
  });
}

test.each([0, 20, 45])('the ratio of A4 tilted by %i degrees is within 4%', (tiltDegrees) => {
  const ratio = estimateAspectRatio(projectSheet(tiltDegrees), PHOTO_SIZE);
  expect(Math.abs(ratio / (210 / 297) - 1)).toBeLessThan(0.04);
});
