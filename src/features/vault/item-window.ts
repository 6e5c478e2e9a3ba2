/** The viewer pages through a window of a folder's ids, so that it need not list a large folder. */
import { clamp } from 'es-toolkit';
import { vaultItems } from '../../storage/schema/vault';
import type { Space } from '../../storage/space';
import { findFolder } from './folders';
import { countPrecedingItems, filterByFolder, listItemIds, type Sort } from './ordering';
import { readSort } from './sort';

const WINDOW_STRIDE = 100;
const WINDOW_MARGIN = 10;
const WINDOW_LENGTH = WINDOW_STRIDE + 2 * WINDOW_MARGIN;

/** A file and its last known index in its folder. */
export interface ItemPosition {
  id: string;
  index: number;
}

/** The ids at indexes from `offset` on, out of `totalCount` files in a folder. */
interface ItemWindow {
  ids: string[];
  offset: number;
  totalCount: number;
}

/** Offsets are aligned, so consecutive indexes mostly share one window. */
export const getWindowOffset = (index: number): number =>
  Math.max(0, index - (index % WINDOW_STRIDE) - WINDOW_MARGIN);

/** The ids around `item.id` or, if that file has left the folder, around the index that it had. */
export async function getItemWindow(
  space: Space,
  folderId: string | null,
  sort: Sort,
  item: ItemPosition,
): Promise<ItemWindow> {
  const totalCount = await space.db.$count(vaultItems, filterByFolder(folderId));
  // SQL cannot rank a sealed name, so that sort tries the last known index first.
  const index =
    sort === 'name' ? item.index : await countPrecedingItems(space, folderId, sort, item.id);
  const offset = getWindowOffset(index);
  const ids = await listItemIds(space, folderId, sort, { offset, limit: WINDOW_LENGTH });
  if (sort !== 'name' || ids[index - offset] === item.id) return { ids, offset, totalCount };

  const allIds = await listItemIds(space, folderId, sort);
  const actualOffset = allIds.includes(item.id) ? getWindowOffset(allIds.indexOf(item.id)) : offset;
  const actualIds = allIds.slice(actualOffset, actualOffset + WINDOW_LENGTH);
  return { ids: actualIds, offset: actualOffset, totalCount };
}

/** `getItemWindow` in the saved sort order. It is empty if the folder is deleted or concealed. */
export async function getViewerWindow(
  space: Space,
  folderId: string | null,
  item: ItemPosition,
  revealed: boolean,
): Promise<ItemWindow> {
  if (folderId !== null && !(await findFolder(space, folderId, revealed)))
    return { ids: [], offset: 0, totalCount: 0 };
  return getItemWindow(space, folderId, await readSort(space), item);
}

/** The position of `previous.id` or, if that file has left the folder, of the file at its index. */
export function resolvePosition({ ids, offset }: ItemWindow, previous: ItemPosition): ItemPosition {
  const windowIndex = ids.includes(previous.id)
    ? ids.indexOf(previous.id)
    : clamp(previous.index - offset, 0, ids.length - 1);
  const id = ids[windowIndex];
  return id === undefined ? previous : { id, index: offset + windowIndex };
}
