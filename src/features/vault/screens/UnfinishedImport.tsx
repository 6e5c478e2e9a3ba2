import { dismissUnfinished, listUnfinished } from '..';
import { counted, listed } from '../../../base/format';
import { useLive } from '../../../shell/live';
import { useRevealed, useSession } from '../../../shell/session';
import type { Space } from '../../../storage/space';
import { Banner, useDialogs } from '../../../ui';

/** Names the files that a lock or a kill kept from being imported. */
export function UnfinishedImport() {
  const { space, jobs } = useSession();
  const dialogs = useDialogs();
  // The files of an import that is running are unfinished too, but nothing has cut them off.
  const cutOff = async (open: Space, revealed: boolean) =>
    jobs.running.getState().length > 0 ? [] : listUnfinished(open, revealed);
  const files = useLive(cutOff, useRevealed());
  if (!files?.length) return null;

  const review = async () => {
    const message = `Import these again:\n${listed(
      files.map((file) => file.name),
      200,
    )}`;
    await dialogs.tell({ title: 'Not imported', message });
    await dismissUnfinished(
      space,
      files.map((file) => file.id),
    );
  };

  return (
    <Banner
      kind="warning"
      title={`An import was cut short, with ${counted(files.length, 'file')} left`}
      message={listed(
        files.map((file) => file.name),
        2,
      )}
      action={{ label: 'Review', onPress: review }}
    />
  );
}
