import Bell from 'lucide-react-native/icons/bell';
import File from 'lucide-react-native/icons/file';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import type { SearchKind } from '../storage/search';
import type { Glyph, Tint } from '../ui';

/** Display name, icon and tint of each record kind, in the order of the Home tiles. */
export const RECORD_KINDS: Record<SearchKind, { name: string; icon: Glyph; tint: Tint }> = {
  file: { name: 'File', icon: File, tint: 'teal' },
  note: { name: 'Note', icon: NotebookPen, tint: 'yellow' },
  contact: { name: 'Contact', icon: UserRound, tint: 'blue' },
  reminder: { name: 'Reminder', icon: Bell, tint: 'red' },
  hint: { name: 'Hint', icon: KeyRound, tint: 'orange' },
};
