import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import type { NoteColor } from '..';
import { EmptyState, NoMatches, type Command } from '../../../ui';
import { COLOR_TAGS } from './colors';

interface NotesEmptyStateProps {
  hasNotes: boolean;
  query: string;
  color?: NoteColor;
  newNoteCommand: Command;
}

export function NotesEmptyState({ hasNotes, query, color, newNoteCommand }: NotesEmptyStateProps) {
  if (hasNotes && query) return <NoMatches />;
  if (hasNotes && color) {
    return (
      <EmptyState
        icon={Palette}
        tint={COLOR_TAGS[color].tint}
        title={`No ${color} notes`}
        message="Open a note and tap the palette to give it a colour."
      />
    );
  }
  return (
    <EmptyState
      icon={NotebookPen}
      tint="yellow"
      title="No notes yet"
      message="What you write or record here is encrypted on this phone. The menu imports notes from other apps."
      action={newNoteCommand}
    />
  );
}
