import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Timer from 'lucide-react-native/icons/timer';
import {
  changeProtections,
  countIntruders,
  IDLE_MINUTES,
  readIdleMinutes,
  saveIdleMinutes,
  type Protections,
} from '../..';
import { counted } from '../../../../base/format';
import { useLive } from '../../../../shell/live';
import { useDevice } from '../../../../shell/phone';
import { useAppNavigation } from '../../../../shell/routes';
import { useServices } from '../../../../shell/services';
import { useSession } from '../../../../shell/session';
import { ListRow, Section, useDialogs } from '../../../../ui';
import { LockActor } from '../lock-actor';
import { CaptureChoice, DisguiseChoice, DURESS } from '../protection-choices';
import { usePinChanges } from './usePinChanges';

const after = (minutes: number) => `After ${counted(minutes, 'minute')}`;

export function SecuritySettings() {
  const device = useDevice();
  const { space, jobs } = useSession();
  const { confirmPin } = useServices();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const actor = LockActor.useActorRef();
  const { disguise, capture } = LockActor.useSelector((state) => state.context.install);
  const { editPin, editDuressPin } = usePinChanges();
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

  const turn = (setting: keyof Protections, name: string) => async (on: boolean) => {
    if (!(await confirmPin(`To turn ${name} ${on ? 'on' : 'off'}.`))) return false;
    const protections = await jobs.run(null, () => changeProtections(device, { [setting]: on }));
    actor.send({ type: 'protected', protections });
    return true;
  };

  return (
    <>
      <Section title="Security" note={DURESS.note}>
        <ListRow icon={KeyRound} title="Change PIN" onPress={editPin} />
        <ListRow
          icon={Timer}
          title="Lock when idle"
          detail={idleMinutes ? after(idleMinutes) : ' '}
          onPress={editIdleTime}
        />
        <ListRow {...DURESS.row} onPress={editDuressPin} />
      </Section>
      <DisguiseChoice value={disguise} onChange={turn('disguise', 'the disguise')} />
      <CaptureChoice value={capture} onChange={turn('capture', 'intruder capture')}>
        <ListRow
          icon={ScanFace}
          title="Intruder log"
          detail={events === undefined ? ' ' : events > 0 ? counted(events, 'event') : 'No events'}
          onPress={() => navigation.navigate('IntruderLog')}
        />
      </CaptureChoice>
    </>
  );
}
