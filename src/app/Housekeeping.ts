import { useEffect } from 'react';
import { SECOND } from '../base/calendar';
import { deleteExpired } from '../features/trash';
import { useSpace } from '../shell/session';
import { partsOf } from './features';

/** Long enough for Home to be drawn first, so that a full space opens no slower than an empty one. */
const DELAY_MS = SECOND;

/** Clears out expired Trash and the orphans of earlier runs. What fails now is tried at the next unlock. */
export function Housekeeping() {
  const space = useSpace();
  useEffect(() => {
    const sources = partsOf('trash').map((kind) => kind.source);
    return space.clock.after(
      DELAY_MS,
      () => void Promise.allSettled([deleteExpired(space, sources), space.blobs.sweep()]),
    );
  }, [space]);
  return null;
}
