import { ALLOWLIST } from './allowlist';
import type { Release } from './release';
import {
  COMPONENT_TAGS,
  findMergedElements,
  getAndroidAttribute,
  getAndroidName,
  parsePlist,
} from './xml';

/** AndroidX prefixes its permission with the application id. */
const removeAppId = (permission: string) => permission.replace(/.*\.(?=DYNAMIC_RECEIVER_)/, '');

const getInfoPlistArray = <Item>({ infoPlist }: Release, key: string) =>
  (parsePlist(infoPlist)[key] ?? []) as Item[];

export function checkPermissions(release: Release): string[] {
  const androidNames = findMergedElements(release, /^uses-permission/).map(getAndroidName);
  const permissions = [
    ...androidNames.map(removeAppId),
    ...Object.keys(parsePlist(release.infoPlist)).filter((key) => key.includes('UsageDescription')),
    ...Object.keys(parsePlist(release.entitlements)),
  ];
  return permissions.filter((name) => !(name in ALLOWLIST.permissions));
}

export function checkExportedComponents(release: Release): string[] {
  return findMergedElements(release, COMPONENT_TAGS)
    .filter((component) => getAndroidAttribute(component, 'exported') === 'true')
    .map(getAndroidName)
    .filter((name) => !(name in ALLOWLIST.exportedComponents));
}

export function checkBackgroundModes(release: Release): string[] {
  const iosModes = getInfoPlistArray<string>(release, 'UIBackgroundModes');
  const androidModes = findMergedElements(release, /^service$/)
    .map((service) => getAndroidAttribute(service, 'foregroundServiceType'))
    .filter(Boolean);
  return [...iosModes, ...androidModes].filter((mode) => !(mode in ALLOWLIST.backgroundModes));
}

export function checkUrlSchemes(release: Release): string[] {
  const urlTypes = getInfoPlistArray<{ CFBundleURLSchemes: string[] }>(release, 'CFBundleURLTypes');
  const iosSchemes = urlTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);
  const androidSchemes = findMergedElements(release, COMPONENT_TAGS)
    .flatMap((component) => Array.from(component.getElementsByTagName('data')))
    .map((data) => getAndroidAttribute(data, 'scheme'))
    .filter(Boolean);
  return [...iosSchemes, ...androidSchemes].filter((scheme) => !(scheme in ALLOWLIST.urlSchemes));
}
