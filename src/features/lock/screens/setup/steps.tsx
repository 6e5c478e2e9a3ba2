import type { SetupChoices } from '../..';
import { sentenceFor } from '../../../../base/failure';
import { useBackButton } from '../../../../shell/leaving';
import { BackButton, Banner, Button, Screen, Section, SwitchRow, Text } from '../../../../ui';
import { LockActor } from '../lock-actor';
import { PinPage } from '../PinPage';
import { CaptureChoice, DisguiseChoice, DURESS } from '../protection-choices';
import { useNewPin, type NewPin } from '../useNewPin';

/** What every step has: a way back, and news of the space that is being made. */
function useStep(onBack: () => void) {
  const state = LockActor.useSelector((snapshot) => snapshot);
  const busy = state.hasTag('busy');
  useBackButton(true, () => busy || onBack());
  return {
    busy,
    error: state.context.error ? sentenceFor(state.context.error) : null,
    back: <BackButton disabled={busy} onPress={onBack} />,
  };
}

export function PinStep({ onBack, ...newPin }: NewPin & { onBack: () => void }) {
  const { question, startAgain } = useNewPin(newPin);
  const { busy, error, back } = useStep(startAgain ?? onBack);
  return (
    <PinPage
      {...question}
      frame={{ title: 'Setup', leading: back }}
      busy={busy}
      error={question.error ?? error}
    />
  );
}

interface ProtectionStepProps {
  choices: SetupChoices;
  onChange: (change: Partial<SetupChoices>) => void;
  onChooseDuressPin: () => void;
  onBack: () => void;
  onFinish: () => void;
}

export function ProtectionStep({
  choices,
  onChange,
  onChooseDuressPin,
  onBack,
  onFinish,
}: ProtectionStepProps) {
  const { busy, error, back } = useStep(onBack);
  return (
    <Screen
      title="Extra protection"
      leading={back}
      footer={
        <>
          {error !== null && <Banner kind="danger" message={error} />}
          <Button label="Finish" busy={busy} onPress={onFinish} />
        </>
      }
    >
      <Text tone="muted">All optional, and yours to change in Settings.</Text>
      <Section note={DURESS.note}>
        <SwitchRow
          {...DURESS.row}
          value={choices.duressPin !== null}
          onChange={(on) => (on ? onChooseDuressPin() : onChange({ duressPin: null }))}
        />
      </Section>
      <DisguiseChoice value={choices.disguise} onChange={(disguise) => onChange({ disguise })} />
      <CaptureChoice
        value={choices.capture}
        onChange={(capture) => {
          onChange({ capture });
          return true;
        }}
      />
    </Screen>
  );
}
