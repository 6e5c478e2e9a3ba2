import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../../../../shell/routes';
import { useDialogs } from '../../../../ui';

/** Asks for confirmation on Back, so that an accidental swipe does not end a recording. */
export function useRecordingLeaveGuard(isEnabled: boolean): void {
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  usePreventRemove(isEnabled, ({ data }) => {
    void dialogs
      .confirm({
        title: 'Stop recording?',
        message: 'Leaving the note ends the clip. It is saved up to here.',
        action: 'Stop and leave',
        cancel: 'Keep recording',
      })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
