/** Converts between a note's title and body, and a file's name and text. */
import { safeFileName } from '../../../base/file-names';
import type { RichNode, RichText } from '../../../base/rich-text';
import { noteFailure } from '../failures';
import { FRONT_MATTER, parseMarkdown } from '../markdown/parse';
import { serializeMarkdown } from '../markdown/serialize';
import { serializeText } from '../markdown/serialize-text';
import { EMPTY_CONTENT, type NoteContent } from '../notes';
import { fromPlainText, textContent, textOf } from '../plain-text';

export type NoteFormat = 'md' | 'txt';

/** Bounds the node count of a note, which the file size limit does not. */
const MAX_LINE_COUNT = 50_000;

const MARKDOWN_EXTENSION = /\.(?:md|markdown|mdown|mkd|mdx)$/i;
const TEXT_EXTENSION = /\.te?xt$/i;

/** `frontMatter` holds one block or none. */
function splitFrontMatter(body: RichText): { frontMatter: RichText; blocks: RichText } {
  const [firstBlock] = body;
  const count = firstBlock?.type === 'sourceBlock' && FRONT_MATTER.test(textOf(firstBlock)) ? 1 : 0;
  return { frontMatter: body.slice(0, count), blocks: body.slice(count) };
}

function getFrontMatterTitle([block]: RichText): string {
  const value = block && /^title *[:=] *([^\s>|].*)/m.exec(textOf(block))?.[1];
  return value?.trim().replace(/^(["'])(.*)\1$/, '$2') ?? '';
}

/** Whether `block` is an unformatted level-1 heading from which an export derived `fileStem`. */
function isTitleHeading(block: RichNode, fileStem: string): boolean {
  if (block.type !== 'heading' || block.attrs?.level !== 1) return false;
  if (block.content?.some((node) => node.type !== 'text' || node.marks)) return false;
  const expectedName = safeFileName(`${textOf(block).normalize()}.md`);
  const stemWithoutCopyNumber = fileStem.replace(/ \(\d+\)$/, '');
  return [fileStem, stemWithoutCopyNumber].some(
    (stem) => safeFileName(`${stem}.md`) === expectedName,
  );
}

/** The title is the front matter's `title`, or else the file stem. A heading that repeats it is removed. */
function parseMarkdownFile(fileStem: string, markdown: string): NoteContent {
  const { frontMatter, blocks } = splitFrontMatter(parseMarkdown(markdown));
  let title = (getFrontMatterTitle(frontMatter) || fileStem).normalize();
  if (blocks[0] && isTitleHeading(blocks[0], title)) {
    title = textOf(blocks[0]);
    blocks.shift();
  }
  const body = frontMatter.concat(blocks);
  return { title, body: body.length > 0 ? body : EMPTY_CONTENT.body };
}

export function parseNoteFile(fileName: string, text: string): NoteContent {
  const lineCount = text.split(/\r\n|[\r\n]/, MAX_LINE_COUNT + 1).length;
  if (lineCount > MAX_LINE_COUNT) throw noteFailure('tooManyLines');
  if (MARKDOWN_EXTENSION.test(fileName))
    return parseMarkdownFile(fileName.replace(MARKDOWN_EXTENSION, ''), text);
  return { title: fileName.replace(TEXT_EXTENSION, '').normalize(), body: fromPlainText(text) };
}

function serializeMarkdownFile(title: string, body: RichText): string {
  if (!title) return serializeMarkdown(body);
  const { frontMatter, blocks } = splitFrontMatter(body);
  const heading: RichNode = { type: 'heading', attrs: { level: 1 }, content: textContent(title) };
  return serializeMarkdown(frontMatter.concat(heading, blocks));
}

/** Writes `title` as the first line only if the file name cannot represent it. */
function serializeTextFile(title: string, body: RichText): string {
  const needsTitleLine = title && safeFileName(`${title}.txt`) !== `${title}.txt`;
  return (needsTitleLine ? `${title}\n\n` : '') + serializeText(body);
}

export function serializeNoteFile({ title, body }: NoteContent, format: NoteFormat): string {
  const serializeFile = format === 'md' ? serializeMarkdownFile : serializeTextFile;
  return serializeFile(title.trim(), body);
}
