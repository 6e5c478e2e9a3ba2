import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, radius, Row, spacing, Text, useTheme } from '../../../../ui';
import { formatDuration } from './format-duration';
import type { Recording } from './useRecorder';

const BAR_WIDTH = 3;
const METER_HEIGHT = 32;

export function RecordingBar({ recording }: { recording: Recording }) {
  const { color } = useTheme();
  const { levels, durationMs } = useStore(recording.meter);
  const fillStyle = { backgroundColor: color.danger };
  // Rounded to steps of 10, so that a screen reader does not announce every buffer.
  const peakPercent = Math.round(Math.max(...levels) * 10) * 10;
  return (
    <Row gap="md" style={[styles.card, { backgroundColor: color.surface }]}>
      <Row gap="sm">
        <View style={[styles.indicator, fillStyle]} />
        <Text role="timer" variant="strong" figures>
          {formatDuration(durationMs)}
        </Text>
      </Row>
      <Row
        grow
        accessible
        role="progressbar"
        aria-label="Recording level"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={peakPercent}
        style={styles.meter}
      >
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.bar, fillStyle, { height: Math.max(BAR_WIDTH, level * METER_HEIGHT) }]}
          />
        ))}
      </Row>
      <Button label="Stop" icon={Square} onPress={recording.stop} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radius.lg,
  },
  indicator: { width: spacing.md, height: spacing.md, borderRadius: radius.full },
  meter: { height: METER_HEIGHT, gap: BAR_WIDTH, justifyContent: 'flex-end', overflow: 'hidden' },
  bar: { width: BAR_WIDTH, borderRadius: radius.full },
});
