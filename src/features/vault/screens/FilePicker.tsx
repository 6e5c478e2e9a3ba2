import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { browseFolder, findItems, listItems, ROOT_FOLDER } from '..';
import { useLive, useLiveList } from '../../../shell/live';
import { useSelection } from '../../../shell/selection';
import type { Services } from '../../../shell/services';
import { useRevealed, useSpace } from '../../../shell/session';
import { Button, EmptyState, IconButton, Row, Sheet, spacing, Text, useDialogs } from '../../../ui';
import { Grid } from './Grid';
import { RevealButton } from './RevealButton';

type Request = Parameters<Services['pickVaultFiles']>[0];

function FilePicker({
  title,
  multiple,
  photosOnly,
  close,
}: Request & { close: (ids: string[]) => void }) {
  const space = useSpace();
  const revealed = useRevealed();
  const [folderId, setFolderId] = useState<string | null>(null);
  const { folder = ROOT_FOLDER, subfolders } = useLive(browseFolder, folderId, revealed) ?? {};
  const kind = photosOnly ? 'photo' : undefined;
  const { items, loadMore } = useLiveList(listItems, folder.id, 'newest', kind);
  const selection = useSelection();
  // Excludes selected files whose folder has been hidden again.
  const selectedItems = useLive(findItems, selection.ids, revealed) ?? [];

  async function submitSelection() {
    close((await findItems(space, selection.ids, revealed)).map((item) => item.id));
  }

  return (
    <Sheet
      title={title}
      scroll={false}
      buttons={
        <>
          <Button grow kind="secondary" label="Cancel" onPress={() => close([])} />
          {multiple && (
            <Button
              grow
              label={selectedItems.length > 0 ? `Choose ${selectedItems.length}` : 'Choose'}
              disabled={selectedItems.length === 0}
              onPress={submitSelection}
            />
          )}
        </>
      }
    >
      <Row style={{ paddingStart: spacing.lg, paddingEnd: spacing.xs }}>
        <Text variant="strong" numberOfLines={1} style={{ flex: 1 }}>
          {folder.name}
        </Text>
        {folder.id !== null ? (
          <IconButton
            label="Up one level"
            icon={CornerLeftUp}
            onPress={() => setFolderId(folder.parentId)}
          />
        ) : (
          <RevealButton />
        )}
      </Row>
      <Grid
        folders={subfolders}
        items={items}
        selection={{ ...selection, active: multiple }}
        onOpenFolder={({ id }) => setFolderId(id)}
        onOpenItem={({ id }) => close([id])}
        onEndReached={loadMore}
        empty={
          <EmptyState
            icon={FolderOpen}
            tint="grey"
            title={photosOnly ? 'No photos here' : 'No files here'}
            message="Import some in the Vault first."
          />
        }
      />
    </Sheet>
  );
}

export function usePickFiles(): Services['pickVaultFiles'] {
  const dialogs = useDialogs();
  return async (request) =>
    (await dialogs.open<string[]>((close) => <FilePicker {...request} close={close} />)) ?? [];
}
