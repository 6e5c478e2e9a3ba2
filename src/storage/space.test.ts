import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { filesHolding, MARKER } from '../../test/support/disk';
import { createFreshPhone, PIN, unlockedPhone } from '../../test/support/phone';
import { sourceOf, toUtf8 } from '../base/bytes';
import { migrate } from './migrate';
import { blobFolder, databasePath } from './paths';
import { preference } from './preferences';

const first = preference('first', v.string(), 'unset');
const second = preference('second', v.string(), 'unset');

test('what was written is there after a lock, and nowhere on disk in the clear', async () => {
  const { phone, session, space } = await unlockedPhone();
  await space.write((tx) => first.set(tx, MARKER));
  await session.close();
  await expect(first.get(space.db)).rejects.toMatchObject({ cause: { code: 'locked' } });

  const again = await phone.unlock(PIN);
  expect(await first.get(again.space.db)).toBe(MARKER);
  expect(filesHolding(phone.dataFolder)).toEqual([]);
  await again.close();
});

test('text is sealed inside the database too, under a fresh IV each time', async () => {
  const { space } = await unlockedPhone();
  await space.write((tx) => Promise.all([first.set(tx, MARKER), second.set(tx, MARKER)]));
  const [[one], [other]] = await space.db.values(sql`select hex(json) from preferences`);
  expect(Buffer.from(one, 'hex').includes(MARKER)).toBe(false);
  expect(one.slice(0, 24)).not.toBe(other.slice(0, 24));
});

test('SQLITE_FULL is reported as a full disk, even if there is space after the rollback', async () => {
  const { space } = await unlockedPhone();
  await space.db.values(sql`pragma max_page_count = 1`);

  await expect(space.write((tx) => first.set(tx, 'x'.repeat(100_000)))).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test('a failed write takes its blob with it, and leaves a write beside it alone', async () => {
  const { phone, space } = await unlockedPhone();
  const blob = await space.blobs.store(sourceOf(toUtf8(MARKER)));
  const failing = space.write(
    async (tx) => {
      await first.set(tx, 'half');
      throw new Error('interrupted');
    },
    [blob],
  );
  await Promise.all([
    expect(failing).rejects.toThrow('interrupted'),
    space.write((tx) => second.set(tx, 'whole')),
  ]);

  expect([await first.get(space.db), await second.get(space.db)]).toEqual(['unset', 'whole']);
  expect(await phone.ports.files.list(blobFolder(space.id))).toEqual([]);
});

test('the sweep takes the orphans of an earlier run, and not a blob on its way in', async () => {
  const { phone, session, space } = await unlockedPhone();
  await space.blobs.store(sourceOf(toUtf8('orphan')));
  await session.close();

  const again = await phone.unlock(PIN);
  const arriving = await again.space.blobs.store(sourceOf(toUtf8('arriving')));
  await again.space.blobs.sweep();
  expect(await phone.ports.files.list(blobFolder(space.id))).toEqual([arriving.id]);
  await again.close();
});

test('a database from a newer version is refused untouched', async () => {
  const { phone, session, space } = await unlockedPhone();
  await space.write((tx) => tx.run(sql`pragma user_version = 9999`));
  await session.close();
  const path = await phone.ports.files.locate(databasePath(space.id));
  const before = readFileSync(path);

  await expect(phone.unlock(PIN)).rejects.toMatchObject({ code: 'newerVersion' });
  expect(readFileSync(path).equals(before)).toBe(true);
});

test('a migration that fails leaves the database at the version before it', async () => {
  const connection = await createFreshPhone().ports.sql.open('migrating.db');
  const migrations = ['create table a (x)', 'create table b (x); nonsense'];
  await expect(migrate(connection, migrations)).rejects.toThrow('syntax error');
  expect(await connection.query('select name from sqlite_schema', [])).toEqual([['a']]);
  expect(await connection.query('pragma user_version', [])).toEqual([[1]]);
  await connection.close();
});
