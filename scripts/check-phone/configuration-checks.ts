import { isEqual } from 'es-toolkit';
import type { Release } from './release';
import {
  findElements,
  findMergedElements,
  getAndroidAttribute,
  getAndroidName,
  parsePlist,
} from './xml';

const LOOPBACK_HOST = '127.0.0.1';

const EXPECTED_TRANSPORT_SECURITY = {
  NSAllowsLocalNetworking: false,
  NSExceptionDomains: { [LOOPBACK_HOST]: { NSExceptionAllowsInsecureHTTPLoads: true } },
};

/** Returns a violation for each description whose condition is false. */
const listFailedConditions = (conditions: Record<string, boolean>) =>
  Object.keys(conditions)
    .filter((description) => !conditions[description])
    .map((description) => `Expected that ${description}`);

const getApplicationAttribute = ({ manifest }: Release, name: string) =>
  getAndroidAttribute(findElements(manifest, 'application')[0], name);

function getMetaDataValue(release: Release, name: string): string {
  const elements = findMergedElements(release, /^meta-data$/);
  const match = elements.find((element) => getAndroidName(element) === name);
  return getAndroidAttribute(match, 'value');
}

function excludesAppData({ extractionRules }: Release, sectionName: string): boolean {
  const excludedDomains = findElements(extractionRules, 'exclude')
    .filter((rule) => rule.parentNode?.nodeName === sectionName)
    .map((rule) => rule.getAttribute('domain'));
  return ['root', 'file', 'sharedpref'].every((domain) => excludedDomains.includes(domain));
}

/** Whether a C++ function's body starts with a comment and a `return`, as the patch leaves it. */
const returnsImmediately = (source: string, functionName: string) =>
  new RegExp(String.raw`\nvoid ${functionName}\([^{]*\{\s*//.*\s*return;`).test(source);

export const checkSystemBackup = (release: Release) =>
  listFailedConditions({
    'allowBackup is false': getApplicationAttribute(release, 'allowBackup') === 'false',
    'dataExtractionRules is @xml/no_extraction':
      getApplicationAttribute(release, 'dataExtractionRules') === '@xml/no_extraction',
    'cloud-backup excludes app data': excludesAppData(release, 'cloud-backup'),
    'device-transfer excludes app data': excludesAppData(release, 'device-transfer'),
    'isExcludedFromBackup is set': release.iosStorage.includes('isExcludedFromBackup = true'),
    'UIFileSharingEnabled is absent': !release.infoPlist.includes('UIFileSharingEnabled'),
  });

export const checkSqlCipher = ({ gradleProperties, podfileProperties }: Release) =>
  listFailedConditions({
    'Android builds SQLCipher': /^expo\.sqlite\.useSQLCipher=true$/m.test(gradleProperties),
    'iOS builds SQLCipher': podfileProperties.includes('"expo.sqlite.useSQLCipher": "true"'),
  });

export function checkCleartextTraffic(release: Release): string[] {
  const [baseConfig] = findElements(release.networkSecurity, 'base-config');
  const domains = findElements(release.networkSecurity, 'domain');
  return listFailedConditions({
    'networkSecurityConfig is @xml/network_security':
      getApplicationAttribute(release, 'networkSecurityConfig') === '@xml/network_security',
    'base-config forbids cleartext':
      baseConfig?.getAttribute('cleartextTrafficPermitted') === 'false',
    'the only domain is loopback': domains.every((domain) => domain.textContent === LOOPBACK_HOST),
    'NSAppTransportSecurity exempts only loopback': isEqual(
      parsePlist(release.infoPlist).NSAppTransportSecurity,
      EXPECTED_TRANSPORT_SECURITY,
    ),
  });
}

export const checkWebViewTelemetry = (release: Release) =>
  listFailedConditions({
    'MetricsOptOut is true':
      getMetaDataValue(release, 'android.webkit.WebView.MetricsOptOut') === 'true',
    'EnableSafeBrowsing is false':
      getMetaDataValue(release, 'android.webkit.WebView.EnableSafeBrowsing') === 'false',
    'fraudulentWebsiteWarningEnabled is false': release.webViewProps.includes(
      'fraudulentWebsiteWarningEnabled: false',
    ),
  });

export const checkLlamaLogging = (release: Release) =>
  listFailedConditions({
    'log() is patched': returnsImmediately(release.llamaLog, 'log'),
    'common_log_add() is patched': returnsImmediately(release.llamaCommonLog, 'common_log_add'),
    'Android builds from source': /^rnllamaBuildFromSource=true$/m.test(release.gradleProperties),
    'iOS builds from source': /^ENV\['RNLLAMA_BUILD_FROM_SOURCE'\] = '1'$/m.test(release.podfile),
  });

export const checkPlayerProxy = ({ audioModule, videoDataSource }: Release) =>
  listFailedConditions({
    'expo-audio sets NO_PROXY': audioModule.includes('Proxy.NO_PROXY'),
    'expo-video sets NO_PROXY': videoDataSource.includes('Proxy.NO_PROXY'),
  });

export const checkSigningConfig = ({ appGradle }: Release) =>
  listFailedConditions({
    'the release signingConfig is null': appGradle.includes('release.signingConfig = null'),
  });
