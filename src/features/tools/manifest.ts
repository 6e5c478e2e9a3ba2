/** The manifest of the language data that is bundled with the app. */
import * as v from 'valibot';
import { fromUtf8, readAll } from '../../base/bytes';
import { closing } from '../../base/closing';
import { formatSize } from '../../base/format';
import type { Assets } from '../../device/files';
import {
  formatDirection,
  getPackId,
  getPivotSteps,
  LANGUAGES,
  type Direction,
  type Language,
} from './languages';

/** Relative to the root of the app's assets. */
export const LANGUAGE_ASSET_DIRECTORY = 'languages';
export const MANIFEST_FILE_NAME = 'index.json';

const ManifestSchema = v.object({
  /** Shown in Settings. */
  attribution: v.string(),
  /** Shown in Settings and in Translate. */
  warning: v.optional(v.string()),
  /** Keyed by pack id. */
  packs: v.record(v.string(), v.object({ size: v.number(), vocabularyFiles: v.array(v.string()) })),
  /** File sizes, keyed by Tesseract language code. */
  ocrSizes: v.record(v.string(), v.number()),
});

export type LanguageManifest = v.InferOutput<typeof ManifestSchema>;

export async function readManifest(assets: Assets): Promise<LanguageManifest> {
  const file = await assets.open(`${LANGUAGE_ASSET_DIRECTORY}/${MANIFEST_FILE_NAME}`);
  if (!file) return { attribution: 'This build has no language packs.', packs: {}, ocrSizes: {} };
  return v.parse(ManifestSchema, JSON.parse(fromUtf8(await closing(file, readAll))));
}

/** The English data is part of the scan page, so the manifest does not list it. */
export const hasOcrData = ({ ocrSizes }: LanguageManifest, language: Language): boolean =>
  language === 'en' || LANGUAGES[language].tesseractCode in ocrSizes;

/** Returns the message to show if `direction` cannot be translated, or null if it can. */
export function getDirectionError(manifest: LanguageManifest, direction: Direction): string | null {
  if (direction.from === direction.to) return 'Choose two different languages.';
  const missingStep = getPivotSteps(direction).find((step) => !(getPackId(step) in manifest.packs));
  if (!missingStep) return null;
  return `This build of the app has no pack for ${formatDirection(missingStep)}.`;
}

/** Lists the uses and the size of the data for `language`. Returns null if none is bundled. */
export function describeLanguageData(
  manifest: LanguageManifest,
  language: Language,
): string | null {
  const fromEnglishSize = manifest.packs[getPackId({ from: 'en', to: language })]?.size ?? 0;
  const toEnglishSize = manifest.packs[getPackId({ from: language, to: 'en' })]?.size ?? 0;
  const ocrSize = manifest.ocrSizes[LANGUAGES[language].tesseractCode] ?? 0;

  const labels: string[] = [];
  if (fromEnglishSize > 0 && toEnglishSize > 0) labels.push('Translation');
  else if (fromEnglishSize > 0) labels.push('From English');
  else if (toEnglishSize > 0) labels.push('To English');
  if (ocrSize > 0) labels.push('Scanning');
  if (labels.length === 0) return null;
  return [...labels, formatSize(fromEnglishSize + toEnglishSize + ocrSize)].join(' · ');
}
