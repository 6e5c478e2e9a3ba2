import Lock from 'lucide-react-native/icons/lock';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Center } from './layout';
import { radius, TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './Touchable';

/** Provides the function that locks the app. It is null while the app is locked. */
export const LockContext = createContext<(() => void) | null>(null);

/** Ends every header of the unlocked app. Its circle sets it apart from the screen's own actions. */
export function LockButton() {
  const { color } = useTheme();
  const lockApp = use(LockContext);
  if (!lockApp) return null;
  return (
    <Touchable aria-label="Lock" onPress={lockApp} style={styles.target}>
      <Center style={{ borderRadius: radius.full, backgroundColor: color.fill }}>
        <Icon glyph={Lock} size={18} />
      </Center>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 6 },
});
