import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { mapValues, uniq } from 'es-toolkit';
import { listPatchedPackages } from './build';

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
  packageJson: 'package.json',
  lockfile: 'package-lock.json',
  iosStorage: 'modules/toolkit-system/ios/Storage.swift',
  webViewProps: 'src/phone/views/private-web-view.ts',
  llamaLog: 'node_modules/llama.rn/cpp/rn-llama.cpp',
  llamaCommonLog: 'node_modules/llama.rn/cpp/common/log.cpp',
  audioModule: 'node_modules/expo-audio/android/src/main/java/expo/modules/audio/AudioModule.kt',
  videoDataSource:
    'node_modules/expo-video/android/src/main/java/expo/modules/video/utils/DataSourceUtils.kt',
};

/** The contents of every file that the checks read. */
export type Release = Record<keyof typeof FILE_PATHS, string> & {
  /** The path of each module in the two bundles. */
  bundledModules: string[];
  patchedPackages: string[];
  libraryManifests: string[];
  /** The Gradle script or podspec of each linked library. */
  libraryBuildScripts: string[];
  reactNativeHeaders: string[];
  /** The `.m` and `.mm` files of each linked React Native library. */
  objectiveCSources: string[];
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

function readMatchingFiles(directory: string, pathPattern: RegExp, { recursive = false } = {}) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { encoding: 'utf8', recursive })
    .filter((path) => pathPattern.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'));
}

export async function readRelease(
  projectDirectory: string,
  bundledModules: string[],
): Promise<Release> {
  const [iosLibraryRoots, ...otherDirectoryLists] = await Promise.all([
    listLinkedDirectories('react-native-config', 'ios'),
    listLinkedDirectories('react-native-config', 'android'),
    listLinkedDirectories('resolve', 'apple'),
    listLinkedDirectories('resolve', 'android'),
  ]);
  const libraryDirectories = uniq([iosLibraryRoots, ...otherDirectoryLists].flat());
  /** Reads the copy of `packageRoot` in `projectDirectory`, which has the patches. */
  const readPackageFiles = (packageRoot: string, pathPattern: RegExp) =>
    readMatchingFiles(join(projectDirectory, relative('.', packageRoot)), pathPattern, {
      recursive: true,
    });
  return {
    ...mapValues(FILE_PATHS, (path) => readFileSync(join(projectDirectory, path), 'utf8')),
    bundledModules,
    patchedPackages: listPatchedPackages(),
    libraryManifests: libraryDirectories.flatMap((directory) =>
      readMatchingFiles(join(directory, 'src/main'), /^AndroidManifest/),
    ),
    libraryBuildScripts: libraryDirectories.flatMap((directory) =>
      readMatchingFiles(directory, /^build\.gradle(\.kts)?$|\.podspec$/),
    ),
    reactNativeHeaders: readPackageFiles('node_modules/react-native', /\.h$/),
    objectiveCSources: iosLibraryRoots.flatMap((root) => readPackageFiles(root, /\.mm?$/)),
  };
}
