import Download from 'lucide-react-native/icons/download';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { Group } from '..';
import type { Selection } from '../../../shell/selection';
import { BarButton, Row } from '../../../ui';
import { useContactActions } from './useContactActions';

interface SelectionActionsProps {
  selection: Selection;
  /** The group that the list is filtered by. */
  group?: Group;
}

export function SelectionActions({ selection, group }: SelectionActionsProps) {
  const { assignGroup, unassignGroup, exportVcard, trashContacts } = useContactActions();
  const bindAction = (action: (ids: string[]) => Promise<boolean>) => ({
    disabled: selection.ids.length === 0,
    async onPress() {
      if (await action(selection.ids)) selection.end();
    },
  });
  return (
    <Row>
      {group ? (
        <BarButton
          label="Take out of group"
          icon={UserRoundMinus}
          {...bindAction((ids) => unassignGroup(ids, group))}
        />
      ) : (
        <BarButton label="Add to group" icon={Tag} {...bindAction(assignGroup)} />
      )}
      <BarButton label="Export" icon={Download} {...bindAction(exportVcard)} />
      <BarButton label="Delete" icon={Trash} tone="danger" {...bindAction(trashContacts)} />
    </Row>
  );
}
