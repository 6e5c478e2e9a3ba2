/** Usage: verify.ts DIRECTORY. Gradle and Xcode run it to fail a release that lacks language data. */
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listed } from '../../src/base/format';
import { MANIFEST_FILE_NAME } from '../../src/features/tools/manifest';
import { matchesChecksum } from './download';
import { buildManifest, PINNED_FILES, type PinnedFile } from './pins';

/**
 * Returns the paths in `directory` that are missing or modified. The manifest is valid only if it
 * lists every pack, which means that every pack passed the smoke test.
 */
export async function findInvalidFiles(directory: string, files: PinnedFile[]): Promise<string[]> {
  const invalidPaths: string[] = [];
  for (const file of files)
    if (!(await matchesChecksum(join(directory, file.path), file))) invalidPaths.push(file.path);

  const manifestPath = join(directory, MANIFEST_FILE_NAME);
  const expectedManifest = JSON.stringify(buildManifest(files));
  if (!existsSync(manifestPath) || readFileSync(manifestPath, 'utf8') !== expectedManifest)
    invalidPaths.push(MANIFEST_FILE_NAME);
  return invalidPaths;
}

if (require.main === module) {
  void findInvalidFiles(process.argv[2] ?? '', PINNED_FILES).then((invalidPaths) => {
    if (invalidPaths.length === 0) return;
    console.error(
      'error: A release build requires the language data. Run "npm run assets", then prebuild again.',
    );
    console.error(`Missing or modified files:\n${listed(invalidPaths, 5)}`);
    process.exitCode = 1;
  });
}
