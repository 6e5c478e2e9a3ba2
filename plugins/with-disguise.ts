/** The launcher's second face. The native module switches between the two, by these names. */
import { readFileSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withXcodeProject,
} from 'expo/config-plugins';
import { ICONS } from './icons';
import { RESOURCES, withFiles } from './project-files';

const DISGUISE = 'Calculator';
const LAUNCHER = 'toolkit.system.LauncherActivity';

const ADAPTIVE_ICON = `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background><color android:color="${ICONS.calculator.background}" /></background>
  <foreground android:drawable="@mipmap/calculator_keys" />
  <monochrome android:drawable="@mipmap/calculator_keys" />
</adaptive-icon>`;

const ICON_SET = {
  images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  info: { author: 'xcode', version: 1 },
};

const alias = (label: string, icon: string, enabled: boolean) => ({
  $: {
    'android:name': `toolkit.system.${label}`,
    'android:targetActivity': LAUNCHER,
    'android:label': label,
    'android:icon': icon,
    'android:roundIcon': icon,
    'android:enabled': String(enabled),
    'android:exported': 'true',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': 'android.intent.category.LAUNCHER' } }],
    },
  ],
});

const withAliases = (config: ExpoConfig) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    main.$['android:exported'] = 'false';
    // Recents can show this label, which is fixed and would default to the app's real name.
    main.$['android:label'] = '';
    delete main['intent-filter'];
    const launcher = {
      'android:name': LAUNCHER,
      // `expo run:android` starts an alias's target, and not the alias.
      'android:exported': 'true',
      'android:excludeFromRecents': 'true',
      'android:taskAffinity': '',
      'android:theme': '@android:style/Theme.NoDisplay',
    };
    const others = application.activity?.filter(({ $ }) => $['android:name'] !== LAUNCHER) ?? [];
    Object.assign(application, {
      activity: [...others, { $: launcher }],
      'activity-alias': [
        alias('Toolkit', '@mipmap/ic_launcher', true),
        alias(DISGUISE, '@mipmap/calculator', false),
      ],
    });
    return mod;
  });

/** Android would show the app's real icon while the calculator starts. */
const withBlankSplash = (config: ExpoConfig) =>
  withAndroidStyles(config, (mod) => {
    const { style: styles = [] } = mod.modResults.resources;
    const splash = styles.find(({ $ }) => $.name === 'Theme.App.SplashScreen');
    if (!splash) throw new Error('The Android template has no splash theme');
    splash.item = [
      { $: { name: 'android:windowSplashScreenAnimatedIcon' }, _: '@android:color/transparent' },
    ];
    return mod;
  });

const withAlternateIcon = (config: ExpoConfig) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults as { addToBuildSettings(name: string, value: string): void };
    project.addToBuildSettings('ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES', DISGUISE);
    return mod;
  });

export function withDisguise(config: ExpoConfig): ExpoConfig {
  config = withFiles(config, 'android', () => ({
    [`${RESOURCES}/mipmap-anydpi-v26/calculator.xml`]: ADAPTIVE_ICON,
    [`${RESOURCES}/mipmap-xxxhdpi/calculator_keys.png`]: readFileSync(ICONS.calculator.foreground),
  }));
  config = withFiles(config, 'ios', ({ projectName = '' }) => {
    const folder = `${projectName}/Images.xcassets/${DISGUISE}.appiconset`;
    return {
      [`${folder}/Contents.json`]: JSON.stringify(ICON_SET),
      [`${folder}/icon.png`]: readFileSync(ICONS.calculator.square),
    };
  });
  return withAlternateIcon(withBlankSplash(withAliases(config)));
}
