import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { weekOf } from '../../../../base/calendar';
import { counted } from '../../../../base/format';
import { useLive } from '../../../../shell/live';
import { useDevice } from '../../../../shell/phone';
import { useAppNavigation } from '../../../../shell/routes';
import { useCalendar } from '../../../../shell/time';
import { Column, Icon, ListRow, Section, spacing, useTheme } from '../../../../ui';
import { habitProgress, ticksIn } from '../../habits';
import { writeProgress } from '../../wording';
import { ChartCard } from '../chart/ChartCard';
import type { TabProps } from '../parts';
import { TickGrid } from './TickGrid';

function TicksChart({ profileId, span }: TabProps) {
  const { color } = useTheme();
  const ticks = useLive(ticksIn, profileId, span.range);
  if (!ticks) return null;
  const { range, daily, total, target } = ticks;
  const series = [daily.map((names) => names && names.length)];
  return (
    <ChartCard
      title="Habits"
      span={span}
      range={range}
      keys={[{ color: color.accent }]}
      chart={
        total === 0
          ? null
          : {
              data: { kind: 'bars', series, smallestStep: 1 },
              whole: { figure: counted(total, 'tick'), detail: `Against a target of ${target}` },
              ofDay: (index) =>
                daily[index] && {
                  figure: counted(daily[index].length, 'tick'),
                  detail: daily[index].join(', '),
                },
            }
      }
    />
  );
}

export function HabitsTab({ profileId, span }: TabProps) {
  const navigation = useAppNavigation();
  const { firstWeekday } = useDevice().locale;
  const { today } = useCalendar();
  const habits = useLive(habitProgress, profileId, today, firstWeekday);
  if (!habits) return null;
  return (
    <>
      <Section>
        {habits.map((habit) => (
          <Column key={habit.id} style={{ paddingBottom: spacing.sm }}>
            <ListRow
              title={habit.name}
              detail={writeProgress(habit)}
              lines={2}
              trailing={<Icon glyph={CalendarDays} tone="muted" />}
              onPress={() => navigation.navigate('HabitCalendar', { profileId, id: habit.id })}
            />
            <Column style={{ paddingHorizontal: spacing.sm }}>
              <TickGrid habit={habit} range={weekOf(today, firstWeekday)} />
            </Column>
          </Column>
        ))}
      </Section>
      <TicksChart profileId={profileId} span={span} />
    </>
  );
}
