import { existsSync, rmSync, truncateSync } from 'node:fs';
import { dirname, join } from 'node:path';

/**
 * Tracks how much of each new file would survive a power loss. `rootByPort` maps a port's name to
 * the directory that its paths are relative to. SQLite syncs its own files, so they are not tracked.
 */
export function createSyncTracker(rootByPort) {
  const stateByPath = new Map();

  /** Call after `operation` has succeeded. */
  function recordOperation({ port, method, args, openArgs, isWrite }) {
    if (!isWrite || !rootByPort[port]) return;
    const path = join(rootByPort[port], openArgs[0]);
    const state = stateByPath.get(path);

    if (method === 'create' || (method === 'openWrite' && args[1] === 'replace')) {
      // The document provider of a picked folder is responsible for its directory entries.
      const isEntrySynced = method === 'create';
      stateByPath.set(path, { writtenLength: 0, syncedLength: 0, isEntrySynced });
    } else if (method === 'syncFolder') {
      for (const [filePath, fileState] of stateByPath)
        if (dirname(filePath) === path) fileState.isEntrySynced = true;
    } else if (state && method === 'write') {
      state.writtenLength += args[0].length;
    } else if (state && method === 'sync') {
      state.syncedLength = state.writtenLength;
    } else if (state && method === 'rename') {
      // Worst case: the rename reaches the disk before the file's data does.
      stateByPath.delete(path);
      stateByPath.set(join(rootByPort[port], args[1]), { ...state, isEntrySynced: true });
    }
  }

  function discardUnsyncedData() {
    for (const [path, { syncedLength, isEntrySynced }] of stateByPath) {
      if (!existsSync(path)) continue;
      if (isEntrySynced) truncateSync(path, syncedLength);
      else rmSync(path);
    }
  }

  return { recordOperation, discardUnsyncedData };
}
