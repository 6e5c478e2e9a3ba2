import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon';
import { useKeyboardHeight } from '../keyboard';
import { Row } from '../layout';
import { END_CLEARANCE } from '../Screen';
import { Text } from '../Text';
import { radius, spacing, TOUCH_SIZE, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import type { ToastRequest } from './context';

const BRIEF_MS = 4000;
const LONG_MS = 8000;

export function Toast({
  toast,
  onChange,
}: {
  toast: ToastRequest;
  onChange: (toast: null) => void;
}) {
  const { color } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { message, failed, undo } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => onChange(null),
      (toast.failed ?? toast.undo) ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onChange]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Row
        role={failed ? 'alert' : 'status'}
        style={[
          styles.toast,
          { backgroundColor: color.text, marginBottom: keyboardHeight + bottom + END_CLEARANCE },
        ]}
      >
        <Row grow gap="md" style={styles.message}>
          {failed && <Icon glyph={CircleAlert} tone="background" size={20} />}
          <Text variant="small" tone="background">
            {message}
          </Text>
        </Row>
        {undo && (
          <Touchable
            style={styles.undo}
            onPress={() => {
              onChange(null);
              return undo();
            }}
          >
            <Text variant="label" tone="accentSoft">
              Undo
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    pointerEvents: 'box-none',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  toast: {
    pointerEvents: 'box-none',
    width: '100%',
    maxWidth: 480,
    minHeight: TOUCH_SIZE,
    borderRadius: radius.md,
  },
  message: { pointerEvents: 'none', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  undo: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
