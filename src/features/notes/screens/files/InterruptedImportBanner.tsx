import { useStore } from 'zustand';
import { clearPendingImports, listPendingImports } from '../..';
import { counted, listed } from '../../../../base/format';
import { useLive } from '../../../../shell/live';
import { useSession, useSpace } from '../../../../shell/session';
import { Banner, useDialogs } from '../../../../ui';
import { IMPORT_JOB_TITLE } from './useImport';

function PendingImportsBanner() {
  const space = useSpace();
  const dialogs = useDialogs();
  const fileNames = useLive(listPendingImports) ?? [];
  if (fileNames.length === 0) return null;

  async function reviewFiles() {
    const message = `Import these again:\n${listed(fileNames, 200)}`;
    await dialogs.tell({ title: 'Not imported into Notes', message });
    await clearPendingImports(space);
  }

  return (
    <Banner
      kind="warning"
      title={`An import of notes was cut short, with ${counted(fileNames.length, 'file')} left`}
      message={listed(fileNames, 2)}
      action={{ label: 'Review', onPress: reviewFiles }}
    />
  );
}

/** Pending files indicate an interruption only when no import is running. */
export function InterruptedImportBanner() {
  const isImporting = useStore(useSession().jobs.running, (jobs) =>
    jobs.some((job) => job.title === IMPORT_JOB_TITLE),
  );
  return isImporting ? null : <PendingImportsBanner />;
}
