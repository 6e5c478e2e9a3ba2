import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { radius, useTheme, type ColorRole, type Tint } from './theme';

/** Import each one from `lucide-react-native/icons/NAME`: the package's index adds 2 MB. */
export type Glyph = LucideIcon;

export function Icon({
  glyph: Shape,
  tone = 'text',
  size = 22,
}: {
  glyph: Glyph;
  tone?: ColorRole;
  size?: number;
}) {
  const { color } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={color[tone]} size={size} />
    </View>
  );
}

/** An icon on a tinted square. */
export function IconBadge({
  glyph: Shape,
  tint = 'teal',
  size = 40,
}: {
  glyph: Glyph;
  tint?: Tint;
  size?: number;
}) {
  const { strong, soft } = useTheme().tint[tint];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size > 48 ? radius.lg : radius.md,
        backgroundColor: soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Shape color={strong} size={Math.round(size * 0.52)} />
    </View>
  );
}
