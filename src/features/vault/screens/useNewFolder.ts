import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { createFolder } from '..';
import { useServices } from '../../../shell/services';
import { useSession } from '../../../shell/session';
import { useDialogs, type Command } from '../../../ui';

/** The commands that make a folder here. A hidden one can be made only at the top level. */
export function useNewFolder(parentId: string | null, onCreated?: (id: string) => void): Command[] {
  const { space, revealed } = useSession();
  const dialogs = useDialogs();
  const { confirmPin } = useServices();

  const askName = (title: string, hidden: boolean) =>
    dialogs.prompt({
      title,
      label: 'Folder name',
      action: 'Create',
      save: (name) => createFolder(space, { name, parentId, hidden }).then(onCreated),
    });

  async function createHidden() {
    if (
      !revealed.getState() &&
      !(await confirmPin('A hidden folder shows only after your PIN is entered again.'))
    )
      return;
    revealed.setState(true);
    await askName('New hidden folder', true);
  }

  const plain = {
    label: 'New folder',
    icon: FolderPlus,
    onPress: () => askName('New folder', false),
  };
  return parentId === null
    ? [plain, { label: 'New hidden folder', icon: EyeOff, onPress: createHidden }]
    : [plain];
}
