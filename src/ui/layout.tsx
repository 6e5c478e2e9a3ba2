import { View, type ViewProps } from 'react-native';
import { radius, spacing, useTheme, type Spacing } from './theme';

interface BoxProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Column({ gap, padding, grow, style, ...rest }: BoxProps) {
  return (
    <View
      {...rest}
      style={[
        gap && { gap: spacing[gap] },
        padding && { padding: spacing[padding] },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...rest }: BoxProps & { wrap?: boolean }) {
  return (
    <Column
      {...rest}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

/** Fills its parent, with its content in the middle. */
export function Center({ style, ...rest }: BoxProps) {
  return (
    <Column
      {...rest}
      style={[{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }, style]}
    />
  );
}

export function Card({ style, ...rest }: BoxProps) {
  const { color } = useTheme();
  return (
    <Column
      gap="md"
      padding="lg"
      {...rest}
      style={[{ backgroundColor: color.surface, borderRadius: radius.lg }, style]}
    />
  );
}
