import { sentenceFor } from '../../../base/failure';
import { Banner } from '../../../ui';
import { LockActor } from './lock-actor';
import { PinPage } from './PinPage';

export function LockScreen() {
  const actor = LockActor.useActorRef();
  const state = LockActor.useSelector((snapshot) => snapshot);
  const { error, wrongPin, install } = state.context;

  const footer = wrongPin && install.keys === 'someLost' && (
    <Banner
      kind="warning"
      message="Your PIN may be right. This phone has lost one of the app’s keys."
      action={{ label: 'What happened?', onPress: () => actor.send({ type: 'explainLoss' }) }}
    />
  );

  return (
    <PinPage
      frame={{ footer }}
      title="Enter your PIN"
      action="Unlock"
      busy={state.hasTag('busy')}
      error={error ? sentenceFor(error) : wrongPin && install.retryAt === null ? 'Wrong PIN' : null}
      retryAt={install.retryAt}
      onSubmit={(pin) => actor.send({ type: 'tryPin', pin })}
    />
  );
}
