import { usePreventRemove } from '@react-navigation/native';
import { useMachine } from '@xstate/react';
import { MAX_WRONG_CODES, transferMachine } from '..';
import { counted } from '../../../base/format';
import { useDevice } from '../../../shell/phone';
import type { ScreenProps } from '../../../shell/routes';
import { useSession } from '../../../shell/session';
import { Banner, Button, Screen, Spinner, useDialogs } from '../../../ui';
import { PairedView } from './PairedView';
import { AddressStep, CodeStep, FingerprintStep } from './PairingSteps';
import { StartView } from './StartView';

export function TransferScreen({ navigation }: ScreenProps<'Transfer'>) {
  const dialogs = useDialogs();
  const input = { ports: useDevice(), session: useSession() };
  const [state, send] = useMachine(transferMachine, { input });
  const { address, store, server, code, wrongCodeCount, endReason } = state.context;
  const isPaired = state.hasTag('paired');
  const stopTransfer = () => send({ type: 'end', reason: 'stopped' });

  const confirmStop = () =>
    dialogs.confirm({
      title: 'Stop the transfer?',
      message: 'Files that have arrived stay in the vault. Any that are on their way do not.',
      action: 'Stop transfer',
      cancel: 'Keep going',
      destructive: true,
    });

  usePreventRemove(isPaired, ({ data }) => {
    void confirmStop().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  async function requestStop() {
    const hasActiveUploads = store.state.getState().activeUploads.length > 0;
    if (!hasActiveUploads || (await confirmStop())) stopTransfer();
  }

  function rejectFingerprint() {
    stopTransfer();
    return dialogs.tell({
      title: 'Do not use that page',
      message:
        'A different fingerprint means that the browser was not talking to this phone. Close its tab. Nothing was sent. Try again on a network that you trust.',
    });
  }

  function renderStep() {
    if (!server) return <Spinner label="Starting" />;
    if (!code) {
      return (
        <>
          <AddressStep url={server.url} />
          <FingerprintStep
            fingerprint={server.fingerprint}
            onConfirm={() => send({ type: 'confirm' })}
            onReject={rejectFingerprint}
          />
        </>
      );
    }
    if (!isPaired) return <CodeStep url={server.url} code={code} />;
    return <PairedView store={store} url={server.url} code={code} />;
  }

  if (!state.matches('open')) {
    return (
      <StartView
        address={address}
        endReason={endReason}
        store={store}
        onStart={() => send({ type: 'start' })}
      />
    );
  }

  return (
    <Screen
      // Remounting resets the scroll position at each step.
      key={JSON.stringify(state.value)}
      title="Transfer"
      actions={<Button kind="plain" label="Stop" onPress={requestStop} />}
    >
      {wrongCodeCount > 0 && (
        <Banner
          kind="warning"
          title={`${counted(wrongCodeCount, 'wrong code')} so far`}
          message={`The transfer ends at ${MAX_WRONG_CODES}. If that was not you, someone else on this network is guessing.`}
        />
      )}
      {renderStep()}
    </Screen>
  );
}
