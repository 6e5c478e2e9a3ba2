import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useCopy } from '../../../shell/phone';
import { useSpace } from '../../../shell/session';
import { useDialogs } from '../../../ui';
import { createTextNote } from '../../notes';

/** Returns the Copy and Save to note commands for `text`. */
export function useTextActions(noteTitle: string, text: string) {
  const space = useSpace();
  const copyText = useCopy();
  const { toast } = useDialogs();

  async function saveNote() {
    await createTextNote(space, { title: noteTitle, text });
    toast('Saved to Notes');
  }

  return [
    { label: 'Copy', icon: Copy, onPress: () => copyText(text) },
    { label: 'Save to note', icon: NotebookPen, onPress: saveNote },
  ];
}
