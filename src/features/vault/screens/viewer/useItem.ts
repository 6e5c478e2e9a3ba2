import { findItems, type VaultItem } from '../..';
import { useLive } from '../../../../shell/live';
import { useRevealed } from '../../../../shell/session';

/** Undefined while it is read, and null when the file is not there to be seen. */
export function useItem(id: string): VaultItem | null | undefined {
  const found = useLive(findItems, [id], useRevealed());
  return found && (found[0] ?? null);
}
