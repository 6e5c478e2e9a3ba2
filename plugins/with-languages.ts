import { constants, cpSync, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  withDangerousMod,
  withSettingsGradle,
  withXcodeProject,
  type ModProps,
} from 'expo/config-plugins';
import { LANGUAGE_DATA_DIRECTORY } from '../scripts/languages/paths';
import { withGradleLine } from './project-files';

const BUILD_PHASE_NAME = 'Bundle language data';
const INCLUDE_STATEMENT = `include ':languages'`;

const ASSET_PACK_BUILD_SCRIPT = `apply plugin: 'com.android.asset-pack'

assetPack {
    packName = 'languages'
    dynamicDelivery {
        deliveryType = 'install-time'
    }
}
`;

/** The subset of the untyped `xcode` package that this plugin calls. */
interface XcodeProject {
  buildPhase(name: string): string | undefined;
  addBuildPhase(files: [], type: string, name: string, target: undefined, options: object): void;
}

function writeAssetPackModule({ projectRoot, platformProjectRoot }: ModProps) {
  const sourceDirectory = join(projectRoot, LANGUAGE_DATA_DIRECTORY);
  const moduleDirectory = join(platformProjectRoot, 'languages');
  const outputDirectory = join(moduleDirectory, 'src/main/assets/bundled/languages');
  rmSync(moduleDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(moduleDirectory, 'build.gradle'), ASSET_PACK_BUILD_SCRIPT);
  if (existsSync(sourceDirectory))
    cpSync(sourceDirectory, outputDirectory, { recursive: true, mode: constants.COPYFILE_FICLONE });
}

function withAssetPack(config: ExpoConfig): ExpoConfig {
  config = withSettingsGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(INCLUDE_STATEMENT))
      mod.modResults.contents += `\n${INCLUDE_STATEMENT}\n`;
    return mod;
  });
  config = withGradleLine(config, `apply from: '../../plugins/languages.gradle'`);
  return withDangerousMod(config, [
    'android',
    (mod) => {
      writeAssetPackModule(mod.modRequest);
      return mod;
    },
  ]);
}

const withBuildPhase = (config: ExpoConfig): ExpoConfig =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults as XcodeProject;
    if (!project.buildPhase(BUILD_PHASE_NAME)) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', BUILD_PHASE_NAME, undefined, {
        shellPath: '/bin/sh',
        shellScript: `bash "$PROJECT_DIR/../plugins/languages.sh" ${LANGUAGE_DATA_DIRECTORY}`,
      });
    }
    return mod;
  });

/** Bundles the output of `npm run assets` with the app. A release build fails without it. */
export const withLanguages = (config: ExpoConfig): ExpoConfig =>
  withBuildPhase(withAssetPack(config));
