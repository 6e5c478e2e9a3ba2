import { execFileSync } from 'node:child_process';
import { once } from 'es-toolkit';
import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, withPodfile } from 'expo/config-plugins';
import { withGradleProperty } from './project-files';

const PODFILE_LINE = "ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'";

// .npmrc turns install scripts off, so there is no post-install step in which to do this.
const applyPatches = once((projectRoot: string) =>
  execFileSync(process.execPath, [require.resolve('patch-package'), '--error-on-fail'], {
    cwd: projectRoot,
    stdio: 'inherit',
  }),
);

/** Applies `patches/`, and builds llama.rn from source, since its binaries lack the patch. */
export function withPatchedLibraries(config: ExpoConfig): ExpoConfig {
  for (const platform of ['android', 'ios'] as const) {
    config = withDangerousMod(config, [
      platform,
      (mod) => {
        applyPatches(mod.modRequest.projectRoot);
        return mod;
      },
    ]);
  }
  config = withGradleProperty(config, 'rnllamaBuildFromSource', 'true');
  return withPodfile(config, (mod) => {
    const podfile = mod.modResults;
    if (!podfile.contents.includes(PODFILE_LINE))
      podfile.contents = `${PODFILE_LINE}\n${podfile.contents}`;
    return mod;
  });
}
