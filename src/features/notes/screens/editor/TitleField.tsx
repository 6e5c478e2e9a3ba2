import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Draft } from '../..';
import { IconButton, Input, Row, spacing, type, useTheme } from '../../../../ui';
import { COLOR_TAGS } from '../colors';

export function TitleField({ draft, onSubmit }: { draft: Draft; onSubmit: () => void }) {
  const theme = useTheme();
  const { title, color, pinned, status } = useStore(draft.state);
  const [isNewNote] = useState(status === 'new');
  const backgroundColor = color === 'none' ? undefined : theme.tint[COLOR_TAGS[color].tint].soft;
  return (
    <Row style={[styles.row, { backgroundColor, borderColor: theme.color.border }]}>
      <Input
        label="Title"
        placeholder="Title"
        value={title}
        onChangeText={draft.setTitle}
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
    paddingHorizontal: spacing.lg,
    fontSize: type.heading.fontSize,
    fontWeight: type.heading.fontWeight,
  },
});
