import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { deleteEntry, emptyTrash, listTrash, restoreEntry, TRASH_DAYS, type TrashEntry } from '..';
import { counted } from '../../../base/format';
import { useLiveList } from '../../../shell/live';
import { useRevealed, useSpace } from '../../../shell/session';
import type { TrashSource } from '../../../storage/trash';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  ListRow,
  Screen,
  useDialogs,
  type Glyph,
} from '../../../ui';

export interface TrashKind {
  source: TrashSource;
  icon: Glyph;
}

export function TrashScreen({ kinds }: { kinds: TrashKind[] }) {
  const space = useSpace();
  const dialogs = useDialogs();
  const revealed = useRevealed();
  const sources = kinds.map((kind) => kind.source);
  const { items, loadMore } = useLiveList(
    (open, page, shown: boolean) => listTrash(open, sources, page, shown),
    revealed,
  );

  const sure = (title: string) =>
    dialogs.confirm({
      title,
      message: 'This cannot be undone.',
      action: 'Delete forever',
      destructive: true,
    });

  async function empty() {
    if (await sure('Delete everything in Trash?')) await emptyTrash(space, sources, revealed);
  }

  async function remove(entry: TrashEntry) {
    if (await sure(`Delete “${entry.title}”?`)) await deleteEntry(space, entry);
  }

  async function restore(entry: TrashEntry) {
    await restoreEntry(space, entry);
    dialogs.toast('Restored');
  }

  return (
    <Screen
      title="Trash"
      scroll={false}
      actions={
        Boolean(items?.length) && <Button kind="plain" label="Empty Trash" onPress={empty} />
      }
    >
      <List
        items={items}
        onEndReached={loadMore}
        empty={
          <EmptyState
            icon={Trash}
            tint="grey"
            title="Trash is empty"
            message={`What you delete waits here for ${TRASH_DAYS} days.`}
          />
        }
        render={(entry) => (
          <ListRow
            icon={kinds.find((kind) => kind.source === entry.source)?.icon}
            title={entry.title}
            detail={`${counted(entry.daysLeft, 'day')} left`}
            lines={1}
            actions={
              <>
                <IconButton
                  label={`Restore ${entry.title}`}
                  icon={Undo}
                  tone="accent"
                  onPress={() => restore(entry)}
                />
                <IconButton
                  label={`Delete ${entry.title} forever`}
                  icon={Trash}
                  tone="danger"
                  onPress={() => remove(entry)}
                />
              </>
            }
          />
        )}
      />
    </Screen>
  );
}
