import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { HitRow } from '../../../shell/HitRow';
import { useLiveList } from '../../../shell/live';
import { RECORD_KINDS } from '../../../shell/record-kinds';
import type { Page } from '../../../storage/paging';
import { search, type SearchHit, type SearchKind } from '../../../storage/search';
import type { Space } from '../../../storage/space';
import {
  EmptyState,
  FilterChips,
  IconBadge,
  List,
  NoMatches,
  Screen,
  SearchBox,
} from '../../../ui';

const KIND_OPTIONS = Object.entries(RECORD_KINDS).map(([kind, { name }]) => ({
  value: kind as SearchKind,
  label: `${name}s`,
}));

const searchRecords = ({ db }: Space, page: Page, query: string, kind?: SearchKind) =>
  search(db, query, { ...page, kind });

function KindBadge({ kind }: { kind: SearchKind }) {
  const { name, icon, tint } = RECORD_KINDS[kind];
  return (
    <View role="img" aria-label={name}>
      <IconBadge glyph={icon} tint={tint} />
    </View>
  );
}

const renderHit = (hit: SearchHit) => <HitRow hit={hit} leading={<KindBadge kind={hit.kind} />} />;

function SearchResults({ query, kind }: { query: string; kind?: SearchKind }) {
  const { items, loadMore } = useLiveList(searchRecords, query, kind);
  return <List items={items} onEndReached={loadMore} empty={<NoMatches />} render={renderHit} />;
}

export function SearchScreen() {
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<SearchKind>();
  const query = searchText.trim();

  return (
    <Screen
      title="Search"
      scroll={!query}
      top={
        <>
          <SearchBox
            autoFocus
            label="Search everything"
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips label="Search in" options={KIND_OPTIONS} value={kind} onChange={setKind} />
        </>
      }
    >
      {query ? (
        <SearchResults query={query} kind={kind} />
      ) : (
        <EmptyState
          icon={Search}
          title="Find anything"
          message="Type a word, a name or part of a number. Hidden folders and Trash are never searched."
        />
      )}
    </Screen>
  );
}
