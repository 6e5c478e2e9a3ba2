/** A note's body: the top-level blocks of a ProseMirror document, as JSON. */
export type RichText = RichNode[];

export interface RichNode {
  type: TextBlock | Container | 'horizontalRule' | 'text' | 'hardBreak' | 'image';
  attrs?: Attributes;
  content?: RichNode[];
  marks?: Mark[];
  text?: string;
}

/** `sourceBlock` is Markdown that has no other form here, such as front matter or HTML. */
type TextBlock = 'paragraph' | 'heading' | 'codeBlock' | 'sourceBlock';

type Container =
  | 'blockquote'
  | 'bulletList'
  | 'orderedList'
  | 'listItem'
  | 'taskList'
  | 'taskItem'
  | 'table'
  | 'tableRow'
  | 'tableCell';

export interface Mark {
  /** `source` is an HTML tag from a Markdown file, shown and exported as it was written. */
  type: 'link' | 'bold' | 'italic' | 'underline' | 'strike' | 'code' | 'source';
  attrs?: { href: string; title: string | null };
}

interface Attributes {
  level?: number;
  start?: number;
  checked?: boolean;
  language?: string | null;
  align?: string | null;
  src?: string;
  alt?: string | null;
  title?: string | null;
}

/** What stands in a picture's place. An embedded one has no address worth showing. */
export function pictureLabel({ alt, src = '' }: Attributes = {}): string {
  return [alt, !src.startsWith('data:') && src].filter(Boolean).join(' ') || 'Picture';
}
