import { vaultFailure } from './failures';

export function requireName(text: string): string {
  const name = text.trim();
  if (!name) throw vaultFailure('nameMissing');
  return name;
}

const collator = new Intl.Collator(undefined, { numeric: true });

export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);

/** Requires a letter, so that the end of "Draft 1.2" or "Scan 14.05" is not an extension. */
const EXTENSION = /\.(?=\d*[a-z])[a-z\d]{1,8}$/i;

/** Appends the extension of `previousName` to `name`, unless `name` has one. */
export function preserveExtension(name: string, previousName: string): string {
  return EXTENSION.test(name) ? name : name + (EXTENSION.exec(previousName)?.[0] ?? '');
}

export const replaceExtension = (name: string, extension: string): string =>
  name.replace(EXTENSION, '') + extension;
