import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderIcon from 'lucide-react-native/icons/folder';
import Play from 'lucide-react-native/icons/play';
import { memo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Folder, VaultItem } from '..';
import { Thumbnail } from '../../../shell/blobs';
import type { Selection } from '../../../shell/selection';
import {
  Center,
  CheckMark,
  Column,
  END_CLEARANCE,
  Icon,
  IconBadge,
  radius,
  spacing,
  Text,
  Touchable,
  type,
  useTheme,
  type Glyph,
  type Tint,
} from '../../../ui';
import { KINDS } from './kinds';

const MIN_CELL_WIDTH = 96;
const MAX_COLUMNS = 5;

function Caption({ icon, tint, name }: { icon: Glyph; tint: Tint; name: string }) {
  // Reserves both lines, so that the icons of one row are aligned.
  const minHeight = 2 * type.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <Center gap="xs" style={styles.caption}>
      <IconBadge glyph={icon} tint={tint} />
      <Text variant="caption" centered numberOfLines={2} style={[styles.name, { minHeight }]}>
        {name}
      </Text>
    </Center>
  );
}

/** Memoized, because scrolling, selecting and typing in the search box all re-render the grid. */
const ItemPreview = memo(function ItemPreview({ item }: { item: VaultItem }) {
  const { color } = useTheme();
  const caption = <Caption {...KINDS[item.kind]} name={item.name} />;
  if (!item.thumbnailId) return caption;
  return (
    <>
      <Thumbnail blobId={item.thumbnailId} fallback={caption} />
      {item.kind === 'video' && (
        <View style={[styles.play, { backgroundColor: color.scrim }]}>
          <Icon glyph={Play} tone="onMedia" size={14} />
        </View>
      )}
    </>
  );
});

interface GridProps {
  folders: Folder[] | undefined;
  items: VaultItem[] | undefined;
  selection: Selection;
  empty: ReactElement;
  onOpenFolder: (folder: Folder) => void;
  onOpenItem: (item: VaultItem) => void;
  onHoldItem?: (item: VaultItem) => void;
  onEndReached: () => void;
}

/** A folder's content as square cells: its folders, then its files. */
export function Grid({
  folders,
  items,
  selection,
  empty,
  onOpenFolder,
  onOpenItem,
  onHoldItem,
  onEndReached,
}: GridProps) {
  const { color } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const fitting = Math.floor((width - 2 * spacing.md) / (MIN_CELL_WIDTH * Math.max(1, fontScale)));
  const columns = Math.min(width < 520 ? 3 : MAX_COLUMNS, Math.max(2, fitting));
  const cells = folders && items && [...folders, ...items];
  const face = [styles.face, { backgroundColor: color.surface }];

  const folderCell = (folder: Folder) => (
    <Touchable
      aria-label={`${folder.hidden ? 'Hidden folder' : 'Folder'} ${folder.name}`}
      onPress={() => onOpenFolder(folder)}
      style={face}
    >
      <Caption
        icon={folder.hidden ? EyeOff : FolderIcon}
        tint={folder.hidden ? 'purple' : 'teal'}
        name={folder.name}
      />
    </Touchable>
  );

  const itemCell = (item: VaultItem) => (
    <Touchable
      role={selection.active ? 'checkbox' : 'button'}
      aria-checked={selection.active ? selection.has(item.id) : undefined}
      aria-label={item.name}
      onPress={() => (selection.active ? selection.toggle(item.id) : onOpenItem(item))}
      onLongPress={onHoldItem && (() => onHoldItem(item))}
      style={face}
    >
      <ItemPreview item={item} />
      {selection.active && (
        <View style={styles.check}>
          <CheckMark checked={selection.has(item.id)} />
        </View>
      )}
    </Touchable>
  );

  return (
    // A covered screen can report no width, and must keep its place all the same.
    <Column grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && (
        <FlatList
          key={columns}
          data={cells}
          numColumns={columns}
          renderItem={({ item: cell }) => (
            <View style={[styles.cell, { width: `${100 / columns}%` }]}>
              {'kind' in cell ? itemCell(cell) : folderCell(cell)}
            </View>
          )}
          ListEmptyComponent={cells && empty}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          initialNumToRender={7}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: END_CLEARANCE },
  cell: { aspectRatio: 1, padding: spacing.xs },
  face: { flex: 1, borderRadius: radius.md, overflow: 'hidden' },
  caption: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  name: { maxWidth: '100%' },
  play: {
    position: 'absolute',
    start: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.full,
  },
  check: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
