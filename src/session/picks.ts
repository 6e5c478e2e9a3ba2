import type { PickedFile } from '../device/pickers';
import type { Unsubscribe } from '../device/system';

export interface Pick {
  files: PickedFile[];
  /** What the receiver needs to know, such as a folder's id. Never anything that the owner wrote. */
  details: unknown;
}

export const releaseAll = (files: PickedFile[]) =>
  Promise.allSettled(files.map((file) => file.release()));

/**
 * Carries picked files to the space that asked for them. The app can lock while the system's picker
 * is open, so this outlives sessions: a pick waits until its own space is open again.
 */
export function createPicks() {
  const waiting = new Map<string, Pick[]>();
  const receivers = new Map<string, (pick: Pick) => void>();
  return {
    deliver(address: string, pick: Pick): void {
      const receiver = receivers.get(address);
      if (receiver) receiver(pick);
      else waiting.set(address, [...(waiting.get(address) ?? []), pick]);
    },
    receive(address: string, receiver: (pick: Pick) => void): Unsubscribe {
      const picks = waiting.get(address) ?? [];
      waiting.delete(address);
      receivers.set(address, receiver);
      picks.forEach(receiver);
      return () => receivers.delete(address);
    },
  };
}
