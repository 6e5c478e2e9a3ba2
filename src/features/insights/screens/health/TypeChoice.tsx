import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, radius, Row, spacing, Text, Touchable, useTheme } from '../../../../ui';
import { READING_TYPES, type ReadingType } from '../../measures';
import { READING_NAMES } from '../../wording';

const ICONS = { bp: HeartPulse, weight: Weight, sleep: Moon, mood: SunMedium };

interface TypeChoiceProps {
  value: ReadingType;
  onChange: (type: ReadingType) => unknown;
}

export function TypeChoice({ value, onChange }: TypeChoiceProps) {
  const { color } = useTheme();
  const flexBasis = 60 * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label="Kind of reading" style={styles.row}>
      {READING_TYPES.map((type) => {
        const chosen = type === value;
        const backgroundColor = chosen ? color.accent : color.surface;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(type)}
            style={[styles.type, { flexBasis, backgroundColor }, type === 'bp' && styles.longest]}
          >
            <Icon glyph={ICONS[type]} tone={chosen ? 'onAccent' : 'muted'} size={20} />
            <Text variant="caption" tone={chosen ? 'onAccent' : 'text'} centered>
              {READING_NAMES[type]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  type: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  longest: { flexGrow: 3 },
});
