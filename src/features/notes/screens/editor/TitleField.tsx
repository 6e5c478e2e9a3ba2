import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Draft } from '../..';
import { IconButton, Input, Row, spacing, type, useTheme } from '../../../../ui';
import { COLOR_TAGS } from '../colors';

/** Four lines at the default text size. A longer title scrolls, which leaves room for the body. */
const MAX_HEIGHT = 132;

export function TitleField({ draft, onSubmit }: { draft: Draft; onSubmit: () => void }) {
  const theme = useTheme();
  const { title, color, pinned, status } = useStore(draft.state);
  const [isNewNote] = useState(status === 'new');
  const backgroundColor = color === 'none' ? undefined : theme.tint[COLOR_TAGS[color].tint].soft;

  /** A paste or a keyboard can insert a line break, which a title cannot hold. */
  function changeTitle(text: string) {
    if (text.replace('\n', '') === title) onSubmit();
    else draft.setTitle(text.replace(/[\r\n]+/g, ' '));
  }

  return (
    <Row style={[styles.row, { backgroundColor, borderColor: theme.color.border }]}>
      <Input
        multiline
        label="Title"
        placeholder="Title"
        value={title}
        onChangeText={changeTitle}
        autoFocus={isNewNote}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmit={onSubmit}
        style={styles.input}
      />
      {pinned && (
        <IconButton
          label="Unpin this note"
          icon={Pin}
          tone="accent"
          onPress={() => draft.setLabels({ pinned: false })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  input: {
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: spacing.lg,
    fontSize: type.heading.fontSize,
    fontWeight: type.heading.fontWeight,
  },
});
