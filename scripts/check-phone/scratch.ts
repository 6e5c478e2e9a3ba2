import { cpSync, mkdirSync, readdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runExpo } from '../expo';

const OUTPUTS = ['android', 'build', 'dist', 'ios', 'node_modules', 'test-results'];

/** The model's address is only written into the build. Nothing fetches it. */
const RELEASE = { APP_VARIANT: 'release', MODEL_URL: 'https://models.invalid/model.gguf' };

/** A copy of the project. Packages are linked, except those that a prebuild patches. */
function copyProject(folder: string) {
  const visible = (parent: string) => readdirSync(parent).filter((name) => !name.startsWith('.'));
  for (const name of visible('.'))
    if (!OUTPUTS.includes(name)) cpSync(name, join(folder, name), { recursive: true });

  const patched = readdirSync('patches').map((name) => name.split('+')[0]);
  mkdirSync(join(folder, 'node_modules'));
  for (const name of visible('node_modules')) {
    const [source, target] = [resolve('node_modules', name), join(folder, 'node_modules', name)];
    if (patched.includes(name)) cpSync(source, target, { recursive: true });
    else symlinkSync(source, target, 'junction');
  }
}

/** Fills an empty folder with a release's two native projects, and its two bundles under `dist`. */
export async function buildRelease(folder: string): Promise<void> {
  copyProject(folder);
  await runExpo(['prebuild', '--no-install'], { cwd: folder, env: RELEASE });
  await runExpo(['export', '--source-maps', '--output-dir', join(folder, 'dist')], {
    env: RELEASE,
  });
}
