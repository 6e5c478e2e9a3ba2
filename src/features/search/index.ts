import { throwIfCancelled } from '../../base/failure';
import type { Session } from '../../session/session';
import { countRowsToRebuild, rebuildIndex } from '../../storage/search';

/** A smaller index is rebuilt too quickly for a progress bar. */
const MIN_ROW_COUNT_FOR_PROGRESS = 1000;

/** Runs the rebuild as a job, which the owner can cancel. */
export async function rebuildIndexIfPending({ space, jobs }: Session): Promise<void> {
  const totalCount = await countRowsToRebuild(space.db);
  if (totalCount === null) return;
  const title = totalCount >= MIN_ROW_COUNT_FOR_PROGRESS ? 'Updating search' : null;
  await jobs.run(title, ({ signal, progress }) =>
    rebuildIndex(space, (rowCount) => {
      throwIfCancelled(signal);
      progress(rowCount / Math.max(1, totalCount));
    }),
  );
}
