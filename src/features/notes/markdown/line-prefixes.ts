/** The line prefixes of quotes and list items, shared by the Markdown and text serializers. */
import type { RichNode } from '../../../base/rich-text';

function prefixLines(text: string, firstPrefix: string, otherPrefix: string): string {
  const lines = text.split('\n').map((line, index) => {
    const prefix = index === 0 ? firstPrefix : otherPrefix;
    return line ? prefix + line : prefix.trimEnd();
  });
  return lines.join('\n');
}

export const formatQuote = (text: string): string => prefixLines(text, '> ', '> ');

/** Adds the marker and indentation of item `index` of `list` to `text`. */
export function formatListItem(list: RichNode, index: number, text: string): string {
  const marker = list.type === 'orderedList' ? `${(list.attrs?.start ?? 1) + index}. ` : '- ';
  const checkbox = list.content?.[index]?.attrs?.checked ? '[x] ' : '[ ] ';
  const firstPrefix = list.type === 'taskList' ? marker + checkbox : marker;
  return prefixLines(text, firstPrefix, ' '.repeat(marker.length));
}
