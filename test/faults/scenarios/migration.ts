import assert from 'node:assert/strict';
import { hex } from '@scure/base';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { closing } from '../../../src/base/closing';
import { deriveKey } from '../../../src/crypto/keys';
import { openDatabase } from '../../../src/storage/database';
import { migrate } from '../../../src/storage/migrate';
import migrations from '../../../src/storage/migrations/bundle.json';
import { databasePath } from '../../../src/storage/paths';
import { createSpace, findSpace } from '../../../src/storage/slots';
import { PIN } from '../harness/app';

const SCHEMA_QUERY = 'select name, sql from sqlite_schema order by name';
const PROFILE_ID = 'created-before-the-migration';

/** Returns a SQL port that executes scripts statement by statement, so that each is a fault point. */
const splitScripts = (sqlPort) => ({
  async open(path) {
    const connection = await sqlPort.open(path);
    async function exec(script) {
      for (const statement of script.split(/;\n/)) await connection.exec(statement);
    }
    return { ...connection, exec };
  },
});

const readCurrentSchema = (ports) =>
  closing(ports.sql.open('reference.db'), async (connection) => {
    await migrate(connection, migrations);
    return connection.query(SCHEMA_QUERY, []);
  });

const createMigrationScenario = (version) => ({
  name: `migration from version ${version}`,
  initialState: 'notSetUp',
  async prepare({ ports }) {
    const { id, dataKey } = await createSpace(ports, PIN);
    const fileKey = await deriveKey(ports.cipher, dataKey, 'database');
    await closing(ports.sql.open(databasePath(id)), async (connection) => {
      await connection.exec(`pragma key = "x'${hex.encode(fileKey)}'"`);
      await migrate(connection, migrations.slice(0, version));
      if (version > 0)
        await connection.query('insert into profiles (id, created_at) values (?, 0)', [PROFILE_ID]);
    });
    return { expectedSchema: await readCurrentSchema(ports) };
  },
  async run({ ports }) {
    const key = await findSpace(ports, PIN);
    const database = await openDatabase({ ...ports, sql: splitScripts(ports.sql) }, key, '');
    await database.close();
  },
  async verify({ space: { db } }, { prepared }) {
    assert.deepEqual(await db.values(sql.raw(SCHEMA_QUERY)), prepared.expectedSchema);
    const expectedIds = version > 0 ? [PROFILE_ID] : [];
    assert.deepEqual((await db.values(sql`select id from profiles`)).flat(), expectedIds);
  },
});

export const migrationScenarios = range(migrations.length).map(createMigrationScenario);
