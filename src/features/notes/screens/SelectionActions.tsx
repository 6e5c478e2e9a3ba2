import Palette from 'lucide-react-native/icons/palette';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { labelNotes, noteTrash } from '..';
import { RecordActions } from '../../../shell/RecordActions';
import { useSpace } from '../../../shell/session';
import { useColorPicker } from './colors';
import { useExport } from './files/useExport';

interface SelectionActionsProps {
  ids: string[];
  areAllPinned: boolean;
  onDone: () => void;
}

export function SelectionActions({ ids, areAllPinned, onDone }: SelectionActionsProps) {
  const space = useSpace();
  const pickColor = useColorPicker();
  const exportNotes = useExport();

  async function togglePinned() {
    await labelNotes(space, ids, { pinned: !areAllPinned });
    onDone();
  }

  async function changeColor() {
    const color = await pickColor();
    if (!color) return;
    await labelNotes(space, ids, { color });
    onDone();
  }

  return (
    <RecordActions
      ids={ids}
      noun="note"
      commands={[
        {
          label: areAllPinned ? 'Unpin' : 'Pin',
          icon: areAllPinned ? PinOff : Pin,
          onPress: togglePinned,
        },
        { label: 'Colour', icon: Palette, onPress: changeColor },
      ]}
      trashRecords={noteTrash.put}
      onExport={() => exportNotes(ids, onDone)}
      onTrashed={onDone}
    />
  );
}
