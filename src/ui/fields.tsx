import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ActivityContext } from './activity';
import { useAnnouncement } from './announcement';
import { IconButton } from './Button';
import { useAttempt } from './dialogs/context';
import { Icon } from './Icon';
import { Row } from './layout';
import { ScrollIntoViewContext, type ViewInstance } from './ScrollContainer';
import { Text } from './Text';
import { radius, spacing, TOUCH_SIZE, type, useTheme } from './theme';
import type { Action } from './Touchable';

type InputProps = Omit<ComponentProps<typeof TextInput>, 'onSubmitEditing'> & {
  label: string;
  onSubmit?: Action;
};

/** The app's only text input. It asks the keyboard and autofill to keep nothing of what is typed. */
export function Input({ label, onSubmit, style, ...rest }: InputProps) {
  const { color } = useTheme();
  const attempt = useAttempt();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={color.muted}
      cursorColor={color.accent}
      onSubmitEditing={onSubmit && (() => attempt(onSubmit))}
      onChange={use(ActivityContext)}
      {...rest}
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      importantForAutofill="no"
      style={[styles.input, { color: color.text }, style]}
    />
  );
}

interface FieldProps {
  label: string;
  /** Shown under the field, unless there is an error. */
  help?: string;
  error?: string | null;
}

/** A label above any control, and its error beneath. A new error is scrolled into view. */
export function Field({ label, help, error, children }: FieldProps & { children: ReactNode }) {
  const viewRef = useRef<ViewInstance>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useAnnouncement(error);
  useEffect(() => {
    if (error && viewRef.current) scrollIntoView?.(viewRef.current);
  }, [error, scrollIntoView]);

  return (
    <View ref={viewRef} style={{ gap: spacing.xs }}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : help ? (
        <Text variant="small" tone="muted">
          {help}
        </Text>
      ) : null}
    </View>
  );
}

/** The outlined box of a field. */
export function FieldBox({
  focused,
  failed,
  children,
}: {
  focused?: boolean;
  failed: boolean;
  children: ReactNode;
}) {
  const { color } = useTheme();
  const borderColor = failed ? color.danger : focused ? color.accent : color.outline;
  return (
    <Row
      style={[
        styles.box,
        { backgroundColor: color.surface, borderColor },
        focused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {children}
    </Row>
  );
}

export function TextField({
  help,
  error,
  trailing,
  ...input
}: InputProps & FieldProps & { trailing?: ReactNode }) {
  const [focused, setFocused] = useState(false);
  const hasMaxHeight = StyleSheet.flatten(input.style)?.maxHeight !== undefined;
  return (
    <Field label={input.label} help={help} error={error}>
      <FieldBox focused={focused} failed={Boolean(error)}>
        <Input
          // iOS scrolls a form to the caret only if the multiline input itself cannot scroll.
          scrollEnabled={hasMaxHeight}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[input.multiline && styles.multiline, input.style]}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps) {
  const { color } = useTheme();
  return (
    <Row style={[styles.search, { backgroundColor: color.fill }]}>
      <Icon glyph={Search} tone="muted" size={20} />
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton label="Clear search" icon={X} tone="muted" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: spacing.md,
    fontSize: type.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  box: { minHeight: TOUCH_SIZE, borderWidth: 1, borderRadius: radius.md },
  search: { borderRadius: radius.full, paddingStart: spacing.lg },
});
