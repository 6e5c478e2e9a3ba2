import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { counted } from '../../../base/format';
import { Column, Icon, radius, Row, spacing, Text, Touchable, useTheme } from '../../../ui';
import { isPin, PIN_LENGTH } from '../pin';

const KEY_SIZE = 72;

interface PinPadProps {
  /** The label of the key that sends the PIN. */
  action: string;
  onSubmit: (pin: string) => unknown;
  error?: string | null;
  busy?: boolean;
}

export function PinPad({ action, onSubmit, error, busy = false }: PinPadProps) {
  const { color } = useTheme();
  const [pin, setPin] = useState('');

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      onPress={() => setPin((typed) => (typed + digit).slice(0, PIN_LENGTH.max))}
      style={[styles.key, { backgroundColor: color.fill }]}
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
      <Row accessible role="img" aria-label={`${counted(pin.length, 'digit')} entered`} gap="sm">
        {Array.from({ length: Math.max(pin.length, PIN_LENGTH.min) }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index < pin.length
                ? { borderColor: color.accent, backgroundColor: color.accent }
                : { borderColor: color.outline },
            ]}
          />
        ))}
      </Row>
      <Text aria-live="assertive" variant="small" tone="danger" centered style={styles.error}>
        {pin === '' && error}
      </Text>
      <Row wrap style={styles.keys}>
        {Array.from('123456789', digitKey)}
        <Touchable
          aria-label="Delete digit"
          onPress={() => setPin((typed) => typed.slice(0, -1))}
          style={styles.key}
        >
          <Icon glyph={Delete} size={26} />
        </Touchable>
        {digitKey('0')}
        <Touchable
          aria-label={action}
          disabled={busy || !isPin(pin)}
          onPress={submit}
          style={[styles.key, { backgroundColor: color.accent }]}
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
  keys: { width: 3 * KEY_SIZE + 2 * spacing.xl, columnGap: spacing.xl, rowGap: spacing.md },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
