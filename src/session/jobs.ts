import { createStore } from 'zustand/vanilla';
import { failure } from '../base/failure';
import type { Display } from '../device/system';

/** What long work is handed, to be stopped by and to report through. */
export interface Job {
  signal: AbortSignal;
  /** `share` runs from 0 to 1. */
  progress: (share: number, detail?: string) => void;
}

export interface RunningJob {
  id: number;
  /** Null for work that shows its own progress, or has none. */
  title: string | null;
  share: number;
  detail?: string;
  cancel: () => void;
}

export type Jobs = ReturnType<typeof createJobs>;

/** Long work in one unlock. While any runs, the screen stays awake and the app is not idle. */
export function createJobs(display: Pick<Display, 'keepAwake'>) {
  const running = createStore<RunningJob[]>(() => []);
  const change = (next: (jobs: RunningJob[]) => RunningJob[]) => running.setState(next, true);
  const unfinished = new Set<Promise<unknown>>();
  let lastId = 0;
  let stopped = false;

  running.subscribe((now, before) => {
    if (now.length > 0 !== before.length > 0)
      display.keepAwake(now.length > 0).catch(() => undefined);
  });

  async function run<Result>(
    title: string | null,
    work: (job: Job) => Promise<Result>,
  ): Promise<Result> {
    if (stopped) throw failure('locked');
    const id = ++lastId;
    const controller = new AbortController();
    let shown = '';
    const progress: Job['progress'] = (share, detail) => {
      // Work reports every chunk, but the screen is drawn again only when it would look different.
      const next = `${Math.floor(share * 100)} ${detail ?? ''}`;
      if (next !== shown)
        change((jobs) => jobs.map((job) => (job.id === id ? { ...job, share, detail } : job)));
      shown = next;
    };
    change((jobs) => [...jobs, { id, title, share: 0, cancel: () => controller.abort() }]);
    const result = Promise.resolve({ signal: controller.signal, progress }).then(work);
    unfinished.add(result);
    try {
      return await result;
    } finally {
      unfinished.delete(result);
      change((jobs) => jobs.filter((job) => job.id !== id));
    }
  }

  return {
    running,
    /** With a title, the app shows the job's progress and a Cancel button on every screen. */
    run,
    /** Counts as a job until the returned function is called: for playback and the like. */
    hold(): () => void {
      const id = ++lastId;
      const release = () => change((jobs) => jobs.filter((job) => job.id !== id));
      if (!stopped) change((jobs) => [...jobs, { id, title: null, share: 0, cancel: release }]);
      return release;
    },
    /** Cancels every job, and waits while each saves what it has finished. */
    async stop(): Promise<void> {
      stopped = true;
      for (const job of running.getState()) job.cancel();
      // Releases keep-awake now, because a job that is blocked in I/O may never settle.
      change(() => []);
      await Promise.allSettled([...unfinished]);
    },
  };
}
