import type { PickedFile } from '../../device/pickers';
import type { RunningJob } from '../../session/jobs';
import type { Session } from '../../session/session';
import { isFolderConcealed } from './concealment';
import { importFiles, type ImportReport } from './importing';
import { dismissUnfinished } from './unfinished';
import type { Vault } from './vault';

const JOB_TITLE = 'Importing';

export const hasImportJob = (jobs: RunningJob[]): boolean =>
  jobs.some((job) => job.title === JOB_TITLE);

/**
 * Runs `importFiles` as a job. If the app locks or the folder is concealed before it ends, the report
 * names no failed file. Those files stay in `listUnfinished` instead.
 */
export const runImportJob = (
  session: Session,
  vault: Vault,
  files: PickedFile[],
  folderId: string | null,
): Promise<ImportReport> =>
  session.jobs.run(JOB_TITLE, async (job) => {
    const report = await importFiles(vault, files, folderId, job);
    if (!session.isOpen() || (await isFolderConcealed(session, folderId)))
      return { ...report, failed: [] };
    if (report.unfinishedIds.length > 0)
      await dismissUnfinished(session.space, report.unfinishedIds);
    return report;
  });
