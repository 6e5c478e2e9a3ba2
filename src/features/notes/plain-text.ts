import { pictureLabel, type RichNode, type RichText } from '../../base/rich-text';

const PREVIEW_LENGTH = 160;

const TEXT_BLOCKS: RichNode['type'][] = ['paragraph', 'heading', 'codeBlock', 'sourceBlock'];

/** The blocks that hold text themselves, in reading order. Each is a line of the plain text. */
export const textBlocksOf = (nodes: RichNode[]): RichNode[] =>
  nodes.flatMap((node) =>
    TEXT_BLOCKS.includes(node.type) ? node : textBlocksOf(node.content ?? []),
  );

/** The plain text of a text block, or of something inside one. */
export function textOf(node: RichNode): string {
  if (node.type === 'hardBreak') return '\n';
  if (node.type === 'image') return pictureLabel(node.attrs);
  return node.text ?? (node.content ?? []).map(textOf).join('');
}

export const plainText = (body: RichText): string => textBlocksOf(body).map(textOf).join('\n');

/** The editor refuses an empty text node. */
export const textContent = (text: string): RichNode[] => (text ? [{ type: 'text', text }] : []);

export const fromPlainText = (text: string): RichText =>
  text.split(/\r\n|[\r\n]/).map((line) => ({ type: 'paragraph', content: textContent(line) }));

/** The first lines that say something, without front matter and the like unless that is all there is. */
export function previewOf(body: RichText): string {
  const prose = body.filter((block) => block.type !== 'sourceBlock');
  return (plainText(prose).trim() || plainText(body).trim())
    .slice(0, PREVIEW_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/\s*\n\s*/g, '\n');
}
