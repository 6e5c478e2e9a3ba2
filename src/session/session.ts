import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND } from '../base/calendar';
import type { SpaceKey } from '../crypto/slot';
import type { Device } from '../device';
import type { Unsubscribe } from '../device/system';
import { createLoopback, type Loopback } from '../http/loopback';
import type { StoragePorts } from '../storage/ports';
import { openSpace, type Space } from '../storage/space';
import { createJobs, type Jobs } from './jobs';

export type SessionPorts = StoragePorts & Pick<Device, 'assets' | 'display' | 'sockets'>;

/** Everything that exists from an unlock to the next lock. */
export interface Session {
  space: Space;
  jobs: Jobs;
  loopback: Loopback;
  /** Whether hidden folders are shown. */
  revealed: StoreApi<boolean>;
  /** The one value that this session keeps under `key`: made at the first call, gone with the session. */
  single<Value>(key: object, create: () => Value): Value;
  /** Notes that the owner is there. */
  touch: () => void;
  /** The elapsed time at the last `touch`. */
  touchedAt(): number;
  /** False from the moment that a lock begins. */
  isOpen(): boolean;
  /** Runs at a lock while the space is still open, to save what is unsaved or to stop something. */
  beforeClose(task: () => unknown): Unsubscribe;
  close(): Promise<void>;
}

/** How long a lock waits for jobs and saves. Nothing that hangs can keep the keys in memory. */
const CLOSING_MS = 5 * SECOND;

export async function openSession(ports: SessionPorts, key: SpaceKey): Promise<Session> {
  const { clock } = ports;
  const space = await openSpace(ports, key);
  const jobs = createJobs(ports.display);
  const loopback = createLoopback(ports);
  const tasks = new Set<() => unknown>([() => jobs.stop(), () => loopback.close()]);
  const singles = new Map<object, unknown>();
  let touchedAt = clock.elapsed();
  let open = true;

  const finishTasks = () =>
    new Promise<void>((resolve) => {
      const cancel = clock.after(CLOSING_MS, resolve);
      const started = [...tasks].map((task) => new Promise((done) => done(task())));
      void Promise.allSettled(started).then(cancel).then(resolve);
    });

  return {
    space,
    jobs,
    loopback,
    revealed: createStore(() => false),
    single<Value>(name: object, create: () => Value) {
      if (!singles.has(name)) singles.set(name, create());
      return singles.get(name) as Value;
    },
    touch: () => (touchedAt = clock.elapsed()),
    touchedAt: () => touchedAt,
    isOpen: () => open,
    beforeClose(task) {
      tasks.add(task);
      return () => tasks.delete(task);
    },
    async close() {
      if (!open) return;
      open = false;
      await finishTasks();
      await space.close();
    },
  };
}
