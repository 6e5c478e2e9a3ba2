import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Field, FieldBox, Row, useTheme } from '../ui';
import { useDevice, useFormats } from './phone';

/** The same as a `TextField`'s, so that `form.text` fits these too. */
interface PickerProps {
  label: string;
  value: string;
  error?: string;
  onChangeText: (value: string) => void;
}

function Picker({
  mode,
  label,
  value,
  error,
  onChangeText,
}: PickerProps & { mode: 'date' | 'time' }) {
  const { DateInput } = useDevice().views;
  const { color } = useTheme();
  const { fontScale } = useWindowDimensions();
  const formats = useFormats();
  return (
    <Column grow style={{ minWidth: Math.min(148 * fontScale, 220) }}>
      <Field label={label} error={error}>
        <FieldBox failed={Boolean(error)}>
          <DateInput
            mode={mode}
            label={label}
            value={value}
            text={mode === 'date' ? formats.day(value) : formats.time(value)}
            color={color.text}
            onChange={onChangeText}
          />
        </FieldBox>
      </Field>
    </Column>
  );
}

/** A `Day`, chosen with the system's picker. Put it in a `PickerRow`. */
export const DateField = (props: PickerProps) => <Picker mode="date" {...props} />;

/** A `Time`, chosen with the system's picker. Put it in a `PickerRow`. */
export const TimeField = (props: PickerProps) => <Picker mode="time" {...props} />;

/** Sets pickers side by side, or one under the other where they would not fit. */
export const PickerRow = ({ children }: { children: ReactNode }) => (
  <Row wrap gap="md" style={{ alignItems: 'flex-start' }}>
    {children}
  </Row>
);
