import { fetchOrThrow } from '../tool';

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

/** Decodes the image at `url`, downscaled so that neither side exceeds `maxSide`. */
export async function loadImage(url: string, maxSide = Infinity): Promise<ImageData> {
  const response = await fetchOrThrow(url);
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  return drawOnCanvas({ width, height }, (context) => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return context.getImageData(0, 0, width, height);
  });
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
