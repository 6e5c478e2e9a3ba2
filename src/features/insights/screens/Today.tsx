import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Pill from 'lucide-react-native/icons/pill';
import { counted } from '../../../base/format';
import { useAppNavigation } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { useLiveNow } from '../../../shell/time';
import { Chip, Icon, ListRow, Row, Section, spacing } from '../../../ui';
import { agenda } from '../agenda';
import { tickHabit } from '../habits';
import { switchProfile } from '../profiles';
import { writeWaiting } from '../wording';
import { DoseRow } from './medications/DoseRow';
import { useDoseLog } from './medications/useDoseLog';

/** Home's card: the active profile's doses and habits, and whoever else has a dose waiting. */
export function Today() {
  const space = useSpace();
  const navigation = useAppNavigation();
  const found = useLiveNow(agenda);
  const log = useDoseLog(found?.profile.name ?? '');
  if (!found) return null;

  const { profile, day, doses, pressing, habits, others } = found;
  const taken = doses.filter(({ status }) => status === 'taken').length;
  const openLog = () => navigation.navigate('Insights', { tab: 'medications' });
  return (
    <>
      {others.length > 0 && (
        <Section title="In other profiles">
          {others.map((waiting) => (
            <ListRow
              key={waiting.profile.id}
              leading={<Icon glyph={Pill} tone="danger" />}
              title={`${waiting.profile.name}: ${writeWaiting(waiting)}`}
              onPress={() => switchProfile(space, waiting.profile.id)}
            />
          ))}
        </Section>
      )}
      {doses.length + habits.length > 0 && (
        <Section title={profile.isSelf ? 'Today' : `Today for ${profile.name}`}>
          {pressing.map((dose) => (
            <DoseRow key={dose.id} dose={dose} log={log} />
          ))}
          {doses.length > pressing.length && (
            <ListRow
              icon={Pill}
              tone="accent"
              title={`${taken} of ${counted(doses.length, 'dose')} taken · Show all`}
              onPress={openLog}
            />
          )}
          {habits.length > 0 && (
            <Row wrap padding="sm" style={{ columnGap: spacing.sm, paddingHorizontal: spacing.lg }}>
              {habits.map(({ id, name, days }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  icon={days.length > 0 ? Check : Circle}
                  selected={days.length > 0}
                  onPress={() => tickHabit(space, id, day, days.length === 0)}
                />
              ))}
            </Row>
          )}
        </Section>
      )}
    </>
  );
}
