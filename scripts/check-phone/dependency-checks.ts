import type { Release } from './release';
import { COMPONENT_TAGS, findMergedElements, getAndroidName } from './xml';

const APP_MODULE = '/src/app/App.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(bench|dev|scripts|test)\/|^\/src\/.*\.test\./;

/** A dependency declaration in a Gradle script, a Podfile or a podspec. */
const NATIVE_DEPENDENCY_PATTERN =
  /^\s*(\w*[iI]mplementation|api|runtimeOnly|pod|\w+\.dependency)\b.*/gm;

const TELEMETRY_PATTERNS = [
  /ml-?kit|play-services-(ads|measurement|vision|code-scanner)/i,
  /analytics|amplitude|mixpanel|posthog|appsflyer|fbsdk/i,
  /crashlytics|sentry|bugsnag|datadog|instabug|appcenter|newrelic|rollbar/i,
  /expo-(insights|observe|updates)\b/,
  // expo-notifications links firebase-messaging, which `checkFirebaseComponents` covers.
  /firebase(?!:firebase-messaging|-messaging)/i,
];

/** Declared by firebase-messaging and its dependencies, whose manifests are only on Maven. */
const FIREBASE_COMPONENTS = [
  '.FirebaseInitProvider',
  '.ComponentDiscoveryService',
  '.FirebaseInstanceIdReceiver',
  '.FirebaseMessagingService',
  '.TransportBackendDiscovery',
  '.JobInfoSchedulerService',
  '.AlarmManagerSchedulerBroadcastReceiver',
];

function listDependencies(release: Release): string[] {
  const { packages } = JSON.parse(release.lockfile) as { packages: Record<string, { dev?: true }> };
  const npmPackages = Object.keys(packages).filter((path) => !packages[path]?.dev);
  const bundledPackages = release.bundledModules.flatMap(
    (path) => path.match(/node_modules\/(@[^/]+\/)?[^/]+/g) ?? [],
  );
  const nativeDependencies = [release.appGradle, release.podfile, ...release.libraryBuildScripts]
    .flatMap((script) => script.match(NATIVE_DEPENDENCY_PATTERN) ?? [])
    .map((declaration) => declaration.trim());
  return [...npmPackages, ...bundledPackages, ...nativeDependencies];
}

export function checkBundledModules({ bundledModules }: Release): string[] {
  // A change in the format of the paths would otherwise make this check pass vacuously.
  if (!bundledModules.includes(APP_MODULE)) return [`The source maps do not list ${APP_MODULE}`];
  return bundledModules.filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path));
}

export function checkTelemetryLibraries(release: Release): string[] {
  return listDependencies(release).filter((dependency) =>
    TELEMETRY_PATTERNS.some((pattern) => pattern.test(dependency)),
  );
}

export function checkFirebaseComponents({ manifest, libraryManifests }: Release): string[] {
  const mavenManifests = FIREBASE_COMPONENTS.map((name) => `<service android:name="${name}"/>`);
  const manifests = { manifest, libraryManifests: [...libraryManifests, ...mavenManifests] };
  return findMergedElements(manifests, COMPONENT_TAGS)
    .map(getAndroidName)
    .filter((name) => /firebase|datatransport/i.test(name) || FIREBASE_COMPONENTS.includes(name));
}

/** Autolinking prefers an Expo module's precompiled binary, which a patch does not change. */
export function checkPatchedModules({ packageJson, patchedPackages }: Release): string[] {
  const { expo } = JSON.parse(packageJson) as {
    expo: { autolinking: { buildFromSource?: string[] } };
  };
  return patchedPackages.filter(
    (name) => name.startsWith('expo') && !expo.autolinking.buildFromSource?.includes(name),
  );
}
