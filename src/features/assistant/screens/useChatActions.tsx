import Keyboard from 'lucide-react-native/icons/keyboard';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useDialogs, type Action, type Glyph } from '../../../ui';
import type { InputMode, NoteTask } from '../chat/turns';
import { NotePicker } from './NotePicker';
import { useAssistant } from './useAssistant';

export interface ChatAction {
  task: 'ask' | NoteTask;
  label: string;
  description: string;
  icon: Glyph;
  onPress: Action;
}

export function useChatActions(focusInput: () => void): ChatAction[] {
  const { chat } = useAssistant();
  const dialogs = useDialogs();

  function startTyping(inputMode: InputMode) {
    chat.state.setState({ inputMode });
    focusInput();
  }

  async function pickNote(task: NoteTask) {
    const noteId = await dialogs.open<string>((close) => <NotePicker close={close} />);
    if (noteId) void chat.sendRequest({ task, noteId });
  }

  const chooseInput = (task: InputMode & NoteTask, title: string, typingLabel: string) =>
    dialogs.menu(title, [
      { label: typingLabel, icon: Keyboard, onPress: () => startTyping(task) },
      { label: 'Choose a note', icon: StickyNote, onPress: () => pickNote(task) },
    ]);

  return [
    {
      task: 'ask',
      label: 'Ask about my data',
      description: 'Notes, files, contacts and exact figures',
      icon: Search,
      onPress: () => startTyping('ask'),
    },
    {
      task: 'summarize',
      label: 'Summarize note',
      description: 'However long it is',
      icon: ScrollText,
      onPress: () => pickNote('summarize'),
    },
    {
      task: 'grammar',
      label: 'Fix grammar',
      description: 'You choose which changes to keep',
      icon: SpellCheck,
      onPress: () => chooseInput('grammar', 'Fix grammar', 'Type or paste text'),
    },
    {
      task: 'email',
      label: 'Draft email',
      description: 'From a few words or a note',
      icon: Mail,
      onPress: () => chooseInput('email', 'Draft email', 'Say what it is about'),
    },
  ];
}
