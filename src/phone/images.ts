import { system, type NativeJpeg } from '../../modules/toolkit-system';
import type { Images, Jpeg } from '../device/media';

const jpegOf = (jpeg: NativeJpeg | null): Jpeg | null =>
  jpeg ? { ...jpeg, bytes: new Uint8Array(jpeg.bytes) } : null;

export const images: Images = {
  toJpeg: (image, { maxSide, quality }) => system.toJpeg(image, maxSide, quality).then(jpegOf),
  videoFrame: (url, { maxSide, quality }) => system.videoFrame(url, maxSide, quality).then(jpegOf),
};
