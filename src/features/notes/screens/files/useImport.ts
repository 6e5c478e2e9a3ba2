import { importNotes } from '../..';
import { counted } from '../../../../base/format';
import { useDevice } from '../../../../shell/phone';
import { definePick } from '../../../../shell/picking';
import { useSession } from '../../../../shell/session';
import { useBatchReport } from './useBatchReport';

export const IMPORT_JOB_TITLE = 'Importing notes';

const ImportPick = definePick('notes');

/** Returns a function that opens the file picker. `useImportReceiver` imports the picked files. */
export function useImport(): () => Promise<void> {
  const { pickers } = useDevice();
  const sendPick = ImportPick.useSend();
  return () => sendPick(pickers.files({ multiple: true }));
}

export function useImportReceiver(): void {
  const session = useSession();
  const showReport = useBatchReport();

  ImportPick.useReceive(async (files) => {
    const { importedCount, failures } = await session.jobs.run(IMPORT_JOB_TITLE, (job) =>
      importNotes(session, files, job),
    );
    await showReport({
      summary: `${counted(importedCount, 'note')} imported`,
      failureTitle: `${counted(failures.length, 'file')} not imported`,
      failures,
    });
  });
}
