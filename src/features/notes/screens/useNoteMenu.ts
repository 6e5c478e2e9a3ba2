import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Trash from 'lucide-react-native/icons/trash';
import { noteTrash, serializeText, type Draft } from '..';
import { useCopy } from '../../../shell/phone';
import { useAppNavigation } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { useDialogs } from '../../../ui';
import { useExport } from './files/useExport';

const ASSISTANT_TASKS = [
  { task: 'summarize', label: 'Summarize', icon: Sparkles },
  { task: 'grammar', label: 'Fix grammar', icon: SpellCheck },
  { task: 'email', label: 'Draft email', icon: Mail },
] as const;

/** If `isRecording`, the menu omits the commands that leave the screen or the app. */
export function useNoteMenu(draft: Draft, isRecording: boolean): () => Promise<void> {
  const space = useSpace();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const copyText = useCopy();
  const exportNotes = useExport();

  const assistantCommands = ASSISTANT_TASKS.map(({ task, label, icon }) => ({
    label,
    icon,
    async onPress() {
      await draft.save();
      navigation.push('Assistant', { task, noteId: draft.id });
    },
  }));

  async function exportNote() {
    await draft.save();
    await exportNotes([draft.id]);
  }

  async function trashNote() {
    await draft.save();
    dialogs.toast('Note moved to Trash', { undo: await noteTrash.put(space, [draft.id]) });
  }

  return () => {
    const { pinned, status } = draft.state.getState();
    const text = serializeText(draft.getBody()).trim();
    const canLeave = status !== 'new' && !isRecording;
    return dialogs.menu('Note', [
      {
        label: pinned ? 'Unpin' : 'Pin',
        icon: pinned ? PinOff : Pin,
        onPress: () => draft.setLabels({ pinned: !pinned }),
      },
      ...(canLeave && text !== '' ? assistantCommands : []),
      text !== '' && { label: 'Copy text', icon: Copy, onPress: () => copyText(text) },
      canLeave && { label: 'Export', icon: Download, onPress: exportNote },
      canLeave && { label: 'Delete', icon: Trash, destructive: true, onPress: trashNote },
    ]);
  };
}
