import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { countGroupMembers, deleteGroup, listGroups, type Group } from '..';
import { counted } from '../../../base/format';
import { useLive } from '../../../shell/live';
import { useSpace } from '../../../shell/session';
import { EmptyState, IconButton, List, ListRow, Screen, useDialogs } from '../../../ui';
import { useGroupNamePrompt } from './useGroupNamePrompt';

export function GroupsScreen() {
  const space = useSpace();
  const dialogs = useDialogs();
  const promptGroupName = useGroupNamePrompt();
  const groups = useLive(listGroups);
  const memberCounts = useLive(countGroupMembers);
  const createCommand = { label: 'New group', icon: Plus, onPress: () => promptGroupName() };

  async function removeGroup(group: Group) {
    dialogs.toast('Group deleted. Its contacts stay.', { undo: await deleteGroup(space, group) });
  }

  return (
    <Screen title="Groups" scroll={false} mainAction={Boolean(groups?.length) && createCommand}>
      <List
        items={memberCounts && groups}
        empty={
          <EmptyState
            icon={Tag}
            tint="blue"
            title="No groups yet"
            message="Sort people into groups such as Family or Sources. One person can be in several."
            action={createCommand}
          />
        }
        render={(group) => (
          <ListRow
            icon={Tag}
            title={group.name}
            detail={counted(memberCounts?.get(group.id) ?? 0, 'contact')}
            actions={
              <>
                <IconButton
                  label={`Rename ${group.name}`}
                  icon={Pencil}
                  tone="muted"
                  onPress={() => promptGroupName(group)}
                />
                <IconButton
                  label={`Delete ${group.name}`}
                  icon={Trash}
                  tone="danger"
                  onPress={() => removeGroup(group)}
                />
              </>
            }
          />
        )}
      />
    </Screen>
  );
}
