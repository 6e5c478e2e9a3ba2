import { createStore } from 'zustand/vanilla';
import { MINUTE } from '../../base/calendar';
import { failure, throwIfCancelled } from '../../base/failure';
import { createQueue } from '../../base/queue';
import type { Clock } from '../../device/clock';
import { engineFailure } from '../../engines/failures';
import type { ToolEngines, ToolEvents } from '../../engines/tool-messages';
import type { Job } from '../../session/jobs';

/** An engine can use hundreds of megabytes, so an idle one is unloaded before the app locks. */
export const ENGINE_IDLE_TIMEOUT_MS = 2 * MINUTE;

/** A page that must be running. The component that mounts it calls `onConnect` and `onCrash`. */
export interface ActivePage {
  id: number;
  name: keyof ToolEngines;
  events: ToolEvents;
  onConnect: (connection: { page: object }) => void;
  onCrash: () => void;
}

interface Engine<Page> {
  /** Queues `task`. The tasks of one engine run one at a time. */
  runTask<Result>(task: (page: Page) => Promise<Result>, job?: Partial<Job>): Promise<Result>;
  /** Unloads the page, and rejects the running task and all later ones. */
  close(): void;
}

export type Engines = ReturnType<typeof createEngines>;

/**
 * Each engine loads its page on first use. Cancellation unloads the page, because WebAssembly cannot
 * be interrupted. So does any error, so that the next task starts from a clean state.
 */
export function createEngines(clock: Clock) {
  const activePages = createStore<ActivePage[]>(() => []);
  let lastPageId = 0;

  function createEngine<Name extends keyof ToolEngines>(name: Name): Engine<ToolEngines[Name]> {
    type Page = ToolEngines[Name];
    const enqueueTask = createQueue();
    let connection: Promise<{ page: object }> | undefined;
    let currentTask: { job: Partial<Job>; reject: (reason: Error) => void } | undefined;
    let cancelIdleTimer: (() => void) | undefined;
    let isClosed = false;

    function unloadPage(reason: Error) {
      connection = undefined;
      cancelIdleTimer?.();
      currentTask?.reject(reason);
      activePages.setState((pages) => pages.filter((page) => page.name !== name), true);
    }
    const cancelAndUnload = () => unloadPage(failure('cancelled'));

    const loadPage = () =>
      new Promise<{ page: object }>((resolve) => {
        const page: ActivePage = {
          id: ++lastPageId,
          name,
          events: { onProgress: (fraction) => currentTask?.job.progress?.(fraction) },
          onConnect: resolve,
          onCrash: () => unloadPage(engineFailure('pageCrashed')),
        };
        activePages.setState((pages) => [...pages, page], true);
      });

    async function executeTask<Result>(task: (page: Page) => Promise<Result>, job: Partial<Job>) {
      if (isClosed) throw failure('locked');
      throwIfCancelled(job.signal);
      cancelIdleTimer?.();
      job.signal?.addEventListener('abort', cancelAndUnload);
      try {
        const result = await new Promise<Result>((resolve, reject) => {
          currentTask = { job, reject };
          connection ??= loadPage();
          connection.then(({ page }) => task(page as Page)).then(resolve, reject);
        });
        cancelIdleTimer = clock.after(ENGINE_IDLE_TIMEOUT_MS, cancelAndUnload);
        return result;
      } catch (error) {
        cancelAndUnload();
        throw error;
      } finally {
        currentTask = undefined;
        job.signal?.removeEventListener('abort', cancelAndUnload);
      }
    }

    return {
      runTask: (task, job = {}) => enqueueTask(() => executeTask(task, job)),
      close() {
        isClosed = true;
        unloadPage(failure('locked'));
      },
    };
  }

  const engines = {
    scan: createEngine('scan'),
    qr: createEngine('qr'),
    translate: createEngine('translate'),
  };
  const close = () => Object.values(engines).forEach((engine) => engine.close());
  return { ...engines, activePages, close };
}
