import { clamp } from 'es-toolkit';
import { fetchOrThrow } from '../tool';

/** Keeps a stretched page within Safari's canvas limit of 16.7 million pixels. */
const MAX_STRETCH = 1.6;

/** Calls `draw` with a temporary canvas, which is valid only until `draw` returns. */
export function drawOnCanvas<Result>(
  { width, height }: { width: number; height: number },
  draw: (context: CanvasRenderingContext2D) => Result,
): Result {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  try {
    return draw(canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D);
  } finally {
    // Safari limits total canvas memory. A size of 0 frees it before garbage collection.
    canvas.width = 0;
    canvas.height = 0;
  }
}

/** Returns the scaled pixels of `bitmap`, and closes it. */
function readBitmap(bitmap: ImageBitmap, scaleX: number, scaleY: number): ImageData {
  const width = Math.max(1, Math.round(bitmap.width * scaleX));
  const height = Math.max(1, Math.round(bitmap.height * scaleY));
  return drawOnCanvas({ width, height }, (context) => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return context.getImageData(0, 0, width, height);
  });
}

/** Decodes the image at `url`, downscaled so that neither side exceeds `maxSide`. */
export async function loadImage(url: string, maxSide = Infinity): Promise<ImageData> {
  const response = await fetchOrThrow(url);
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  return readBitmap(bitmap, scale, scale);
}

/** Enlarges one axis of `image` so that its width over its height equals `aspectRatio`. */
export async function stretchImage(image: ImageData, aspectRatio: number): Promise<ImageData> {
  const correction = clamp(
    (aspectRatio * image.height) / image.width,
    1 / MAX_STRETCH,
    MAX_STRETCH,
  );
  const bitmap = await createImageBitmap(image);
  return readBitmap(bitmap, Math.max(1, correction), Math.max(1, 1 / correction));
}

/** Avoids `toBlob`, which waits for idle time between frames. An invisible page renders no frames. */
export async function encodeCanvas(canvas: HTMLCanvasElement, mimeType: string, quality?: number) {
  const response = await fetchOrThrow(canvas.toDataURL(mimeType, quality));
  return new Uint8Array(await response.arrayBuffer());
}

export const encodeJpeg = (image: ImageData, quality: number): Promise<Uint8Array> =>
  drawOnCanvas(image, (context) => {
    context.putImageData(image, 0, 0);
    return encodeCanvas(context.canvas, 'image/jpeg', quality);
  });
