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
  checkSigningConfig,
  checkSqlCipher,
  checkSystemBackup,
  checkWebViewTelemetry,
} from './configuration-checks';
import {
  checkBundledModules,
  checkFirebaseComponents,
  checkTelemetryLibraries,
} from './dependency-checks';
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
  'the debug key cannot sign a release': checkSigningConfig,
};

export const runChecks = (release: Release) =>
  Object.entries(CHECKS).map(([name, check]) => ({ name, violations: uniq(check(release)) }));
