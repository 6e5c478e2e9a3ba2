import X from 'lucide-react-native/icons/x';
import { Button, IconButton } from '../ui';
import type { Selection } from './selection';

/** The header props of a `Screen` whose list is in selection mode. */
export const getSelectionHeader = (selection: Selection, selectAll: () => unknown) => ({
  title: `${selection.ids.length} selected`,
  leading: <IconButton label="Stop selecting" icon={X} onPress={selection.end} />,
  actions: <Button kind="plain" label="Select all" onPress={selectAll} />,
});
