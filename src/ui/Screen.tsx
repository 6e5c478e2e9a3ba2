import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, type Command } from './Button';
import { Header, type HeaderProps } from './Header';
import { Column } from './layout';
import { ScrollContainer } from './ScrollContainer';
import { contentColumn, radius, spacing, useTheme } from './theme';

/** A screen with no `title` has no header. */
interface ScreenProps extends Partial<HeaderProps> {
  /** Stays under the header while the content scrolls: a search box, tabs, a banner. */
  top?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Floats over the content's bottom corner. */
  mainAction?: Command | false;
  /** False for content that scrolls by itself or fills the screen. It then gets no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Room at the end of scrolling content, so that its last row clears the main action. */
export const END_CLEARANCE = 88;

/** The frame of every screen. It owns the header, the safe areas, the keyboard and scrolling. */
export function Screen({
  title,
  top,
  footer,
  mainAction,
  scroll = true,
  children,
  ...header
}: ScreenProps) {
  const { color } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = scroll && contentHeight > viewportHeight + spacing.lg;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: color.background }}>
      <SafeAreaView style={styles.page}>
        {title !== undefined && <Header title={title} {...header} />}
        {top ? (
          <Column gap="md" style={styles.top}>
            {top}
          </Column>
        ) : null}
        <Column grow>
          {scroll ? (
            <ScrollContainer
              keyboardShouldPersistTaps="handled"
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={[
                styles.content,
                mainAction && { paddingBottom: END_CLEARANCE },
              ]}
            >
              {children}
            </ScrollContainer>
          ) : (
            children
          )}
          {mainAction && (
            <View style={styles.mainAction}>
              <Button {...mainAction} />
            </View>
          )}
        </Column>
        {footer ? (
          <Column
            gap="sm"
            style={[styles.footer, { borderColor: hasOverflow ? color.border : 'transparent' }]}
          >
            {footer}
          </Column>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { ...contentColumn, flex: 1 },
  top: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  mainAction: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    borderRadius: radius.md,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)',
  },
});
