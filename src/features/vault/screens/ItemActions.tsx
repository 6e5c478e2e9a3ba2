import Download from 'lucide-react-native/icons/download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { moveItems, trashItems } from '..';
import { counted } from '../../../base/format';
import { useServices } from '../../../shell/services';
import { useSession } from '../../../shell/session';
import { BarButton, Row, useDialogs } from '../../../ui';
import { useExport } from './exporting';
import { useScanNotePrompt } from './useScanNotePrompt';

/** What can be done with one file or many. `children` are more buttons. */
export function ItemActions({
  ids,
  onDone,
  children,
}: {
  ids: string[];
  onDone?: () => void;
  children?: ReactNode;
}) {
  const { space, revealed } = useSession();
  const { pickVaultFolder } = useServices();
  const { toast } = useDialogs();
  const exportFiles = useExport();
  const promptForScanNotes = useScanNotePrompt();
  const files = counted(ids.length, 'file');
  const disabled = ids.length === 0;

  async function moveFiles() {
    const folder = await pickVaultFolder(`Move ${files}`);
    if (!folder) return;
    await moveItems(space, ids, folder.id);
    if (folder.hidden) revealed.setState(false);
    onDone?.();
    toast(folder.hidden ? `${files} hidden` : `${files} moved to ${folder.name}`);
    if (folder.hidden) await promptForScanNotes(ids);
  }

  async function trashFiles() {
    const undo = await trashItems(space, ids);
    onDone?.();
    toast(`${files} moved to Trash`, { undo });
  }

  return (
    <Row>
      {children}
      <BarButton label="Move" icon={FolderInput} disabled={disabled} onPress={moveFiles} />
      <BarButton
        label="Export"
        icon={Download}
        disabled={disabled}
        onPress={() => exportFiles(ids, onDone)}
      />
      <BarButton
        label="Delete"
        icon={Trash}
        tone="danger"
        disabled={disabled}
        onPress={trashFiles}
      />
    </Row>
  );
}
