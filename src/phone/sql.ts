import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql, SqlValue } from '../device/sql';
import { DATA_FOLDER } from './files';

export const sql: Sql = {
  async open(path) {
    // A cached connection would come back still holding its key.
    const database = await openDatabaseAsync(path, { useNewConnection: true }, DATA_FOLDER);
    // Without this, a commit on iOS stops in the drive's cache. It reads no page, so needs no key.
    await database.execAsync('pragma fullfsync = on');
    return {
      async query(source, params) {
        const statement = await database.prepareAsync(source);
        try {
          const rows = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
          return await rows.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      exec: (source) => database.execAsync(source),
      close: () => database.closeAsync(),
    };
  },
};
