import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { BAR_MAX_FONT_SCALE, radius, spacing, TOUCH_SIZE, useTheme, type ColorRole } from './theme';
import { Touchable, type Action } from './Touchable';

export interface Command {
  label: string;
  icon?: Glyph;
  onPress: Action;
  disabled?: boolean;
}

const KINDS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'fill', ink: 'text' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} as const;

interface ButtonProps extends Command {
  kind?: keyof typeof KINDS;
  busy?: boolean;
  /** Uses the label text size, for a button beside small text. */
  compact?: boolean;
  /** Shares the width of a row with the other buttons in it. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  onPress,
  disabled,
  kind = 'primary',
  busy,
  compact,
  grow,
}: ButtonProps) {
  const { color } = useTheme();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled === true || busy === true}
      style={[styles.button, ground && { backgroundColor: color[ground] }, grow && { flexGrow: 1 }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color[ink]} />
      ) : (
        icon && <Icon glyph={icon} tone={ink} size={20} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that shows only its icon. Screen readers say its label. */
export function IconButton({
  label,
  icon,
  onPress,
  disabled,
  tone,
}: Command & { icon: Glyph; tone?: ColorRole }) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.icon}>
      <Icon glyph={icon} tone={tone} />
    </Touchable>
  );
}

/** An icon over a short label, for a row of actions in a footer. */
export function BarButton({
  label,
  icon,
  onPress,
  disabled,
  tone,
}: Command & { icon: Glyph; tone?: ColorRole }) {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.bar}>
      <Icon glyph={icon} tone={tone} />
      <Text variant="caption" tone={tone} centered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_SIZE } as const;

const styles = StyleSheet.create({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  icon: { ...centered, width: TOUCH_SIZE },
  bar: { ...centered, flex: 1, gap: spacing.xs },
});
