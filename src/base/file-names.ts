import type { Clock } from '../device/clock';
import { toUtf8 } from './bytes';
import { wallClock } from './calendar';

/** File systems allow 255 bytes. The rest is room for a number that tells equal names apart. */
const MAX_NAME_BYTES = 240;

function split(name: string): [stem: string, extension: string] {
  const extension = /.(\.[\p{L}\p{N}]{1,12})$/u.exec(name)?.[1] ?? '';
  return [name.slice(0, name.length - extension.length), extension];
}

/** The nearest name that every file system takes, and that cannot leave its folder or hide its type. */
export function safeFileName(name: string): string {
  const plain = name
    .replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|]/gu, '_')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(/^(?=(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$))/i, '_');
  const [stem, extension] = split(plain || 'file');
  const characters = Array.from(stem).slice(0, MAX_NAME_BYTES);
  while (toUtf8(characters.join('') + extension).length > MAX_NAME_BYTES) characters.pop();
  return characters.join('') + extension;
}

/** Returns a function that gives out safe names, none equal to one in `taken` or given out before. */
export function createNamer(taken: string[]): (name: string) => string {
  const fold = (name: string) => name.normalize().toLowerCase();
  const used = new Set(taken.map(fold));
  // Resuming the count keeps an export of many equal names linear.
  const lastCopyNumbers = new Map<string, number>();
  return (name) => {
    const safeName = safeFileName(name);
    const [stem, extension] = split(safeName);
    let copyNumber = lastCopyNumbers.get(safeName) ?? 1;
    let uniqueName = safeName;
    while (used.has(fold(uniqueName))) uniqueName = `${stem} (${++copyNumber})${extension}`;
    lastCopyNumbers.set(safeName, copyNumber);
    used.add(fold(uniqueName));
    return uniqueName;
  };
}

/** A name for something made just now, such as "Photo 2027-03-01 14.05". */
export function datedName(what: string, clock: Clock): string {
  const { day, time } = wallClock(clock, clock.now());
  return `${what} ${day} ${time.replace(':', '.')}`;
}
