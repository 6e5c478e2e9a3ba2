import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Draft } from '../..';
import { useDevice } from '../../../../shell/phone';
import { Column, radius, spacing, useTheme } from '../../../../ui';
import { TitleField } from './TitleField';
import { Toolbar } from './Toolbar';
import { useNoteEditor } from './useNoteEditor';

interface EditorProps {
  draft: Draft;
  editorHtml: string;
  /** Rendered between the body and the toolbar. */
  children: ReactNode;
}

export function Editor({ draft, editorHtml, children }: EditorProps) {
  const { EditorView } = useDevice();
  const { color } = useTheme();
  const editor = useNoteEditor(draft, editorHtml);
  const [crashCount, setCrashCount] = useState(0);
  return (
    <>
      <Column grow style={[styles.card, { backgroundColor: color.surface }]}>
        <TitleField draft={draft} onSubmit={() => editor.focus('start')} />
        <Column grow>
          <EditorView
            key={crashCount}
            editor={editor}
            label="Note editor"
            onCrash={() => setCrashCount(crashCount + 1)}
          />
        </Column>
      </Column>
      {children}
      <Toolbar editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.sm, borderRadius: radius.lg, overflow: 'hidden' },
});
