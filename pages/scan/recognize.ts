import { median } from 'es-toolkit';
import type { Block } from 'tesseract.js';
import type { ProgressListener } from '../../src/engines/tool-messages';
import { blurImage, scaleImage } from '../imaging/filters';
import { getQuantile, type GrayImage } from '../imaging/grayscale';
import { clearBorder } from './border';
import { getMeanConfidence, listWords, type Paragraph } from './layout';
import { mergePasses } from './merge';
import { INK_THRESHOLD } from './shadows';
import type { Tesseract } from './tesseract';

/** A page is recognized again if the mean confidence of the first pass is below this. */
const RETRY_THRESHOLD = 92;
const MAX_PIXEL_COUNT = 16e6;

interface Preprocessing {
  /** The target height of a word, in pixels. */
  wordHeight: number;
  /** Horizontal stretch, which separates condensed letters. */
  stretch: number;
  /** A blur followed by a gamma above 1 joins dot-matrix and faded strokes. */
  blurSigma: number;
  gamma: number;
}

const RETRY_PASSES: Preprocessing[] = [
  { wordHeight: 28, stretch: 1.3, blurSigma: 0.7, gamma: 2.5 },
  { wordHeight: 30, stretch: 1.1, blurSigma: 1.2, gamma: 2.5 },
  { wordHeight: 24, stretch: 1.7, blurSigma: 0.8, gamma: 2 },
];

/** Maps the darkest ink to black, then applies `gamma`. */
function adjustLevels(image: GrayImage, gamma: number): GrayImage {
  const blackPoint = getQuantile(image, 0.05, INK_THRESHOLD);
  const lookupTable = Uint8ClampedArray.from(
    { length: 256 },
    (_, value) => 255 * Math.max(0, (value - blackPoint) / (255 - blackPoint)) ** gamma,
  );
  return { ...image, pixels: image.pixels.map((value) => lookupTable[value] ?? 0) };
}

function preprocessPage(page: GrayImage, medianWordHeight: number, options: Preprocessing) {
  const { wordHeight, stretch, blurSigma, gamma } = options;
  const maxScale = Math.sqrt(MAX_PIXEL_COUNT / (stretch * page.pixels.length));
  const scale = Math.min(maxScale, wordHeight / medianWordHeight);
  return adjustLevels(blurImage(scaleImage(page, scale * stretch, scale), blurSigma), gamma);
}

/**
 * True if two large blocks are side by side. Any other page is recognized as a single block, which
 * keeps a price on the line of its item and includes isolated numbers.
 */
function hasColumns(blocks: Block[], { width, height }: GrayImage): boolean {
  const boxes = blocks.map(({ bbox }) => bbox).filter(({ x0, x1 }) => x1 - x0 > 0.16 * width);
  return boxes.some((left) =>
    boxes.some((right) => {
      const verticalOverlap = Math.min(left.y1, right.y1) - Math.max(left.y0, right.y0);
      return right.x0 >= left.x1 && verticalOverlap > 0.12 * height;
    }),
  );
}

export async function recognizePage(
  tesseract: Tesseract,
  croppedPage: GrayImage,
  onProgress: ProgressListener,
): Promise<Paragraph[]> {
  const page = clearBorder(croppedPage);
  const passes: Paragraph[][] = [];
  const options = {
    pageSize: page,
    isMultiColumn: hasColumns(await tesseract.analyzeLayout(page), page),
    onProgress: (fraction: number) =>
      onProgress((passes.length + fraction) / (1 + RETRY_PASSES.length)),
  };
  const firstPass = await tesseract.recognizeImage(page, options);
  passes.push(firstPass);

  const words = listWords(firstPass);
  const longWords = words.filter(({ text }) => text.length > 2);
  if (longWords.length > 0 && getMeanConfidence(words) < RETRY_THRESHOLD) {
    const medianWordHeight = median(longWords.map(({ height }) => height));
    for (const preprocessing of RETRY_PASSES) {
      const image = preprocessPage(page, medianWordHeight, preprocessing);
      passes.push(await tesseract.recognizeImage(image, options));
    }
  }
  return mergePasses(passes);
}
