import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { asUtc } from '../../base/calendar';
import type { DateInputProps } from '../../device/views';
import { locale } from '../locale';

const ANY_DAY = '2001-01-01';

/** The pickers deal in instants. In UTC, each reading of the wall clock is exactly one. */
const pickerProps = ({ mode, value, onChange }: DateInputProps) => ({
  mode,
  timeZoneName: 'UTC',
  value: new Date(mode === 'date' ? asUtc(value, '12:00') : asUtc(ANY_DAY, value)),
  onValueChange(_event: unknown, picked: Date) {
    const text = picked.toISOString();
    onChange(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
  },
});

function AndroidDateInput(props: DateInputProps) {
  const { mode, text, label, color } = props;

  // The dialog is a window of its own, which would outlive a lock.
  useEffect(() => () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined), [mode]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={() =>
        DateTimePickerAndroid.open({ ...pickerProps(props), is24Hour: locale.uses24Hours })
      }
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Text style={[styles.text, { color }]}>{text}</Text>
    </Pressable>
  );
}

function IosDateInput(props: DateInputProps) {
  return (
    <View style={styles.field}>
      <DateTimePicker {...pickerProps(props)} display="compact" accessibilityLabel={props.label} />
    </View>
  );
}

export const DateInput = Platform.OS === 'ios' ? IosDateInput : AndroidDateInput;

const styles = StyleSheet.create({
  field: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  pressed: { opacity: 0.6 },
  text: { fontSize: 16 },
});
