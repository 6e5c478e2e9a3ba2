/** In order of preference: paragraph, line, sentence and word boundaries. */
const BOUNDARIES = [/\n\s*\n/g, /\n/g, /[.!?؟।]\s+|[。！？]/g, /\s+|[、，]/g];
/** Token density varies, so the part count is overestimated to avoid a second split. */
const PART_COUNT_MARGIN = 1.15;
/** In UTF-16 code units: one surrogate pair. */
const MIN_PART_LENGTH = 2;

/** Returns the best boundary from `minIndex` to `targetIndex`, never inside a surrogate pair. */
function findSplitIndex(text: string, minIndex: number, targetIndex: number): number {
  for (const pattern of BOUNDARIES) {
    const match = [...text.slice(minIndex, targetIndex).matchAll(pattern)].at(-1);
    if (match) return minIndex + match.index + match[0].length;
  }
  const isLowSurrogate = /[\udc00-\udfff]/.test(text.charAt(targetIndex));
  return isLowSurrogate ? targetIndex + 1 : targetIndex;
}

/** Splits `text` into similar-sized parts of at most `maxTokens`. They concatenate to `text`. */
export async function splitByTokens(
  text: string,
  maxTokens: number,
  countTokens: (part: string) => Promise<number>,
): Promise<string[]> {
  const tokenCount = await countTokens(text);
  if (tokenCount <= maxTokens || text.length <= MIN_PART_LENGTH) return [text];

  const partCount = Math.ceil(
    Math.min((tokenCount / maxTokens) * PART_COUNT_MARGIN, text.length / MIN_PART_LENGTH),
  );
  const partLength = text.length / partCount;
  const parts: string[] = [];
  let start = 0;
  for (let partNumber = 1; partNumber <= partCount; partNumber++) {
    const targetIndex = Math.floor(partNumber * partLength);
    const minIndex = targetIndex - Math.floor(partLength / 4);
    const end = partNumber < partCount ? findSplitIndex(text, minIndex, targetIndex) : text.length;
    if (end > start)
      parts.push(...(await splitByTokens(text.slice(start, end), maxTokens, countTokens)));
    start = end;
  }
  return parts;
}
