import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Shield from 'lucide-react-native/icons/shield';
import Timer from 'lucide-react-native/icons/timer';
import { countIntruders, IDLE_MINUTES, readIdleMinutes, saveIdleMinutes } from '../..';
import { counted } from '../../../../base/format';
import { useLive } from '../../../../shell/live';
import { useAppNavigation } from '../../../../shell/routes';
import { useServices } from '../../../../shell/services';
import { useSpace } from '../../../../shell/session';
import { ListRow, Section, useDialogs } from '../../../../ui';
import { usePinChanges } from './usePinChanges';

/** Holds a row's second line open while it loads, so that the rows below do not jump. */
const LOADING = '\u00a0';

const after = (minutes: number) => `After ${counted(minutes, 'minute')}`;
const tally = (events: number) => (events > 0 ? counted(events, 'event') : 'No events');

export function SecuritySettings() {
  const space = useSpace();
  const { confirmPin } = useServices();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const { editPin } = usePinChanges();
  const idleMinutes = useLive(readIdleMinutes);
  const events = useLive(countIntruders);

  async function editIdleTime() {
    const minutes = await dialogs.choose({
      title: 'Lock when idle',
      message: 'The app also locks 30 seconds after you leave it.',
      options: IDLE_MINUTES.map((value) => ({ value, label: after(value) })),
      selected: idleMinutes,
    });
    if (minutes === null || minutes === idleMinutes) return;
    if (await confirmPin('To change when the app locks.')) await saveIdleMinutes(space, minutes);
  }

  return (
    <Section title="Security">
      <ListRow icon={KeyRound} title="Change PIN" onPress={editPin} />
      <ListRow
        icon={Timer}
        title="Lock when idle"
        detail={idleMinutes === undefined ? LOADING : after(idleMinutes)}
        onPress={editIdleTime}
      />
      <ListRow
        icon={Shield}
        title="Extra protection"
        detail="Duress PIN, disguise, intruder capture"
        onPress={() => navigation.navigate('Protection')}
      />
      <ListRow
        icon={ScanFace}
        title="Intruder log"
        detail={events === undefined ? LOADING : tally(events)}
        onPress={() => navigation.navigate('IntruderLog')}
      />
    </Section>
  );
}
