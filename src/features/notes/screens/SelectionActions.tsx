import Download from 'lucide-react-native/icons/download';
import Palette from 'lucide-react-native/icons/palette';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { labelNotes, noteTrash } from '..';
import { counted } from '../../../base/format';
import { useSpace } from '../../../shell/session';
import { BarButton, Row, useDialogs } from '../../../ui';
import { useColorPicker } from './colors';
import { useExport } from './files/useExport';

interface SelectionActionsProps {
  ids: string[];
  areAllPinned: boolean;
  onDone: () => void;
}

export function SelectionActions({ ids, areAllPinned, onDone }: SelectionActionsProps) {
  const space = useSpace();
  const dialogs = useDialogs();
  const pickColor = useColorPicker();
  const exportNotes = useExport();
  const disabled = ids.length === 0;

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

  async function trashNotes() {
    const undo = await noteTrash.put(space, ids);
    onDone();
    dialogs.toast(`${counted(ids.length, 'note')} moved to Trash`, { undo });
  }

  return (
    <Row>
      <BarButton
        label={areAllPinned ? 'Unpin' : 'Pin'}
        icon={areAllPinned ? PinOff : Pin}
        disabled={disabled}
        onPress={togglePinned}
      />
      <BarButton label="Colour" icon={Palette} disabled={disabled} onPress={changeColor} />
      <BarButton
        label="Export"
        icon={Download}
        disabled={disabled}
        onPress={() => exportNotes(ids, onDone)}
      />
      <BarButton
        label="Delete"
        icon={Trash}
        tone="danger"
        disabled={disabled}
        onPress={trashNotes}
      />
    </Row>
  );
}
