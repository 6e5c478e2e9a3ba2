import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { readBackupStatus } from '..';
import { useLive } from '../../../shell/live';
import { useFormats } from '../../../shell/phone';
import { useAppNavigation } from '../../../shell/routes';
import { ListRow, Section } from '../../../ui';

export function BackupSettings() {
  const navigation = useAppNavigation();
  const formats = useFormats();
  const status = useLive(readBackupStatus);
  const lastBackup =
    status && (status.lastBackupAt === null ? 'never' : formats.instant(status.lastBackupAt));

  return (
    <Section
      title="Backup"
      note="There is no cloud. If this phone is lost, a backup is all that is left."
    >
      <ListRow
        icon={Archive}
        title="Export a backup"
        detail={`Last backup: ${lastBackup ?? ''}`}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Restore a backup"
        onPress={() => navigation.navigate('Restore')}
      />
    </Section>
  );
}
