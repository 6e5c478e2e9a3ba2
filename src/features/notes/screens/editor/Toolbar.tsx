import {
  useBridgeState,
  useKeyboard,
  type BridgeState,
  type EditorBridge,
} from '@10play/tentap-editor';
import { omit } from 'es-toolkit';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { Fragment, memo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import {
  Icon,
  IconButton,
  radius,
  Row,
  spacing,
  TOUCH_SIZE,
  Touchable,
  useTheme,
} from '../../../../ui';
import { LinkBar } from './LinkBar';
import { LinkField } from './LinkField';
import { buildToolbarGroups, type ToolbarItem } from './toolbar-items';

function ToolbarButton({ label, icon, onPress, disabled, isActive }: ToolbarItem) {
  const { color } = useTheme();
  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isActive}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.iconBackground, isActive && { backgroundColor: color.accent }]}>
        <Icon glyph={icon} tone={isActive ? 'onAccent' : 'text'} size={20} />
      </View>
    </Touchable>
  );
}

interface ToolbarViewProps extends Partial<BridgeState> {
  editor: EditorBridge;
}

const ToolbarView = memo(function ToolbarView({ editor, ...state }: ToolbarViewProps) {
  const { color } = useTheme();
  const { isKeyboardUp } = useKeyboard();
  const [isEditingLink, setIsEditingLink] = useState(false);

  function hideKeyboard() {
    editor.blur();
    Keyboard.dismiss();
  }

  function finishLinkEdit(href: string | null) {
    setIsEditingLink(false);
    editor.setLink(href);
    editor.focus(null);
  }

  if (isEditingLink)
    return <LinkField initialHref={state.activeLink ?? ''} onDone={finishLinkEdit} />;
  const groups = buildToolbarGroups(editor, state, () => setIsEditingLink(true));
  return (
    <>
      {state.activeLink ? (
        <LinkBar href={state.activeLink} onRemove={() => editor.setLink('')} />
      ) : null}
      <Row role="toolbar" aria-label="Formatting">
        <ScrollView
          horizontal
          persistentScrollbar
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          {groups.map((group, index) => (
            <Fragment key={index}>
              {index > 0 && <View style={[styles.divider, { backgroundColor: color.border }]} />}
              {group.map((item) => (
                <ToolbarButton key={item.label} {...item} />
              ))}
            </Fragment>
          ))}
        </ScrollView>
        {isKeyboardUp && (
          <IconButton
            label="Hide keyboard"
            icon={KeyboardOff}
            tone="accent"
            onPress={hideKeyboard}
          />
        )}
      </Row>
    </>
  );
});

/** Omits `selection`, which changes on every keystroke and would re-render every button. */
export function Toolbar({ editor }: { editor: EditorBridge }) {
  return <ToolbarView editor={editor} {...omit(useBridgeState(editor), ['selection'])} />;
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: spacing.xs },
  iconBackground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  divider: { width: 1, height: spacing.xl, marginHorizontal: 2 },
});
