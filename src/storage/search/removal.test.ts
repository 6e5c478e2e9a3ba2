import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { countRowsToRebuild, rebuildIndex, search } from '.';
import { unlockedPhone } from '../../../test/support/phone';
import { indexTexts } from '../../../test/support/search';
import { deleteFtsRows, insertFtsRows } from './fts-table';

let phone, space;

/** The raw FTS5 pages and page keys. Prefix compression may omit a token's first characters. */
async function readRawIndex() {
  const rows = await space.db.values(sql`
    select hex(block) from search_words_data union all select hex(term) from search_words_idx`);
  return Buffer.from(rows.flat().join('0a'), 'hex').toString();
}

const findIds = async (query) => (await search(space.db, query, { limit: 10 })).map(({ id }) => id);

/** Indexes `text` as the records 0 to `count - 1`. */
const indexCopies = (count, text) => indexTexts(space, { ...range(count).map(() => text) });

/** The words of `deleted` fill several pages, and the last of those also holds the word of `kept`. */
function indexPageKeys(stem) {
  const words = range(1000).map((index) => stem + index.toString(36));
  return indexTexts(space, { deleted: words.join(' '), kept: 'ящик' });
}

beforeEach(async () => {
  ({ phone, space } = await unlockedPhone());
});

test.each([
  ['short', ''],
  ['long', 'filler '.repeat(500)],
  ['large', 'filler '.repeat(5000)],
])('a word that is removed from a %s record leaves the index', async (_size, filler) => {
  await indexTexts(space, { edited: `${filler}xylophone` });
  expect(await readRawIndex()).toContain('ylophone');
  await indexTexts(space, { edited: `${filler}plain` });
  expect(await readRawIndex()).not.toMatch(/ylophone|xyl/);
});

describe.each([
  ['an ASCII', 'xylophone'],
  ['a Cyrillic', 'ксилофон'],
])('deleting %s word that is a page key', (_script, stem) => {
  beforeEach(async () => {
    await indexPageKeys(stem);
    await indexTexts(space, { deleted: null });
  });

  test('erases the key', async () => {
    expect(await readRawIndex()).not.toContain(stem);
  });

  test('leaves the other words of the page searchable', async () => {
    expect(await findIds('ящик')).toEqual(['kept']);
  });
});

describe('deleting a page key with no space to rewrite the index', () => {
  let freeBytesMock;
  beforeEach(async () => {
    await rebuildIndex(space);
    await indexPageKeys('xylophone');
    freeBytesMock = vi.spyOn(phone.ports.files, 'freeBytes').mockResolvedValue(0);
    await indexTexts(space, { deleted: null });
  });

  test('removes the record from search', async () => {
    expect(await findIds('xylophone')).toEqual([]);
  });

  test('leaves a rebuild pending for as long as there is no space', async () => {
    await rebuildIndex(space);
    expect(await countRowsToRebuild(space.db)).toBe(1);
  });

  test('lets a rebuild erase the key once there is space', async () => {
    freeBytesMock.mockRestore();
    await rebuildIndex(space);
    expect(await readRawIndex()).not.toContain('xylophone');
  });
});

test('repeated removals of many records leave no tombstone', async () => {
  async function addAndRemoveCopies() {
    await indexCopies(30, 'xylophone');
    await indexCopies(30, null);
  }
  // With plain deletes and `optimize`, this leaves empty upper levels, so FTS5 keeps tombstones.
  await indexTexts(space, { filler: range(2000).join(' a') });
  for (let round = 0; round < 3; round++) await addAndRemoveCopies();
  await indexTexts(space, { filler: null });
  for (let round = 0; round < 2; round++) await addAndRemoveCopies();
  expect(await readRawIndex()).not.toContain('ylophone');
});

describe('a bulk removal', () => {
  beforeEach(async () => {
    await indexTexts(space, { kept: 'quixotic' });
    await indexCopies(1500, 'xylophone');
    await indexCopies(1500, null);
  });

  test('erases its tokens', async () => {
    expect(await readRawIndex()).not.toMatch(/ylophone|xyl/);
  });

  test('leaves other records searchable', async () => {
    expect(await findIds('quix')).toEqual(['kept']);
  });

  test('leaves secure-delete enabled', async () => {
    await indexTexts(space, { kept: null });
    expect(await readRawIndex()).not.toContain('uixotic');
  });
});

test('rebuildIndex erases a tombstone', async () => {
  const rows = [{ id: 1, words: 'nwxylophone' }];
  await space.write((tx) => insertFtsRows(tx, rows));
  await space.write(async (tx) => {
    await tx.run(sql`insert into search_words (search_words, rank) values ('secure-delete', 0)`);
    await deleteFtsRows(tx, rows);
  });
  await rebuildIndex(space);
  expect(await readRawIndex()).not.toContain('ylophone');
});
