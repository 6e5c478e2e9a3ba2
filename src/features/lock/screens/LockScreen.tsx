import { sentenceFor } from '../../../base/failure';
import { LockActor } from './lock-actor';
import { PinPage } from './PinPage';

export function LockScreen() {
  const actor = LockActor.useActorRef();
  const state = LockActor.useSelector((snapshot) => snapshot);
  const { error, wrongPin, present } = state.context;
  return (
    <PinPage
      // Digits typed before the app was left are not there for the next person.
      key={String(present)}
      title="Enter your PIN"
      action="Unlock"
      busy={state.hasTag('busy')}
      error={error ? sentenceFor(error) : wrongPin ? 'Wrong PIN' : null}
      onSubmit={(pin) => actor.send({ type: 'tryPin', pin })}
    />
  );
}
