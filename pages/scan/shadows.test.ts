import { expect, test } from 'vitest';
import { removeShadows } from './shadows';

const SIDE = 200;
const STRIPE_PERIOD = 40;

/** Yellow paper with black and red vertical stripes. Its right half is in a hard shadow. */
function createShadowedPage() {
  const data = new Uint8ClampedArray(SIDE * SIDE * 4);
  for (let index = 0; index < SIDE * SIDE; index++) {
    const x = index % SIDE;
    let color = [235, 225, 180];
    if (x % STRIPE_PERIOD < 3) color = [30, 30, 30];
    if (x % STRIPE_PERIOD === 10) color = [200, 20, 20];
    const illumination = x < SIDE / 2 ? 1 : 0.45;
    data.set([...color.map((value) => value * illumination), 255], 4 * index);
  }
  return { width: SIDE, height: SIDE, data };
}

/** Returns the color at `x` in the first row, with each channel rounded to a multiple of 85. */
const getQuantizedColor = ({ data }, x) =>
  [...data.subarray(4 * x, 4 * x + 3)].map((value) => 85 * Math.round(value / 85));

test.each([
  ['paper becomes white', 25, [255, 255, 255]],
  ['black ink stays black', 1, [0, 0, 0]],
  ['red ink stays red', 10, [255, 0, 0]],
])('%s, in light and in shadow', (_, stripeOffset, expectedColor) => {
  const page = createShadowedPage();
  removeShadows(page);
  expect(getQuantizedColor(page, STRIPE_PERIOD + stripeOffset)).toEqual(expectedColor);
  expect(getQuantizedColor(page, 4 * STRIPE_PERIOD + stripeOffset)).toEqual(expectedColor);
});
