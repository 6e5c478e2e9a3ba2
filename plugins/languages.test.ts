import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { TEST_PACK_DIRECTORY } from '../dev/stand-ins/node/assets';
import { tempFolder } from '../test/support/phone';

/** Runs the iOS build phase with the environment variables that Xcode sets. */
function runBuildPhase(configuration) {
  const buildDirectory = tempFolder();
  const { status, stderr } = spawnSync('bash', ['plugins/languages.sh', TEST_PACK_DIRECTORY], {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      // Any child of the project root can replace `ios/`, which exists only after a prebuild.
      PROJECT_DIR: resolve('plugins'),
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'My App.app',
      CONFIGURATION: configuration,
      TARGET_BUILD_DIR: buildDirectory,
    },
  });
  const modelPath = join(buildDirectory, 'My App.app/bundled/languages/en-es/model.bin');
  return { status, stderr, isBundled: existsSync(modelPath) };
}

test('a debug build bundles incomplete language data', () => {
  expect(runBuildPhase('Debug')).toMatchObject({ status: 0, isBundled: true });
});

test('a release build fails with incomplete language data', () => {
  expect(runBuildPhase('Release')).toEqual({
    status: 1,
    stderr: expect.stringContaining('npm run assets'),
    isBundled: false,
  });
});
