import type { Bytes } from '../../../src/device/bytes';
import type { Images, Jpeg, JpegOptions } from '../../../src/device/media';

export async function drawJpeg(
  source: CanvasImageSource,
  sourceWidth: number,
  sourceHeight: number,
  { maxSide, quality }: JpegOptions,
): Promise<Jpeg> {
  const scale = Math.min(1, maxSide / Math.max(sourceWidth, sourceHeight));
  const width = Math.max(1, Math.round(sourceWidth * scale));
  const height = Math.max(1, Math.round(sourceHeight * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  // `toBlob` waits for the page to be idle, which can take a second.
  const encoded = await fetch(canvas.toDataURL('image/jpeg', quality));
  return { bytes: new Uint8Array(await encoded.arrayBuffer()), width, height };
}

/** Turns a picture into one that a browser can show. */
export type Decode = (image: Bytes) => Promise<Blob>;

export function createImages(heicToJpeg: (heic: Bytes) => Promise<Bytes>): {
  images: Images;
  decode: Decode;
} {
  const decode: Decode = async (image) => {
    const isHeic = /^ftyp(hei|hev|mif1)/.test(new TextDecoder().decode(image.subarray(4, 12)));
    return new Blob([isHeic ? await heicToJpeg(image) : image]);
  };

  const images: Images = {
    async toJpeg(image, options) {
      const bitmap = await decode(image)
        .then(createImageBitmap)
        .catch(() => null);
      return (
        bitmap &&
        drawJpeg(bitmap, bitmap.width, bitmap.height, options).finally(() => bitmap.close())
      );
    },
    async videoFrame(url, options) {
      // A canvas may read only a video of the page's own origin, so the host passes it through.
      const { port, pathname } = new URL(url);
      const video = Object.assign(document.createElement('video'), {
        src: `/device-loopback/${port}${pathname}`,
        currentTime: 0.1,
      });
      const decoded = await new Promise<boolean>((resolve) => {
        video.onseeked = () => resolve(video.videoWidth > 0);
        video.onerror = () => resolve(false);
        setTimeout(resolve, 15_000, false);
      });
      const frame = decoded
        ? await drawJpeg(video, video.videoWidth, video.videoHeight, options)
        : null;
      video.removeAttribute('src');
      video.load();
      return frame;
    },
  };
  return { images, decode };
}
