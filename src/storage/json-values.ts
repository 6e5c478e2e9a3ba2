import { sql, type SQL } from 'drizzle-orm';

/** A subquery of `values`. It binds one parameter, so the list may have any length. */
export const selectJsonValues = (values: readonly unknown[]): SQL =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;
