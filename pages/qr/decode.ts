import { uniq } from 'es-toolkit';
import { readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import type { DecodeMode } from '../../src/engines/tool-messages';
import { blurImage, dilateImage, erodeImage, scaleImage, sharpenImage } from '../imaging/filters';
import { encodePgm, type GrayImage } from '../imaging/grayscale';
import { dewarpCode } from './dewarp';

const READER_OPTIONS: ReaderOptions = {
  formats: ['QRCode'],
  tryHarder: true,
  textMode: 'Plain',
  returnErrors: true,
};
const BINARIZERS = ['LocalAverage', 'GlobalHistogram'] as const;
/** Bounds the time spent on false detections in a cluttered image. */
const MAX_DEWARPED_CODES = 3;
const MAX_UPSCALED_SIDE = 2400;

/** Yields `image`, then variants for a code that is small, noisy, dotted, blurred, thin or smudged. */
function* generateVariants(image: GrayImage): Generator<GrayImage> {
  yield image;
  const scale = Math.min(2, MAX_UPSCALED_SIDE / Math.max(image.width, image.height));
  const upscaled = scaleImage(image, scale);
  if (upscaled !== image) yield upscaled;
  yield blurImage(image, 1);
  yield blurImage(image, 2);
  yield sharpenImage(upscaled, 4, 2);
  yield erodeImage(upscaled, 1);
  yield dilateImage(upscaled, 1);
}

async function decodeVariant(image: GrayImage, options: ReaderOptions): Promise<string[]> {
  const results = await readBarcodes(encodePgm(image), options);
  const texts = results.filter((result) => result.isValid).map((result) => result.text);
  if (texts.length > 0) return uniq(texts);

  for (const { position } of results.slice(0, MAX_DEWARPED_CODES)) {
    for (const candidate of dewarpCode(image, position)) {
      const [result] = await readBarcodes(encodePgm(candidate), READER_OPTIONS);
      if (result?.isValid) return [result.text];
    }
  }
  return [];
}

/** Returns the text of each QR code in `image`. */
export async function decodeCodes(image: GrayImage, mode: DecodeMode): Promise<string[]> {
  const variants = mode === 'exhaustive' ? generateVariants(image) : [image];
  for (const variant of variants) {
    for (const binarizer of BINARIZERS) {
      const texts = await decodeVariant(variant, { ...READER_OPTIONS, binarizer });
      if (texts.length > 0) return texts;
    }
  }
  return [];
}
