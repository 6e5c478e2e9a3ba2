import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { END_CLEARANCE } from './Screen';
import { radius, spacing, useTheme } from './theme';

interface ListProps<Item> {
  /** Undefined while loading, when neither rows nor `empty` are shown. */
  items: readonly Item[] | undefined;
  render: (item: Item) => ReactElement;
  empty?: ReactElement;
  header?: ReactElement;
  onEndReached?: () => void;
}

/** A long list of rows on one card, drawn only as far as it is seen. */
export function List<Item extends { id: string }>({
  items,
  render,
  empty,
  header,
  onEndReached,
}: ListProps<Item>) {
  const { color } = useTheme();
  const last = (items?.length ?? 0) - 1;
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <View
          style={[
            { backgroundColor: color.surface, borderColor: color.border },
            index === 0 ? styles.first : styles.later,
            index === last && styles.last,
          ]}
        >
          {render(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items && empty}
      onEndReached={onEndReached}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: END_CLEARANCE,
  },
  header: { paddingBottom: spacing.lg },
  first: { borderTopStartRadius: radius.lg, borderTopEndRadius: radius.lg },
  later: { borderTopWidth: StyleSheet.hairlineWidth },
  last: { borderBottomStartRadius: radius.lg, borderBottomEndRadius: radius.lg },
});
