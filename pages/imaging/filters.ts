/** Canvas cannot replace these: Safari's has no filters, and resampling differs between browsers. */
import { clamp, range, sum } from 'es-toolkit';
import type { GrayImage } from './grayscale';

interface Kernel {
  radius: number;
  getWeight: (distance: number) => number;
}

const CATMULL_ROM: Kernel = {
  radius: 2,
  getWeight: (x) => (x < 1 ? (1.5 * x - 2.5) * x * x + 1 : ((2.5 - 0.5 * x) * x - 4) * x + 2),
};

/** For each output pixel: the index of its first input pixel, and `tapCount` normalized weights. */
function computeTaps(inputWidth: number, outputWidth: number, { radius, getWeight }: Kernel) {
  const step = inputWidth / outputWidth;
  const kernelScale = Math.max(1, step);
  const tapCount = Math.min(inputWidth, Math.ceil(2 * radius * kernelScale) + 1);
  const starts = new Int32Array(outputWidth);
  const weights = new Float32Array(outputWidth * tapCount);
  for (let x = 0; x < outputWidth; x++) {
    const center = (x + 0.5) * step - 0.5;
    const start = clamp(Math.ceil(center - radius * kernelScale), 0, inputWidth - tapCount);
    const rawWeights = range(tapCount).map((tap) => {
      const distance = Math.abs(start + tap - center) / kernelScale;
      return distance < radius ? getWeight(distance) : 0;
    });
    const totalWeight = sum(rawWeights);
    const normalizedWeights = rawWeights.map((weight) => weight / totalWeight);
    starts[x] = start;
    weights.set(normalizedWeights, x * tapCount);
  }
  return { tapCount, starts, weights };
}

/** Resamples each row to `outputWidth` and transposes the result, so two calls cover both axes. */
function resampleRows(image: GrayImage, outputWidth: number, kernel: Kernel): GrayImage {
  const { width, height, pixels } = image;
  const { tapCount, starts, weights } = computeTaps(width, outputWidth, kernel);
  const output = new Uint8ClampedArray(outputWidth * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < outputWidth; x++) {
      const offset = y * width + (starts[x] ?? 0);
      let value = 0;
      for (let tap = 0; tap < tapCount; tap++)
        value += (pixels[offset + tap] ?? 0) * (weights[x * tapCount + tap] ?? 0);
      output[x * height + y] = value;
    }
  }
  return { width: height, height: outputWidth, pixels: output };
}

const resampleImage = (image: GrayImage, width: number, height: number, kernel: Kernel) =>
  resampleRows(resampleRows(image, width, kernel), height, kernel);

export function resizeImage(image: GrayImage, width: number, height: number): GrayImage {
  if (width === image.width && height === image.height) return image;
  return resampleImage(image, width, height, CATMULL_ROM);
}

export const scaleImage = (image: GrayImage, scaleX: number, scaleY = scaleX): GrayImage =>
  resizeImage(image, Math.ceil(image.width * scaleX), Math.ceil(image.height * scaleY));

/** Gaussian blur. */
export const blurImage = (image: GrayImage, sigma: number): GrayImage =>
  resampleImage(image, image.width, image.height, {
    radius: 3 * sigma,
    getWeight: (x) => Math.exp(-0.5 * (x / sigma) ** 2),
  });

/** Unsharp mask. */
export function sharpenImage(image: GrayImage, sigma: number, amount: number): GrayImage {
  const { pixels } = blurImage(image, sigma);
  for (let index = 0; index < pixels.length; index++)
    pixels[index] = (1 + amount) * (image.pixels[index] ?? 0) - amount * (pixels[index] ?? 0);
  return { ...image, pixels };
}

type Reducer = (a: number, b: number) => number;

/** Reduces the pixels within `radius` along each row, and transposes the result. */
function reduceRows({ width, height, pixels }: GrayImage, radius: number, reduce: Reducer) {
  const output = new Uint8ClampedArray(pixels.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const lastColumn = Math.min(width - 1, x + radius);
      let value = pixels[y * width + x] ?? 0;
      for (let column = Math.max(0, x - radius); column <= lastColumn; column++)
        value = reduce(value, pixels[y * width + column] ?? 0);
      output[x * height + y] = value;
    }
  }
  return { width: height, height: width, pixels: output };
}

/** Morphological dilation with a square: light regions grow by `radius`. */
export const dilateImage = (image: GrayImage, radius: number): GrayImage =>
  reduceRows(reduceRows(image, radius, Math.max), radius, Math.max);

/** Morphological erosion with a square: dark regions grow by `radius`. */
export const erodeImage = (image: GrayImage, radius: number): GrayImage =>
  reduceRows(reduceRows(image, radius, Math.min), radius, Math.min);
