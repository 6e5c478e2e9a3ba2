import Pill from 'lucide-react-native/icons/pill';
import { useAppNavigation } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { useCalendar } from '../../../shell/time';
import { Icon, ListRow, Section } from '../../../ui';
import { switchProfile, formatDoseSummary, type DoseSummary } from '../../insights';

/** Dose notifications also read "Reminder", so the Reminders screen links to the dose logs. */
export function MedicineTimes({ summaries }: { summaries: DoseSummary[] }) {
  const space = useSpace();
  const navigation = useAppNavigation();
  const calendar = useCalendar();

  async function openMedications(profileId: string) {
    await switchProfile(space, profileId);
    navigation.navigate('Insights', { tab: 'medications' });
  }

  return (
    <Section title="Medications">
      {summaries.map((summary) => (
        <ListRow
          key={summary.profile.id}
          leading={
            <Icon
              glyph={Pill}
              tone={summary.dueCount + summary.missedCount > 0 ? 'danger' : 'muted'}
            />
          }
          title={`Doses for ${summary.profile.name}`}
          detail={formatDoseSummary(summary, calendar.moment)}
          onPress={() => openMedications(summary.profile.id)}
        />
      ))}
    </Section>
  );
}
