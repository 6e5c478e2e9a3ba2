import FolderInput from 'lucide-react-native/icons/folder-input';
import { concealDestination, moveItems, trashItems } from '..';
import { counted } from '../../../base/format';
import { RecordActions, type BarCommand } from '../../../shell/RecordActions';
import { useServices } from '../../../shell/services';
import { useSession } from '../../../shell/session';
import { useDialogs } from '../../../ui';
import { useExport } from './exporting';
import { useScanNotePrompt } from './useScanNotePrompt';

/** What can be done with one file or many. `extraCommands` are rendered first. */
export function ItemActions({
  ids,
  onDone,
  extraCommands = [],
}: {
  ids: string[];
  onDone?: () => void;
  extraCommands?: BarCommand[];
}) {
  const session = useSession();
  const { pickVaultFolder } = useServices();
  const { toast } = useDialogs();
  const exportFiles = useExport();
  const promptForScanNotes = useScanNotePrompt();
  const files = counted(ids.length, 'file');

  async function moveFiles() {
    const folder = await pickVaultFolder(`Move ${files}`);
    if (!folder) return;
    await moveItems(session.space, ids, folder.id);
    const folderLabel = concealDestination(session, folder);
    onDone?.();
    toast(`${files} moved to ${folderLabel}`);
    if (folder.hidden) await promptForScanNotes(ids);
  }

  return (
    <RecordActions
      ids={ids}
      noun="file"
      commands={[...extraCommands, { label: 'Move', icon: FolderInput, onPress: moveFiles }]}
      trashRecords={trashItems}
      onExport={() => exportFiles(ids, onDone)}
      onTrashed={onDone}
    />
  );
}
