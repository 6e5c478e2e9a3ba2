import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { mapValues, uniq } from 'es-toolkit';

const FILE_PATHS = {
  manifest: 'android/app/src/main/AndroidManifest.xml',
  extractionRules: 'android/app/src/main/res/xml/no_extraction.xml',
  networkSecurity: 'android/app/src/main/res/xml/network_security.xml',
  appGradle: 'android/app/build.gradle',
  gradleProperties: 'android/gradle.properties',
  infoPlist: 'ios/Toolkit/Info.plist',
  entitlements: 'ios/Toolkit/Toolkit.entitlements',
  podfile: 'ios/Podfile',
  podfileProperties: 'ios/Podfile.properties.json',
  lockfile: 'package-lock.json',
  iosStorage: 'modules/toolkit-system/ios/Storage.swift',
  webViewProps: 'src/phone/views/private-web-view.ts',
  llamaLog: 'node_modules/llama.rn/cpp/rn-llama.cpp',
  llamaCommonLog: 'node_modules/llama.rn/cpp/common/log.cpp',
};

/** The contents of every file that the checks read. */
export type Release = Record<keyof typeof FILE_PATHS, string> & {
  /** The path of each module in the two bundles. */
  bundledModules: string[];
  libraryManifests: string[];
  /** The Gradle script or podspec of each linked library. */
  libraryBuildScripts: string[];
};

interface AutolinkingOutput {
  /** Expo modules. */
  modules?: { projects?: { sourceDir: string }[]; pods?: { podspecDir: string }[] }[];
  /** React Native libraries. */
  dependencies?: Record<string, { root: string; platforms: { android?: { sourceDir: string } } }>;
}

async function listLinkedDirectories(command: string, platform: string): Promise<string[]> {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, args);
  const { modules = [], dependencies = {} } = JSON.parse(stdout) as AutolinkingOutput;
  return [
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...modules.flatMap(({ pods = [] }) => pods.map(({ podspecDir }) => podspecDir)),
    ...Object.values(dependencies).map(
      ({ root, platforms }) => platforms.android?.sourceDir ?? root,
    ),
  ];
}

function readMatchingFiles(directory: string, namePattern: RegExp): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(join(directory, name), 'utf8'));
}

export async function readRelease(
  projectDirectory: string,
  bundledModules: string[],
): Promise<Release> {
  const directoryLists = await Promise.all([
    listLinkedDirectories('resolve', 'android'),
    listLinkedDirectories('resolve', 'apple'),
    listLinkedDirectories('react-native-config', 'android'),
    listLinkedDirectories('react-native-config', 'ios'),
  ]);
  const libraryDirectories = uniq(directoryLists.flat());
  return {
    ...mapValues(FILE_PATHS, (path) => readFileSync(join(projectDirectory, path), 'utf8')),
    bundledModules,
    libraryManifests: libraryDirectories.flatMap((directory) =>
      readMatchingFiles(join(directory, 'src/main'), /^AndroidManifest/),
    ),
    libraryBuildScripts: libraryDirectories.flatMap((directory) =>
      readMatchingFiles(directory, /^build\.gradle(\.kts)?$|\.podspec$/),
    ),
  };
}
