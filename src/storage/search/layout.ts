/**
 * How records lie in the one full-text index. Each word carries two letters for its kind of record
 * and its field, so a search of one kind reads nothing of the others, however many they are.
 *
 * Row ids come in blocks of `ID_STEP`. A record's own row starts a block, and every change moves it
 * to a new highest block. The rest depends on the record's size:
 * - Short, with one passage: its own row holds all of its tokens.
 * - Long: the same, and one row per passage follows in its block.
 * - Large: its own row holds only the title's tokens. Its passages have an earlier block to
 *   themselves, in no order, so an edit replaces only those that changed.
 */
import { searchEntries } from '../schema/core';

export type SearchKind = typeof searchEntries.$inferSelect.kind;
export const KINDS: readonly SearchKind[] = searchEntries.kind.enumValues;

const KIND_TAGS: Record<SearchKind, string> = {
  file: 'f',
  note: 'n',
  contact: 'c',
  hint: 'h',
  reminder: 'r',
};
const FIELD_TAGS = { title: 't', whole: 'w', passage: 'p', largePassage: 'l', order: 'o' };
export type Field = keyof typeof FIELD_TAGS;

export const tagOf = (kind: SearchKind, field: Field): string =>
  KIND_TAGS[kind] + FIELD_TAGS[field];

/** An FTS5 phrase of `tokens`, each prefixed with `tag`. */
export const quotePhrase = (tag: string, tokens: string[]): string =>
  `"${tokens.map((token) => tag + token).join(' ')}"`;

/** The one word without a tag. It marks the row of a record whose passages have rows of their own. */
export const LONG = '0';

export const ID_STEP = 2 ** 20;

/** The first id of the block that contains `id`. */
export const getBlockId = (id: number): number => id - (id % ID_STEP);
