import { uniq } from 'es-toolkit';
import {
  checkBackgroundModes,
  checkExportedComponents,
  checkPermissions,
  checkUrlSchemes,
} from './allowlist-checks';
import {
  checkCleartextTraffic,
  checkLlamaLogging,
  checkPlayerProxy,
  checkSigningConfig,
  checkSqlCipher,
  checkSystemBackup,
  checkWebViewTelemetry,
} from './configuration-checks';
import {
  checkBundledModules,
  checkFirebaseComponents,
  checkPatchedModules,
  checkTelemetryLibraries,
} from './dependency-checks';
import { checkObjectiveCClasses } from './objective-c-checks';
import type { Release } from './release';

/** Each check returns the violations that it finds. */
export const CHECKS: Record<string, (release: Release) => string[]> = {
  'the bundles contain no development code': checkBundledModules,
  'every permission is on the allowlist': checkPermissions,
  'every exported component is on the allowlist': checkExportedComponents,
  'every background mode is on the allowlist': checkBackgroundModes,
  'every URL scheme is on the allowlist': checkUrlSchemes,
  'no dependency sends telemetry': checkTelemetryLibraries,
  'every Firebase component is removed': checkFirebaseComponents,
  'system backup is disabled': checkSystemBackup,
  'SQLCipher is enabled': checkSqlCipher,
  'cleartext traffic is limited to loopback': checkCleartextTraffic,
  'web view telemetry is disabled': checkWebViewTelemetry,
  'llama.rn logging is disabled': checkLlamaLogging,
  'the players bypass the system proxy': checkPlayerProxy,
  'every patched Expo module builds from source': checkPatchedModules,
  'no iOS library uses a class that React Native has removed': checkObjectiveCClasses,
  'the debug key cannot sign a release': checkSigningConfig,
};

export const runChecks = (release: Release) =>
  Object.entries(CHECKS).map(([name, check]) => ({ name, violations: uniq(check(release)) }));
