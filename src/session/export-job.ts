import * as v from 'valibot';
import type { PickedFolder, Pickers } from '../device/pickers';
import { preference } from '../storage/preferences';
import type { Space } from '../storage/space';
import type { Job } from './jobs';
import type { Session } from './session';

const interruptedFlag = preference('local.exportInterrupted', v.boolean(), false);

export const wasExportInterrupted = ({ db }: Space): Promise<boolean> => interruptedFlag.get(db);

export const setExportInterrupted = (space: Space, isInterrupted: boolean): Promise<void> =>
  space.write((tx) => interruptedFlag.set(tx, isInterrupted));

/**
 * Opens the directory picker and runs `writeFiles` as a job. Resolves to null if the pick is
 * cancelled. A lock during the pick or the job is recorded, so that the next unlock reports it.
 */
export async function runExportJob<Result>(
  session: Session,
  pickers: Pick<Pickers, 'folder'>,
  title: string,
  writeFiles: (outputDirectory: PickedFolder, job: Job) => Promise<Result>,
): Promise<{ result: Result; directoryName: string } | null> {
  const removeLockListener = session.beforeClose(() => setExportInterrupted(session.space, true));
  try {
    const outputDirectory = await pickers.folder();
    if (!outputDirectory) return null;
    const result = await session.jobs.run(title, (job) => writeFiles(outputDirectory, job));
    return { result, directoryName: outputDirectory.name };
  } finally {
    removeLockListener();
  }
}
