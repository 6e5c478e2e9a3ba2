import { difference } from 'es-toolkit';
import type { Release } from './release';

const CLASS_DECLARATION_PATTERN = /(?<=@interface )RCT\w+(?=\s*:)/g;
const CLASS_REFERENCE_PATTERN = /\bRCT[A-Z]\w+(?= \*\w)/g;

/** Code inside `#if` is often for macOS or for an older React Native, so it may never be compiled. */
function removeConditionalCode(source: string): string {
  let depth = 0;
  const lines = source.split('\n').filter((line) => {
    if (/^\s*#\s*if/.test(line)) depth++;
    if (/^\s*#\s*endif/.test(line)) depth--;
    return depth === 0;
  });
  return lines.join('\n');
}

/** Returns the React Native classes that a library uses and that no header declares. */
export function checkObjectiveCClasses({
  reactNativeHeaders,
  objectiveCSources,
}: Release): string[] {
  const declaredClasses = reactNativeHeaders.flatMap(
    (header) => header.match(CLASS_DECLARATION_PATTERN) ?? [],
  );
  const referencedClasses = objectiveCSources.flatMap(
    (source) => removeConditionalCode(source).match(CLASS_REFERENCE_PATTERN) ?? [],
  );
  return difference(referencedClasses, declaredClasses);
}
