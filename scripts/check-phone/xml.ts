import plist from '@expo/plist';
import { DOMParser } from '@xmldom/xmldom';
import type { Release } from './release';

export const COMPONENT_TAGS = /^(activity|activity-alias|provider|receiver|service)$/;

export const parsePlist = (xml: string) => plist.parse(xml) as Record<string, unknown>;

export const findElements = (xml: string, tagName = '*'): Element[] =>
  Array.from(new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tagName));

export const getAndroidAttribute = (element: Element | undefined, name: string): string =>
  element?.getAttribute(`android:${name}`) ?? '';

export const getAndroidName = (element: Element) => getAndroidAttribute(element, 'name');

/** Approximates Gradle's manifest merger: every manifest's elements, less those the app removes. */
export function findMergedElements(
  { manifest, libraryManifests }: Pick<Release, 'manifest' | 'libraryManifests'>,
  tagPattern: RegExp,
): Element[] {
  const removedNames = findElements(manifest)
    .filter((element) => element.getAttribute('tools:node') === 'remove')
    .map(getAndroidName);
  // A name that starts with a dot is relative to the library's package.
  const isRemoved = (name: string) =>
    removedNames.some((removed) =>
      name.startsWith('.') ? removed.endsWith(name) : removed === name,
    );
  return [manifest, ...libraryManifests]
    .flatMap((xml) => findElements(xml))
    .filter((element) => tagPattern.test(element.tagName) && !isRemoved(getAndroidName(element)));
}
