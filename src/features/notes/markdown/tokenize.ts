import { sumBy } from 'es-toolkit';
import MarkdownIt, { type Env, type StateBlock, type StateCore, type Token } from 'markdown-it';
import { noteFailure } from '../failures';

/** A quote adds one level and a list adds two. markdown-it silently drops content past the limit. */
const MAX_NESTING = 100;

/** Bounds memory use. A few megabytes of dense syntax would produce millions of tokens. */
const MAX_TOKEN_COUNT = 400_000;

/** Bounds a note's stored size, because every node inside a link repeats its URL and title. */
const MAX_LINK_CHARACTER_COUNT = 4_000_000;

const FOOTNOTE_OR_MATH_START = /^(?:\$\$|\[\^[^\]\s]+\]:)/;
const TASK_CHECKBOX = /^\[([ xX])\](?:\s+|$)/;

/** Emits footnotes and math blocks verbatim, because CommonMark rules would consume their syntax. */
function tokenizeVerbatimBlock(state: StateBlock, startLine: number, endLine: number): boolean {
  const getSource = (toLine: number) => state.getLines(startLine, toLine, state.blkIndent, false);
  if (!FOOTNOTE_OR_MATH_START.test(getSource(startLine + 1))) return false;

  const isContinuation = (line: number) =>
    line < endLine && !state.isEmpty(line) && (state.sCount[line] ?? 0) >= state.blkIndent;
  let nextLine = startLine + 1;
  while (isContinuation(nextLine)) nextLine++;
  state.push('html_block', '', 0).content = getSource(nextLine);
  state.line = nextLine;
  return true;
}

/** Moves the `[ ]` or `[x]` prefix of a bullet item into `meta.checked` of its opening token. */
function markTaskItems({ tokens }: StateCore) {
  tokens.forEach((token, index) => {
    const isBulletItem = token.type === 'list_item_open' && '-*+'.includes(token.markup);
    const inlineToken = tokens[index + 2];
    if (!isBulletItem || tokens[index + 1]?.type !== 'paragraph_open' || !inlineToken) return;
    const match = TASK_CHECKBOX.exec(inlineToken.content);
    if (!match) return;
    token.meta = { checked: match[1] !== ' ' };
    inlineToken.content = inlineToken.content.slice(match[0].length);
  });
}

function countToken(env: Env) {
  const tokenCount = Number(env.tokenCount) + 1;
  if (tokenCount > MAX_TOKEN_COUNT) throw noteFailure('tooManyTokens');
  env.tokenCount = tokenCount;
}

const parser = new MarkdownIt({ html: true, maxNesting: MAX_NESTING }).disable('strip_references');
parser.block.ruler.before('reference', 'verbatim', tokenizeVerbatimBlock);
parser.core.ruler.before('inline', 'tasks', markTaskItems);
// Tokens are never rendered as HTML, so URLs are kept without validation or normalization.
parser.validateLink = () => true;
parser.normalizeLink = (url) => url;
parser.normalizeLinkText = (url) => url;

parser.block.State = class extends parser.block.State {
  override push(type: string, tag: string, nesting: Token['nesting']) {
    countToken(this.env);
    return super.push(type, tag, nesting);
  }
};

parser.inline.State = class extends parser.inline.State {
  override push(type: string, tag: string, nesting: Token['nesting']) {
    countToken(this.env);
    return super.push(type, tag, nesting);
  }
};

function countLinkCharacters(blockTokens: Token[]): number {
  let characterCount = 0;
  let openLinkLength = 0;
  for (const token of blockTokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'link_open')
      openLinkLength = sumBy(['href', 'title'], (name) => getAttribute(token, name)?.length ?? 0);
    else if (token.type === 'link_close') openLinkLength = 0;
    else characterCount += openLinkLength;
  }
  return characterCount;
}

export function tokenizeMarkdown(markdown: string): Token[] {
  // markdown-it caches a lookahead for each "[", even one that produces no token.
  const bracketCount = markdown.split('[', MAX_TOKEN_COUNT + 2).length - 1;
  if (bracketCount > MAX_TOKEN_COUNT) throw noteFailure('tooManyTokens');
  const tokens = parser.parse(markdown, { tokenCount: 0 });
  if (tokens.some((token) => token.level >= MAX_NESTING - 1)) throw noteFailure('nestingTooDeep');
  if (countLinkCharacters(tokens) > MAX_LINK_CHARACTER_COUNT) throw noteFailure('tooManyTokens');
  return tokens;
}

export const getAttribute = (token: Token, name: string): string | null =>
  token.attrGet(name)?.toString() ?? null;

export const { unescapeAll } = parser.utils;
