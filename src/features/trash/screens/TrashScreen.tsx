import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { deleteEntry, emptyTrash, listTrash, restoreEntry, TRASH_DAYS, type TrashEntry } from '..';
import { counted } from '../../../base/format';
import { Thumbnail } from '../../../shell/blobs';
import { useLiveList } from '../../../shell/live';
import { useRevealed, useSpace } from '../../../shell/session';
import type { TrashSource } from '../../../storage/trash';
import {
  Button,
  EmptyState,
  IconBadge,
  IconButton,
  List,
  ListRow,
  radius,
  Screen,
  useDialogs,
  type Glyph,
} from '../../../ui';

export interface TrashKind {
  source: TrashSource;
  icon: Glyph;
}

const PREVIEW_SIZE = 40;

function EntryPreview({ entry, kinds }: { entry: TrashEntry; kinds: TrashKind[] }) {
  const { fontScale } = useWindowDimensions();
  const icon = kinds.find((kind) => kind.source === entry.source)?.icon ?? Trash;
  const badge = <IconBadge glyph={icon} tint="grey" size={PREVIEW_SIZE} />;
  // With large text, the title needs the badge's width.
  if (!entry.thumbnailId) return fontScale > 1.5 ? null : badge;
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Thumbnail blobId={entry.thumbnailId} fallback={badge} />
    </View>
  );
}

export function TrashScreen({ kinds }: { kinds: TrashKind[] }) {
  const space = useSpace();
  const dialogs = useDialogs();
  const revealed = useRevealed();
  const sources = kinds.map((kind) => kind.source);
  const { items, loadMore } = useLiveList(
    (openSpace, page, isRevealed: boolean) => listTrash(openSpace, sources, page, isRevealed),
    revealed,
  );

  const confirmDeletion = (title: string) =>
    dialogs.confirm({
      title,
      message: 'This cannot be undone.',
      action: 'Delete forever',
      destructive: true,
    });

  async function deleteAllEntries() {
    if (await confirmDeletion('Delete everything in Trash?'))
      await emptyTrash(space, sources, revealed);
  }

  async function deleteOneEntry(entry: TrashEntry) {
    if (await confirmDeletion(`Delete “${entry.title}”?`)) await deleteEntry(space, entry);
  }

  async function restoreOneEntry(entry: TrashEntry) {
    await restoreEntry(space, entry);
    dialogs.toast('Restored');
  }

  return (
    <Screen
      title="Trash"
      scroll={false}
      actions={
        Boolean(items?.length) && (
          <Button kind="plain" label="Empty Trash" onPress={deleteAllEntries} />
        )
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
            leading={<EntryPreview entry={entry} kinds={kinds} />}
            title={entry.title}
            detail={`${counted(entry.daysLeft, 'day')} left`}
            lines={2}
            actions={
              <>
                <IconButton
                  label={`Restore ${entry.title}`}
                  icon={Undo}
                  tone="accent"
                  onPress={() => restoreOneEntry(entry)}
                />
                <IconButton
                  label={`Delete ${entry.title} forever`}
                  icon={Trash}
                  tone="danger"
                  onPress={() => deleteOneEntry(entry)}
                />
              </>
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
