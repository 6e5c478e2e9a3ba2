import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { I18nManager } from 'react-native';
import { renameItem, type VaultItem } from '../..';
import { formatSize } from '../../../../base/format';
import { useLeaveWhen } from '../../../../shell/leaving';
import { useFormats } from '../../../../shell/phone';
import type { ScreenProps } from '../../../../shell/routes';
import { useSpace } from '../../../../shell/session';
import { Column, IconButton, Row, Screen, Text, useDialogs } from '../../../../ui';
import { ItemActions } from '../ItemActions';
import { Pager } from './Pager';
import { useFolderCursor } from './useFolderCursor';
import { useItem } from './useItem';

function FolderViewer({
  initialItem,
  initialIndex,
}: {
  initialItem: VaultItem;
  initialIndex: number;
}) {
  const space = useSpace();
  const dialogs = useDialogs();
  const formats = useFormats();
  const initialPosition = { id: initialItem.id, index: initialIndex };
  const { id, index, itemWindow, moveTo } = useFolderCursor(initialItem.folderId, initialPosition);
  const item = useItem(id);
  useLeaveWhen(itemWindow?.totalCount === 0);
  if (!itemWindow) return <Screen title={initialItem.name} />;

  const { ids, offset, totalCount } = itemWindow;
  const promptRename = () =>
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
        <ItemActions
          ids={[id]}
          extraCommands={[{ label: 'Rename', icon: Pencil, onPress: promptRename }]}
        />
      }
    >
      {ids.length > 0 && (
        <Pager
          ids={ids}
          index={index - offset}
          onIndexChange={(windowIndex) => moveTo(offset + windowIndex)}
        />
      )}
      <Row>
        <IconButton
          label="Previous file"
          icon={I18nManager.isRTL ? ChevronRight : ChevronLeft}
          disabled={index <= 0}
          onPress={() => moveTo(index - 1)}
        />
        <Column grow>
          <Text variant="label" centered figures>
            {index + 1} of {totalCount}
          </Text>
          <Text variant="caption" tone="muted" centered figures>
            {item && `${formatSize(item.size)} · ${formats.instant(item.createdAt)}`}
          </Text>
        </Column>
        <IconButton
          label="Next file"
          icon={I18nManager.isRTL ? ChevronLeft : ChevronRight}
          disabled={index >= totalCount - 1}
          onPress={() => moveTo(index + 1)}
        />
      </Row>
    </Screen>
  );
}

export function ViewerScreen({ route }: ScreenProps<'Viewer'>) {
  const { id, index = 0 } = route.params;
  const item = useItem(id);
  const [initialItem, setInitialItem] = useState<VaultItem>();
  if (item && !initialItem) setInitialItem(item);
  useLeaveWhen(item === null && !initialItem);
  if (!initialItem) return <Screen title="" />;
  return <FolderViewer initialItem={initialItem} initialIndex={index} />;
}
