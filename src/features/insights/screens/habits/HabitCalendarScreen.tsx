import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { addMonths, monthOf } from '../../../../base/calendar';
import { counted } from '../../../../base/format';
import { useLeaveWhen } from '../../../../shell/leaving';
import { useLive } from '../../../../shell/live';
import { useDevice } from '../../../../shell/phone';
import type { ScreenProps } from '../../../../shell/routes';
import { useCalendar, useMinute } from '../../../../shell/time';
import { Card, IconButton, ListRow, Screen, Section, Text } from '../../../../ui';
import { habitProgress, habitsIn } from '../../habits';
import { OwnerBanner } from '../OwnerBanner';
import { Stepper } from '../parts';
import { TickGrid } from './TickGrid';

export function HabitCalendarScreen({ route, navigation }: ScreenProps<'HabitCalendar'>) {
  useMinute();
  const { id, profileId } = route.params;
  const { firstWeekday } = useDevice().locale;
  const calendar = useCalendar();
  const [month, setMonth] = useState(monthOf(calendar.today));
  const all = useLive(habitProgress, profileId, calendar.today, firstWeekday);
  const habit = all?.find((other) => other.id === id);
  const inMonth = useLive(habitsIn, profileId, month)?.find((other) => other.id === id);
  useLeaveWhen(all !== undefined && !habit);
  if (!habit || !inMonth) return null;

  const figures = {
    'This week': `${habit.days.length} of ${habit.targetPerWeek}`,
    'Days in a row': habit.dayStreak,
    'Weeks in a row on target': habit.weekStreak,
    [`In ${calendar.month(month.from)}`]: counted(inMonth.days.length, 'day'),
  };

  return (
    <Screen
      title={habit.name}
      top={<OwnerBanner profileId={profileId} />}
      actions={
        <IconButton
          label="Edit"
          icon={Pencil}
          onPress={() => navigation.navigate('Habit', route.params)}
        />
      }
    >
      <Card gap="xs" padding="sm">
        <Stepper
          unit="month"
          title={calendar.month(month.from)}
          atEnd={month.to >= calendar.today}
          onStep={(step) => setMonth(monthOf(addMonths(month.from, step)))}
        />
        <TickGrid habit={inMonth} range={month} />
      </Card>
      <Section>
        {Object.entries(figures).map(([title, figure]) => (
          <ListRow
            key={title}
            title={title}
            trailing={
              <Text variant="strong" figures>
                {figure}
              </Text>
            }
          />
        ))}
      </Section>
    </Screen>
  );
}
