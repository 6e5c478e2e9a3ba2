import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useServices } from '../../../shell/services';
import { useRevealed, useSession } from '../../../shell/session';
import { IconButton } from '../../../ui';

/** It is always there, so it does not tell whether any folder is hidden. */
export function useRevealCommand() {
  const session = useSession();
  const { confirmPin } = useServices();
  return useRevealed()
    ? { label: 'Hide hidden folders', icon: Eye, onPress: () => session.revealed.setState(false) }
    : {
        label: 'Show hidden folders',
        icon: EyeOff,
        onPress: async () =>
          session.revealed.setState(
            await confirmPin('Hidden folders show until you hide them or the app locks.'),
          ),
      };
}

export function RevealButton() {
  return <IconButton {...useRevealCommand()} tone={useRevealed() ? 'accent' : 'text'} />;
}
