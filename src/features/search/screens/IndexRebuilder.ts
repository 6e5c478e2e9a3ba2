import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { rebuildIndexIfPending } from '..';
import { useSession } from '../../../shell/session';

/** Mounted from unlock to lock. */
export function IndexRebuilder() {
  const session = useSession();
  useEffect(() => {
    // After a cancellation or a failure, such as a full disk, the next unlock retries.
    rebuildIndexIfPending(session).catch(noop);
  }, [session]);
  return null;
}
