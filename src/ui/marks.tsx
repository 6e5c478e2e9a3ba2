/** What a checkbox and a switch look like. The row or cell around them is the control. */
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { radius, spacing, useTheme } from './theme';

export function CheckMark({ checked }: { checked: boolean }) {
  const { color } = useTheme();
  const backgroundColor = checked ? color.accent : color.surface;
  return (
    <View
      style={[
        styles.check,
        { backgroundColor, borderColor: checked ? color.accent : color.outline },
      ]}
    >
      {checked && <Icon glyph={Check} tone="onAccent" size={16} />}
    </View>
  );
}

export function SwitchMark({ on }: { on: boolean }) {
  const { color } = useTheme();
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: on ? color.accent : color.outline,
          alignItems: on ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: color.surface }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  check: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 48, padding: spacing.xs, borderRadius: radius.full },
  thumb: { width: 20, height: 20, borderRadius: radius.full },
});
