import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';
import { withGradleLine } from './project-files';

/** The template signs a release with a public key, with which anyone could sign an update. */
export const withoutDebugKey = (config: ExpoConfig): ExpoConfig =>
  withGradleLine(config, 'android.buildTypes.release.signingConfig = null');

/** By a URL scheme, any web page or app could tell that this app is installed. */
export const withoutUrlSchemes = (config: ExpoConfig): ExpoConfig =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.CFBundleURLTypes;
    return mod;
  });
