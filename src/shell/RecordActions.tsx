import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { counted } from '../base/format';
import type { Trashable } from '../storage/trashable';
import { BarButton, Row, useDialogs, type Action, type Command, type Glyph } from '../ui';
import { useSpace } from './session';

export type BarCommand = Command & { icon: Glyph };

interface RecordActionsProps {
  ids: string[];
  /** The singular name of a record, such as "note". */
  noun: string;
  /** Rendered before Export and Delete. */
  commands: BarCommand[];
  trashRecords: Trashable['put'];
  onExport: Action;
  onTrashed?: () => void;
}

/** The footer that acts on the records `ids`. Its buttons are disabled while `ids` is empty. */
export function RecordActions({
  ids,
  noun,
  commands,
  trashRecords,
  onExport,
  onTrashed,
}: RecordActionsProps) {
  const space = useSpace();
  const dialogs = useDialogs();
  const disabled = ids.length === 0;

  async function moveToTrash() {
    const undo = await trashRecords(space, ids);
    onTrashed?.();
    dialogs.toast(`${counted(ids.length, noun)} moved to Trash`, { undo });
  }

  return (
    <Row>
      {commands.map((command) => (
        <BarButton key={command.label} disabled={disabled} {...command} />
      ))}
      <BarButton label="Export" icon={Download} disabled={disabled} onPress={onExport} />
      <BarButton
        label="Delete"
        icon={Trash}
        tone="danger"
        disabled={disabled}
        onPress={moveToTrash}
      />
    </Row>
  );
}
