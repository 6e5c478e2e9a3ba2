import { useEffect, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CLEARED, press, readDisplay, typedPin, type Calculator, type Key } from '../..';
import { sentenceFor } from '../../../../base/failure';
import { useDevice } from '../../../../shell/phone';
import { useDialogs } from '../../../../ui';
import { KEY_ROW } from '../keypad';
import { LockActor } from '../lock-actor';
import { KEY_GAP, Keys } from './Keys';
import { usePalette } from './palette';

const MARGIN = 16;
const MAX_WIDTH = 480;
const SUM_SIZE = 24;
/** A generous width of one character, as a share of the font's size. */
const CHARACTER_WIDTH = 0.6;

function useCalculator() {
  const { lifecycle, locale } = useDevice();
  const { toast } = useDialogs();
  const actor = LockActor.useActorRef();
  const [state, setState] = useState<Calculator>(CLEARED);

  useEffect(() => lifecycle.onChange(() => setState(CLEARED)), [lifecycle]);

  // Only a right PIN gets as far as an error, so it must not stay on the display.
  useEffect(
    () =>
      actor.on('failedToOpen', ({ error }) => {
        setState(CLEARED);
        toast(sentenceFor(error), { failed: true });
      }).unsubscribe,
    [actor, toast],
  );

  function onPress(key: Key) {
    const pin = key === '=' && typedPin(state);
    setState(press(state, key));
    if (pin) actor.send({ type: 'tryPin', pin });
  }

  return { ...readDisplay(state, locale.decimalSeparator), onPress };
}

export function CalculatorScreen() {
  const palette = usePalette();
  const screen = useWindowDimensions();
  const { sum, number, onPress } = useCalculator();

  // On a phone that lies on its side, the display stands beside the keys.
  const beside = screen.width > screen.height && screen.height < MAX_WIDTH;
  const room = beside ? screen.width * 0.4 : screen.width;
  const width = Math.min(room, MAX_WIDTH) - 2 * MARGIN;
  const keyHeight = Math.min((width - 3 * KEY_GAP) / 4, screen.height / (beside ? 7 : 9));
  const numberSize = Math.min(keyHeight, width / (number.length * CHARACTER_WIDTH));
  const sumLength = Math.floor(width / (SUM_SIZE * CHARACTER_WIDTH));

  return (
    <SafeAreaView
      style={[styles.page, beside && styles.beside, { backgroundColor: palette.background }]}
    >
      <View style={[styles.part, { width }]}>
        <View style={styles.line}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.text, { color: palette.sum, fontSize: SUM_SIZE }]}
          >
            {sum.length > sumLength ? `…${sum.slice(-sumLength)}` : sum}
          </Text>
        </View>
        <View role="status" aria-live="polite" style={[styles.line, { height: keyHeight * 1.25 }]}>
          <Text
            allowFontScaling={false}
            style={[styles.text, { color: palette.number, fontSize: numberSize }]}
          >
            {number}
          </Text>
        </View>
      </View>
      <View style={[styles.part, { width }]}>
        <Keys height={keyHeight} onPress={onPress} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  beside: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-evenly' },
  part: { gap: KEY_GAP, marginBottom: MARGIN },
  line: { ...KEY_ROW, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: 4 },
  text: { fontWeight: '300', fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
});
