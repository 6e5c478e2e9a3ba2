import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { checkPassphrase, exportBackup } from '..';
import { sentenceFor, wasStopped } from '../../../base/failure';
import type { PickedFolder } from '../../../device/pickers';
import { useDevice } from '../../../shell/phone';
import type { ScreenProps } from '../../../shell/routes';
import { useServices } from '../../../shell/services';
import { useSession } from '../../../shell/session';
import { Banner, Button, Column, ListRow, Screen, Section, Text, useDialogs } from '../../../ui';
import { JOB_TITLES, useBackupBusy } from './jobs';
import { EXCLUSIONS_NOTICE, formatBackupReport } from './messages';
import { PassphraseField } from './PassphraseField';
import { DirectoryPick, useReopenAfterLock } from './picks';
import { StrengthMeter } from './StrengthMeter';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { cipher, pickers } = useDevice();
  const session = useSession();
  const dialogs = useDialogs();
  const { confirmPin } = useServices();
  const isBusy = useBackupBusy();
  const [pickedDirectory, setPickedDirectory] = useState<PickedFolder | null>(null);
  const [passphrase, setPassphrase] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errors = checkPassphrase({ passphrase, confirmation });

  const reopenAfterLock = useReopenAfterLock('Backup');
  const sendDirectory = DirectoryPick.useSendDetails();
  DirectoryPick.useReceive((_files, directory) => Promise.resolve(setPickedDirectory(directory)));

  async function pickDirectory() {
    const directory = await pickers.folder().finally(reopenAfterLock);
    if (directory) sendDirectory(directory);
    return directory;
  }

  async function startExport() {
    setWasSubmitted(true);
    if (isBusy || (errors.passphrase ?? errors.confirmation)) return;
    if (!(await confirmPin('A backup holds everything, hidden folders included.'))) return;
    const outputDirectory = pickedDirectory ?? (await pickDirectory());
    if (!outputDirectory) return;
    try {
      const report = await session.jobs.run(JOB_TITLES.backup, (job) =>
        exportBackup(cipher, session, { outputDirectory, passphrase, confirmation }, job),
      );
      if (navigation.isFocused()) navigation.goBack();
      await dialogs.tell(formatBackupReport(report, outputDirectory.name));
    } catch (error) {
      if (!wasStopped(error))
        await dialogs.tell({ title: 'No backup was made', message: sentenceFor(error) });
    }
  }

  return (
    <Screen
      title="Export a backup"
      footer={<Button label="Back up" busy={isBusy} onPress={startExport} />}
    >
      <Text tone="muted">
        One encrypted file with all your files and records. It restores on any phone.{' '}
        {EXCLUSIONS_NOTICE}
      </Text>
      <Section>
        <ListRow
          icon={FolderOpen}
          title="Save to"
          detail={pickedDirectory?.name ?? 'Choose a folder'}
          lines={1}
          onPress={pickDirectory}
        />
      </Section>
      <Column gap="sm">
        <PassphraseField
          label="Passphrase"
          value={passphrase}
          onChangeText={setPassphrase}
          error={wasSubmitted ? errors.passphrase : null}
        />
        <StrengthMeter passphrase={passphrase} />
      </Column>
      <PassphraseField
        label="Passphrase again"
        value={confirmation}
        onChangeText={setConfirmation}
        onSubmit={startExport}
        error={wasSubmitted ? errors.confirmation : null}
      />
      <Banner
        kind="warning"
        message="Nobody can reset this passphrase. Without it, the backup is lost."
      />
    </Screen>
  );
}
