import { watchChanges } from '..';
import { useLoaded } from '../../../shell/loading';
import { useSpace } from '../../../shell/session';

export function ChangeWatcher() {
  const space = useSpace();
  useLoaded(
    space.id,
    () => watchChanges(space),
    (unsubscribe) => unsubscribe(),
  );
  return null;
}
