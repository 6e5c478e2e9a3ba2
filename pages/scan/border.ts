import type { GrayImage } from '../imaging/grayscale';
import { INK_THRESHOLD } from './shadows';

/** As a fraction of the shorter side of the page. */
const MAX_BORDER_WIDTH = 0.02;

/**
 * Whitens the dark pixels that extend inward from the edges of `page`. A crop leaves such strips of
 * background, and Tesseract recognizes them as `|` or `I`.
 */
export function clearBorder(page: GrayImage): GrayImage {
  const { width, height } = page;
  const pixels = page.pixels.slice();
  const maxRunLength = MAX_BORDER_WIDTH * Math.min(width, height);

  function clearRun(startIndex: number, stride: number) {
    for (let step = 0; step < maxRunLength; step++) {
      const index = startIndex + step * stride;
      if ((page.pixels[index] ?? 0) >= INK_THRESHOLD) return;
      pixels[index] = 255;
    }
  }

  for (let y = 0; y < height; y++) {
    clearRun(y * width, 1);
    clearRun((y + 1) * width - 1, -1);
  }
  for (let x = 0; x < width; x++) {
    clearRun(x, width);
    clearRun((height - 1) * width + x, -width);
  }
  return { width, height, pixels };
}
