import { StyleSheet, View } from 'react-native';
import type { Option } from './choices';
import { Center } from './layout';
import { Text } from './Text';
import { radius, spacing, TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One of a few short values, side by side on one track. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const { color } = useTheme();
  const chosen = { backgroundColor: color.surface, borderColor: color.outline };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: color.fill }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <Center style={[styles.thumb, option.value === value && chosen]}>
            <Text variant="label" tone={option.value === value ? 'text' : 'muted'} centered>
              {option.label}
            </Text>
          </Center>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.md },
  target: { flex: 1, minHeight: TOUCH_SIZE, padding: spacing.xs },
  thumb: {
    borderRadius: radius.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
  },
});
