import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAppBuildGradle,
  withDangerousMod,
  withGradleProperties,
  type ModProps,
} from 'expo/config-plugins';

export const RESOURCES = 'app/src/main/res';

/** Writes files, by path, into a native project. */
export const withFiles = (
  config: ExpoConfig,
  platform: 'android' | 'ios',
  filesFor: (request: ModProps) => Record<string, string | Buffer>,
) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      for (const [name, content] of Object.entries(filesFor(mod.modRequest))) {
        const path = join(mod.modRequest.platformProjectRoot, name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, content);
      }
      return mod;
    },
  ]);

/** Ends the Android app's build.gradle with a line, once. */
export const withGradleLine = (config: ExpoConfig, line: string) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(line)) mod.modResults.contents += `\n${line}\n`;
    return mod;
  });

export const withGradleProperty = (config: ExpoConfig, name: string, value: string) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, value);
    return mod;
  });
