import { useState } from 'react';
import { getViewerWindow, getWindowOffset, resolvePosition, type ItemPosition } from '../..';
import { useLive } from '../../../../shell/live';
import { useRevealed } from '../../../../shell/session';

/** The current file within its folder, with a window of the ids around it once they are loaded. */
export function useFolderCursor(folderId: string | null, initialPosition: ItemPosition) {
  const [stored, setStored] = useState(initialPosition);
  // The query is keyed by this count, not by `stored`, so that a move inside the window runs none.
  const [windowChangeCount, setWindowChangeCount] = useState(0);
  const itemWindow = useLive(
    (space, _changeCount: number, revealed: boolean) =>
      getViewerWindow(space, folderId, stored, revealed),
    windowChangeCount,
    useRevealed(),
  );
  const position = itemWindow ? resolvePosition(itemWindow, stored) : stored;
  if (position.id !== stored.id || position.index !== stored.index) setStored(position);

  function moveTo(index: number) {
    const id = itemWindow?.ids[index - itemWindow.offset];
    if (id === undefined) return;
    setStored({ id, index });
    if (getWindowOffset(index) !== itemWindow?.offset) setWindowChangeCount((count) => count + 1);
  }

  return { ...position, itemWindow, moveTo };
}
