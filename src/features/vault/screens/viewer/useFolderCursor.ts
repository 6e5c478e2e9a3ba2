import { useState } from 'react';
import { clamp } from 'es-toolkit';
import { findFolder, getItemWindow, readSort, type VaultItem } from '../..';
import { useLive } from '../../../../shell/live';
import { useRevealed } from '../../../../shell/session';
import type { Space } from '../../../../storage/space';
import type { ItemPosition, ItemWindow } from '../../ordering';

async function readWindow(
  space: Space,
  folderId: string | null,
  position: ItemPosition,
  revealed: boolean,
): Promise<ItemWindow> {
  if (folderId !== null && !(await findFolder(space, folderId, revealed)))
    return { ids: [], offset: 0, totalCount: 0 };
  return getItemWindow(space, folderId, await readSort(space), position);
}

/** The position of `previous.id` or, if that file has left the folder, of the file at its index. */
function resolvePosition({ ids, offset }: ItemWindow, previous: ItemPosition): ItemPosition {
  const windowIndex = ids.includes(previous.id)
    ? ids.indexOf(previous.id)
    : clamp(previous.index - offset, 0, ids.length - 1);
  const id = ids[windowIndex];
  return id === undefined ? previous : { id, index: offset + windowIndex };
}

/** The current file within its folder, with a window of the ids around it once they are loaded. */
export function useFolderCursor(initialItem: VaultItem) {
  const [stored, setStored] = useState<ItemPosition>({ id: initialItem.id, index: 0 });
  const itemWindow = useLive(readWindow, initialItem.folderId, stored, useRevealed());
  const position = itemWindow ? resolvePosition(itemWindow, stored) : stored;
  if (position.id !== stored.id || position.index !== stored.index) setStored(position);

  function moveTo(index: number) {
    const id = itemWindow?.ids[index - itemWindow.offset];
    if (id !== undefined) setStored({ id, index });
  }

  return { ...position, itemWindow, moveTo };
}
