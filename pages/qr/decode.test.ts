import { readFileSync } from 'node:fs';
import { encode } from 'uqr';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { blurImage, scaleImage } from '../imaging/filters';
import { encodePgm } from '../imaging/grayscale';
import { decodeCodes } from './decode';
import files from './files.json';

prepareZXingModule({ overrides: { wasmBinary: readFileSync(files['zxing_reader.wasm']) } });

const TEXT = 'Meet at the harbour at nine, and bring the second folder with you';
const SIDE = 300;

/** `warp` maps image coordinates to code coordinates, both from 0 to 1. */
function renderCode(text, warp = (x, y) => [x, y]) {
  const { data, size } = encode(text, { border: 4 });
  const pixels = Uint8ClampedArray.from({ length: SIDE * SIDE }, (_, index) => {
    const [x, y] = warp((index % SIDE) / SIDE, index / SIDE / SIDE);
    return data[Math.floor(y * size)]?.[Math.floor(x * size)] ? 30 : 220;
  });
  return blurImage({ width: SIDE, height: SIDE, pixels }, 1);
}

test.each(['é', 'ÄÖ', 'да', '中', 'نعم', '🙂', ' two\r\nlines\n', '007'])(
  '%j is decoded unchanged',
  async (text) => {
    expect(await decodeCodes(renderCode(text), 'fast')).toEqual([text]);
  },
);

test('a light code on a dark background is decoded', async () => {
  const image = renderCode(TEXT);
  const inverted = { ...image, pixels: image.pixels.map((value) => 255 - value) };
  expect(await decodeCodes(inverted, 'fast')).toEqual([TEXT]);
});

test.each([
  ['a cylinder', (x, y) => [0.5 + Math.asin(1.8 * (x - 0.5)) / 2.1, y]],
  ['a creased surface', (x, y) => [x + 0.02 * Math.sin(7 * y), y + 0.02 * Math.sin(9 * x)]],
])('dewarping decodes a code on %s that ZXing alone cannot', async (_, warp) => {
  const image = renderCode(TEXT, warp);
  expect(await readBarcodes(encodePgm(image), { formats: ['QRCode'] })).toEqual([]);
  expect(await decodeCodes(image, 'fast')).toEqual([TEXT]);
});

test('a code damaged beyond its error correction gives no result', async () => {
  const eraseCenter = (x, y) => (Math.hypot(x - 0.55, y - 0.55) < 0.22 ? [0, 0] : [x, y]);
  const image = scaleImage(renderCode(TEXT, eraseCenter), 0.5);
  expect(await decodeCodes(image, 'exhaustive')).toEqual([]);
});
