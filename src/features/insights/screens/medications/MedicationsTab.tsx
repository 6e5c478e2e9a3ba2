import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Pill from 'lucide-react-native/icons/pill';
import { useState } from 'react';
import { addDays } from '../../../../base/calendar';
import { AlarmPermissions } from '../../../../shell/alarm-permissions';
import { useLive } from '../../../../shell/live';
import { useAppNavigation } from '../../../../shell/routes';
import { useCalendar, useLiveNow } from '../../../../shell/time';
import { IconBadge, IconButton, ListRow, Section, useTheme } from '../../../../ui';
import { adherenceIn, type Adherence } from '../../adherence';
import { dosesIn, isUnloggedMiss, selectDueDoses } from '../../doses';
import { listMedications } from '../../medications';
import { percentTaken, writeRegimen } from '../../wording';
import { ChartCard } from '../chart/ChartCard';
import { Stepper, type TabProps } from '../parts';
import { DoseRow } from './DoseRow';
import { TakeAllRow } from './TakeAllRow';
import { useDoseLog, type DoseLog } from './useDoseLog';

interface DayLogProps {
  profileId: string;
  log: DoseLog;
  /** The day to show first, in days from today. */
  initialDayOffset: number;
}

function DayLog({ profileId, log, initialDayOffset }: DayLogProps) {
  const calendar = useCalendar();
  const [dayOffset, setDayOffset] = useState(initialDayOffset);
  const selectedDay = addDays(calendar.today, dayOffset);
  // The query returns its day, so that the heading always matches the rows while another day loads.
  const { day = selectedDay, doses } =
    useLiveNow(
      async (space, id: string, from: string) => ({
        day: from,
        doses: await dosesIn(space, id, { from, to: from }),
      }),
      profileId,
      selectedDay,
    ) ?? {};
  const dueDoses = selectDueDoses(doses ?? []);
  const unloggedMisses = doses?.filter(isUnloggedMiss) ?? [];
  return (
    <Section title="Dose log">
      <Stepper
        unit="day"
        title={calendar.day(day)}
        atEnd={dayOffset === 0}
        onStep={(step) => setDayOffset(dayOffset + step)}
      />
      {doses?.length === 0 && <ListRow tone="muted" title="No doses on this day" />}
      {doses?.map((dose) => (
        <DoseRow key={dose.id} dose={dose} log={log} />
      ))}
      {dueDoses.length > 1 && <TakeAllRow doses={dueDoses} log={log} />}
      {/* Not for today, where it would take the position of the row above after a tap on that. */}
      {day < calendar.today && unloggedMisses.length > 1 && (
        <TakeAllRow doses={unloggedMisses} log={log} />
      )}
    </Section>
  );
}

const readout = (adherence: Adherence) => ({
  figure: `${percentTaken(adherence)} taken`,
  detail: `${adherence.taken} taken, ${adherence.skipped} skipped, ${adherence.missed} missed`,
});

function AdherenceChart({ profileId, span }: TabProps) {
  const { color } = useTheme();
  const adherence = useLiveNow(adherenceIn, profileId, span.range);
  if (!adherence) return null;
  const daily = adherence.daily.map((day) => (day.total > 0 ? day : null));
  const series = (['taken', 'skipped', 'missed'] as const).map((status) =>
    daily.map((day) => day && day[status]),
  );
  return (
    <ChartCard
      title="Adherence"
      span={span}
      range={adherence.range}
      keys={[
        { color: color.accent, label: 'Taken' },
        { color: color.outline, label: 'Skipped' },
        { color: color.danger, fill: color.dangerSoft, label: 'Missed' },
      ]}
      chart={
        adherence.total === 0
          ? null
          : {
              data: { kind: 'bars', series, smallestStep: 1 },
              whole: readout(adherence),
              ofDay: (index) => daily[index] && readout(daily[index]),
            }
      }
    />
  );
}

export function MedicationsTab({
  profileId,
  owner,
  span,
  initialDayOffset,
}: TabProps & { owner: string; initialDayOffset: number }) {
  const navigation = useAppNavigation();
  const calendar = useCalendar();
  const log = useDoseLog(owner);
  const medications = useLive(listMedications, profileId) ?? [];
  const rings = medications.some(({ current }) => current.active && current.times.length > 0);
  return (
    <>
      {rings && <AlarmPermissions needed />}
      <DayLog profileId={profileId} log={log} initialDayOffset={initialDayOffset} />
      <Section title="Medications">
        {medications.map((medication) => {
          const { id, name, current } = medication;
          return (
            <ListRow
              key={id}
              leading={<IconBadge glyph={Pill} tint={current.active ? 'green' : 'grey'} />}
              title={name}
              detail={writeRegimen(current, calendar.time)}
              onPress={() => navigation.navigate('Medication', { profileId, id })}
              actions={
                current.active && (
                  <IconButton
                    label={`Log an unscheduled dose of ${name}`}
                    icon={CirclePlus}
                    tone="accent"
                    onPress={() => log.takeExtra(medication)}
                  />
                )
              }
            />
          );
        })}
      </Section>
      <AdherenceChart profileId={profileId} span={span} />
    </>
  );
}
