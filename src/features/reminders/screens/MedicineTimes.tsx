import Pill from 'lucide-react-native/icons/pill';
import { useAppNavigation } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { useCalendar, useLiveNow } from '../../../shell/time';
import { Icon, ListRow, Section } from '../../../ui';
import { switchProfile, waitingDoses, writeWaiting } from '../../insights';

/** A dose rings as "Reminder" too, so this is where its owner may come to look for it. */
export function MedicineTimes({ nextAt }: { nextAt: number }) {
  const space = useSpace();
  const navigation = useAppNavigation();
  const calendar = useCalendar();
  const waiting = useLiveNow(waitingDoses);
  const open = () => navigation.navigate('Insights', { tab: 'medications' });
  return (
    <Section title="Medications">
      {waiting?.map((doses) => (
        <ListRow
          key={doses.profile.id}
          leading={<Icon glyph={Pill} tone="danger" />}
          title={doses.profile.name}
          detail={writeWaiting(doses)}
          onPress={() => switchProfile(space, doses.profile.id).then(open)}
        />
      ))}
      <ListRow
        icon={Pill}
        title="Dose times"
        detail={`Next: ${calendar.moment(nextAt)}`}
        onPress={open}
      />
    </Section>
  );
}
