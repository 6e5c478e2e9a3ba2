import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { readBuildSettings } from './plugins/build-settings';
import { ICONS } from './plugins/icons';
import { withAndroidSilence } from './plugins/with-android-silence';
import { withAssets } from './plugins/with-assets';
import { withDisguise } from './plugins/with-disguise';
import { withGradleMemory } from './plugins/with-gradle-memory';
import { withLanguages } from './plugins/with-languages';
import { withLoopbackCleartext } from './plugins/with-loopback-cleartext';
import { withPatchedLibraries } from './plugins/with-patched-libraries';
import { withoutDebugKey, withoutUrlSchemes } from './plugins/without-template-defaults';

const { variant, appId, buildNumber, model } = readBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Toolkit',
  slug: 'toolkit',
  version,
  platforms: ['android', 'ios'],
  icon: ICONS.toolkit.square,
  userInterfaceStyle: 'automatic',
  extra: { model },
  android: {
    package: appId,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: ICONS.toolkit.foreground,
      monochromeImage: ICONS.toolkit.foreground,
      backgroundColor: ICONS.toolkit.background,
    },
    allowBackup: false,
    permissions: ['android.permission.CAMERA', 'android.permission.SCHEDULE_EXACT_ALARM'],
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    entitlements: { 'com.apple.developer.kernel.increased-memory-limit': true },
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          // The first with a decoder that reads HEIC and EXIF, and a way to clear the clipboard.
          minSdkVersion: 28,
          // llama.rn is 64-bit only. Emulators need the second.
          buildArchs: variant === 'release' ? ['arm64-v8a'] : ['arm64-v8a', 'x86_64'],
          networkInspector: false,
          extraProguardRules: [
            // Strips all logging. A library's log message can contain a data URI or a file name.
            '-assumenosideeffects class android.util.Log { public static int *(...); }',
            // Referenced by Bouncy Castle, which react-native-tcp-socket links.
            '-dontwarn javax.naming.**',
            // llama.rn uses JNI and ships no consumer rules.
            '-keep class com.rnllama.** { *; }',
          ].join('\n'),
        },
        ios: { networkInspector: false },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'To record sound, which stays on this phone.',
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'To take pictures, which stay on this phone.',
        photosPermission: 'To delete the originals of what you import, when you ask for that.',
      },
    ],
    ['expo-notifications', { icon: ICONS.notification, enableRemoteNotifications: false }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: true }],
    'react-native-quick-crypto',
  ],
};

const ownPlugins: ((config: ExpoConfig) => ExpoConfig)[] = [
  withAndroidSilence,
  withAssets,
  withDisguise,
  withGradleMemory,
  withLanguages,
  withPatchedLibraries,
  withoutUrlSchemes,
  (app) => withLoopbackCleartext(app, { alsoMetro: variant === 'development' }),
  ...(variant === 'release' ? [withoutDebugKey] : []),
];

export default ownPlugins.reduce((app, plugin) => plugin(app), config);
