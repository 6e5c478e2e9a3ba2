import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { noteSearch, noteTrash } from '../../features/notes';
import { BackgroundTasks } from '../../features/notes/screens/BackgroundTasks';
import { InterruptedImportBanner } from '../../features/notes/screens/files/InterruptedImportBanner';
import { NoteScreen } from '../../features/notes/screens/NoteScreen';
import { NotesScreen } from '../../features/notes/screens/NotesScreen';
import type { Feature } from '../feature';

export const notes: Feature = {
  screens: { Notes: NotesScreen, Note: NoteScreen },
  tile: { route: 'Notes', icon: NotebookPen, tint: 'yellow' },
  HomeBanner: InterruptedImportBanner,
  Resident: BackgroundTasks,
  trash: { source: noteTrash, icon: NotebookPen },
  search: noteSearch,
};
