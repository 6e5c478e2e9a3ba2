import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Column } from './layout';
import { CheckMark, SwitchMark } from './marks';
import { Text } from './Text';
import { radius, spacing, useTheme, type ColorRole } from './theme';
import { Touchable, type Action } from './Touchable';

interface RowContent {
  /** Text, or `Text` elements. */
  title: ReactNode;
  detail?: ReactNode;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: ColorRole;
  /** Cuts the title and the detail at this many lines each. */
  lines?: number;
}

function Content({ title, detail, icon, leading, trailing, tone, lines }: RowContent) {
  return (
    <>
      {icon ? <Icon glyph={icon} tone={tone ?? 'muted'} /> : leading}
      <Column grow style={styles.text}>
        <Text tone={tone} numberOfLines={lines} style={styles.line}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={lines} style={styles.line}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContent {
  onPress?: Action;
  onLongPress?: () => void;
  /** Buttons of their own, beside the part of the row that can be tapped. */
  actions?: ReactNode;
}

export function ListRow({ onPress, onLongPress, actions, ...content }: ListRowProps) {
  return (
    <View style={styles.withActions}>
      {onPress ? (
        <Touchable onPress={onPress} onLongPress={onLongPress} style={[styles.row, styles.grow]}>
          <Content {...content} />
        </Touchable>
      ) : (
        <View style={[styles.row, styles.grow]}>
          <Content {...content} />
        </View>
      )}
      {actions}
    </View>
  );
}

interface ToggleRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...content }: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Content {...content} trailing={<SwitchMark on={value} />} />
    </Touchable>
  );
}

export function CheckRow({ value, onChange, ...content }: ToggleRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Content {...content} trailing={<CheckMark checked={value} />} />
    </Touchable>
  );
}

/** A few rows on one card, with an optional heading above and a note below. */
export function Section({
  title,
  note,
  children,
}: {
  title?: string;
  note?: string;
  children: ReactNode;
}) {
  const { color } = useTheme();
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="label" tone="muted" style={styles.aside}>
          {title}
        </Text>
      ) : null}
      <View style={{ backgroundColor: color.surface, borderRadius: radius.lg }}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View
            style={
              index > 0 && { borderTopWidth: StyleSheet.hairlineWidth, borderColor: color.border }
            }
          >
            {child}
          </View>
        ))}
      </View>
      {note ? (
        <Text variant="small" tone="muted" style={styles.aside}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  withActions: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Keeps a short line next to the icon, also if its script runs against the layout direction.
  text: { alignItems: 'flex-start' },
  line: { maxWidth: '100%' },
  grow: { flex: 1 },
  aside: { paddingHorizontal: spacing.xs },
});
