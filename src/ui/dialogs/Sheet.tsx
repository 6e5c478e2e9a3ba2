import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { radius, spacing, useTheme } from '../theme';

interface SheetProps {
  title: string;
  message?: string;
  /** Buttons, each with `grow`. */
  buttons?: ReactNode;
  /** False for content that scrolls by itself. The sheet is then as tall as it can be. */
  scroll?: boolean;
  children?: ReactNode;
}

/** The frame of whatever `dialogs.open` shows. */
export function Sheet({ title, message, buttons, scroll = true, children }: SheetProps) {
  const { color } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const heading = (
    <Column gap="sm">
      <Text role="heading" variant="heading" numberOfLines={3}>
        {title}
      </Text>
      {message ? <Text tone="muted">{message}</Text> : null}
    </Column>
  );
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      style={[
        styles.sheet,
        { backgroundColor: color.background, borderColor: color.border, paddingBottom: bottom },
        !scroll && styles.tall,
      ]}
    >
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {heading}
          {children}
        </ScrollView>
      ) : (
        <Column grow>
          <View style={styles.content}>{heading}</View>
          {children}
        </Column>
      )}
      {buttons ? (
        <Row wrap gap="sm" style={styles.buttons}>
          {buttons}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
  },
  tall: { height: '100%' },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  buttons: { padding: spacing.lg, paddingTop: spacing.sm },
});
