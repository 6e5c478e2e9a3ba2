import { importContacts, type ImportReport } from '..';
import { counted } from '../../../base/format';
import { useDevice } from '../../../shell/phone';
import { definePick } from '../../../shell/picking';
import { failureLines } from '../../../shell/reports';
import { useSession } from '../../../shell/session';
import { useDialogs } from '../../../ui';

const VcardPick = definePick('contacts');

/** Returns a function that opens the file picker and sends its result to `ContactImporter`. */
export function useVcardPicker(): () => Promise<void> {
  const { pickers } = useDevice();
  const sendPick = VcardPick.useSend();
  return () => sendPick(pickers.files({ multiple: true }));
}

const formatSummary = ({ added, updated, unchanged }: ImportReport) =>
  [
    `${counted(added, 'contact')} imported`,
    updated > 0 && `${updated} updated`,
    unchanged > 0 && `${unchanged} already here`,
  ]
    .filter(Boolean)
    .join(', ');

/** Imports picked vCard files. It is mounted for the whole session, so an import outlives its screen. */
export function ContactImporter() {
  const { space, jobs } = useSession();
  const { images } = useDevice();
  const dialogs = useDialogs();

  VcardPick.useReceive(async (files) => {
    const report = await jobs.run('Importing contacts', (job) =>
      importContacts({ space, images }, files, job),
    );
    const problems = [
      report.failed.length > 0 && `Not imported:\n${failureLines(report.failed)}`,
      failureLines(report.partial),
    ].filter(Boolean);
    if (problems.length === 0) dialogs.toast(formatSummary(report));
    else await dialogs.tell({ title: formatSummary(report), message: problems.join('\n\n') });
  });
  return null;
}
