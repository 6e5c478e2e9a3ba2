import type { Bytes } from './bytes';

export type SqlValue = string | number | Bytes | null;

export interface SqlConnection {
  /** Runs one statement. Each row holds its values in column order. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface Sql {
  /** A new SQLCipher connection, not yet keyed, to a path of the `Files` port. */
  open(path: string): Promise<SqlConnection>;
}
