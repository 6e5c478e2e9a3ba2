import { counted, listed } from '../../../base/format';
import { useSpace } from '../../../shell/session';
import { useDialogs } from '../../../ui';
import { deleteNotesForever } from '../../notes';
import { findScanNotes } from '../../tools';

/** Returns a function that offers to delete the notes that hold the text of `hiddenItemIds`. */
export function useScanNotePrompt(): (hiddenItemIds: string[]) => Promise<void> {
  const space = useSpace();
  const dialogs = useDialogs();

  return async (hiddenItemIds) => {
    const notes = await findScanNotes(space, hiddenItemIds);
    if (notes.length === 0) return;
    const titles = listed(notes.map(({ title }) => `“${title}”`));
    const isConfirmed = await dialogs.confirm({
      title: 'Scanned text is still in Notes',
      message: `Notes cannot be hidden, so its text can still be found in:\n${titles}\n\nDeleting a note here cannot be undone. The PDF keeps its text.`,
      action: `Delete ${counted(notes.length, 'note')}`,
      cancel: 'Keep',
      destructive: true,
    });
    if (isConfirmed) await deleteNotesForever(space, notes);
  };
}
