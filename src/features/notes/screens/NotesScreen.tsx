import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { listNoteIds, listNotes, searchNotes, type NoteColor, type NoteSummary } from '..';
import { useBackButton } from '../../../shell/leaving';
import { useLive, useLiveList } from '../../../shell/live';
import type { ScreenProps } from '../../../shell/routes';
import { useSelection } from '../../../shell/selection';
import { getSelectionHeader, ListHeaderActions } from '../../../shell/selection-header';
import { useSpace } from '../../../shell/session';
import type { Page } from '../../../storage/paging';
import type { Space } from '../../../storage/space';
import { Column, List, Screen, SearchBox, useDialogs } from '../../../ui';
import { ColorFilter } from './colors';
import { useExport } from './files/useExport';
import { useImport } from './files/useImport';
import { NoteRow } from './NoteRow';
import { NotesEmptyState } from './NotesEmptyState';
import { SelectionActions } from './SelectionActions';

interface Filter {
  text: string;
  color?: NoteColor;
}

const EMPTY_FILTER: Filter = { text: '' };

const queryNotes = (space: Space, page: Page, query: string, color?: NoteColor) =>
  query ? searchNotes(space, page, query, color) : listNotes(space, page, color);

const hasAnyNote = async (space: Space) =>
  (await listNotes(space, { offset: 0, limit: 1 })).length > 0;

export function NotesScreen({ navigation }: ScreenProps<'Notes'>) {
  const space = useSpace();
  const dialogs = useDialogs();
  const selection = useSelection();
  const importFiles = useImport();
  const exportNotes = useExport();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = filter.text.trim();
  const hasNotes = useLive(hasAnyNote) ?? false;
  const { items, loadMore } = useLiveList(queryNotes, query, filter.color);
  const selectedNotes = items?.filter((note) => selection.has(note.id)) ?? [];
  useBackButton(selection.active, selection.end);

  const renderNote = useCallback(
    (note: NoteSummary) => (
      <NoteRow
        note={note}
        selection={selection}
        onOpen={() => navigation.navigate('Note', { id: note.id })}
      />
    ),
    [navigation, selection],
  );

  /** Clears the selection, so that an action cannot apply to a note that the filter hides. */
  function applyFilter(nextFilter: Filter) {
    setFilter(nextFilter);
    if (selection.active) selection.set([]);
  }

  async function selectAllNotes() {
    selection.set(await listNoteIds(space, query, filter.color));
  }

  const newNoteCommand = {
    label: 'New note',
    icon: Plus,
    onPress() {
      applyFilter(EMPTY_FILTER);
      navigation.navigate('Note', { id: space.newId() });
    },
  };

  const openMenu = () =>
    dialogs.menu('Notes', [
      { label: 'Import Markdown or text', icon: FileInput, onPress: importFiles },
      hasNotes && {
        label: 'Export all notes',
        icon: Download,
        onPress: async () => exportNotes(await listNoteIds(space)),
      },
      { label: 'Trash', icon: Trash, onPress: () => navigation.navigate('Trash') },
    ]);

  const defaultModeProps = {
    title: 'Notes',
    mainAction: hasNotes && newNoteCommand,
    actions: (
      <ListHeaderActions
        selection={selection}
        hasRows={Boolean(items?.length)}
        onOpenMenu={openMenu}
      />
    ),
  };
  const selectionModeProps = {
    ...getSelectionHeader(selection, selectAllNotes),
    footer: (
      <SelectionActions
        ids={selection.ids}
        areAllPinned={selectedNotes.length > 0 && selectedNotes.every((note) => note.pinned)}
        onDone={selection.end}
      />
    ),
  };

  return (
    <Screen
      {...(selection.active ? selectionModeProps : defaultModeProps)}
      scroll={false}
      top={
        hasNotes && (
          <Column gap="xs">
            <SearchBox
              label="Search notes"
              value={filter.text}
              onChange={(text) => applyFilter({ ...filter, text })}
            />
            <ColorFilter
              value={filter.color}
              onChange={(color) => applyFilter({ ...filter, color })}
            />
          </Column>
        )
      }
    >
      <List
        items={items}
        empty={
          <NotesEmptyState
            hasNotes={hasNotes}
            query={query}
            color={filter.color}
            newNoteCommand={newNoteCommand}
          />
        }
        onEndReached={loadMore}
        render={renderNote}
      />
    </Screen>
  );
}
