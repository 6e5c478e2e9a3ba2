/**
 * Column types whose values are sealed with AES-256-GCM inside SQLCipher. A column only turns its
 * value into bytes: the database seals every byte array on its way in and opens every one on its
 * way out, so no feature handles a key. SQL cannot compare, sort or sum a sealed column.
 */
import { customType } from 'drizzle-orm/sqlite-core';
import { fromUtf8, toUtf8 } from '../base/bytes';
import { failure } from '../base/failure';
import type { Bytes } from '../device/bytes';
import type { Cipher } from '../device/cipher';
import type { SqlConnection, SqlValue } from '../device/sql';

const sealedColumn = <Value>(
  toDriver: (value: Value) => Bytes,
  fromDriver: (bytes: Bytes) => Value,
) =>
  customType<{ data: Value; driverData: Bytes }>({ dataType: () => 'blob', toDriver, fromDriver });

export const sealedBytes = sealedColumn<Bytes>(
  (bytes) => bytes,
  (bytes) => bytes,
);

export const sealedText = sealedColumn<string>(toUtf8, fromUtf8);

export const sealedJson = <Value>(name: string) =>
  sealedColumn<Value>(
    (value) => toUtf8(JSON.stringify(value)),
    (bytes) => JSON.parse(fromUtf8(bytes)) as Value,
  )(name);

const ASSOCIATED = toUtf8('column');

/** Replaces, in place, every byte array in `rows`. */
async function convertBytes(rows: SqlValue[][], convert: (bytes: Bytes) => Promise<Bytes | null>) {
  const work: Promise<void>[] = [];
  for (const row of rows) {
    row.forEach((value, index) => {
      if (!(value instanceof Uint8Array)) return;
      work.push(
        convert(value).then((converted) => {
          if (!converted) throw failure('damaged');
          row[index] = converted;
        }),
      );
    });
  }
  await Promise.all(work);
}

/** Wraps `query` so that it takes and returns plain bytes, and SQLite sees only sealed ones. */
export function sealingQuery(
  cipher: Cipher,
  key: Bytes,
  connection: SqlConnection,
): SqlConnection['query'] {
  return async (sql, params) => {
    const sealed = [...params];
    await convertBytes([sealed], (plain) => cipher.seal(key, plain, ASSOCIATED));
    const rows = await connection.query(sql, sealed);
    await convertBytes(rows, (bytes) => cipher.open(key, bytes, ASSOCIATED));
    return rows;
  };
}
