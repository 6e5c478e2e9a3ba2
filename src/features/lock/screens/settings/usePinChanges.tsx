import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { changePin, duressPinStatus, removeDuressPin, setDuressPin } from '../..';
import { useDevice } from '../../../../shell/phone';
import { useServices } from '../../../../shell/services';
import { useSession } from '../../../../shell/session';
import { useDialogs } from '../../../../ui';
import { PinSheet } from '../PinPage';
import { DURESS, PIN_ADVICE } from '../protection-choices';
import { useNewPin, type NewPin } from '../useNewPin';

function NewPinSheet({ onCancel, ...newPin }: NewPin & { onCancel: () => void }) {
  return <PinSheet {...useNewPin(newPin).question} onCancel={onCancel} />;
}

export function usePinChanges() {
  const device = useDevice();
  const { space, jobs } = useSession();
  const { confirmPin } = useServices();
  const dialogs = useDialogs();

  const askNewPin = (title: string, message: string, store: typeof setDuressPin, done: string) =>
    dialogs.open((close) => (
      <NewPinSheet
        title={title}
        message={message}
        onCancel={() => close(null)}
        save={async (pin) => {
          await jobs.run(null, () => store(device, space.key, pin));
          close(null);
          dialogs.toast(done);
        }}
      />
    ));

  const chooseDuressPin = () =>
    askNewPin('Choose a duress PIN', DURESS.advice, setDuressPin, 'Duress PIN saved');

  async function remove() {
    const sure = await dialogs.confirm({
      title: 'Remove the duress PIN?',
      message:
        'The decoy is deleted with everything in it, and so is any decoy that was made inside it. This cannot be undone.',
      action: 'Delete the decoy',
      destructive: true,
    });
    if (!sure) return;
    await jobs.run(null, () => removeDuressPin(device, space.key));
    dialogs.toast('Duress PIN removed');
  }

  return {
    async editPin() {
      if (await confirmPin('Your present PIN comes first.'))
        await askNewPin('Choose a new PIN', PIN_ADVICE, changePin, 'PIN changed');
    },
    /** Whether a duress PIN is set shows only after the PIN, so that a glance at Settings tells nothing. */
    async editDuressPin() {
      if (!(await confirmPin('To set, change or remove the duress PIN.'))) return;
      const status = await duressPinStatus(device, space.key);
      if (status === 'none') return chooseDuressPin();
      const title = status === 'set' ? 'A duress PIN is set' : 'The duress PIN opens nothing';
      await dialogs.menu(title, [
        {
          label: 'Change duress PIN',
          detail: 'The decoy keeps what is in it',
          icon: Pencil,
          onPress: chooseDuressPin,
        },
        { label: 'Remove duress PIN', icon: Trash, destructive: true, onPress: remove },
      ]);
    },
  };
}
