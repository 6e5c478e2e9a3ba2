import sharp from 'sharp';
import type { Images } from '../../../src/device/media';

export const nodeImages: Images = {
  async toJpeg(image, { maxSide, quality }) {
    try {
      const { data, info } = await sharp(image)
        .autoOrient()
        .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true });
      return { bytes: new Uint8Array(data), width: info.width, height: info.height };
    } catch {
      return null;
    }
  },
  /** Node has no video decoder, so every video is one that cannot be decoded. */
  videoFrame: () => Promise.resolve(null),
};
