import { useState } from 'react';
import { nextGuessAt, reenter } from '..';
import { useLoaded } from '../../../shell/loading';
import { useDevice } from '../../../shell/phone';
import { useSpace } from '../../../shell/session';
import { useDialogs } from '../../../ui';
import { PinSheet } from './PinPage';

function ConfirmPinSheet({
  reason,
  close,
}: {
  reason: string;
  close: (confirmed: boolean) => void;
}) {
  const device = useDevice();
  const space = useSpace();
  const { value: shutUntil } = useLoaded(space.id, () => nextGuessAt(device, 'reentry'));
  const [miss, setMiss] = useState<{ retryAt: number | null }>();
  const [busy, setBusy] = useState(false);

  async function check(pin: string) {
    setBusy(true);
    const verdict = await reenter(device, space.id, pin).finally(() => setBusy(false));
    if (verdict.match) close(true);
    else setMiss(verdict);
  }

  return (
    <PinSheet
      title="Enter your PIN"
      message={reason}
      action="Confirm"
      busy={busy}
      error={miss?.retryAt === null ? 'Wrong PIN' : null}
      retryAt={miss ? miss.retryAt : shutUntil}
      onSubmit={check}
      onCancel={() => close(false)}
    />
  );
}

export function useConfirmPin(): (reason: string) => Promise<boolean> {
  const dialogs = useDialogs();
  return async (reason) =>
    (await dialogs.open<boolean>((close) => <ConfirmPinSheet reason={reason} close={close} />)) ===
    true;
}
