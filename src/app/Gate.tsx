import { LockActor } from '../features/lock/screens/lock-actor';
import { Column } from '../ui';
import { Locked } from './Locked';
import { Unlocked } from './Unlocked';

/** Mounts the unlocked tree on an open session, and takes all of it down at a lock. */
export function Gate() {
  const session = LockActor.useSelector((state) =>
    state.matches('unlocked') ? state.context.session : null,
  );
  const present = LockActor.useSelector((state) => state.context.present);
  if (!session) return <Locked />;
  return (
    // Nothing is drawn from the moment the app leaves until its return has been checked.
    <Column grow aria-hidden={!present} style={!present && { opacity: 0 }}>
      <Unlocked session={session} />
    </Column>
  );
}
