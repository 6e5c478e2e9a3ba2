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
import { dosesIn } from '../../doses';
import { listMedications } from '../../medications';
import { percentTaken, writeRegimen } from '../../wording';
import { ChartCard } from '../chart/ChartCard';
import { Stepper, type TabProps } from '../parts';
import { DoseRow } from './DoseRow';
import { useDoseLog, type DoseLog } from './useDoseLog';

function DayLog({ profileId, log }: { profileId: string; log: DoseLog }) {
  const calendar = useCalendar();
  const [offset, setOffset] = useState(0);
  const wanted = addDays(calendar.today, offset);
  // The heading comes with its rows, so that one day's doses never stand under another's name.
  const { day = wanted, doses } =
    useLiveNow(
      async (space, id: string, from: string) => ({
        day: from,
        doses: await dosesIn(space, id, { from, to: from }),
      }),
      profileId,
      wanted,
    ) ?? {};
  return (
    <Section title="Dose log">
      <Stepper
        unit="day"
        title={calendar.day(day)}
        atEnd={offset === 0}
        onStep={(step) => setOffset(offset + step)}
      />
      {doses?.length === 0 && <ListRow tone="muted" title="No doses on this day" />}
      {doses?.map((dose) => (
        <DoseRow key={dose.id} dose={dose} log={log} />
      ))}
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

export function MedicationsTab({ profileId, owner, span }: TabProps & { owner: string }) {
  const navigation = useAppNavigation();
  const calendar = useCalendar();
  const log = useDoseLog(owner);
  const medications = useLive(listMedications, profileId) ?? [];
  const rings = medications.some(({ current }) => current.active && current.times.length > 0);
  return (
    <>
      {rings && <AlarmPermissions needed />}
      <DayLog profileId={profileId} log={log} />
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
