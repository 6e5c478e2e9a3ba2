import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { findFolder, listItemIds, readSort, renameItem, type VaultItem } from '../..';
import { formatSize } from '../../../../base/format';
import { useLeaveWhen } from '../../../../shell/leaving';
import { useLive } from '../../../../shell/live';
import { useFormats } from '../../../../shell/phone';
import type { ScreenProps } from '../../../../shell/routes';
import { useRevealed, useSpace } from '../../../../shell/session';
import type { Space } from '../../../../storage/space';
import { BarButton, Column, IconButton, Row, Screen, Text, useDialogs } from '../../../../ui';
import { ItemActions } from '../ItemActions';
import { Pager } from './Pager';
import { useItem } from './useItem';

const readNeighbours = async (space: Space, folderId: string | null, revealed: boolean) =>
  folderId === null || (await findFolder(space, folderId, revealed))
    ? listItemIds(space, folderId, await readSort(space))
    : [];

function FolderViewer({ first }: { first: VaultItem }) {
  const space = useSpace();
  const dialogs = useDialogs();
  const formats = useFormats();
  const ids = useLive(readNeighbours, first.folderId, useRevealed()) ?? [first.id];
  const [shown, setShown] = useState({ id: first.id, index: 0 });
  // When the file that is shown leaves the folder, the one that takes its place is shown.
  const index = ids.includes(shown.id)
    ? ids.indexOf(shown.id)
    : Math.min(shown.index, ids.length - 1);
  const id = ids[index] ?? shown.id;
  if (id !== shown.id || index !== shown.index) setShown({ id, index });
  const item = useItem(id);
  useLeaveWhen(ids.length === 0);

  const show = (next: number) => setShown({ id: ids[next] ?? id, index: next });
  const rename = () =>
    dialogs.prompt({
      title: 'Rename file',
      label: 'File name',
      initial: item?.name,
      action: 'Rename',
      save: (name) => renameItem(space, id, name),
    });

  return (
    <Screen
      title={item?.name ?? ''}
      scroll={false}
      footer={
        <ItemActions ids={[id]}>
          <BarButton label="Rename" icon={Pencil} onPress={rename} />
        </ItemActions>
      }
    >
      {ids.length > 0 && <Pager ids={ids} index={index} onIndexChange={show} />}
      <Row>
        <IconButton
          label="Previous file"
          icon={ChevronLeft}
          disabled={index <= 0}
          onPress={() => show(index - 1)}
        />
        <Column grow>
          <Text variant="label" centered figures>
            {index + 1} of {ids.length}
          </Text>
          <Text variant="caption" tone="muted" centered figures>
            {item && `${formatSize(item.size)} · ${formats.instant(item.createdAt)}`}
          </Text>
        </Column>
        <IconButton
          label="Next file"
          icon={ChevronRight}
          disabled={index >= ids.length - 1}
          onPress={() => show(index + 1)}
        />
      </Row>
    </Screen>
  );
}

export function ViewerScreen({ route }: ScreenProps<'Viewer'>) {
  const item = useItem(route.params.id);
  const [first, setFirst] = useState<VaultItem>();
  if (item && !first) setFirst(item);
  useLeaveWhen(item === null && !first);
  return first ? <FolderViewer first={first} /> : <Screen title="" />;
}
