import { useState } from 'react';
import { sentenceFor } from '../../../base/failure';
import { LockActor } from './lock-actor';
import { PinPage } from './PinPage';
import { Welcome } from './Welcome';

export function SetupScreen() {
  const actor = LockActor.useActorRef();
  const state = LockActor.useSelector((snapshot) => snapshot);
  const [welcomed, setWelcomed] = useState(false);
  const [first, setFirst] = useState<string | null>(null);
  const [mismatch, setMismatch] = useState(false);

  function confirm(pin: string) {
    if (pin === first) return actor.send({ type: 'setUp', pin });
    setFirst(null);
    setMismatch(true);
  }

  if (!welcomed) return <Welcome onContinue={() => setWelcomed(true)} />;
  if (first === null) {
    return (
      <PinPage
        title="Choose a PIN"
        message="4 to 12 digits; longer is safer. A forgotten PIN is final: nobody can reset it."
        action="Continue"
        error={mismatch ? 'The two PINs did not match. Start again.' : null}
        onSubmit={setFirst}
      />
    );
  }
  return (
    <PinPage
      title="Enter it again"
      action="Continue"
      busy={state.hasTag('busy')}
      error={state.context.error ? sentenceFor(state.context.error) : null}
      onSubmit={confirm}
    />
  );
}
