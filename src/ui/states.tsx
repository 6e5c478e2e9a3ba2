import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, View } from 'react-native';
import { Button, type Command } from './Button';
import { Icon, IconBadge, type Glyph } from './Icon';
import { Center, Column, Row } from './layout';
import { Text } from './Text';
import { radius, spacing, useTheme, type Tint } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  tint?: Tint;
  title: string;
  message: string;
  action?: Command;
}

export function EmptyState({ icon, tint, title, message, action }: EmptyStateProps) {
  return (
    <Center gap="lg" padding="xl">
      <IconBadge glyph={icon} tint={tint} size={72} />
      <Column gap="sm" style={{ maxWidth: 320 }}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Center>
  );
}

export const NoMatches = ({ message = 'Check the spelling, or try fewer words.' }) => (
  <EmptyState icon={SearchX} tint="grey" title="No matches" message={message} />
);

export function Spinner({ label }: { label: string }) {
  const { color } = useTheme();
  return (
    <Center padding="xl">
      <ActivityIndicator aria-label={label} size="large" color={color.accent} />
    </Center>
  );
}

const BANNERS = {
  info: { icon: Info, ink: 'accent', ground: 'accentSoft' },
  success: { icon: CircleCheck, ink: 'success', ground: 'successSoft' },
  warning: { icon: TriangleAlert, ink: 'warning', ground: 'warningSoft' },
  danger: { icon: CircleAlert, ink: 'danger', ground: 'dangerSoft' },
} as const;

interface BannerProps {
  kind?: keyof typeof BANNERS;
  title?: string;
  message: string;
  action?: Command;
}

export function Banner({ kind = 'info', title, message, action }: BannerProps) {
  const { color } = useTheme();
  const { icon, ink, ground } = BANNERS[kind];
  return (
    <View
      role={kind === 'danger' ? 'alert' : undefined}
      style={{ backgroundColor: color[ground], borderRadius: radius.md }}
    >
      <Row
        gap="md"
        padding="md"
        style={[{ alignItems: 'flex-start' }, action && { paddingBottom: 0 }]}
      >
        <Icon glyph={icon} tone={ink} size={20} />
        <Column grow>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="small">{message}</Text>
        </Column>
      </Row>
      {action && (
        <View style={{ alignItems: 'flex-end' }}>
          <Button kind="plain" compact {...action} />
        </View>
      )}
    </View>
  );
}

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const { color } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height: spacing.sm,
        borderRadius: radius.full,
        backgroundColor: color.fill,
        overflow: 'hidden',
      }}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: color.accent }} />
    </View>
  );
}
