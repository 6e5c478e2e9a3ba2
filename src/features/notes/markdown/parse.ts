import type { Token } from 'markdown-it';
import type { RichNode, RichText } from '../../../base/rich-text';
import { textContent } from '../plain-text';
import { parseInline } from './parse-inline';
import { getAttribute, tokenizeMarkdown } from './tokenize';

/** A leading YAML (`---`) or TOML (`+++`) block. */
export const FRONT_MATTER = /^(---|\+\+\+)[ \t]*\n(?!\n)[^]*?\n(?:\1|\.\.\.)[ \t]*(?=\n|$)/;

const createParagraph = (content: RichNode[] = []): RichNode => ({ type: 'paragraph', content });

const createVerbatimContent = (source: string) => textContent(source.replace(/\n$/, ''));

const createSourceBlock = (source: string): RichNode => ({
  type: 'sourceBlock',
  content: createVerbatimContent(source),
});

const getSourceLines = (token: Token, lines: string[]) => lines.slice(...(token.map ?? [0, 0]));

/** The editor's schema does not allow task items and bullet items in the same list. */
function groupListItems(items: RichNode[]): RichNode[] {
  const lists: RichNode[] = [];
  for (const item of items) {
    const type = item.type === 'taskItem' ? 'taskList' : 'bulletList';
    if (lists.at(-1)?.type !== type) lists.push({ type, content: [] });
    lists.at(-1)?.content?.push(item);
  }
  return lists;
}

/** The editor's schema requires a list item to start with a paragraph. */
function createListItem(token: Token, blocks: RichNode[]): RichNode {
  const content = blocks[0]?.type === 'paragraph' ? blocks : [createParagraph(), ...blocks];
  if (!token.meta) return { type: 'listItem', content };
  return { type: 'taskItem', attrs: { checked: token.meta.checked === true }, content };
}

const countCells = (row: string) =>
  row
    .trimEnd()
    .replace(/\\\||^[\s>]*\||\|$/g, '')
    .split('|').length;

/** markdown-it drops cells past the header's column count, so such a table is kept as source. */
function createTable(rows: RichNode[], sourceLines: string[]): RichNode {
  const [, delimiterRow = '', ...bodyRows] = sourceLines;
  const columnCount = countCells(delimiterRow);
  if (bodyRows.some((row) => countCells(row) > columnCount))
    return createSourceBlock(sourceLines.join('\n'));
  return { type: 'table', content: rows };
}

function parseContainer(token: Token, content: RichNode[], lines: string[]): RichNode | RichNode[] {
  switch (token.type) {
    case 'paragraph_open':
      return createParagraph(content);
    case 'heading_open':
      return { type: 'heading', attrs: { level: Number(token.tag.slice(1)) }, content };
    case 'blockquote_open':
      return { type: 'blockquote', content: content.length > 0 ? content : [createParagraph()] };
    case 'bullet_list_open':
      return groupListItems(content);
    case 'ordered_list_open': {
      const start = Number(getAttribute(token, 'start') ?? 1);
      return { type: 'orderedList', attrs: { start }, content };
    }
    case 'list_item_open':
      return createListItem(token, content);
    case 'table_open':
      return createTable(content, getSourceLines(token, lines));
    case 'tr_open':
      return { type: 'tableRow', content };
    case 'th_open':
    case 'td_open': {
      const align = getAttribute(token, 'style')?.replace('text-align:', '') ?? null;
      return { type: 'tableCell', attrs: { align }, content: [createParagraph(content)] };
    }
    default:
      return content;
  }
}

function parseLeaf(token: Token, lines: string[]): RichNode | RichNode[] {
  switch (token.type) {
    case 'inline':
      return parseInline(token.children ?? []);
    case 'fence':
    case 'code_block': {
      const attrs = { language: token.info.trim() || null };
      return { type: 'codeBlock', attrs, content: createVerbatimContent(token.content) };
    }
    case 'hr':
      return { type: 'horizontalRule' };
    default:
      return createSourceBlock(token.content || getSourceLines(token, lines).join('\n'));
  }
}

function parseBlocks(markdown: string): RichNode[] {
  const lines = markdown.split('\n');
  const tokens = tokenizeMarkdown(markdown);
  let tokenIndex = 0;

  /** Consumes tokens up to and including the closing token of the current container. */
  function parseChildren(): RichNode[] {
    const children: (RichNode | RichNode[])[] = [];
    for (;;) {
      const token = tokens[tokenIndex++];
      if (!token || token.nesting < 0) return children.flat();
      children.push(
        token.nesting > 0 ? parseContainer(token, parseChildren(), lines) : parseLeaf(token, lines),
      );
    }
  }

  return parseChildren();
}

/** Syntax that has no node type in the editor is preserved verbatim in a `sourceBlock`. */
export function parseMarkdown(markdown: string): RichText {
  const source = markdown.replace(/\r\n?/g, '\n').replace(/^\n+/, '');
  const frontMatter = FRONT_MATTER.exec(source)?.[0];
  if (!frontMatter) return parseBlocks(source);
  return [createSourceBlock(frontMatter)].concat(parseBlocks(source.slice(frontMatter.length)));
}
