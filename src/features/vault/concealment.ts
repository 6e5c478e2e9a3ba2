/** A hidden folder is concealed unless the session's `revealed` state is true. */
import type { Session } from '../../session/session';
import { findFolder, setFolderHidden, type Destination, type Folder } from './folders';
import { findItems } from './items';

export const isConcealed = (folder: Pick<Folder, 'hidden'>, revealed: boolean): boolean =>
  folder.hidden && !revealed;

export async function isFolderConcealed({ space, revealed }: Session, folderId: string | null) {
  const folder = folderId === null ? null : await findFolder(space, folderId, true);
  return folder !== null && isConcealed(folder, revealed.getState());
}

/** The label of a picked destination, which omits the name of a concealed one. */
export const getFolderLabel = (destination: Destination, revealed: boolean): string =>
  isConcealed(destination, revealed) ? 'The folder that you chose' : destination.name;

/** Conceals `destination`, if it is hidden, after a save to it. Returns its label for the confirmation. */
export function concealDestination({ revealed }: Session, destination: Destination): string {
  if (!destination.hidden) return destination.name;
  revealed.setState(false);
  return 'a hidden folder';
}

/** Hides and conceals the folder `id`. Resolves to the ids of the files in it and its descendants. */
export async function hideFolder({ space, revealed }: Session, id: string): Promise<string[]> {
  const itemIds = await setFolderHidden(space, id, true);
  revealed.setState(false);
  return itemIds;
}

export interface FileFailure {
  name: string;
  error: unknown;
  /** Undefined for a file from outside the vault. */
  itemId?: string;
}

/** Replaces the names of the vault files that have been concealed since their job started. */
export async function redactFailures(
  { space, revealed }: Session,
  failures: FileFailure[],
): Promise<FileFailure[]> {
  const itemIds = failures.flatMap(({ itemId }) => itemId ?? []);
  const visibleItems = await findItems(space, itemIds, revealed.getState());
  const visibleIds = new Set(visibleItems.map((item) => item.id));
  return failures.map((entry) =>
    entry.itemId === undefined || visibleIds.has(entry.itemId)
      ? entry
      : { ...entry, name: 'A file' },
  );
}
