import Tag from 'lucide-react-native/icons/tag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { contactTrash, type Group } from '..';
import { RecordActions } from '../../../shell/RecordActions';
import type { Selection } from '../../../shell/selection';
import { useContactActions } from './useContactActions';

interface SelectionActionsProps {
  selection: Selection;
  /** The group that the list is filtered by. */
  group?: Group;
}

export function SelectionActions({ selection, group }: SelectionActionsProps) {
  const { assignGroup, unassignGroup, exportVcard } = useContactActions();
  const bindAction = (action: (ids: string[]) => Promise<boolean>) => async () => {
    if (await action(selection.ids)) selection.end();
  };
  const groupCommand = group
    ? {
        label: 'Take out of group',
        icon: UserRoundMinus,
        onPress: bindAction((ids) => unassignGroup(ids, group)),
      }
    : { label: 'Add to group', icon: Tag, onPress: bindAction(assignGroup) };
  return (
    <RecordActions
      ids={selection.ids}
      noun="contact"
      commands={[groupCommand]}
      trashRecords={contactTrash.put}
      onExport={bindAction(exportVcard)}
      onTrashed={selection.end}
    />
  );
}
