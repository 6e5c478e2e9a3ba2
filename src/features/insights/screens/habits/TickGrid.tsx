import { StyleSheet, View } from 'react-native';
import { daysIn, weekdayOf, weekdaysFrom, type DayRange } from '../../../../base/calendar';
import { useDevice } from '../../../../shell/phone';
import { useSpace } from '../../../../shell/session';
import { useCalendar } from '../../../../shell/time';
import { radius, Row, Text, TOUCH_SIZE, Touchable, useTheme } from '../../../../ui';
import { tickHabit, type Habit } from '../../habits';

/** Seven columns leave no room for more. Each day's full name is its label. */
const MAX_SCALE = 1.3;

/** A week or a month of days to tick, under the names of the weekdays. */
export function TickGrid({ habit, range }: { habit: Habit; range: DayRange }) {
  const space = useSpace();
  const { color } = useTheme();
  const calendar = useCalendar();
  const weekdays = weekdaysFrom(useDevice().locale.firstWeekday);
  return (
    <Row wrap>
      {weekdays.map((weekday) => (
        <View key={weekday} aria-hidden style={styles.column}>
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_SCALE}>
            {calendar.weekday(weekday)}
          </Text>
        </View>
      ))}
      {weekdays.slice(0, weekdays.indexOf(weekdayOf(range.from))).map((weekday) => (
        <View key={weekday} style={styles.column} />
      ))}
      {daysIn(range).map((day) => {
        const ticked = habit.days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={`${habit.name}, ${calendar.day(day)}`}
            aria-checked={ticked}
            disabled={day > calendar.today && !ticked}
            onPress={() => tickHabit(space, habit.id, day, !ticked)}
            style={[styles.column, styles.target]}
          >
            <View
              style={[
                styles.day,
                day <= calendar.today && { backgroundColor: color.fill },
                day === calendar.today && { borderColor: color.accent, borderWidth: 2 },
                ticked && { backgroundColor: color.accent },
              ]}
            >
              <Text
                variant="label"
                tone={ticked ? 'onAccent' : 'text'}
                figures
                maxFontSizeMultiplier={MAX_SCALE}
              >
                {Number(day.slice(8))}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { width: '14.28%', alignItems: 'center' },
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  day: {
    width: 36,
    height: 36,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
