import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCopy } from '../../../shell/phone';
import { useSpace } from '../../../shell/session';
import { IconButton, Row, spacing, Text, useDialogs } from '../../../ui';
import { createTextNote } from '../../notes';

interface AnswerFooterProps {
  /** States whether the model or the app's own code produced the answer. */
  attribution: string;
  copyText: string;
  /** Extra icon buttons. */
  children?: ReactNode;
}

export function AnswerFooter({ attribution, copyText, children }: AnswerFooterProps) {
  const copy = useCopy();
  return (
    <Row style={styles.footer}>
      <Text variant="caption" tone="muted" style={styles.attribution}>
        {attribution}
      </Text>
      <IconButton label="Copy" icon={Copy} tone="muted" onPress={() => copy(copyText)} />
      {children}
    </Row>
  );
}

export function SaveAsNoteButton({ title, text }: { title: string; text: string }) {
  const space = useSpace();
  const { toast } = useDialogs();

  async function saveNote() {
    await createTextNote(space, { title, text });
    toast('Saved to Notes');
  }

  return <IconButton label="Save as note" icon={FilePlus} tone="muted" onPress={saveNote} />;
}

const styles = StyleSheet.create({
  footer: { marginEnd: -spacing.md, marginBottom: -spacing.sm, marginTop: -spacing.xs },
  attribution: { flex: 1 },
});
