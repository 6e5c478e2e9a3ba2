import { removeStagingDirectory } from '../../features/backup';
import { BackupCard } from '../../features/backup/screens/BackupCard';
import { BackupScreen } from '../../features/backup/screens/BackupScreen';
import { BackupSettings } from '../../features/backup/screens/BackupSettings';
import { ChangeWatcher } from '../../features/backup/screens/ChangeWatcher';
import { RestoreScreen } from '../../features/backup/screens/RestoreScreen';
import type { Feature } from '../feature';

export const backup: Feature = {
  screens: { Backup: BackupScreen, Restore: RestoreScreen },
  HomeBanner: BackupCard,
  SettingsSection: BackupSettings,
  Resident: ChangeWatcher,
  start: ({ files }) => void removeStagingDirectory(files).catch(() => undefined),
};
