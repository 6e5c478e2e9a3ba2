/** Appends each segment to the previous one, after `separator`, where `shouldMerge` returns true. */
export function mergeAdjacent(
  segments: string[],
  shouldMerge: (previous: string, next: string) => boolean,
  separator = '',
): string[] {
  const merged: string[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (previous === undefined || !shouldMerge(previous, segment)) merged.push(segment);
    else merged[merged.length - 1] = previous + separator + segment;
  }
  return merged;
}
