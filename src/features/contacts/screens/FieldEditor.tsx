import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { checkField, formatFieldValue, parseFieldDate, type DraftField } from '..';
import { DateField } from '../../../shell/DateField';
import { useDevice } from '../../../shell/phone';
import {
  BAR_MAX_FONT_SCALE,
  Icon,
  IconButton,
  Row,
  spacing,
  Text,
  TextField,
  TOUCH_SIZE,
  Touchable,
  useDialogs,
} from '../../../ui';

/** Keyboard settings by field type. These types also offer a label. */
const INPUT_PROPS: Record<string, Partial<ComponentProps<typeof TextField>>> = {
  TEL: { inputMode: 'tel' },
  EMAIL: { inputMode: 'email', autoCapitalize: 'none' },
  URL: { inputMode: 'url', autoCapitalize: 'none' },
  IMPP: { autoCapitalize: 'none' },
  ADR: { multiline: true },
};
const DEFAULT_LABELS = ['Home', 'Work', 'Other'];
const LABELS_BY_TYPE: Record<string, string[]> = {
  TEL: ['Mobile', ...DEFAULT_LABELS],
  IMPP: ['Signal', 'WhatsApp', 'Telegram', 'Matrix'],
};

interface LabelButtonProps {
  /** The field's display name, unique within the form, such as "Phone 2". */
  name: string;
  field: DraftField;
  onChange: (changes: Partial<DraftField>) => void;
}

function LabelButton({ name, field, onChange }: LabelButtonProps) {
  const dialogs = useDialogs();
  const setLabel = (label: string) => onChange({ label });
  const promptCustomLabel = () =>
    dialogs.prompt({
      title: 'Your own label',
      label: 'Label',
      initial: field.label,
      action: 'Use',
      save: setLabel,
    });
  const labels = LABELS_BY_TYPE[field.type] ?? DEFAULT_LABELS;
  const openMenu = () =>
    dialogs.menu('Label', [
      ...labels.map((label) => ({ label, onPress: () => setLabel(label) })),
      { label: 'Your own label', onPress: promptCustomLabel },
      field.label !== '' && { label: 'No label', onPress: () => setLabel('') },
    ]);
  return (
    <Touchable
      aria-label={`Label of ${name}: ${field.label || 'none'}`}
      onPress={openMenu}
      style={styles.labelButton}
    >
      <Text
        variant="small"
        tone="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {field.label || 'Label'}
      </Text>
      <Icon glyph={ChevronDown} tone="accent" size={16} />
    </Touchable>
  );
}

interface FieldEditorProps extends LabelButtonProps {
  showError: boolean;
  autoFocus: boolean;
  onRemove: () => void;
}

export function FieldEditor({
  name,
  field,
  showError,
  autoFocus,
  onChange,
  onRemove,
}: FieldEditorProps) {
  const formattedValue = formatFieldValue(field, useDevice().locale.tag);
  // A date that is being edited as text keeps its text input, even once it parses.
  const date = field.edited ? null : parseFieldDate(field);
  const removeButton = (
    <IconButton label={`Remove ${name}`} icon={CircleMinus} tone="muted" onPress={onRemove} />
  );
  if (date) {
    return (
      <Row style={{ alignItems: 'flex-end' }}>
        <DateField label={name} value={date} onChangeText={(value) => onChange({ value })} />
        {removeButton}
      </Row>
    );
  }
  const hasLabelButton = field.label !== '' || field.type in INPUT_PROPS;
  return (
    <TextField
      label={name}
      value={field.value}
      help={formattedValue === field.value ? undefined : formattedValue}
      error={showError ? checkField(field) : null}
      autoFocus={autoFocus}
      onChangeText={(value) => onChange({ value, edited: true })}
      {...INPUT_PROPS[field.type]}
      trailing={
        <>
          {hasLabelButton && <LabelButton name={name} field={field} onChange={onChange} />}
          {removeButton}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  labelButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_SIZE,
    maxWidth: '30%',
  },
});
