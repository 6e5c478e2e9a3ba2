import type { Token } from 'markdown-it';
import type { Mark, RichNode } from '../../../base/rich-text';
import { getAttribute, unescapeAll } from './tokenize';

const MARK_TYPES_BY_TAG = new Map<string, Mark['type']>([
  ['strong', 'bold'],
  ['b', 'bold'],
  ['em', 'italic'],
  ['i', 'italic'],
  ['u', 'underline'],
  ['ins', 'underline'],
  ['s', 'strike'],
  ['del', 'strike'],
]);

/** Sets `tag` and `nesting` on matching HTML tags, such as `<u>` and `</u>`, as on emphasis tokens. */
function pairHtmlTags(tokens: Token[]) {
  const openTokensByTag = new Map<string, Token[]>();
  for (const token of tokens) {
    if (token.type !== 'html_inline') continue;
    const [, closingSlash, tag = ''] = /^<(\/?)(\w+)>$/.exec(token.content.toLowerCase()) ?? [];
    if (!MARK_TYPES_BY_TAG.has(tag)) continue;
    const openTokens = openTokensByTag.get(tag) ?? [];
    openTokensByTag.set(tag, openTokens);
    if (!closingSlash) {
      openTokens.push(token);
      continue;
    }
    const openToken = openTokens.pop();
    if (!openToken) continue;
    Object.assign(openToken, { tag, nesting: 1 });
    Object.assign(token, { tag, nesting: -1 });
  }
}

/** Soft breaks count too, so that a note keeps the line breaks of its file. */
const isLineBreak = (token: Token) =>
  token.tag === 'br' || (token.type === 'html_inline' && /^<br *\/?>$/i.test(token.content));

export function parseInline(tokens: Token[]): RichNode[] {
  const nodes: RichNode[] = [];
  const depthByMarkType = new Map<Mark['type'], number>();
  let linkMark: Mark | null = null;

  function appendNode(node: RichNode, extraMarkType?: Mark['type']) {
    if (node.text === '') return;
    const marks: Mark[] = linkMark ? [linkMark] : [];
    for (const [type, depth] of depthByMarkType) if (depth > 0) marks.push({ type });
    if (extraMarkType) marks.push({ type: extraMarkType });
    nodes.push(marks.length > 0 ? { ...node, marks } : node);
  }

  pairHtmlTags(tokens);
  tokens.forEach((token, index) => {
    const { type, content: text } = token;
    const markType = MARK_TYPES_BY_TAG.get(token.tag);
    if (markType) {
      depthByMarkType.set(markType, (depthByMarkType.get(markType) ?? 0) + token.nesting);
    } else if (type === 'link_open') {
      const href = getAttribute(token, 'href') ?? '';
      linkMark = { type: 'link', attrs: { href, title: getAttribute(token, 'title') } };
      if (tokens[index + 1]?.type === 'link_close') appendNode({ type: 'text', text: href });
    } else if (type === 'link_close') {
      linkMark = null;
    } else if (type === 'image') {
      const src = getAttribute(token, 'src') ?? '';
      const title = getAttribute(token, 'title');
      appendNode({ type, attrs: { src, alt: unescapeAll(text), title } });
    } else if (isLineBreak(token)) {
      appendNode({ type: 'hardBreak' });
    } else if (type === 'html_inline') {
      appendNode({ type: 'text', text }, 'source');
    } else {
      appendNode({ type: 'text', text }, type === 'code_inline' ? 'code' : undefined);
    }
  });
  return nodes;
}
