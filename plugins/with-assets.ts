import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { once } from 'es-toolkit';
import type { ExpoConfig } from 'expo/config';
import { IOSConfig, withDangerousMod, withXcodeProject } from 'expo/config-plugins';
import { buildPages } from '../scripts/build-pages';
import { withGradleLine } from './project-files';

/** Where the native module looks, inside the app. */
const FOLDER = 'bundled';

/** Android can seek only in an asset that is not compressed. These are the ones read in parts. */
const LARGE_TYPES = ['.bin', '.js', '.mjs', '.spm', '.traineddata', '.wasm'];

interface Project {
  pbxFileReferenceSection(): Record<string, { path?: string; lastKnownFileType?: string }>;
}

const buildOnce = once(buildPages);

const withCopy = (config: ExpoConfig, platform: 'android' | 'ios', parent: string) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      buildOnce();
      const target = join(mod.modRequest.platformProjectRoot, parent, FOLDER);
      rmSync(target, { recursive: true, force: true });
      cpSync('build/assets', target, { recursive: true, dereference: true });
      return mod;
    },
  ]);

/** Builds `pages/`, and ships all of `build/assets` inside the app. */
export function withAssets(config: ExpoConfig): ExpoConfig {
  config = withCopy(config, 'android', 'app/src/main/assets');
  config = withGradleLine(
    config,
    `android.androidResources.noCompress.addAll(${JSON.stringify(LARGE_TYPES)})`,
  );
  config = withCopy(config, 'ios', '.');
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults as Project;
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: FOLDER,
      groupName: mod.modRequest.projectName ?? '',
      project,
      isBuildFile: true,
    });
    // A reference of this type is copied whole, with its structure.
    for (const file of Object.values(project.pbxFileReferenceSection()))
      if (file.path === `"${FOLDER}"`) file.lastKnownFileType = 'folder';
    return mod;
  });
}
