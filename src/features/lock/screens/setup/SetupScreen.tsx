import { useState } from 'react';
import { requireDuressPin, type SetupChoices } from '../..';
import { LockActor } from '../lock-actor';
import { DURESS, PIN_ADVICE } from '../protection-choices';
import { KeyLost } from './KeyLost';
import { PinStep, ProtectionStep } from './steps';
import { Welcome } from './Welcome';

type Step = 'start' | 'pin' | 'restorePin' | 'protections' | 'duressPin';

/** The newest slot wins, so a reused PIN would hide the old space if its slot came back. */
const REPLACEMENT_PIN_ADVICE =
  '4 to 12 digits. Choose one that you have not used here, so that the old data opens if its key comes back.';

export function SetupScreen() {
  const actor = LockActor.useActorRef();
  const { keys, disguise, capture } = LockActor.useSelector((state) => state.context.install);
  const [step, setStep] = useState<Step>('start');
  const [choices, setChoices] = useState<SetupChoices>({
    pin: '',
    duressPin: null,
    disguise,
    capture,
  });

  function choose(change: Partial<SetupChoices>) {
    setChoices((current) => ({ ...current, ...change }));
    setStep('protections');
  }

  function takePin(pin: string) {
    // Going back can make the PIN equal to a duress PIN that was chosen before.
    if (step === 'pin') choose(pin === choices.duressPin ? { pin, duressPin: null } : { pin });
    else {
      const unchanged = { pin, duressPin: null, disguise, capture };
      actor.send({ type: 'setUp', choices: unchanged, restoring: true });
    }
  }

  switch (step) {
    case 'start': {
      const Start = keys === 'none' ? Welcome : KeyLost;
      return <Start onContinue={() => setStep('pin')} onRestore={() => setStep('restorePin')} />;
    }
    case 'pin':
    case 'restorePin':
      return (
        <PinStep
          title="Choose a PIN"
          message={keys === 'none' ? PIN_ADVICE : REPLACEMENT_PIN_ADVICE}
          save={takePin}
          onBack={() => setStep('start')}
        />
      );
    case 'protections':
      return (
        <ProtectionStep
          choices={choices}
          onChange={choose}
          onChooseDuressPin={() => setStep('duressPin')}
          onBack={() => setStep('pin')}
          onFinish={() => actor.send({ type: 'setUp', choices, restoring: false })}
        />
      );
    case 'duressPin':
      return (
        <PinStep
          title="Choose a duress PIN"
          message={DURESS.advice}
          check={(duressPin) => requireDuressPin(duressPin, choices.pin)}
          save={(duressPin) => choose({ duressPin })}
          onBack={() => setStep('protections')}
        />
      );
  }
}
