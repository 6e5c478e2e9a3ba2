import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  listFolders,
  listItemIds,
  listItems,
  readSort,
  searchItemIds,
  searchItems,
  type Folder,
  type VaultItem,
} from '..';
import { useBackButton } from '../../../shell/leaving';
import { useLive, useLiveList } from '../../../shell/live';
import { useAppNavigation } from '../../../shell/routes';
import { useSelection } from '../../../shell/selection';
import { getSelectionHeader } from '../../../shell/selection-header';
import { useRevealed, useSpace } from '../../../shell/session';
import type { Page } from '../../../storage/paging';
import type { Space } from '../../../storage/space';
import { EmptyState, IconButton, NoMatches, Screen, SearchBox } from '../../../ui';
import { Grid } from './Grid';
import { useImportMenu } from './importing';
import { ItemActions } from './ItemActions';
import { RevealButton } from './RevealButton';
import { UnfinishedImport } from './UnfinishedImport';
import { useFolderMenu } from './useFolderMenu';

const shownItems = async (space: Space, page: Page, folderId: string | null, query: string) =>
  query ? searchItems(space, page, query) : listItems(space, page, folderId, await readSort(space));

/** One folder of the vault, or its top level. */
export function FolderView({ folder }: { folder: Folder | null }) {
  const folderId = folder?.id ?? null;
  const space = useSpace();
  const navigation = useAppNavigation();
  const selection = useSelection();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const folders = useLive(listFolders, folderId, useRevealed());
  const { items, loadMore } = useLiveList(shownItems, folderId, query);
  const openMenu = useFolderMenu(folder);
  const importAction = { label: 'Import', icon: Plus, onPress: useImportMenu(folderId) };
  const hasContent = query !== '' || Boolean(folders?.length) || Boolean(items?.length);
  useBackButton(selection.active, selection.end);

  async function selectAll() {
    selection.set(
      await (query ? searchItemIds(space, query) : listItemIds(space, folderId, 'newest')),
    );
  }

  const openItem = (item: VaultItem) =>
    navigation.navigate('Viewer', { id: item.id, index: query ? undefined : items?.indexOf(item) });

  const browsing = {
    title: folder?.name ?? 'Vault',
    mainAction: hasContent && importAction,
    actions: (
      <>
        {(!folder || folder.hidden) && <RevealButton />}
        <IconButton
          label="Select"
          icon={CircleCheck}
          disabled={!items?.length}
          onPress={() => selection.set([])}
        />
        <IconButton label="More" icon={EllipsisVertical} onPress={openMenu} />
      </>
    ),
  };
  const selecting = {
    ...getSelectionHeader(selection, selectAll),
    footer: <ItemActions ids={selection.ids} onDone={selection.end} />,
  };

  return (
    <Screen
      {...(selection.active ? selecting : browsing)}
      scroll={false}
      top={
        <>
          {!folder && hasContent && (
            <SearchBox label="Search files" value={typed} onChange={setTyped} />
          )}
          <UnfinishedImport />
        </>
      }
    >
      <Grid
        folders={query ? [] : folders}
        items={items}
        selection={selection}
        onOpenFolder={({ id }) => !selection.active && navigation.push('Vault', { folderId: id })}
        onOpenItem={openItem}
        onHoldItem={({ id }) => selection.toggle(id)}
        onEndReached={loadMore}
        empty={
          query ? (
            <NoMatches message="Check the spelling. Hidden folders and Trash are never searched." />
          ) : (
            <EmptyState
              icon={FolderLock}
              title="No files yet"
              message="Photos, videos and documents that you put here are encrypted on this phone."
              action={importAction}
            />
          )
        }
      />
    </Screen>
  );
}
