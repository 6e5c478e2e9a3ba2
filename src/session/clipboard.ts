import { SECOND } from '../base/calendar';
import type { Device } from '../device';

export const CLIPBOARD_MS = 30 * SECOND;

/** Returns the app's only way to the clipboard. It outlives sessions, so a lock does not stop the clearing. */
export function createCopier({
  clipboard,
  clock,
  lifecycle,
}: Pick<Device, 'clipboard' | 'clock' | 'lifecycle'>) {
  let cancelClearing: (() => void) | undefined;

  async function clearIfUnchanged(text: string) {
    if (await clipboard.holds(text)) await clipboard.clear();
  }

  function expire(text: string) {
    cancelClearing?.();
    // Only the app in front may look at the clipboard. Until then, the port's own lifetime applies.
    if (lifecycle.state() === 'active') clearIfUnchanged(text).catch(() => undefined);
    else cancelClearing = lifecycle.onChange(() => expire(text));
  }

  return async (text: string): Promise<void> => {
    await clipboard.write(text, CLIPBOARD_MS);
    cancelClearing?.();
    cancelClearing = clock.after(CLIPBOARD_MS, () => expire(text));
  };
}
