import { expect, test } from 'vitest';
import { ALL_LANGUAGES } from '../../src/features/tools/languages';
import { getDirectionError, hasOcrData } from '../../src/features/tools/manifest';
import { buildManifest, PINNED_FILES } from './pins';

const manifest = buildManifest(PINNED_FILES);

test('every language has OCR data', () => {
  expect(ALL_LANGUAGES.filter((language) => hasOcrData(manifest, language))).toHaveLength(15);
});

test('every language translates to the 14 others', () => {
  const directions = ALL_LANGUAGES.flatMap((from) => ALL_LANGUAGES.map((to) => ({ from, to })));
  const supported = directions.filter((direction) => !getDirectionError(manifest, direction));
  expect(supported).toHaveLength(15 * 14);
});

test('every file comes from Mozilla or the Tesseract project', () => {
  const urlPrefixes = PINNED_FILES.map(({ url }) => url.split('/', 4).join('/'));
  expect([...new Set(urlPrefixes)]).toEqual([
    'https://firefox-settings-attachments.cdn.mozilla.net/main-workspace',
    'https://raw.githubusercontent.com/tesseract-ocr',
  ]);
});
