import { maxBy, range } from 'es-toolkit';
import type { RichNode, RichText } from '../../../base/rich-text';
import { textBlocksOf, textOf } from '../plain-text';
import { formatListItem, formatQuote } from './line-prefixes';
import { serializeTextBlock } from './minimal-escaping';
import { buildFence } from './serialize-inline';

const DELIMITERS_BY_ALIGNMENT: Record<string, string> = {
  left: ':--',
  center: ':-:',
  right: '--:',
};

const escapeCell = (markdown: string) => markdown.replaceAll('|', '\\|').replaceAll('\n', '<br>');

/** A Markdown cell holds only inline content, so the blocks of `cell` are joined by line breaks. */
function serializeCell(cell: RichNode | undefined): string {
  const content = textBlocksOf(cell?.content ?? [])
    .flatMap((block): RichNode[] => [{ type: 'hardBreak' }, ...(block.content ?? [])])
    .slice(1);
  const addTableSyntax = (markdown: string) => `| ${escapeCell(markdown)} |\n| - |`;
  return escapeCell(serializeTextBlock({ type: 'paragraph', content }, addTableSyntax));
}

function serializeTable({ content = [] }: RichNode): string {
  const rows = content.map((row) => row.content ?? []);
  const columnIndexes = range(maxBy(rows, (cells) => cells.length)?.length ?? 0);
  const lines = rows.map((cells) => columnIndexes.map((index) => serializeCell(cells[index])));
  const delimiterRow = columnIndexes.map(
    (index) => DELIMITERS_BY_ALIGNMENT[rows[0]?.[index]?.attrs?.align ?? ''] ?? '---',
  );
  lines.splice(1, 0, delimiterRow);
  return lines.map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function serializeCodeBlock(block: RichNode): string {
  const code = textOf(block);
  const language = block.attrs?.language ?? '';
  const fence = buildFence(code, language.includes('`') ? '~' : '`', 3);
  return `${fence}${language}\n${code}\n${fence}`;
}

function serializeListItem(item: RichNode, addMarker: (markdown: string) => string): string {
  const [paragraph, ...otherBlocks] = item.content ?? [];
  const text = paragraph ? serializeTextBlock(paragraph, addMarker) : '';
  const nested = serializeBlocks(otherBlocks);
  if (!nested || (!text && item.type === 'listItem')) return addMarker(text + nested);
  // Only a bullet list, or an ordered list that starts at 1, can interrupt a paragraph.
  const separator = /^(?:-|1\.) \S/.test(nested) ? '\n' : '\n\n';
  return addMarker(text + separator + nested);
}

function serializeList(list: RichNode): string {
  const items = (list.content ?? []).map((item, index) =>
    serializeListItem(item, (markdown) => formatListItem(list, index, markdown)),
  );
  return items.join('\n');
}

function serializeHeading(heading: RichNode): string {
  const addMarker = (markdown: string) => `${'#'.repeat(heading.attrs?.level ?? 1)} ${markdown}`;
  return addMarker(serializeTextBlock(heading, addMarker));
}

function serializeBlock(block: RichNode): string {
  switch (block.type) {
    case 'paragraph':
      return serializeTextBlock(block);
    case 'heading':
      return serializeHeading(block);
    case 'blockquote':
      return formatQuote(serializeBlocks(block.content ?? []));
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return serializeList(block);
    case 'codeBlock':
      return serializeCodeBlock(block);
    case 'table':
      return serializeTable(block);
    case 'horizontalRule':
      return '---';
    default:
      return textOf(block);
  }
}

const serializeBlocks = (blocks: RichNode[]) =>
  blocks.map(serializeBlock).filter(Boolean).join('\n\n');

export const serializeMarkdown = (body: RichText): string => `${serializeBlocks(body)}\n`;
