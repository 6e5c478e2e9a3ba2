import { median, sumBy } from 'es-toolkit';
import type { PSM } from 'tesseract.js';
import type { ProgressListener } from '../../src/engines/tool-messages';
import { blurImage, scaleImage } from '../imaging/filters';
import { getQuantile, type GrayImage } from '../imaging/grayscale';
import { clearBorder } from './border';
import { getMeanConfidence, listWords, RELIABLE_CONFIDENCE, type Paragraph } from './layout';
import { mergePasses } from './merge';
import { selectSegmentationModes } from './segmentation';
import { INK_THRESHOLD } from './shadows';
import type { Tesseract } from './tesseract';

/** Retries stop when a pass reaches this mean confidence. */
const TARGET_CONFIDENCE = 92;
/** The alternative segmentation mode is used if it finds this many times more reliable text. */
const MIN_ALTERNATIVE_GAIN = 1.05;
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

const countReliableCharacters = (pass: Paragraph[]) =>
  sumBy(listWords(pass), ({ text, confidence }) =>
    confidence >= RELIABLE_CONFIDENCE ? text.length : 0,
  );

const isConfident = (pass: Paragraph[]) => getMeanConfidence(listWords(pass)) >= TARGET_CONFIDENCE;

export async function recognizePage(
  tesseract: Tesseract,
  croppedPage: GrayImage,
  onProgress: ProgressListener,
): Promise<Paragraph[]> {
  const page = clearBorder(croppedPage);
  const blocks = await tesseract.analyzeLayout(page);
  const { preferredMode, alternativeMode } = selectSegmentationModes(blocks, page);
  const maxPassCount = (alternativeMode ? 2 : 1) + RETRY_PASSES.length;
  let startedPassCount = 0;

  function runPass(image: GrayImage, mode: PSM) {
    const passIndex = startedPassCount++;
    return tesseract.recognizeImage(image, {
      pageSize: page,
      mode,
      onProgress: (fraction) => onProgress((passIndex + fraction) / maxPassCount),
    });
  }

  async function runFirstPass() {
    const preferredPass = await runPass(page, preferredMode);
    if (alternativeMode) {
      const alternativePass = await runPass(page, alternativeMode);
      const requiredCount = MIN_ALTERNATIVE_GAIN * countReliableCharacters(preferredPass);
      if (countReliableCharacters(alternativePass) > requiredCount)
        return { mode: alternativeMode, firstPass: alternativePass };
    }
    return { mode: preferredMode, firstPass: preferredPass };
  }

  const { mode, firstPass } = await runFirstPass();
  const passes = [firstPass];
  const longWords = listWords(firstPass).filter(({ text }) => text.length > 2);
  if (longWords.length === 0) return mergePasses(passes);

  const medianWordHeight = median(longWords.map(({ height }) => height));
  for (const preprocessing of RETRY_PASSES) {
    if (passes.some(isConfident)) break;
    passes.push(await runPass(preprocessPage(page, medianWordHeight, preprocessing), mode));
  }
  return mergePasses(passes);
}
