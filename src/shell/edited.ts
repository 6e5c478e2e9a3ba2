import type { Space } from '../storage/space';
import { useLeaveWhen } from './leaving';
import { useLive } from './live';

/** The record that a form edits, or none for a new one. The screen is left once the record is deleted. */
export function useEdited<Item>(
  find: (space: Space, id: string) => Promise<Item | null>,
  id: string | undefined,
): { ready: boolean; record?: Item } {
  const found = useLive(
    async (space, wanted: string | undefined) => (wanted ? find(space, wanted) : undefined),
    id,
  );
  useLeaveWhen(found === null);
  return { ready: !id || Boolean(found), record: found ?? undefined };
}
