import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGE_DATA_DIRECTORY } from '../../../scripts/languages/paths';
import type { Assets } from '../../../src/device/files';
import { LANGUAGE_ASSET_DIRECTORY, MANIFEST_FILE_NAME } from '../../../src/features/tools/manifest';
import { nodeAssets } from './files';

export const TEST_PACK_DIRECTORY = 'dev/test-packs';

/** Falls back to the test packs until `npm run assets` has written a manifest. */
function findLanguageDirectory(): string {
  if (process.env.PREVIEW_LANGUAGES) return process.env.PREVIEW_LANGUAGES;
  const hasManifest = existsSync(join(LANGUAGE_DATA_DIRECTORY, MANIFEST_FILE_NAME));
  return hasManifest ? LANGUAGE_DATA_DIRECTORY : TEST_PACK_DIRECTORY;
}

/** Serves the built pages and `languageDirectory` at the paths that they have in the phone app. */
export function createBundledAssets(languageDirectory = findLanguageDirectory()): Assets {
  const prefix = `${LANGUAGE_ASSET_DIRECTORY}/`;
  return {
    open: (path) =>
      path.startsWith(prefix)
        ? nodeAssets(languageDirectory).open(path.slice(prefix.length))
        : nodeAssets('build/assets').open(path),
  };
}
