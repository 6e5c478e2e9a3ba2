import { useStore } from 'zustand';
import type { RunningJob } from '../../../session/jobs';
import { useSession } from '../../../shell/session';

export const JOB_TITLES = { backup: 'Backing up', restore: 'Restoring' };

export const hasBackupJob = (runningJobs: RunningJob[]): boolean =>
  runningJobs.some(({ title }) => title === JOB_TITLES.backup || title === JOB_TITLES.restore);

/** True while an export or a restore runs. A job outlives its screen, and only one may run at a time. */
export const useBackupBusy = (): boolean => useStore(useSession().jobs.running, hasBackupJob);
