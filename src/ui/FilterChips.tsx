import { ScrollView } from 'react-native';
import { Chip, type Option } from './choices';
import { Row } from './layout';
import { spacing } from './theme';

interface FilterChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** `undefined` selects the "All" chip. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A single-select list filter for `Screen`'s `top` slot. It scrolls horizontally and never wraps. */
export function FilterChips<Value>({ label, options, value, onChange }: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg }}
    >
      <Row gap="sm" role="radiogroup" aria-label={label}>
        {[{ value: undefined, label: 'All' }, ...options].map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
