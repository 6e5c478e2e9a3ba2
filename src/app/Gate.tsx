import { useCallback, useLayoutEffect } from 'react';
import { LockActor } from '../features/lock/screens/lock-actor';
import { useDevice } from '../shell/phone';
import { Column, LockContext } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { RootErrorScreen } from './ErrorScreen';
import { Locked } from './Locked';
import { Unlocked } from './Unlocked';

/** Mounts the unlocked tree on an open session, and takes all of it down at a lock. */
export function Gate() {
  const { display } = useDevice();
  const actor = LockActor.useActorRef();
  const session = LockActor.useSelector((state) =>
    state.matches('unlocked') ? state.context.session : null,
  );
  const present = LockActor.useSelector((state) => state.context.present);
  const face = LockActor.useSelector((state) => state.context.face);
  const lockApp = useCallback(() => actor.send({ type: 'lock' }), [actor]);

  // Android unmounts the app, but keeps its process, when it destroys or recreates the activity.
  useLayoutEffect(() => lockApp, [lockApp]);

  // Repeated for each face and session, because it rejects at launch if the app has no window yet.
  useLayoutEffect(() => {
    // A recording of the PIN pad would show the PIN. A calculator that refused one would stand out.
    const isSecret = session !== null || face !== 'Calculator';
    display.blockCapture(isSecret).catch(() => undefined);
  }, [display, face, session]);

  if (!session) return face && <Locked face={face} />;
  return (
    // Nothing is drawn from the moment the app leaves until its return has been checked.
    <Column
      grow
      // Fabric would flatten this view whenever it is opaque, which reattaches every screen.
      collapsable={false}
      aria-hidden={!present}
      style={!present && { opacity: 0 }}
    >
      <LockContext value={lockApp}>
        {/* Unmounted by a lock, so that an error screen never stays in place of the calculator. */}
        <ErrorBoundary Fallback={RootErrorScreen}>
          <Unlocked session={session} />
        </ErrorBoundary>
      </LockContext>
    </Column>
  );
}
