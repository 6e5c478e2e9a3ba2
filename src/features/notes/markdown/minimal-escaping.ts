import { failureIn } from '../../../base/failure';
import type { RichNode } from '../../../base/rich-text';
import { textBlocksOf, textOf } from '../plain-text';
import { parseMarkdown } from './parse';
import { getMarkKey, serializeInline, type InlineOptions } from './serialize-inline';

/** Ordered from the most readable output to the least. */
const CANDIDATE_OPTIONS: InlineOptions[] = [
  {},
  { escapeSyntax: true },
  { escapeSyntax: true, htmlBreaks: true },
];
const LOSSLESS_OPTIONS: InlineOptions = {
  escapeSyntax: true,
  htmlBreaks: true,
  htmlEmphasis: true,
};

/** Blocks that render identically have equal signatures. Trailing whitespace and marks on whitespace are ignored. */
function getBlockSignature({ type, content = [] }: RichNode): string {
  let signature = `${type}\0`;
  let currentStyle = '';
  for (const node of content) {
    const text = textOf(node);
    const style = `${node.type} ${(node.marks ?? []).map(getMarkKey).sort().join()}`;
    if (style === currentStyle) signature += text;
    else signature += text.replace(/\S/, (character) => `\0${style}\0${character}`);
    if (text.trim()) currentStyle = style;
  }
  return signature
    .trimEnd()
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n');
}

function matchesSignature(markdown: string, expectedSignature: string): boolean {
  try {
    const blocks = textBlocksOf(parseMarkdown(markdown));
    return blocks.map(getBlockSignature).join() === expectedSignature;
  } catch (error) {
    // Unescaped text can exceed the tokenizer's limits.
    if (failureIn(error)) return false;
    throw error;
  }
}

/**
 * Serializes the inline content of `block` with the least escaping that parses back to the same
 * block. Escaping unconditionally would break `#tags` and `[[wiki links]]` in other apps.
 * `addBlockSyntax` adds the syntax that will surround the result, such as a list marker.
 */
export function serializeTextBlock(
  block: RichNode,
  addBlockSyntax = (markdown: string) => markdown,
): string {
  const nodes = block.content ?? [];
  const signature = getBlockSignature(block);
  for (const options of CANDIDATE_OPTIONS) {
    const markdown = serializeInline(nodes, options);
    if (!markdown || matchesSignature(addBlockSyntax(markdown), signature)) return markdown;
  }
  return serializeInline(nodes, LOSSLESS_OPTIONS);
}
