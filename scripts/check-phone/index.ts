/**
 * Usage: `npm run check:phone [-- MERGED_MANIFEST]`. Builds a release as far as is possible without
 * a platform SDK, and runs every check on it. MERGED_MANIFEST is the output of a real Gradle build,
 * which also covers the libraries from Maven.
 */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportBundles, prebuildRelease } from './build';
import { runChecks } from './checks';
import { readRelease } from './release';

async function checkRelease(projectDirectory: string) {
  const mergedManifests = process.argv.slice(2).map((path) => readFileSync(path, 'utf8'));
  await prebuildRelease(projectDirectory);
  console.log('Compiling both bundles. With a cold cache this takes a few minutes.');
  const bundledModules = await exportBundles(join(projectDirectory, 'dist'));
  const release = await readRelease(projectDirectory, bundledModules);
  release.libraryManifests.push(...mergedManifests);

  for (const { name, violations } of runChecks(release)) {
    console.log(`${violations.length === 0 ? 'pass' : 'FAIL'}  ${name}`);
    for (const violation of violations) console.log(`        ${violation}`);
    if (violations.length > 0) process.exitCode = 1;
  }
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'toolkit-release-'));
void checkRelease(temporaryDirectory).finally(() =>
  rmSync(temporaryDirectory, { recursive: true, force: true }),
);
