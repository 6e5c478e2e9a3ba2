import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { radius, spacing, TOUCH_SIZE, useTheme } from './theme';
import { Touchable, type Action } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

interface ChipProps {
  label: string;
  icon?: Glyph;
  leading?: ReactNode;
  onPress: Action;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  icon,
  leading,
  onPress,
  role = 'button',
  selected,
  disabled,
}: ChipProps) {
  const { color } = useTheme();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <Row
        gap="sm"
        style={[styles.chip, { backgroundColor: selected ? color.accent : color.fill }]}
      >
        {icon ? <Icon glyph={icon} tone={tone} size={16} /> : leading}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.chipLabel}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One of a few values, as chips that wrap. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** Switches between the parts of one screen. Scrolls sideways when large text needs the room. */
export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { color } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.fill}
    >
      <Row role="tablist" aria-label={label} style={styles.fill}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, { borderColor: selected ? color.accent : color.border }]}
            >
              <Text variant="label" tone={selected ? 'accent' : 'muted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  chipLabel: { maxWidth: 240 },
  chips: { columnGap: spacing.sm },
  tabs: { flexGrow: 0 },
  fill: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
  },
});
