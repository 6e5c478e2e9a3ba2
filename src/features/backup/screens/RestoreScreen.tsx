import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useState } from 'react';
import { backupFailure, inspectBackup, restoreBackup } from '..';
import { sentenceFor, wasStopped } from '../../../base/failure';
import { formatSize } from '../../../base/format';
import type { PickedFile } from '../../../device/pickers';
import { useDevice, useFormats } from '../../../shell/phone';
import type { ScreenProps } from '../../../shell/routes';
import { useServices } from '../../../shell/services';
import { useSession } from '../../../shell/session';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  Screen,
  Section,
  Text,
  useDialogs,
} from '../../../ui';
import { JOB_TITLES, useBackupBusy } from './jobs';
import { formatRestoreReport } from './messages';
import { PassphraseField } from './PassphraseField';
import { FilePick, useReopenAfterLock } from './picks';

const MERGE_NOTICE = 'Restoring adds what is missing from this phone, and overwrites nothing.';

interface Selection {
  file: PickedFile;
  size: number;
  /** Ends the pick, which deletes the system's temporary copy of `file`. */
  release: () => void;
}

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const device = useDevice();
  const session = useSession();
  const dialogs = useDialogs();
  const formats = useFormats();
  const { searchSources } = useServices();
  const isBusy = useBackupBusy();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [passphrase, setPassphrase] = useState('');
  const [lastError, setLastError] = useState<unknown>(null);
  const isWrongPassphrase = backupFailure.is(lastError, 'wrongPassphrase');

  const reopenAfterLock = useReopenAfterLock('Restore');
  const sendFile = FilePick.useSend();
  const pickFile = () =>
    sendFile(device.pickers.files({ multiple: false })).finally(reopenAfterLock);

  useEffect(() => selection?.release, [selection]);
  FilePick.useReceive(async ([file]) => {
    setLastError(null);
    setSelection(null);
    if (!file) return;
    try {
      const { size } = await inspectBackup(device.cipher, file);
      await new Promise<void>((release) => setSelection({ file, size, release }));
    } catch (error) {
      setLastError(error);
    }
  });

  function changePassphrase(text: string) {
    setPassphrase(text);
    if (isWrongPassphrase) setLastError(null);
  }

  async function startRestore() {
    if (!selection || isBusy) return;
    setLastError(null);
    try {
      const report = await session.jobs.run(JOB_TITLES.restore, (job) =>
        restoreBackup(device, session, { file: selection.file, passphrase, searchSources }, job),
      );
      if (navigation.isFocused()) navigation.popToTop();
      await dialogs.tell(formatRestoreReport(report, formats));
    } catch (error) {
      if (wasStopped(error)) return;
      if (navigation.isFocused()) setLastError(error);
      else await dialogs.tell({ title: 'Nothing was restored', message: sentenceFor(error) });
    }
  }

  return (
    <Screen
      title="Restore a backup"
      footer={
        selection && (
          <Button label="Restore" disabled={!passphrase} busy={isBusy} onPress={startRestore} />
        )
      }
    >
      {lastError !== null && !isWrongPassphrase && (
        <Banner kind="danger" title="Nothing was changed" message={sentenceFor(lastError)} />
      )}
      {selection ? (
        <>
          <Text tone="muted">{MERGE_NOTICE}</Text>
          <Section>
            <ListRow
              title={selection.file.name}
              detail={formatSize(selection.size)}
              lines={2}
              actions={<Button kind="plain" label="Change" disabled={isBusy} onPress={pickFile} />}
            />
          </Section>
          <PassphraseField
            autoFocus
            label="Passphrase"
            help="The one that you chose for this backup, not your PIN."
            value={passphrase}
            onChangeText={changePassphrase}
            onSubmit={startRestore}
            error={isWrongPassphrase ? sentenceFor(lastError) : null}
          />
        </>
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title="Choose your backup"
          message={`You need only the file and its passphrase. ${MERGE_NOTICE}`}
          action={{ label: 'Choose file', onPress: pickFile }}
        />
      )}
    </Screen>
  );
}
