import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {
  deleteFolder,
  hideFolder,
  readSort,
  renameFolder,
  saveSort,
  setFolderHidden,
  type Folder,
  type Sort,
} from '..';
import { useAppNavigation } from '../../../shell/routes';
import { useSession } from '../../../shell/session';
import { useDialogs, type Option } from '../../../ui';
import { useNewFolder } from './useNewFolder';
import { useScanNotePrompt } from './useScanNotePrompt';

const SORTS: Option<Sort>[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'name', label: 'Name' },
  { value: 'largest', label: 'Largest first' },
];

export function useFolderMenu(folder: Folder | null): () => Promise<void> {
  const session = useSession();
  const { space } = session;
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const promptForScanNotes = useScanNotePrompt();
  const newFolder = useNewFolder(folder?.id ?? null);

  async function chooseSort() {
    const sort = await dialogs.choose({
      title: 'Sort by',
      options: SORTS,
      selected: await readSort(space),
    });
    if (sort) await saveSort(space, sort);
  }

  const everywhere = [...newFolder, { label: 'Sort', icon: ArrowUpDown, onPress: chooseSort }];
  if (!folder) {
    return () =>
      dialogs.menu('Vault', [
        ...everywhere,
        { label: 'Trash', icon: Trash, onPress: () => navigation.navigate('Trash') },
      ]);
  }

  const { id, name, hidden, parentId } = folder;
  const rename = () =>
    dialogs.prompt({
      title: 'Rename folder',
      label: 'Folder name',
      initial: name,
      action: 'Rename',
      save: (text) => renameFolder(space, id, text),
    });

  async function hideThisFolder() {
    const itemIds = await hideFolder(session, id);
    dialogs.toast('Folder hidden');
    await promptForScanNotes(itemIds);
  }

  async function unhideThisFolder() {
    const isConfirmed = await dialogs.confirm({
      title: 'Stop hiding this folder?',
      message: 'Its files will show without your PIN, and search and the assistant will find them.',
      action: 'Stop hiding',
      destructive: true,
    });
    if (isConfirmed) await setFolderHidden(space, id, false);
  }

  async function remove() {
    dialogs.toast('Folder deleted. Its files are in Trash.', {
      undo: await deleteFolder(space, id),
    });
  }

  return () =>
    dialogs.menu(name, [
      ...everywhere,
      { label: 'Rename folder', icon: Pencil, onPress: rename },
      parentId === null &&
        !hidden && { label: 'Hide folder', icon: EyeOff, onPress: hideThisFolder },
      parentId === null &&
        hidden && { label: 'Stop hiding folder', icon: Eye, onPress: unhideThisFolder },
      { label: 'Delete folder', icon: Trash, destructive: true, onPress: remove },
    ]);
}
