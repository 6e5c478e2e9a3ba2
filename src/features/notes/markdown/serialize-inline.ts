import type { Mark, RichNode } from '../../../base/rich-text';
import { textOf } from '../plain-text';

export interface InlineOptions {
  /** Escapes every character that could be parsed as syntax. */
  escapeSyntax?: boolean;
  /** Writes a line break as `<br>`. */
  htmlBreaks?: boolean;
  /** Writes bold, italic and strikethrough as HTML tags. */
  htmlEmphasis?: boolean;
}

const HTML_TAGS = { bold: 'strong', italic: 'em', underline: 'u', strike: 's' };
const DELIMITERS = { bold: '**', italic: '*', underline: null, strike: '~~' };

export const getMarkKey = ({ type, attrs }: Mark): string =>
  type === 'link' ? `link ${attrs?.href ?? ''} ${attrs?.title ?? ''}` : type;

const hasMark = (node: RichNode | undefined, key: string) =>
  node?.marks?.some((mark) => getMarkKey(mark) === key) ?? false;

/** Returns a run of `character` that is longer than any run in `code`, and at least `minLength`. */
export function buildFence(code: string, character: '`' | '~', minLength: number): string {
  let length = minLength;
  for (const run of code.match(new RegExp(`${character}+`, 'g')) ?? [])
    length = Math.max(length, run.length + 1);
  return character.repeat(length);
}

const escapeText = (text: string, options: InlineOptions) =>
  options.escapeSyntax ? text.replace(/[\\`*_~[\]<]|&(?! )|[!#]$/g, '\\$&') : text;

const escapeLinkPart = (text: string) => text.replace(/[\\<>"]|&(?=#?\w+;)/g, '\\$&');

function escapeBlockSyntax(markdown: string): string {
  return markdown
    .replace(/^[#>+=$-]/gm, '\\$&')
    .replace(/^(\d+)([.)])/gm, '$1\\$2')
    .replace(/^[^\S\n]/gm, (whitespace) => `&#${whitespace.charCodeAt(0)};`)
    .replace(/([^\\])#$/, '$1\\#');
}

function serializeDestination(
  url: string,
  title: string | null | undefined,
  options: InlineOptions,
): string {
  const unbracketedPattern = options.escapeSyntax ? /^[^\s()\\<>&]+$/ : /^\S+$/;
  const destination = unbracketedPattern.test(url) ? url : `<${escapeLinkPart(url)}>`;
  return title ? `(${destination} "${escapeLinkPart(title)}")` : `(${destination})`;
}

function serializeCodeSpan(code: string): string {
  const fence = buildFence(code, '`', 1);
  // CommonMark strips one space from each end of a code span that has one at both ends.
  const needsPadding = /^`|`$/.test(code) || (/^ .* $/.test(code) && code.trim() !== '');
  return needsPadding ? `${fence} ${code} ${fence}` : fence + code + fence;
}

function serializeLeaf(node: RichNode, options: InlineOptions): string {
  if (node.type === 'hardBreak') return options.htmlBreaks ? '<br>' : '\n';
  if (node.type === 'image') {
    const { alt, src = '', title } = node.attrs ?? {};
    return `![${escapeText(alt ?? '', options)}]${serializeDestination(src, title, options)}`;
  }
  if (hasMark(node, 'code')) return serializeCodeSpan(textOf(node));
  return hasMark(node, 'source') ? textOf(node) : escapeText(textOf(node), options);
}

function wrapInMark({ type, attrs }: Mark, content: string, options: InlineOptions): string {
  if (type === 'code' || type === 'source') return content;
  if (type === 'link') {
    const { href = '', title } = attrs ?? {};
    const isAutolink = content === href && !title && !options.escapeSyntax;
    return isAutolink ? `<${href}>` : `[${content}]${serializeDestination(href, title, options)}`;
  }
  const delimiter = DELIMITERS[type];
  if (!delimiter || options.htmlEmphasis)
    return `<${HTML_TAGS[type]}>${content}</${HTML_TAGS[type]}>`;
  // A delimiter next to whitespace is not parsed as emphasis, so the whitespace stays outside.
  const trimmed = content.trim();
  return trimmed ? content.replace(trimmed, () => delimiter + trimmed + delimiter) : content;
}

/** Of the marks on `nodes[startIndex]` that are not in `openKeys`, finds the one that spans most nodes. */
function findOutermostMark(nodes: RichNode[], startIndex: number, openKeys: string[]) {
  let outermost: { mark: Mark; endIndex: number } | null = null;
  for (const mark of nodes[startIndex]?.marks ?? []) {
    const key = getMarkKey(mark);
    if (openKeys.includes(key)) continue;
    let endIndex = startIndex + 1;
    while (hasMark(nodes[endIndex], key)) endIndex++;
    if (!outermost || endIndex > outermost.endIndex) outermost = { mark, endIndex };
  }
  return outermost;
}

function serializeNodes(nodes: RichNode[], options: InlineOptions, openKeys: string[]): string {
  let markdown = '';
  let nextIndex = 0;
  for (const [index, node] of nodes.entries()) {
    if (index < nextIndex) continue;
    const outermost = findOutermostMark(nodes, index, openKeys);
    if (!outermost) {
      markdown += serializeLeaf(node, options);
      continue;
    }
    const { mark, endIndex } = outermost;
    const innerKeys = [...openKeys, getMarkKey(mark)];
    const content = serializeNodes(nodes.slice(index, endIndex), options, innerKeys);
    markdown += wrapInMark(mark, content, options);
    nextIndex = endIndex;
  }
  return markdown;
}

export function serializeInline(nodes: RichNode[], options: InlineOptions): string {
  const markdown = serializeNodes(nodes, options, []).trimEnd();
  return options.escapeSyntax ? escapeBlockSyntax(markdown) : markdown;
}
