import { watchChanges } from '..';
import { useLoaded } from '../../../shell/loading';
import { useSession } from '../../../shell/session';

export function ChangeWatcher() {
  const session = useSession();
  useLoaded(
    session.space.id,
    () => watchChanges(session),
    (unsubscribe) => unsubscribe(),
  );
  return null;
}
