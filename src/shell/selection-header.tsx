import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../ui';
import type { Selection } from './selection';

/** The header props of a `Screen` whose list is in selection mode. */
export const getSelectionHeader = (selection: Selection, selectAll: () => unknown) => ({
  title: `${selection.ids.length} selected`,
  leading: <IconButton label="Stop selecting" icon={X} onPress={selection.end} />,
  actions: <IconButton label="Select all" icon={ListChecks} onPress={selectAll} />,
});
