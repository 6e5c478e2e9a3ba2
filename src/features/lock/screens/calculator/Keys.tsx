import Delete from 'lucide-react-native/icons/delete';
import Diff from 'lucide-react-native/icons/diff';
import Divide from 'lucide-react-native/icons/divide';
import Equal from 'lucide-react-native/icons/equal';
import Minus from 'lucide-react-native/icons/minus';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import type { Key } from '../..';
import { useDevice } from '../../../../shell/phone';
import { Touchable, type Glyph } from '../../../../ui';
import { KEY_ROW } from '../keypad';
import { usePalette } from './palette';

export const KEY_GAP = 10;

const ROWS: Key[][] = [
  ['⌫', 'C', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['±', '0', '.', '='],
];

interface Face {
  label?: string;
  text?: string;
  Shape?: Glyph;
  kind?: 'digit' | 'command' | 'operator';
}

const FACES: Partial<Record<Key, Face>> = {
  '⌫': { label: 'Delete', Shape: Delete, kind: 'command' },
  C: { label: 'All clear', text: 'AC', kind: 'command' },
  '%': { label: 'Percent', Shape: Percent, kind: 'command' },
  '÷': { label: 'Divide', Shape: Divide, kind: 'operator' },
  '×': { label: 'Multiply', Shape: X, kind: 'operator' },
  '−': { label: 'Minus', Shape: Minus, kind: 'operator' },
  '+': { label: 'Plus', Shape: Plus, kind: 'operator' },
  '=': { label: 'Equals', Shape: Equal, kind: 'operator' },
  '±': { label: 'Change sign', Shape: Diff },
  '.': { label: 'Decimal point' },
};

export function Keys({ height, onPress }: { height: number; onPress: (key: Key) => void }) {
  const palette = usePalette();
  const { decimalSeparator } = useDevice().locale;
  const size = Math.round(height * 0.4);

  function draw(key: Key) {
    const { label, text = key, Shape, kind = 'digit' } = FACES[key] ?? {};
    const { ground, ink } = palette[kind];
    return (
      <Touchable
        key={key}
        aria-label={label}
        onPress={() => onPress(key)}
        style={[styles.key, { height, borderRadius: height / 2, backgroundColor: ground }]}
      >
        {Shape ? (
          <Shape aria-hidden color={ink} size={size} />
        ) : (
          <Text
            allowFontScaling={false}
            style={{ color: ink, fontSize: text.length > 1 ? size * 0.85 : size }}
          >
            {text.replace('.', decimalSeparator)}
          </Text>
        )}
      </Touchable>
    );
  }

  return ROWS.map((row, index) => (
    <View key={index} style={styles.row}>
      {row.map(draw)}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { ...KEY_ROW, gap: KEY_GAP },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
