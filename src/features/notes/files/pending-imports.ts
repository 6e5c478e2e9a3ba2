/** The files that an import has not committed yet. Entries remain after a lock or a kill. */
import * as v from 'valibot';
import type { Tx } from '../../../storage/database';
import { preference } from '../../../storage/preferences';
import type { Space } from '../../../storage/space';

const pendingFileNames = preference('notes.pendingImports', v.array(v.string()), []);

export const listPendingImports = ({ db }: Space): Promise<string[]> => pendingFileNames.get(db);

export const clearPendingImports = (space: Space): Promise<void> =>
  space.write((tx) => pendingFileNames.set(tx, []));

/** Replaces existing entries with the same names, so that a retry clears them. */
export async function addPendingImports(tx: Tx, fileNames: string[]): Promise<void> {
  const addedNames = new Set(fileNames);
  const otherNames = (await pendingFileNames.get(tx)).filter((name) => !addedNames.has(name));
  await pendingFileNames.set(tx, otherNames.concat(fileNames));
}

/** Removes one entry per item of `fileNames`, because two picked files can have the same name. */
export async function removePendingImports(tx: Tx, fileNames: string[]): Promise<void> {
  const names = [...(await pendingFileNames.get(tx))];
  for (const fileName of fileNames) {
    const index = names.indexOf(fileName);
    if (index >= 0) names.splice(index, 1);
  }
  await pendingFileNames.set(tx, names);
}
