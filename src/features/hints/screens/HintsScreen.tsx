import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { listHints, stripUrlPrefix, type ListedHint } from '..';
import { useLiveList } from '../../../shell/live';
import { useCopy } from '../../../shell/phone';
import { useAppNavigation } from '../../../shell/routes';
import {
  EmptyState,
  Highlighted,
  IconButton,
  List,
  ListRow,
  Monogram,
  NoMatches,
  Screen,
  SearchBox,
} from '../../../ui';
import { GeneratorLink } from './GeneratorLink';

function HintRow({ id, site, username, hint, hit }: ListedHint) {
  const navigation = useAppNavigation();
  const copyText = useCopy();
  const shortSite = stripUrlPrefix(site) || site;
  return (
    <ListRow
      leading={<Monogram name={shortSite} fallbackIcon={KeyRound} />}
      title={hit ? <Highlighted spans={hit.markedTitle} /> : shortSite}
      detail={hit ? <Highlighted spans={hit.snippet} /> : `${username}\n${hint}`.trim()}
      lines={3}
      onPress={() => navigation.navigate('Hint', { id })}
      actions={
        username !== '' && (
          <IconButton
            label={`Copy the username for ${site}`}
            icon={Copy}
            tone="muted"
            onPress={() => copyText(username)}
          />
        )
      }
    />
  );
}

const renderHint = (hint: ListedHint) => <HintRow {...hint} />;

export function HintsScreen() {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const { items, loadMore } = useLiveList(listHints, query);
  const hasContent = query !== '' || Boolean(items?.length);
  const createCommand = {
    label: 'New hint',
    icon: Plus,
    onPress: () => navigation.navigate('Hint'),
  };

  return (
    <Screen
      title="Hints"
      scroll={false}
      mainAction={hasContent && createCommand}
      top={<SearchBox label="Search hints" value={searchText} onChange={setSearchText} />}
    >
      <List
        items={items}
        onEndReached={loadMore}
        header={query ? undefined : <GeneratorLink />}
        render={renderHint}
        empty={
          query ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={KeyRound}
              tint="orange"
              title="No hints yet"
              message="Keep a clue to each password, one that only you understand. Never the password itself."
              action={createCommand}
            />
          )
        }
      />
    </Screen>
  );
}
