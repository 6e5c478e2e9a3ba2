import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pill from 'lucide-react-native/icons/pill';
import { counted } from '../../../base/format';
import { useAppNavigation } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { useCalendar, useLiveNow } from '../../../shell/time';
import { Chip, Icon, ListRow, Row, Section, spacing } from '../../../ui';
import { getAgenda } from '../agenda';
import { selectDueDoses } from '../doses';
import { tickHabit } from '../habits';
import { switchProfile } from '../profiles';
import { formatDoseSummary } from '../wording';
import { DoseRow } from './medications/DoseRow';
import { TakeAllRow } from './medications/TakeAllRow';
import { useDoseLog } from './medications/useDoseLog';

/** Home's card: the active profile's doses and habits, and other profiles' due or missed doses. */
export function Today() {
  const space = useSpace();
  const navigation = useAppNavigation();
  const { moment } = useCalendar();
  const agenda = useLiveNow(getAgenda);
  const log = useDoseLog(agenda?.profile.name ?? '');
  if (!agenda) return null;

  const {
    profile,
    day,
    doses,
    visibleDoses,
    habits,
    summary,
    otherSummaries,
    yesterdayUnloggedCount,
  } = agenda;
  const dueDoses = selectDueDoses(doses);
  const taken = doses.filter(({ status }) => status === 'taken').length;
  const openLog = () => navigation.navigate('Insights', { tab: 'medications' });
  return (
    <>
      {otherSummaries.length > 0 && (
        <Section title="In other profiles">
          {otherSummaries.map((other) => (
            <ListRow
              key={other.profile.id}
              leading={<Icon glyph={Pill} tone="danger" />}
              title={other.profile.name}
              detail={formatDoseSummary({ ...other, nextAt: null }, moment)}
              onPress={() => switchProfile(space, other.profile.id)}
            />
          ))}
        </Section>
      )}
      {doses.length + habits.length > 0 && (
        <Section title={profile.isSelf ? 'Today' : `Today for ${profile.name}`}>
          {visibleDoses.map((dose) => (
            <DoseRow key={dose.id} dose={dose} log={log} />
          ))}
          {dueDoses.length > 1 && <TakeAllRow doses={dueDoses} log={log} />}
          {doses.length > visibleDoses.length && (
            <ListRow
              leading={<Icon glyph={Pill} tone={summary?.missedCount ? 'danger' : 'accent'} />}
              title={`${taken} of ${counted(doses.length, 'dose')} taken`}
              detail={summary && formatDoseSummary({ ...summary, dueCount: 0 }, moment)}
              onPress={openLog}
            />
          )}
          {yesterdayUnloggedCount > 0 && (
            <ListRow
              leading={<Icon glyph={CircleAlert} tone="warning" />}
              title={`${counted(yesterdayUnloggedCount, 'dose')} not logged yesterday`}
              onPress={() => navigation.navigate('Insights', { tab: 'medications', dayOffset: -1 })}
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
