export { exportBackup, type BackupReport } from './export';
export { backupFailure } from './failures';
export { checkPassphrase, loadStrengthEstimator, MIN_PASSPHRASE_LENGTH } from './passphrase';
export { removeStagingDirectory } from './records/staging';
export { inspectBackup, restoreBackup, type RestoreReport } from './restore';
export { dismissInterruptedJob, readBackupStatus, snoozeNudge, watchChanges } from './status';
