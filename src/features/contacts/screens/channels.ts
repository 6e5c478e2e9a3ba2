import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { buildContactUri, type UriScheme } from '..';
import { useDevice } from '../../../shell/phone';
import { useDialogs, type Glyph } from '../../../ui';

interface Channel {
  label: string;
  icon: Glyph;
  /** The vCard property whose value is the recipient. */
  fieldType: string;
  unavailableMessage: string;
}

/** The communication channels that the contact screen can hand to another app. */
export const CHANNELS: Record<UriScheme, Channel> = {
  tel: {
    label: 'Call',
    icon: Phone,
    fieldType: 'TEL',
    unavailableMessage: 'No app on this phone can make a call.',
  },
  sms: {
    label: 'Message',
    icon: MessageSquare,
    fieldType: 'TEL',
    unavailableMessage: 'No app on this phone can send a text message.',
  },
  mailto: {
    label: 'E-mail',
    icon: Mail,
    fieldType: 'EMAIL',
    unavailableMessage: 'No app on this phone can write an e-mail.',
  },
};

/** Returns a function that opens the system's app for `scheme`, addressed to `recipient`. */
export function useOpenChannel(): (scheme: UriScheme, recipient: string) => Promise<void> {
  const { links } = useDevice();
  const dialogs = useDialogs();
  return async (scheme, recipient) => {
    const wasOpened = await links.open(buildContactUri(scheme, recipient));
    if (!wasOpened) dialogs.toast(CHANNELS[scheme].unavailableMessage, { failed: true });
  };
}
