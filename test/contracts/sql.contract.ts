import { fromUtf8, readAll } from '../../src/base/bytes';
import { closing } from '../../src/base/closing';
import type { Device } from '../../src/device';
import type { Sql } from '../../src/device/sql';
import { isSqliteFull } from '../../src/storage/disk';
import { migrate } from '../../src/storage/migrate';
import migrations from '../../src/storage/migrations/bundle.json';
import { assertEqual, assertRejects, assertTrue } from './assertions';
import { defineContract, type TestContext } from './contract';
import { createTemporaryDirectory, logDuration } from './fixtures';

const KEY = '7'.repeat(64);
const WRONG_KEY = '8'.repeat(64);

type Ports = Pick<Device, 'files' | 'sql'>;

async function openWithKey(sql: Sql, path: string, hexKey: string) {
  const connection = await sql.open(path);
  await connection.exec(`pragma key = "x'${hexKey}'"`);
  return connection;
}

async function openEmptyDatabase({ files, sql }: Ports, context: TestContext) {
  const path = `${await createTemporaryDirectory(files, context)}/test.db`;
  const connection = await openWithKey(sql, path, KEY);
  context.addCleanup(() => connection.close());
  return { ...connection, path };
}

/** Returns the path of a database with one row. Its keyed connection stays open. */
async function createPopulatedDatabase(ports: Ports, context: TestContext) {
  const { exec, path } = await openEmptyDatabase(ports, context);
  await exec("create table items (value); insert into items values ('plaintext marker')");
  return path;
}

export default defineContract('SQL', ['files', 'sql'], {
  async 'reports a SQLCipher version'(ports, context) {
    const { query } = await openEmptyDatabase(ports, context);
    assertEqual((await query('pragma cipher_version', [])).length, 1);
  },

  async 'encrypts the database file'(ports, context) {
    const path = await createPopulatedDatabase(ports, context);
    const content = fromUtf8(await closing(ports.files.openRead(path), readAll));
    assertTrue(content.length > 0, 'the file is not empty');
    assertTrue(!/SQLite format|plaintext marker/.test(content), 'the file has no plaintext');
  },

  async 'reads a database with the correct key'(ports, context) {
    const path = await createPopulatedDatabase(ports, context);
    const rows = await closing(openWithKey(ports.sql, path, KEY), ({ query }) =>
      query('select value from items', []),
    );
    assertEqual(rows, [['plaintext marker']]);
  },

  async 'rejects a query with a wrong key'(ports, context) {
    const path = await createPopulatedDatabase(ports, context);
    await closing(openWithKey(ports.sql, path, WRONG_KEY), ({ query }) =>
      assertRejects(query('select value from items', []), 'the query rejects'),
    );
  },

  async 'does not share a key between connections'(ports, context) {
    const path = await createPopulatedDatabase(ports, context);
    await closing(ports.sql.open(path), ({ query }) =>
      assertRejects(query('select value from items', []), 'the query rejects'),
    );
  },

  async 'round-trips each parameter type'(ports, context) {
    const { query } = await openEmptyDatabase(ports, context);
    const bytes = Uint8Array.of(9, 0, 255, 9).subarray(1, 3);
    const values = [null, '', 'é 你 😀', -1.5, 1_800_000_000_000, Number.MAX_SAFE_INTEGER, bytes];
    for (const value of values) assertEqual(await query('select ?', [value]), [[value]]);
  },

  async 'returns both of two columns with the same name'(ports, context) {
    const { query } = await openEmptyDatabase(ports, context);
    assertEqual(await query('select 2 as id, 1 as id limit ?', [1]), [[2, 1]]);
  },

  async 'returns no rows for an empty result'(ports, context) {
    const { query } = await openEmptyDatabase(ports, context);
    assertEqual(await query('select 1 where 0', []), []);
  },

  async 'executes an insert exactly once, with or without RETURNING'(ports, context) {
    const { exec, query } = await openEmptyDatabase(ports, context);
    await exec('create table items (value)');
    assertEqual(await query('insert into items values (?)', [1]), []);
    assertEqual(await query('insert into items values (2), (3) returning value', []), [[2], [3]]);
    assertEqual(await query('select count(*) from items', []), [[3]]);
  },

  async 'rolls back after a constraint violation'(ports, context) {
    const { exec, query } = await openEmptyDatabase(ports, context);
    await exec('create table items (value primary key); begin; insert into items values (1)');
    await assertRejects(query('insert into items values (?)', [1]), 'the duplicate is rejected');
    await exec('rollback');
    assertEqual(await query('select count(*) from items', []), [[0]]);
  },

  async 'reports SQLITE_FULL in a form that the app recognizes'(ports, context) {
    const { exec, query } = await openEmptyDatabase(ports, context);
    await exec('create table items (value); pragma max_page_count = 4');
    const insertion = query('insert into items values (zeroblob(100000))', []);
    assertEqual(await insertion.catch(isSqliteFull), true);
  },

  async 'runs every migration of the app'(ports, context) {
    const connection = await openEmptyDatabase(ports, context);
    await logDuration(context, 'Migrations', () => migrate(connection, migrations));
    assertEqual(await connection.query('pragma user_version', []), [[migrations.length]]);
  },

  async 'supports FTS5'(ports, context) {
    const { exec, query } = await openEmptyDatabase(ports, context);
    await exec("create virtual table words using fts5(text, content='')");
    await query('insert into words (rowid, text) values (?, ?)', [7, 'border crossing']);
    await logDuration(context, '50 queries', async () => {
      for (let queryCount = 0; queryCount < 50; queryCount++)
        assertEqual(await query('select rowid from words where words match ?', ['cross*']), [[7]]);
    });
  },
});
