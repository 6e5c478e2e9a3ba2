/** The words of a text as the index holds them: folded, so that case and accents do not matter. */
export function wordsOf(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');
  return folded.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
