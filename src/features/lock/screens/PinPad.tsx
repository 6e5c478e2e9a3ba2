import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isPin, PIN_LENGTH } from '..';
import { counted } from '../../../base/format';
import { useDevice } from '../../../shell/phone';
import {
  Column,
  Icon,
  radius,
  Row,
  spacing,
  Text,
  TOUCH_SIZE,
  Touchable,
  useAnnouncement,
  useTheme,
} from '../../../ui';
import { KEY_ROW } from './keypad';
import { useCountdown } from './useCountdown';

const KEY_SIZE = 72;
/** On a short screen or with large text, the keys are shorter, so that the whole pad fits. */
const SHORT = { screen: 680, key: TOUCH_SIZE };

export interface PinPadProps {
  /** The label of the key that sends the PIN. */
  action: string;
  onSubmit: (pin: string) => unknown;
  error?: string | null;
  busy?: boolean;
  /** The elapsed time until which the pad is shut. */
  retryAt?: number | null;
}

function Dots({ count }: { count: number }) {
  const { color } = useTheme();
  return (
    <Row accessible role="img" aria-label={`${counted(count, 'digit')} entered`} gap="sm">
      {Array.from({ length: Math.max(count, PIN_LENGTH.min) }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < count
              ? { borderColor: color.accent, backgroundColor: color.accent }
              : { borderColor: color.outline },
          ]}
        />
      ))}
    </Row>
  );
}

export function PinPad({ action, onSubmit, error, busy = false, retryAt = null }: PinPadProps) {
  const { color } = useTheme();
  const { lifecycle } = useDevice();
  const [pin, setPin] = useState('');
  const wait = useCountdown(retryAt);
  const shut = wait !== null;
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = windowHeight / Math.max(1, fontScale) < SHORT.screen ? SHORT.key : KEY_SIZE;
  const visibleError = pin === '' && !busy ? error : null;
  useAnnouncement(shut ? 'Too many wrong PINs.' : visibleError);

  // Digits typed before the app was left are not there for the next person.
  useEffect(() => lifecycle.onChange(() => setPin('')), [lifecycle]);

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={shut}
      onPress={() => setPin((typed) => (typed + digit).slice(0, PIN_LENGTH.max))}
      style={[styles.key, { height, backgroundColor: color.fill }]}
    >
      <Text variant="heading" maxFontSizeMultiplier={1.5}>
        {digit}
      </Text>
    </Touchable>
  );

  function submit() {
    setPin('');
    return onSubmit(pin);
  }

  return (
    <Column gap="md" style={styles.pad}>
      <Dots count={pin.length} />
      {shut ? (
        <Text role="timer" variant="small" tone="danger" centered figures>
          Too many wrong PINs. Try again in {wait}.
        </Text>
      ) : (
        <Text variant="small" tone="danger" centered style={styles.error}>
          {visibleError}
        </Text>
      )}
      <Row wrap style={styles.keys}>
        {Array.from('123456789', digitKey)}
        <Touchable
          aria-label="Delete digit"
          disabled={shut}
          onPress={() => setPin((typed) => typed.slice(0, -1))}
          style={[styles.key, { height }]}
        >
          <Icon glyph={Delete} size={26} />
        </Touchable>
        {digitKey('0')}
        <Touchable
          aria-label={action}
          disabled={shut || busy || !isPin(pin)}
          onPress={submit}
          style={[styles.key, { height, backgroundColor: color.accent }]}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={color.onAccent} />
          ) : (
            <Icon glyph={Check} tone="onAccent" size={28} />
          )}
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center' },
  dot: { width: 14, height: 14, borderRadius: radius.full, borderWidth: 1.5 },
  error: { minHeight: 20 },
  keys: {
    ...KEY_ROW,
    width: 3 * KEY_SIZE + 2 * spacing.xl,
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  key: {
    width: KEY_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
