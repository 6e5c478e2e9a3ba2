import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { IconButton, type Action } from '../ui';
import type { Selection } from './selection';

/** The header props of a `Screen` whose list is in selection mode. */
export const getSelectionHeader = (selection: Selection, selectAll: () => unknown) => ({
  title: `${selection.ids.length} selected`,
  leading: <IconButton label="Stop selecting" icon={X} onPress={selection.end} />,
  actions: <IconButton label="Select all" icon={ListChecks} onPress={selectAll} />,
});

interface ListHeaderActionsProps {
  selection: Selection;
  hasRows: boolean;
  onOpenMenu: Action;
}

/** The header buttons of a list that is not in selection mode. */
export function ListHeaderActions({ selection, hasRows, onOpenMenu }: ListHeaderActionsProps) {
  return (
    <>
      {hasRows && (
        <IconButton label="Select" icon={CircleCheck} onPress={() => selection.set([])} />
      )}
      <IconButton label="More" icon={EllipsisVertical} onPress={onOpenMenu} />
    </>
  );
}
