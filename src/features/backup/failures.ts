import { defineFailures } from '../../base/failure';

export const backupFailure = defineFailures({
  wrongPassphrase: 'Cannot decrypt. Check the passphrase and try again.',
  notBackup: 'This file is not a backup made by this app.',
  newerBackup: 'This backup was made by a newer version of the app. Update the app to restore it.',
  truncatedBackup:
    'This backup is incomplete: its end is missing. Copy it again from where you keep it.',
  corruptBackup:
    'This backup is damaged: part of it has changed since it was made. Try another copy.',
  stagingFailed: 'The records in this backup could not be loaded.',
  verificationFailed:
    'The backup did not read back as it was written, so it was deleted. Try another folder.',
});
