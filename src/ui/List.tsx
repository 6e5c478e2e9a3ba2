import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { END_CLEARANCE } from './Screen';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';

interface ListProps<Item> {
  /** Undefined while loading, when neither rows nor `empty` are shown. */
  items: readonly Item[] | undefined;
  /** While this function keeps its identity, only the rows whose item has changed re-render. */
  render: (item: Item) => ReactElement;
  empty?: ReactElement;
  header?: ReactElement;
  /** Neighbouring rows with the same heading share a card under it. An empty one is not shown. */
  headingOf?: (item: Item) => string;
  onEndReached?: () => void;
}

/** Enough two-line rows to fill a tall phone in the first render. */
const INITIAL_ROW_COUNT = 13;

function RowContent<Item>({ item, render }: { item: Item } & Pick<ListProps<Item>, 'render'>) {
  return useMemo(() => render(item), [item, render]);
}

/** A virtualized list of rows on one card. */
export function List<Item extends { id: string }>({
  items,
  render,
  empty,
  header,
  headingOf,
  onEndReached,
}: ListProps<Item>) {
  const { color } = useTheme();

  function getHeading(index: number) {
    const item = items?.[index];
    return item && (headingOf?.(item) ?? '');
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    const heading = getHeading(index);
    const first = heading !== getHeading(index - 1);
    const last = heading !== getHeading(index + 1);
    return (
      <>
        {first && heading ? (
          <Text
            role="heading"
            variant="label"
            tone="muted"
            style={[styles.heading, index > 0 && { paddingTop: spacing.lg }]}
          >
            {heading}
          </Text>
        ) : null}
        <View
          style={[
            { backgroundColor: color.surface, borderColor: color.border },
            first ? styles.first : styles.later,
            last && styles.last,
          ]}
        >
          <RowContent item={item} render={render} />
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items && empty}
      onEndReached={onEndReached}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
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
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  first: { borderTopStartRadius: radius.lg, borderTopEndRadius: radius.lg },
  later: { borderTopWidth: StyleSheet.hairlineWidth },
  last: { borderBottomStartRadius: radius.lg, borderBottomEndRadius: radius.lg },
});
