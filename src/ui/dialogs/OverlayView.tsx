import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import type { Lifecycle } from '../../device/system';
import { OverlayHeader } from '../Header';
import { useTheme } from '../theme';
import { useShown } from './OverlayProvider';
import { Toast } from './Toast';

/** Draws sheets and toasts inside the tree, not in a system window, so that they go when it does. */
export function OverlayView({
  lifecycle,
  renderSheet = (content) => content,
  children,
}: {
  lifecycle: Lifecycle;
  /** Wraps the content of each sheet. */
  renderSheet?: (content: ReactNode, dismiss: () => void) => ReactNode;
  children: ReactNode;
}) {
  const { color } = useTheme();
  const { sheets, toast, setToast } = useShown();
  const top = sheets.at(-1);

  useEffect(() => {
    if (!top) return;
    return lifecycle.onBack(() => {
      top.dismiss();
      return true;
    });
  }, [lifecycle, top]);

  return (
    <>
      <View
        // Fabric would flatten this view whenever it is not hidden, which reattaches every screen.
        collapsable={false}
        aria-hidden={top !== undefined}
        style={[styles.app, { backgroundColor: color.background }]}
      >
        {children}
      </View>
      {sheets.map((sheet) => (
        <KeyboardAvoidingView
          key={sheet.id}
          collapsable={false}
          onAccessibilityEscape={sheet.dismiss}
          aria-hidden={sheet !== top}
          behavior="padding"
          style={[StyleSheet.absoluteFill, { backgroundColor: color.scrim }]}
        >
          <View style={styles.outside}>
            <Pressable
              role="button"
              aria-label="Dismiss"
              onPress={sheet.dismiss}
              style={StyleSheet.absoluteFill}
            />
            <OverlayHeader />
          </View>
          {renderSheet(sheet.content, sheet.dismiss)}
        </KeyboardAvoidingView>
      ))}
      {toast && <Toast toast={toast} onChange={setToast} />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  outside: { flexGrow: 1 },
});
