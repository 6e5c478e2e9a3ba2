import { uniq } from 'es-toolkit';
import type { searchEntries } from '../schema/core';
import type { Entry } from './entries';
import { getBlockId, ID_STEP, LONG, tagOf, type Field, type SearchKind } from './layout';
import { splitPassages, wholeCharacter } from './passages';
import { sortWord } from './sorted';
import { indexWords } from './words';

export interface SearchDocument {
  id: string;
  title: string;
  body: string;
  /** The text by which `idsByTitle` sorts the record. Defaults to `title`. */
  sortKey?: string;
}

interface EntryChanges {
  newEntries: (typeof searchEntries.$inferSelect)[];
  /** The ids of the stored passages that are still current. */
  reusedIds: number[];
}

/** The span of ids that `buildEntries` may use, from `firstId` on. */
export const IDS_PER_DOCUMENT = 2 * ID_STEP;

const MAX_TITLE_LENGTH = 300;
const MIN_LARGE_PASSAGE_COUNT = 8;

/** Lays `document` out as `layout.ts` describes. `storedPassages` are its rows, if it was large before. */
export function buildEntries(
  kind: SearchKind,
  document: SearchDocument,
  firstId: number,
  storedPassages: Entry[],
): EntryChanges {
  const title = document.title.slice(0, wholeCharacter(document.title, MAX_TITLE_LENGTH));
  const passages = splitPassages(document.body.trim());
  const commonColumns = { kind, recordId: document.id, title };
  const buildTokens = (field: Field, text: string) =>
    ['', ...indexWords(text)].join(` ${tagOf(kind, field)}`);

  function buildRecordEntry(id: number, indexedBody: string) {
    const long = passages.length > 1;
    const words = [
      long ? LONG : '',
      buildTokens('title', title),
      buildTokens('whole', `${document.title}\n${indexedBody}`),
      tagOf(kind, 'order') + sortWord(document.sortKey ?? title),
    ].join(' ');
    return { ...commonColumns, id, long, passage: passages[0] ?? '', words };
  }

  function buildPassageEntry(id: number, field: Field, passage: string) {
    const words = buildTokens(field, `${title}\n${passage}`);
    return { ...commonColumns, id, long: false, passage, words };
  }

  if (passages.length < MIN_LARGE_PASSAGE_COUNT) {
    const recordEntry = buildRecordEntry(firstId, document.body);
    const passageEntries = recordEntry.long
      ? passages.map((passage, index) => buildPassageEntry(firstId + index + 1, 'passage', passage))
      : [];
    return { newEntries: [recordEntry, ...passageEntries], reusedIds: [] };
  }

  const storedIds = new Set(storedPassages.map((entry) => entry.id));
  const storedByText = new Map(storedPassages.map((entry) => [entry.passage, entry]));
  const newEntries = [buildRecordEntry(firstId + ID_STEP, '')];
  const reusedIds: number[] = [];
  let nextId = getBlockId(storedPassages[0]?.id ?? firstId) + 1;
  for (const passage of uniq(passages)) {
    const storedEntry = storedByText.get(passage);
    if (storedEntry?.title === title) {
      reusedIds.push(storedEntry.id);
    } else {
      while (storedIds.has(nextId)) nextId++;
      newEntries.push(buildPassageEntry(nextId++, 'largePassage', passage));
    }
  }
  return { newEntries, reusedIds };
}
