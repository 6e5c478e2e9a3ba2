/** Every file of language data, pinned by size and SHA-256. */
import { basename } from 'node:path';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import type { LanguageManifest } from '../../src/features/tools/manifest';
import pinnedFiles from './pins.json';

export interface PinnedFile {
  /** `PACK_ID/FILE` for a translation pack, and `ocr/FILE` for Tesseract data. */
  path: string;
  url: string;
  size: number;
  sha256: string;
}

export const PINNED_FILES: PinnedFile[] = pinnedFiles;

export function buildManifest(files: PinnedFile[]): LanguageManifest {
  const filesByDirectory = groupBy(files, ({ path }) => path.replace(/\/.*/, ''));
  const { ocr: ocrFiles = [], ...filesByPackId } = filesByDirectory;
  return {
    attribution: 'Translation models are Mozilla’s, and scanning data is Tesseract’s.',
    packs: mapValues(filesByPackId, (packFiles) => ({
      size: sumBy(packFiles, ({ size }) => size),
      // Sorting puts srcvocab.spm before trgvocab.spm, which is the order that Bergamot expects.
      vocabularyFiles: packFiles
        .map(({ path }) => basename(path))
        .filter((name) => name.endsWith('.spm'))
        .sort(),
    })),
    ocrSizes: Object.fromEntries(
      ocrFiles.map(({ path, size }) => [basename(path, '.traineddata'), size]),
    ),
  };
}
