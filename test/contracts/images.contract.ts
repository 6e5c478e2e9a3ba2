import { fromUtf8, NO_BYTES, toUtf8 } from '../../src/base/bytes';
import { assertEqual, assertTrue } from './assertions';
import { defineContract } from './contract';
import { JPEG_SIGNATURE, loadSample } from './fixtures';

const PHOTO = loadSample('rotatedJpeg');
const EXIF_CAMERA_MODEL = 'Contract camera';
const OPTIONS = { maxSide: 400, quality: 0.8 };

export default defineContract('Images', ['images'], {
  async 'applies the EXIF orientation once, without upscaling'({ images }) {
    const jpeg = await images.toJpeg(PHOTO, OPTIONS);
    assertTrue(jpeg, 'the photo decodes');
    assertEqual([jpeg.width, jpeg.height], [32, 64]);
    const reencoded = await images.toJpeg(jpeg.bytes, OPTIONS);
    assertEqual([reencoded?.width, reencoded?.height], [32, 64]);
  },

  async 'encodes a JPEG without the source’s EXIF data'({ images }) {
    assertTrue(fromUtf8(PHOTO).includes(EXIF_CAMERA_MODEL), 'the input has a camera model');
    const jpeg = await images.toJpeg(PHOTO, OPTIONS);
    assertTrue(jpeg, 'the photo decodes');
    assertEqual(jpeg.bytes.slice(0, 2), JPEG_SIGNATURE);
    assertTrue(!fromUtf8(jpeg.bytes).includes(EXIF_CAMERA_MODEL), 'the output has no camera model');
  },

  async 'scales the longer side down to maxSide'({ images }) {
    const jpeg = await images.toJpeg(PHOTO, { ...OPTIONS, maxSide: 16 });
    assertEqual([jpeg?.width, jpeg?.height], [8, 16]);
  },

  async 'returns null for empty, invalid or truncated input'({ images }) {
    for (const bytes of [NO_BYTES, toUtf8('not an image'), PHOTO.slice(0, 40)])
      assertEqual(await images.toJpeg(bytes, OPTIONS), null);
  },
});
