import { pictureLabel, type RichNode, type RichText } from '../../base/rich-text';

export const PREVIEW_LENGTH = 160;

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

function joinFirstLines(body: RichText): string {
  let text = '';
  for (const block of body) {
    if (text.length > PREVIEW_LENGTH) break;
    for (const textBlock of textBlocksOf([block])) {
      const line = textOf(textBlock).trim().slice(0, PREVIEW_LENGTH);
      if (line) text += `${line.replace(/\s+/g, ' ')}\n`;
    }
  }
  // Removes a trailing newline, or the first half of a surrogate pair that the slice has split.
  return text.slice(0, PREVIEW_LENGTH).replace(/[\n\ud800-\udbff]$/, '');
}

/** Returns the first non-empty lines of `body`. Source blocks are used only if there is no other text. */
export const buildPreview = (body: RichText): string =>
  joinFirstLines(body.filter((block) => block.type !== 'sourceBlock')) || joinFirstLines(body);
