import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { I18nManager, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SECOND } from '../../../../base/calendar';
import { radius, Row, spacing, Text, TOUCH_SIZE, useAttempt, useTheme } from '../../../../ui';
import { formatDuration } from './format-duration';

export const SKIP_MS = 10 * SECOND;
const THUMB_SIZE = 16;

interface SeekBarProps {
  label: string;
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => unknown;
}

export function SeekBar({ label, positionMs, durationMs, onSeek }: SeekBarProps) {
  const { color } = useTheme();
  const runAction = useAttempt();
  const trackBounds = useRef({ left: 0, width: 0 });
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const displayedMs = clamp(dragPositionMs ?? positionMs, 0, durationMs);
  const seekTo = (targetMs: number) => runAction(() => onSeek(targetMs));

  function getTouchPositionMs({ nativeEvent }: GestureResponderEvent) {
    const { left, width } = trackBounds.current;
    const fraction = clamp(
      (nativeEvent.pageX - left - THUMB_SIZE / 2) / (width - THUMB_SIZE),
      0,
      1,
    );
    return (I18nManager.isRTL ? 1 - fraction : fraction) * durationMs;
  }

  function handleDragStart(event: GestureResponderEvent) {
    trackBounds.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragPositionMs(getTouchPositionMs(event));
    // On Android, returning true prevents the parent scroll view from intercepting the gesture.
    return true;
  }

  function handleDragEnd(event: GestureResponderEvent) {
    seekTo(getTouchPositionMs(event));
    setDragPositionMs(null);
  }

  return (
    <Row gap="md" style={styles.row}>
      <Text variant="caption" tone="muted" figures>
        {formatDuration(displayedMs)}
      </Text>
      <Row
        grow
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationMs / SECOND)}
        aria-valuenow={Math.floor(displayedMs / SECOND)}
        aria-valuetext={`${formatDuration(displayedMs)} of ${formatDuration(durationMs)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(positionMs + (nativeEvent.actionName === 'increment' ? SKIP_MS : -SKIP_MS))
        }
        onLayout={({ nativeEvent }) => {
          trackBounds.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleDragStart}
        onResponderMove={(event) => setDragPositionMs(getTouchPositionMs(event))}
        onResponderRelease={handleDragEnd}
        onResponderTerminate={() => setDragPositionMs(null)}
        style={styles.track}
      >
        <View style={[styles.segment, { flexGrow: displayedMs, backgroundColor: color.accent }]} />
        <View style={[styles.thumb, { backgroundColor: color.accent }]} />
        <View
          style={[
            styles.segment,
            { flexGrow: durationMs - displayedMs, backgroundColor: color.border },
          ]}
        />
      </Row>
      <Text variant="caption" tone="muted" figures>
        {formatDuration(durationMs)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  track: { height: TOUCH_SIZE, pointerEvents: 'box-only' },
  segment: { height: spacing.xs, borderRadius: radius.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
});
