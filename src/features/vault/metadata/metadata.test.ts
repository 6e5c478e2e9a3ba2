import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { withoutMetadata } from '.';
import { addFile, cleanedCopy, findItems } from '..';
import { MARKER } from '../../../../test/support/disk';
import { unlockedPhone } from '../../../../test/support/phone';
import { photo } from '../../../../test/support/samples';
import { sourceOf } from '../../../base/bytes';

const FORMATS = ['jpeg', 'png', 'webp'];
const pixels = (image) => sharp(image).raw().toBuffer();

async function exported(bytes) {
  const { space, vault } = await unlockedPhone();
  const [item] = await findItems(
    space,
    [await addFile(vault, { name: 'a.img', folderId: null }, sourceOf(bytes))],
    false,
  );
  return Buffer.from((await cleanedCopy(vault, item, 'clean')).bytes);
}

test.each(FORMATS)(
  'a %s keeps its pixels, and loses its metadata and whatever follows it',
  async (format) => {
    const original = await photo({ format, orientation: 1 });
    const clean = Buffer.from(
      withoutMetadata(Buffer.concat([original, Buffer.from(MARKER)]), `image/${format}`),
    );
    expect(clean.includes(MARKER)).toBe(false);
    expect((await sharp(clean).metadata()).exif).toBeUndefined();
    expect((await pixels(clean)).equals(await pixels(original))).toBe(true);
  },
);

test.each(FORMATS)('a %s loses its ICC profile', async (format) => {
  const original = await photo({ format, orientation: 1 });
  const clean = withoutMetadata(original, `image/${format}`);
  expect((await sharp(original).metadata()).hasProfile).toBe(true);
  expect((await sharp(clean).metadata()).hasProfile).toBe(false);
});

test.each(FORMATS)('a %s that is stored on its side still shows upright', async (format) => {
  const clean = await exported(await photo({ format }));
  expect(clean.includes(MARKER)).toBe(false);
  expect((await sharp(clean).metadata()).autoOrient).toEqual({ width: 480, height: 640 });
});

test('a photo that can be neither cleaned nor drawn anew does not leave', async () => {
  await expect(exported((await photo()).subarray(0, 500))).rejects.toMatchObject({
    code: 'metadataStays',
  });
});

test.each(FORMATS)('a mangled %s is refused or cleaned, and never grows', async (format) => {
  const original = await photo({ format, orientation: 1 });
  const edits = fc.array(fc.tuple(fc.nat(original.length - 1), fc.constantFrom(0, 1, 0x7f, 0xff)));
  fc.assert(
    fc.property(edits, fc.nat(2 * original.length), (changes, length) => {
      const mangled = Buffer.from(original);
      for (const [at, value] of changes) mangled[at] = value;
      return (
        (withoutMetadata(mangled.subarray(0, length), `image/${format}`)?.length ?? 0) <=
        original.length
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
