import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { search } from '.';
import { unlockedPhone } from '../../../test/support/phone';
import { indexTexts } from '../../../test/support/search';
import { removeRecords } from './removal';

const BULK_IDS = range(600).map(String);

let space;

/** The raw FTS5 pages. A token's first characters may be missing, due to prefix compression. */
async function readIndexPages() {
  const pages = await space.db.values(sql`select hex(block) from search_words_data`);
  return Buffer.from(pages.flat().join(''), 'hex').toString('latin1');
}

beforeEach(async () => {
  ({ space } = await unlockedPhone());
  await indexTexts(space, { ...BULK_IDS.map(() => 'xylophone'), single: 'quixotic' });
  expect(await readIndexPages()).toMatch(/(?=[^]*uixotic)(?=[^]*ylophone)/y);
});

test('a bulk removal erases its tokens from the index pages', async () => {
  await space.write((tx) => removeRecords(tx, 'note', BULK_IDS));
  expect(await readIndexPages()).not.toMatch(/ylophone|xyl/);
});

test('a bulk removal leaves other records searchable', async () => {
  await space.write((tx) => removeRecords(tx, 'note', BULK_IDS));
  expect(await search(space.db, 'quix', { limit: 10 })).toMatchObject([{ id: 'single' }]);
});

test('secure-delete is enabled after a bulk removal', async () => {
  await space.write((tx) => removeRecords(tx, 'note', BULK_IDS));
  await indexTexts(space, { single: null });
  expect(await readIndexPages()).not.toContain('uixotic');
});

test('secure-delete is enabled after a bulk removal rolls back', async () => {
  const removal = space.write(async (tx) => {
    await tx.run(sql`
      create temp trigger fail_delete before delete on search_entries
      begin select raise(abort, 'injected failure'); end`);
    await removeRecords(tx, 'note', BULK_IDS);
  });
  await expect(removal).rejects.toThrow('injected failure');
  await indexTexts(space, { single: null });
  expect(await readIndexPages()).not.toContain('uixotic');
});
