import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { wallClock } from '../../../../base/calendar';
import { isolateRightToLeft } from '../../../../base/format';
import { useDevice } from '../../../../shell/phone';
import { useCalendar } from '../../../../shell/time';
import {
  Icon,
  ListRow,
  radius,
  spacing,
  Text,
  TOUCH_SIZE,
  Touchable,
  useTheme,
} from '../../../../ui';
import type { Dose } from '../../doses';
import type { DoseLog } from './useDoseLog';

const STATUSES = {
  taken: { label: 'Taken', glyph: CircleCheck, tone: 'success' },
  skipped: { label: 'Skipped', glyph: CircleSlash, tone: 'muted' },
  missed: { label: 'Missed', glyph: CircleX, tone: 'danger' },
  due: { label: 'Due now', glyph: Clock, tone: 'warning' },
  upcoming: { label: 'Later', glyph: CircleDashed, tone: 'muted' },
} as const;

export function DoseRow({ dose, log }: { dose: Dose; log: DoseLog }) {
  const { clock } = useDevice();
  const { color } = useTheme();
  const calendar = useCalendar();
  const { label, glyph, tone } = STATUSES[dose.status];
  const planned = dose.scheduled ? calendar.time(dose.time) : 'Unscheduled';
  const due = dose.status === 'due';

  function formatTakenAt(at: number) {
    const { day, time } = wallClock(clock, at);
    return day === dose.day ? ` at ${calendar.time(time)}` : `: ${calendar.moment(at)}`;
  }

  return (
    <ListRow
      leading={<Icon glyph={glyph} tone={tone} />}
      title={[dose.name, dose.dose].map(isolateRightToLeft).join(' · ')}
      detail={
        <>
          {planned} ·{' '}
          <Text variant={tone === 'muted' ? 'small' : 'label'} tone={tone}>
            {dose.takenAt === null ? label : label + formatTakenAt(dose.takenAt)}
          </Text>
        </>
      }
      onPress={() => log.menu(dose)}
      actions={
        (due || dose.status === 'upcoming') && (
          <Touchable
            aria-label={`Take ${dose.name}, ${planned}`}
            onPress={() => log.take(dose)}
            style={styles.target}
          >
            <View style={[styles.take, { backgroundColor: due ? color.accent : color.fill }]}>
              <Text variant="label" tone={due ? 'onAccent' : 'text'}>
                Take
              </Text>
            </View>
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingEnd: spacing.lg },
  take: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.full },
});
