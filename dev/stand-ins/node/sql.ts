import { Database } from '@signalapp/sqlcipher';
import type { Sql, SqlValue } from '../../../src/device/sql';
import { inside } from './files';

const later = <Result>(work: () => Result) => Promise.resolve().then(work);

const plain = (value: unknown) =>
  (Buffer.isBuffer(value)
    ? new Uint8Array(value.buffer, value.byteOffset, value.length)
    : value) as SqlValue;

function query(database: Database, sql: string, params: SqlValue[]): SqlValue[][] {
  // Rows come as objects, in which columns of equal name would collapse. A subquery renames them.
  const statement = database.prepare(/^\s*select\b/i.test(sql) ? `select * from (${sql})` : sql);
  try {
    return statement.all(params).map((row) => Object.values(row).map(plain));
  } finally {
    statement.close();
  }
}

export const nodeSql = (root: string): Sql => ({
  async open(path) {
    const database = await later(() => new Database(inside(root, path)));
    return {
      query: (sql, params) => later(() => query(database, sql, params)),
      exec: (sql) => later(() => database.exec(sql)),
      close: () => later(() => database.close()),
    };
  },
});
