import { vaultFailure } from './failures';

export function requireName(text: string): string {
  const name = text.trim();
  if (!name) throw vaultFailure('nameMissing');
  return name;
}

const collator = new Intl.Collator(undefined, { numeric: true });

export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);
