import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { useLiveList } from '../../../shell/live';
import type { Page } from '../../../storage/paging';
import type { Space } from '../../../storage/space';
import {
  Button,
  Column,
  EmptyState,
  List,
  ListRow,
  NoMatches,
  SearchBox,
  Sheet,
  spacing,
} from '../../../ui';
import { listNotes, searchNotes } from '../../notes';

const findNotes = (space: Space, page: Page, query: string) =>
  query ? searchNotes(space, page, query) : listNotes(space, page);

export function NotePicker({ close }: { close: (id: string | null) => void }) {
  const [query, setQuery] = useState('');
  const { items, loadMore } = useLiveList(findNotes, query.trim());
  return (
    <Sheet
      title="Which note?"
      scroll={false}
      buttons={<Button grow kind="secondary" label="Cancel" onPress={() => close(null)} />}
    >
      <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <SearchBox label="Search notes" value={query} onChange={setQuery} />
      </Column>
      <List
        items={items}
        onEndReached={loadMore}
        render={({ id, title, preview }) => (
          <ListRow title={title} detail={preview} lines={1} onPress={() => close(id)} />
        )}
        empty={
          query.trim() ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={StickyNote}
              tint="yellow"
              title="No notes yet"
              message="Write one in Notes first."
            />
          )
        }
      />
    </Sheet>
  );
}
