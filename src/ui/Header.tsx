import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { use, type ReactNode } from 'react';
import { I18nManager, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, type Command } from './Button';
import { Column, Row } from './layout';
import { LockButton } from './LockButton';
import { MaxFontScaleContext, Text } from './Text';
import { BAR_MAX_FONT_SCALE, contentColumn, spacing } from './theme';

/** In a narrower window the title is smaller, so that it fits beside the actions. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

export interface HeaderProps {
  title: string;
  /** A one-line `Text` under the title. */
  subtitle?: ReactNode;
  /** Replaces the Back button. */
  leading?: ReactNode;
  /** Buttons between the title and Lock. */
  actions?: ReactNode;
}

export function BackButton(props: Pick<Command, 'onPress' | 'disabled'>) {
  return <IconButton label="Back" icon={I18nManager.isRTL ? ArrowRight : ArrowLeft} {...props} />;
}

function StackBackButton() {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  if (!navigation || navigation.getState().routes[0]?.key === route?.key)
    return <View style={{ width: spacing.sm }} />;
  return <BackButton onPress={() => navigation.goBack()} />;
}

export function Header({ title, subtitle, leading, actions }: HeaderProps) {
  const { width } = useWindowDimensions();
  const titleVariant = width < MIN_WIDTH_FOR_LARGE_TITLE ? 'strong' : 'heading';
  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <Row gap="xs" style={styles.header}>
        {leading ?? <StackBackButton />}
        <Column grow>
          <Text role="heading" variant={titleVariant} numberOfLines={1}>
            {title}
          </Text>
          {subtitle}
        </Column>
        <Row>
          {actions}
          <LockButton />
        </Row>
      </Row>
    </MaxFontScaleContext>
  );
}

/** Repeats `Header`'s Lock button at the same position, for an overlay that covers the screen. */
export function OverlayHeader() {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[contentColumn, styles.passThrough]}>
      <Row style={[styles.header, styles.passThrough]}>
        <LockButton />
      </Row>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'flex-end',
    minHeight: 56,
    paddingStart: spacing.xs,
    paddingEnd: spacing.sm,
  },
  passThrough: { pointerEvents: 'box-none' },
});
