/** Written here, since no package may see a value and Hermes has no `Map.groupBy`. */
export function grouped<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Names that differ only in case are one name. */
export const nameKey = (name: string): string => name.trim().normalize().toLowerCase();

export const distinctNames = (names: string[]): string[] =>
  [...grouped(names, nameKey).values()].map(([first]) => first);
