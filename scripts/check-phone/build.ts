import { cpSync, mkdirSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runExpo } from '../expo';

const GENERATED_DIRECTORIES = ['android', 'build', 'dist', 'ios', 'node_modules', 'test-results'];

const EXPO_OPTIONS = {
  env: {
    APP_VARIANT: 'release',
    // A release requires these three. They are only written into its configuration.
    MODEL_URL: 'https://models.invalid/model.gguf',
    MODEL_SIZE: '1',
    MODEL_SHA256: '0'.repeat(64),
  },
  stdio: ['ignore', 'ignore', 'inherit'],
} satisfies Parameters<typeof runExpo>[1];

const listVisibleEntries = (directory: string) =>
  readdirSync(directory).filter((name) => !name.startsWith('.'));

export const listPatchedPackages = (): string[] =>
  readdirSync('patches').map((fileName) => fileName.replace(/\+.*/, ''));

/** Packages are symlinked, except those that a prebuild patches. */
function copyProject(outputDirectory: string) {
  for (const name of listVisibleEntries('.')) {
    if (GENERATED_DIRECTORIES.includes(name)) continue;
    cpSync(name, join(outputDirectory, name), { recursive: true });
  }

  const patchedPackages = listPatchedPackages();
  mkdirSync(join(outputDirectory, 'node_modules'));
  for (const name of listVisibleEntries('node_modules')) {
    const source = resolve('node_modules', name);
    const target = join(outputDirectory, 'node_modules', name);
    if (patchedPackages.includes(name)) cpSync(source, target, { recursive: true });
    else symlinkSync(source, target, 'junction');
  }
}

/** Copies the project into an empty directory, and generates both native projects there. */
export async function prebuildRelease(outputDirectory: string): Promise<void> {
  copyProject(outputDirectory);
  await runExpo(['prebuild', '--no-install'], { ...EXPO_OPTIONS, cwd: outputDirectory });
}

const readSourcePaths = (sourceMapPath: string) =>
  (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;

/** Compiles both Hermes bundles of a release, and returns the path of each module in them. */
export async function exportBundles(outputDirectory: string): Promise<string[]> {
  await runExpo(['export', '--source-maps', '--output-dir', outputDirectory], EXPO_OPTIONS);
  return ['android', 'ios'].flatMap((platform) => {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    return readdirSync(bundleDirectory)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => readSourcePaths(join(bundleDirectory, name)));
  });
}
