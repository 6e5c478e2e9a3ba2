import { ScrollView, StyleSheet, View } from 'react-native';
import type { NoteColor } from '..';
import {
  Button,
  Chip,
  radius,
  Row,
  Sheet,
  spacing,
  useDialogs,
  useTheme,
  type Tint,
} from '../../../ui';

export const COLOR_TAGS: Record<NoteColor, { label: string; tint: Tint }> = {
  none: { label: 'No colour', tint: 'grey' },
  red: { label: 'Red', tint: 'red' },
  yellow: { label: 'Yellow', tint: 'yellow' },
  green: { label: 'Green', tint: 'green' },
  blue: { label: 'Blue', tint: 'blue' },
  purple: { label: 'Purple', tint: 'purple' },
};

function ColorSwatch({ color }: { color: NoteColor }) {
  const { strong, soft } = useTheme().tint[COLOR_TAGS[color].tint];
  return <View style={[styles.swatch, { backgroundColor: soft, borderColor: strong }]} />;
}

interface ColorChipsProps {
  /** The label of the chip for the color `none`. */
  noneLabel: string;
  value?: NoteColor;
  onChange: (color: NoteColor) => void;
  wrap?: boolean;
}

function ColorChips({ noneLabel, value, onChange, wrap }: ColorChipsProps) {
  return (
    <Row wrap={wrap} role="radiogroup" aria-label="Colour" style={styles.chips}>
      {(Object.keys(COLOR_TAGS) as NoteColor[]).map((color) => (
        <Chip
          key={color}
          role="radio"
          label={color === 'none' ? noneLabel : COLOR_TAGS[color].label}
          leading={color !== 'none' && <ColorSwatch color={color} />}
          selected={value === color}
          onPress={() => onChange(color)}
        />
      ))}
    </Row>
  );
}

interface ColorFilterProps {
  /** Undefined matches every color. */
  value?: NoteColor;
  onChange: (color?: NoteColor) => void;
}

export function ColorFilter({ value, onChange }: ColorFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filter}
      contentContainerStyle={styles.filterContent}
    >
      <ColorChips
        noneLabel="All"
        value={value ?? 'none'}
        onChange={(color) => onChange(color === 'none' || color === value ? undefined : color)}
      />
    </ScrollView>
  );
}

/** Returns a function that opens the color sheet, and resolves to null if it is cancelled. */
export function useColorPicker(): (currentColor?: NoteColor) => Promise<NoteColor | null> {
  const dialogs = useDialogs();
  return (currentColor) =>
    dialogs.open<NoteColor>((closeSheet) => (
      <Sheet
        title="Colour"
        buttons={<Button grow kind="secondary" label="Cancel" onPress={() => closeSheet(null)} />}
      >
        <ColorChips
          wrap
          noneLabel={COLOR_TAGS.none.label}
          value={currentColor}
          onChange={closeSheet}
        />
      </Sheet>
    ));
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
  swatch: { width: 18, height: 18, borderWidth: 1.5, borderRadius: radius.full },
  filter: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  filterContent: { paddingHorizontal: spacing.lg },
});
