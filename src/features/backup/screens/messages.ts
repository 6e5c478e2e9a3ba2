import type { BackupReport, RestoreReport } from '..';
import { counted, formatSize, listed, type DateFormats } from '../../../base/format';

export const EXCLUSIONS_NOTICE = 'Your PIN, the duress PIN and the disguise are not in a backup.';

const joinParagraphs = (...paragraphs: (string | false)[]) =>
  paragraphs.filter(Boolean).join('\n\n');

export function formatBackupReport(report: BackupReport, directoryName: string) {
  const { fileName, size, skipped } = report;
  const damagedItems = counted(skipped.count, 'damaged item');
  return {
    title: skipped.count > 0 ? `Backup done, without ${damagedItems}` : 'Backup done',
    message: joinParagraphs(
      `“${fileName}” (${formatSize(size)}) is in ${directoryName}. All of it was read back and checked.`,
      skipped.count > 0 &&
        listed([
          `This phone cannot open ${damagedItems}. Keep your older backups.`,
          ...skipped.names,
        ]),
      'Keep a copy away from this phone, and the passphrase away from both.',
    ),
  };
}

export function formatRestoreReport(report: RestoreReport, formats: DateFormats) {
  const { hasChanges, addedCounts, noteCopyCount, hasTrashedRecords, droppedRowCount } = report;
  const backupName = `the backup of ${formats.instant(report.createdAt)}`;
  const addedRecords = Object.entries(addedCounts).map(([noun, count]) => counted(count, noun));
  return {
    title: hasChanges ? 'Backup restored' : 'Nothing to add',
    message: joinParagraphs(
      hasChanges
        ? `Added from ${backupName}: ${addedRecords.join(', ') || 'what was missing'}. Nothing was overwritten.`
        : `Nothing from ${backupName} is missing here. The file is intact.`,
      // Shown whether or not hidden folders exist, so that it does not reveal them.
      hasChanges &&
        'Whatever was in Trash or in a hidden folder is back there, and is not counted.',
      noteCopyCount > 0 &&
        `${counted(noteCopyCount, 'note')} had changed, so you now have both versions. Look for “(from backup)” in Notes.`,
      hasTrashedRecords &&
        'Some items have been moved to Trash since. Restore them from there if you want them.',
      droppedRowCount > 0 &&
        `${counted(droppedRowCount, 'item was', 'items were')} already damaged or deleted when the backup was made.`,
      `${EXCLUSIONS_NOTICE} Set them in Settings.`,
    ),
  };
}
