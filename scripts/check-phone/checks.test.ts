import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { prebuildRelease } from './build';
import { CHECKS, runChecks } from './checks';
import { readRelease } from './release';

const projectDirectory = mkdtempSync(join(tmpdir(), 'toolkit-release-'));
let release;

beforeAll(async () => {
  await prebuildRelease(projectDirectory);
  // Exporting the bundles takes minutes, so only `npm run check:phone` reads the real module list.
  release = await readRelease(projectDirectory, ['/src/app/App.tsx']);
}, 180_000);
afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

const getFailedChecks = (candidate) =>
  runChecks(candidate).filter(({ violations }) => violations.length > 0);

const replaceText = (field, pattern, replacement) => ({
  description: `${field}: ${pattern} -> "${replacement}"`,
  apply: () => ({ ...release, [field]: release[field].replace(pattern, replacement) }),
});
const appendItem = (field, item) => ({
  description: `${field}: ${item}`,
  apply: () => ({ ...release, [field]: [...release[field], item] }),
});
const addLibraryManifest = (xml) => appendItem('libraryManifests', xml);
const addPlistEntry = (field, key, value) =>
  replaceText(field, '<dict>', `<dict><key>${key}</key>${value}`);
const deleteRemovalRule = (name) =>
  replaceText('manifest', new RegExp(`<[^<]*${name}" tools:node="remove"/>`), '');

/** For each check, the mutations of a real release that must make it fail. */
const MUTATIONS = {
  'the bundles contain no development code': [
    appendItem('bundledModules', '/dev/stand-ins/simulation/index.ts'),
    appendItem('bundledModules', '/test/support/disk.ts'),
    { description: 'empty source maps', apply: () => ({ ...release, bundledModules: [] }) },
  ],
  'every permission is on the allowlist': [
    addLibraryManifest('<uses-permission android:name="android.permission.READ_CONTACTS"/>'),
    // Only a React Native library requests the first, and only an Expo module the second.
    deleteRemovalRule('CHANGE_NETWORK_STATE'),
    deleteRemovalRule('ACCESS_WIFI_STATE'),
    addPlistEntry('infoPlist', 'NSLocationWhenInUseUsageDescription', '<string>Maps</string>'),
    addPlistEntry('entitlements', 'aps-environment', '<string>production</string>'),
  ],
  'every exported component is on the allowlist': [
    addLibraryManifest('<provider android:name=".Files" android:exported="true"/>'),
    replaceText('manifest', 'android:exported="false"', 'android:exported="true"'),
  ],
  'every background mode is on the allowlist': [
    addPlistEntry('infoPlist', 'UIBackgroundModes', '<array><string>audio</string></array>'),
    addLibraryManifest('<service android:name=".A" android:foregroundServiceType="microphone"/>'),
  ],
  'every URL scheme is on the allowlist': [
    replaceText('manifest', '</intent-filter>', '<data android:scheme="app"/></intent-filter>'),
    addPlistEntry(
      'infoPlist',
      'CFBundleURLTypes',
      '<array><dict><key>CFBundleURLSchemes</key><array><string>app</string></array></dict></array>',
    ),
  ],
  'no dependency sends telemetry': [
    appendItem('libraryBuildScripts', 'implementation "com.google.mlkit:barcode-scanning:17.3.0"'),
    appendItem('libraryBuildScripts', "implementation 'com.google.firebase:firebase-perf:21.0.0'"),
    appendItem('libraryBuildScripts', "s.dependency 'GoogleMLKit/TextRecognition'"),
    appendItem('bundledModules', '/node_modules/posthog-react-native/index.js'),
    replaceText('lockfile', '"node_modules/uqr"', '"node_modules/@sentry/react-native"'),
  ],
  'every Firebase component is removed': [
    deleteRemovalRule('FirebaseInitProvider'),
    deleteRemovalRule('ExpoFirebaseMessagingService'),
    deleteRemovalRule('JobInfoSchedulerService'),
  ],
  'system backup is disabled': [
    replaceText('manifest', 'allowBackup="false"', 'allowBackup="true"'),
    replaceText('manifest', '@xml/no_extraction', '@xml/other'),
    replaceText('extractionRules', /<cloud-backup>.*/, ''),
    replaceText('extractionRules', /<device-transfer>.*/, ''),
    replaceText('iosStorage', 'Backup = true', 'Backup = false'),
    addPlistEntry('infoPlist', 'UIFileSharingEnabled', '<true/>'),
  ],
  'SQLCipher is enabled': [
    replaceText('gradleProperties', 'useSQLCipher=true', 'useSQLCipher=false'),
    replaceText('podfileProperties', 'useSQLCipher": "true', 'useSQLCipher": "false'),
  ],
  'cleartext traffic is limited to loopback': [
    replaceText('manifest', '@xml/network_security', '@xml/other'),
    replaceText('networkSecurity', 'Permitted="false"', 'Permitted="true"'),
    replaceText('networkSecurity', '127.0.0.1', 'example.org'),
    replaceText('infoPlist', /LocalNetworking<\/key>\s*<false/, 'ArbitraryLoads</key><true'),
  ],
  'web view telemetry is disabled': [
    replaceText('manifest', /<[^<]*MetricsOptOut[^>]*>/, ''),
    replaceText('manifest', /(SafeBrowsing" android:value=)"false"/, '$1"true"'),
    replaceText('webViewProps', 'WarningEnabled: false', 'WarningEnabled: true'),
  ],
  'llama.rn logging is disabled': [
    replaceText('llamaLog', /\/\/ Silenced.*\s*return;/, ''),
    replaceText('llamaCommonLog', /\/\/ Silenced.*\s*return;/, ''),
    replaceText('gradleProperties', 'rnllamaBuildFromSource=true', ''),
    replaceText('podfile', "ENV['RNLLAMA", "# ENV['RNLLAMA"),
  ],
  'the players bypass the system proxy': [
    replaceText('audioModule', '.proxy(java.net.Proxy.NO_PROXY)', ''),
    replaceText('videoDataSource', '.proxy(java.net.Proxy.NO_PROXY)', ''),
  ],
  'every patched Expo module builds from source': [appendItem('patchedPackages', 'expo-image')],
  'no iOS library uses a class that React Native has removed': [
    appendItem('objectiveCSources', 'RCTCxxBridge *cxxBridge = nil;'),
  ],
  'the debug key cannot sign a release': [replaceText('appGradle', /.*signingConfig = null/, '')],
};

test('an unmodified prebuild passes every check', () => {
  expect(getFailedChecks(release)).toEqual([]);
});

describe.each(Object.keys(CHECKS))('only "%s" fails', (checkName) => {
  test.each(MUTATIONS[checkName])('on $description', ({ apply }) => {
    expect(getFailedChecks(apply()).map(({ name }) => name)).toEqual([checkName]);
  });
});
