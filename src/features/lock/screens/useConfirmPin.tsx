import { useState } from 'react';
import { useDevice } from '../../../shell/phone';
import { useSpace } from '../../../shell/session';
import { Button, Sheet, useDialogs } from '../../../ui';
import { isOwnPin } from '../reentry';
import { PinPad } from './PinPad';

function ConfirmPinSheet({
  reason,
  close,
}: {
  reason: string;
  close: (confirmed: boolean) => void;
}) {
  const device = useDevice();
  const space = useSpace();
  const [wrong, setWrong] = useState(false);
  const [busy, setBusy] = useState(false);

  async function check(pin: string) {
    setBusy(true);
    if (await isOwnPin(device, space.id, pin).finally(() => setBusy(false))) close(true);
    else setWrong(true);
  }

  return (
    <Sheet
      title="Enter your PIN"
      message={reason}
      buttons={<Button grow kind="secondary" label="Cancel" onPress={() => close(false)} />}
    >
      <PinPad
        action="Confirm"
        onSubmit={check}
        busy={busy}
        error={wrong && !busy ? 'Wrong PIN' : null}
      />
    </Sheet>
  );
}

export function useConfirmPin(): (reason: string) => Promise<boolean> {
  const dialogs = useDialogs();
  return async (reason) =>
    (await dialogs.open<boolean>((close) => <ConfirmPinSheet reason={reason} close={close} />)) ===
    true;
}
