/** One byte per pixel, in row-major order. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

export type RgbaImage = Pick<ImageData, 'width' | 'height' | 'data'>;

/** Uses the BT.601 luma weights, in 8-bit fixed point. */
export function convertToGray({ width, height, data }: RgbaImage): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const red = data[4 * index] ?? 0;
    const green = data[4 * index + 1] ?? 0;
    const blue = data[4 * index + 2] ?? 0;
    pixels[index] = (77 * red + 150 * green + 29 * blue) >> 8;
  }
  return { width, height, pixels };
}

/** PGM is uncompressed, and both Tesseract and ZXing read it. */
export const encodePgm = ({ width, height, pixels }: GrayImage): Blob =>
  new Blob([`P5\n${width} ${height}\n255\n`, pixels]);

/** The quantile at `fraction` of the pixel values that are less than `upperBound`. */
export function getQuantile({ pixels }: GrayImage, fraction: number, upperBound = 256): number {
  const histogram = new Uint32Array(256);
  for (const value of pixels) histogram[value] = (histogram[value] ?? 0) + 1;
  const counts = histogram.subarray(0, upperBound);
  const targetCount = fraction * counts.reduce((sum, count) => sum + count);
  let cumulativeCount = 0;
  return counts.findIndex((count) => {
    cumulativeCount += count;
    return cumulativeCount >= targetCount;
  });
}
