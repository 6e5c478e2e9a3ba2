import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileIcon from 'lucide-react-native/icons/file';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useStore } from 'zustand';
import { selectVisibleUploads, type TransferStore } from '..';
import { counted, formatSize } from '../../../base/format';
import { useLive } from '../../../shell/live';
import { useServices } from '../../../shell/services';
import { useRevealed } from '../../../shell/session';
import {
  Banner,
  Button,
  Column,
  Icon,
  IconButton,
  ListRow,
  ProgressBar,
  Section,
  Sheet,
  Text,
  useDialogs,
} from '../../../ui';
import { canClean, findItems, getFolderLabel } from '../../vault';
import { CodeWords } from './PairingSteps';

const DONE_ICON = <Icon glyph={CircleCheck} tone="success" />;

function DownloadsSection({ store }: { store: TransferStore }) {
  const { pickVaultFiles, askExportMode } = useServices();
  const offers = useStore(store.state, (state) => state.offers);
  const downloadedIds = useStore(store.state, (state) => state.downloadedIds);
  const items = useLive(findItems, [...offers.keys()], useRevealed()) ?? [];

  async function chooseFiles() {
    const ids = await pickVaultFiles({ title: 'Files for the computer', multiple: true });
    if (ids.length === 0) return;
    const mode = await askExportMode(ids);
    if (mode) store.addOffers(ids, mode);
  }

  return (
    <Section title="To the computer" note="The computer sees these files and no others.">
      <ListRow icon={Plus} tone="accent" title="Choose files" onPress={chooseFiles} />
      {items.map((item) => (
        <ListRow
          key={item.id}
          leading={downloadedIds.has(item.id) ? DONE_ICON : <Icon glyph={FileIcon} tone="muted" />}
          title={item.name}
          detail={[
            downloadedIds.has(item.id) && 'Sent',
            formatSize(item.size),
            offers.get(item.id) === 'clean' && canClean(item) && 'No metadata',
          ]
            .filter(Boolean)
            .join(' · ')}
          lines={1}
          actions={
            <IconButton
              label={`Stop offering ${item.name}`}
              icon={X}
              tone="muted"
              onPress={() => store.removeOffer(item.id)}
            />
          }
        />
      ))}
    </Section>
  );
}

function UploadsSection({ store }: { store: TransferStore }) {
  const { pickVaultFolder } = useServices();
  const state = useStore(store.state);
  const isRevealed = useRevealed();
  const { activeUploads, recentUploads, uploadCount } = selectVisibleUploads(state, isRevealed);

  async function chooseDestination() {
    const folder = await pickVaultFolder('Save incoming files');
    if (folder) store.setDestination(folder);
  }

  return (
    <Section
      title="From the computer"
      note={
        uploadCount > 0
          ? `${counted(uploadCount, 'file')} checked and saved in the vault.`
          : 'Drop files on the page to send them here.'
      }
    >
      <ListRow
        icon={FolderInput}
        title="Save to"
        detail={getFolderLabel(state.destination, isRevealed)}
        lines={1}
        onPress={chooseDestination}
      />
      {activeUploads.map(({ id, name, percent }) => (
        <Column key={id} gap="sm" padding="lg">
          <Text numberOfLines={1}>{name}</Text>
          <ProgressBar label={`Receiving ${name}`} share={percent / 100} />
        </Column>
      ))}
      {recentUploads.map(({ id, name, size }) => (
        <ListRow
          key={`finished ${id}`}
          leading={DONE_ICON}
          title={name}
          detail={formatSize(size)}
          lines={1}
        />
      ))}
    </Section>
  );
}

interface PairedViewProps {
  store: TransferStore;
  url: string;
  code: string[];
}

export function PairedView({ store, url, code }: PairedViewProps) {
  const dialogs = useDialogs();
  const showCode = () =>
    dialogs.open((close) => (
      <Sheet
        title="The six words"
        message={`The page at ${url} asks for them again if it is reloaded.`}
        buttons={<Button grow label="Done" onPress={() => close(null)} />}
      >
        <CodeWords code={code} />
      </Sheet>
    ));

  return (
    <>
      <Banner
        kind="success"
        title="Computer connected"
        message="Keep this screen open. No other browser can join."
      />
      <DownloadsSection store={store} />
      <UploadsSection store={store} />
      <Button kind="plain" label="Show the words again" onPress={showCode} />
    </>
  );
}
