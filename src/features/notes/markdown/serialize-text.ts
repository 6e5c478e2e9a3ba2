import type { RichNode, RichText } from '../../../base/rich-text';
import { textOf } from '../plain-text';
import { formatListItem, formatQuote } from './line-prefixes';

const getHref = (node?: RichNode) => node?.marks?.find((mark) => mark.type === 'link')?.attrs?.href;

/** Appends each link's href to its text, unless the text already shows the href. */
function serializeLine(nodes: RichNode[]): string {
  const segments = nodes.map((node, index) => {
    const text = textOf(node);
    const href = getHref(node);
    if (!href || href === getHref(nodes[index + 1])) return text;
    const hrefWithoutScheme = href.replace(/^\w+:\/*/, '');
    return text === href || text === hrefWithoutScheme ? text : `${text} (${href})`;
  });
  return segments.join('');
}

function serializeBlock(block: RichNode): string {
  const content = block.content ?? [];
  switch (block.type) {
    case 'blockquote':
      return formatQuote(serializeText(content));
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return content
        .map((item, index) => formatListItem(block, index, serializeText(item.content ?? [])))
        .join('\n');
    case 'table':
    case 'tableCell':
      return serializeText(content);
    case 'tableRow':
      return content.map(serializeBlock).join('\t');
    case 'horizontalRule':
      return '---';
    default:
      return serializeLine(content);
  }
}

/** Drops character formatting, and keeps list markers, checkboxes and link URLs. */
export const serializeText = (body: RichText): string => body.map(serializeBlock).join('\n');
