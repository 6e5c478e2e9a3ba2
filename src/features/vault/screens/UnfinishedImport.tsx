import { useStore } from 'zustand';
import { dismissUnfinished, hasImportJob, listUnfinished } from '..';
import { counted, listed } from '../../../base/format';
import { useLive } from '../../../shell/live';
import { useRevealed, useSession, useSpace } from '../../../shell/session';
import { Banner, useDialogs } from '../../../ui';

function UnfinishedBanner() {
  const space = useSpace();
  const dialogs = useDialogs();
  const files = useLive(listUnfinished, useRevealed());
  if (!files?.length) return null;
  const ids = files.map((file) => file.id);
  const names = files.map((file) => file.name);

  async function reviewFiles() {
    const message = `Import these again:\n${listed(names, 200)}`;
    await dialogs.tell({ title: 'Not imported', message });
    await dismissUnfinished(space, ids);
  }

  return (
    <Banner
      kind="warning"
      title={`An import was cut short, with ${counted(files.length, 'file')} left`}
      message={listed(names, 2)}
      action={{ label: 'Review', onPress: reviewFiles }}
    />
  );
}

/** Names the files that a lock or a kill kept from being imported. */
export function UnfinishedImport() {
  // The files of a running import are pending too, but have not been interrupted.
  const isImporting = useStore(useSession().jobs.running, hasImportJob);
  return isImporting ? null : <UnfinishedBanner />;
}
