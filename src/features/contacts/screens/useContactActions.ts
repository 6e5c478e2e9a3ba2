import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import {
  addToGroup,
  contactTrash,
  exportContacts,
  listGroups,
  removeFromGroup,
  type Group,
} from '..';
import { counted } from '../../../base/format';
import { runExportJob } from '../../../session/export-job';
import { useDevice } from '../../../shell/phone';
import { useSession } from '../../../shell/session';
import { useDialogs } from '../../../ui';
import { useGroupNamePrompt } from './useGroupNamePrompt';

/** Actions on a list of contact ids. Each resolves to false if the user cancels it. */
export function useContactActions() {
  const session = useSession();
  const { space, revealed } = session;
  const { pickers } = useDevice();
  const dialogs = useDialogs();
  const promptGroupName = useGroupNamePrompt();

  return {
    async exportVcard(ids: string[]): Promise<boolean> {
      const isConfirmed = await dialogs.confirm({
        title: `Export ${counted(ids.length, 'contact')}?`,
        message:
          'A vCard file is not encrypted. Anyone who gets it can read names, numbers and notes, and see the photos.',
        action: 'Choose a folder',
      });
      if (!isConfirmed) return false;
      const output = await runExportJob(session, pickers, 'Exporting contacts', (directory, job) =>
        exportContacts(space, ids, revealed.getState(), directory, job),
      );
      if (!output) return false;
      dialogs.toast(`${counted(output.result, 'contact')} exported to ${output.directoryName}`);
      return true;
    },

    async assignGroup(ids: string[]): Promise<boolean> {
      const groups = await listGroups(space);
      const choice = await dialogs.choose<Group | 'new'>({
        title: 'Add to a group',
        options: [
          { value: 'new', label: 'New group', icon: Plus },
          ...groups.map((group) => ({ value: group, label: group.name, icon: Tag })),
        ],
      });
      const group = choice === 'new' ? await promptGroupName() : choice;
      if (!group) return false;
      await addToGroup(space, group.id, ids);
      dialogs.toast(`${counted(ids.length, 'contact')} added to ${group.name}`);
      return true;
    },

    async unassignGroup(ids: string[], group: Group): Promise<boolean> {
      const undo = await removeFromGroup(space, group.id, ids);
      dialogs.toast(`${counted(ids.length, 'contact')} taken out of ${group.name}`, { undo });
      return true;
    },

    async trashContacts(ids: string[]): Promise<boolean> {
      const undo = await contactTrash.put(space, ids);
      dialogs.toast(`${counted(ids.length, 'contact')} moved to Trash`, { undo });
      return true;
    },
  };
}
