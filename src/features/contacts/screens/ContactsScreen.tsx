import Download from 'lucide-react-native/icons/download';
import FileUser from 'lucide-react-native/icons/file-user';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState } from 'react';
import { findContact, listContactIds, listContacts, listGroups, ME, type ListedContact } from '..';
import { useBackButton } from '../../../shell/leaving';
import { useLive, useLiveList } from '../../../shell/live';
import type { ScreenProps } from '../../../shell/routes';
import { useSelection } from '../../../shell/selection';
import { getSelectionHeader, ListHeaderActions } from '../../../shell/selection-header';
import { useRevealed, useSpace } from '../../../shell/session';
import {
  Button,
  EmptyState,
  FilterChips,
  List,
  NoMatches,
  Screen,
  SearchBox,
  useDialogs,
} from '../../../ui';
import { useVcardPicker } from './ContactImporter';
import { ContactRow, MeCard } from './ContactRows';
import { SelectionActions } from './SelectionActions';
import { useContactActions } from './useContactActions';

const EMPTY_LIST_TEXT = {
  title: 'No contacts yet',
  message: 'People you add here are encrypted, and never reach the phone’s address book.',
};
const EMPTY_GROUP_TEXT = {
  title: 'Nobody in this group',
  message: 'Make a new contact, or select some under All and add them.',
};

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const space = useSpace();
  const dialogs = useDialogs();
  const revealed = useRevealed();
  const selection = useSelection();
  const pickVcardFiles = useVcardPicker();
  const { exportVcard } = useContactActions();
  const [searchText, setSearchText] = useState('');
  const [selectedGroupId, setSelectedGroupId] = useState<string>();
  const query = searchText.trim();
  const groups = useLive(listGroups) ?? [];
  const group = query ? undefined : groups.find(({ id }) => id === selectedGroupId);
  const filter = { groupId: group?.id, query };
  const me = useLive(findContact, ME, revealed);
  const { items, loadMore } = useLiveList(listContacts, filter, revealed);
  const isFiltered = Boolean(query || group);
  const hasRows = Boolean(items?.length);
  const hasNoContacts = items?.length === 0 && !isFiltered;
  useBackButton(selection.active, selection.end);

  const renderContact = useCallback(
    (item: ListedContact) => <ContactRow item={item} selection={selection} />,
    [selection],
  );

  const createCommand = {
    label: 'New contact',
    icon: Plus,
    onPress: () => navigation.navigate('EditContact', { groupId: group?.id }),
  };
  const importCommand = { label: 'Import vCard files', icon: FileUser, onPress: pickVcardFiles };
  const selectAllContacts = async () => selection.set(await listContactIds(space, filter));
  const exportAllContacts = async () =>
    exportVcard([...(me ? [ME] : []), ...(await listContactIds(space, {}))]);
  const canExport = !hasNoContacts || Boolean(me);
  const openMenu = () =>
    dialogs.menu('Contacts', [
      { label: 'Groups', icon: Tag, onPress: () => navigation.navigate('ContactGroups') },
      importCommand,
      canExport && { label: 'Export all', icon: Download, onPress: exportAllContacts },
      { label: 'Trash', icon: Trash, onPress: () => navigation.navigate('Trash') },
    ]);

  const screenProps = selection.active
    ? {
        ...getSelectionHeader(selection, selectAllContacts),
        footer: <SelectionActions selection={selection} group={group} />,
      }
    : {
        title: 'Contacts',
        mainAction: hasRows && createCommand,
        footer: hasNoContacts && <Button kind="plain" {...importCommand} />,
        actions: (
          <ListHeaderActions selection={selection} hasRows={hasRows} onOpenMenu={openMenu} />
        ),
      };

  return (
    <Screen
      {...screenProps}
      scroll={false}
      top={
        <>
          <SearchBox label="Search contacts" value={searchText} onChange={setSearchText} />
          {groups.length > 0 && !query && (
            <FilterChips
              label="Group"
              options={groups.map(({ id, name }) => ({ value: id, label: name }))}
              value={group?.id}
              onChange={setSelectedGroupId}
            />
          )}
        </>
      }
    >
      <List
        items={items}
        headingOf={(item) => item.section}
        onEndReached={loadMore}
        header={isFiltered || me === undefined ? undefined : <MeCard me={me} />}
        render={renderContact}
        empty={
          query ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={UsersRound}
              tint="blue"
              action={createCommand}
              {...(group ? EMPTY_GROUP_TEXT : EMPTY_LIST_TEXT)}
            />
          )
        }
      />
    </Screen>
  );
}
