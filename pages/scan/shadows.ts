import { blurImage, dilateImage, erodeImage, resizeImage, scaleImage } from '../imaging/filters';
import { convertToGray, getQuantile, type GrayImage, type RgbaImage } from '../imaging/grayscale';

/** Illumination is estimated on a copy that is downscaled to this many pixels. */
const ESTIMATE_PIXEL_COUNT = 500 * 500;
/** In pixels of that copy. The closing removes dark features up to 8 mm wide on an A4 page. */
const CLOSING_RADIUS = 8;
/** As a fraction of well-lit paper. A darker region is printed content, and stays dark. */
const MIN_ILLUMINATION = 0.3;
/** Brighter values are paper texture. */
const WHITE_POINT = 238;
/** Darker values are ink. */
export const INK_THRESHOLD = 215;
/** Limits the contrast gain, which would otherwise amplify the noise on a blank page. */
const MAX_BLACK_POINT = 150;
const WHITE_BALANCE_STRIDE = 97;

/** Estimates the brightness of blank paper at each pixel. A closing keeps shadow edges sharp. */
function estimateIllumination(page: GrayImage): GrayImage {
  const scale = Math.min(1, Math.sqrt(ESTIMATE_PIXEL_COUNT / page.pixels.length));
  const closed = erodeImage(dilateImage(scaleImage(page, scale), CLOSING_RADIUS), CLOSING_RADIUS);
  const paper = blurImage(closed, 1);
  const minValue = Math.max(1, MIN_ILLUMINATION * getQuantile(paper, 0.9));
  const pixels = paper.pixels.map((value) => Math.max(value, minValue));
  return resizeImage({ ...paper, pixels }, page.width, page.height);
}

/** Returns the red, green and blue gains that make the paper neutral. */
function computeChannelGains({ data }: RgbaImage, gray: GrayImage, illumination: GrayImage) {
  return [0, 1, 2].map((channel) => {
    let graySum = 1;
    let channelSum = 1;
    for (let index = 0; index < gray.pixels.length; index += WHITE_BALANCE_STRIDE) {
      const value = gray.pixels[index] ?? 0;
      const isPaper = 255 * value >= WHITE_POINT * (illumination.pixels[index] ?? 0);
      if (!isPaper) continue;
      graySum += value;
      channelSum += data[4 * index + channel] ?? 0;
    }
    return graySum / channelSum;
  });
}

/** Modifies `page` in place so that the paper is white and the ink dark. Ink keeps its color. */
export function removeShadows(page: RgbaImage): void {
  const { data } = page;
  const gray = convertToGray(page);
  const illumination = estimateIllumination(gray);
  const gains = computeChannelGains(page, gray, illumination);
  const pixelCount = gray.pixels.length;

  for (let index = 0; index < pixelCount; index++)
    gray.pixels[index] = (255 * (gray.pixels[index] ?? 0)) / (illumination.pixels[index] ?? 1);
  const blackPoint = Math.min(MAX_BLACK_POINT, getQuantile(gray, 0.05, INK_THRESHOLD));
  const contrast = 255 / (WHITE_POINT - blackPoint);

  for (const [channel, gain] of gains.entries()) {
    for (let index = 0; index < pixelCount; index++) {
      const offset = 4 * index + channel;
      const value = (255 * gain * (data[offset] ?? 0)) / (illumination.pixels[index] ?? 1);
      data[offset] = (value - blackPoint) * contrast;
    }
  }
}
