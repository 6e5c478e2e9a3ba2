import { saveGroup, type Group } from '..';
import { useSpace } from '../../../shell/session';
import { useDialogs } from '../../../ui';

/**
 * Returns a function that prompts for a name, then renames `group` or, without one, creates a group.
 * It resolves to the saved group, or to null on cancel.
 */
export function useGroupNamePrompt(): (group?: Group) => Promise<Group | null> {
  const space = useSpace();
  const dialogs = useDialogs();
  return async (group) => {
    const id = group?.id ?? space.newId();
    const name = await dialogs.prompt({
      title: group ? 'Rename group' : 'New group',
      label: 'Group name',
      initial: group?.name,
      action: group ? 'Rename' : 'Create',
      save: (text) => saveGroup(space, text, id),
    });
    return name === null ? null : { id, name };
  };
}
