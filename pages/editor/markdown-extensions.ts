/** Node and mark types that Markdown files and pasted HTML contain, and tentap has no bridge for. */
import { Extension, Mark, Node } from '@tiptap/core';
import { CodeBlock as BaseCodeBlock } from '@tiptap/extension-code-block';
import { HorizontalRule } from '@tiptap/extension-horizontal-rule';
import { TrailingNode } from '@tiptap/extensions/trailing-node';
import { pictureLabel } from '../../src/base/rich-text';

/** Tiptap's default attribute parser would convert "007" to the number 7. */
const defineStringAttribute = (name: string) => ({
  parseHTML: (element: HTMLElement) => element.getAttribute(name),
});

// The only plugin handles pastes from VS Code, and is incompatible with tentap's bundled ProseMirror.
const CodeBlock = BaseCodeBlock.extend({ addProseMirrorPlugins: () => [] }).configure({
  exitOnArrowDown: false,
});

const SourceBlock = CodeBlock.extend({
  name: 'sourceBlock',
  parseHTML: () => [{ tag: 'pre[data-source]', preserveWhitespace: 'full', priority: 60 }],
  renderHTML: () => ['pre', { 'data-source': '' }, ['code', 0]],
  addCommands: () => ({}),
  addInputRules: () => [],
});

const SourceMark = Mark.create({
  name: 'source',
  inclusive: false,
  code: true,
  parseHTML: () => [{ tag: 'span[data-source=""]' }],
  renderHTML: () => ['span', { 'data-source': '' }, 0],
});

/** Renders an `img` element only for a data URL. Any other `src` is rendered as text. */
const Image = Node.create({
  name: 'image',
  group: 'inline',
  inline: true,
  atom: true,
  addAttributes: () => ({
    src: defineStringAttribute('src'),
    alt: defineStringAttribute('alt'),
    title: defineStringAttribute('title'),
  }),
  parseHTML: () => [{ tag: 'img[src]' }, { tag: 'span[data-image][src]' }],
  renderHTML: ({ node, HTMLAttributes }) =>
    String(node.attrs.src).startsWith('data:image/')
      ? ['img', HTMLAttributes]
      : ['span', { ...HTMLAttributes, 'data-image': '' }, pictureLabel(node.attrs)],
  renderText: ({ node }) => pictureLabel(node.attrs),
});

const Table = Node.create({
  name: 'table',
  group: 'block',
  content: 'tableRow+',
  isolating: true,
  parseHTML: () => [{ tag: 'table' }],
  renderHTML: ({ HTMLAttributes }) => ['table', HTMLAttributes, ['tbody', 0]],
});

const TableRow = Node.create({
  name: 'tableRow',
  content: 'tableCell+',
  parseHTML: () => [{ tag: 'tr' }],
  renderHTML: () => ['tr', 0],
});

const TableCell = Node.create({
  name: 'tableCell',
  content: 'block+',
  isolating: true,
  addAttributes: () => ({ align: defineStringAttribute('align') }),
  parseHTML: () => [{ tag: 'td' }, { tag: 'th' }],
  renderHTML: ({ HTMLAttributes }) => ['td', HTMLAttributes, 0],
});

/** Sets `dir="auto"`, so that list markers and quote borders follow the direction of the text. */
const AutoDirection = Extension.create({
  name: 'autoDirection',
  addGlobalAttributes: () => [
    {
      types: ['bulletList', 'orderedList', 'taskList', 'blockquote', 'table'],
      attributes: { dir: { default: 'auto', parseHTML: () => 'auto' } },
    },
  ],
});

export const MARKDOWN_EXTENSIONS = [
  CodeBlock,
  SourceBlock,
  SourceMark,
  Image,
  Table,
  TableRow,
  TableCell,
  HorizontalRule,
  AutoDirection,
  // Appends a paragraph to a final table or code block, so that the caret can move below it.
  TrailingNode.configure({
    notAfter: ['heading', 'bulletList', 'orderedList', 'taskList', 'blockquote'],
  }),
];
