/** The work that the lock machine starts. */
import { fromCallback, fromPromise, type EventObject } from 'xstate';
import type { Device } from '../../device';
import type { Session } from '../../session/session';
import type { Verdict } from './guesses';
import { watchIdle } from './idle';
import {
  setUp,
  surveyInstall,
  type Install,
  type InstallPorts,
  type SetupChoices,
} from './install';
import { watchPresence } from './presence';
import { enterSpace, unlock, type UnlockPorts } from './unlocking';

export type LockPorts = UnlockPorts & InstallPorts & Pick<Device, 'lifecycle'>;

interface CheckInput {
  ports: LockPorts;
  install: Install;
  currentEntry: string | null;
}

export const actors = {
  presence: fromCallback<EventObject, LockPorts>(({ input, sendBack }) =>
    watchPresence(input, sendBack),
  ),
  idle: fromCallback<EventObject, { ports: LockPorts; session: Session | null }>(
    ({ input: { ports, session }, sendBack }) =>
      session ? watchIdle(session, ports.lifecycle, () => sendBack({ type: 'lock' })) : undefined,
  ),
  survey: fromPromise<Install, LockPorts>(({ input }) => surveyInstall(input)),
  create: fromPromise<Session, { ports: LockPorts; choices: SetupChoices }>(
    async ({ input: { ports, choices } }) => enterSpace(ports, await setUp(ports, choices)),
  ),
  check: fromPromise<Verdict<Session>, CheckInput>(
    async ({ input: { ports, install, currentEntry }, signal }) => {
      const place = install.disguise ? 'calculator' : 'lock';
      const verdict = await unlock(ports, place, currentEntry ?? '');
      if (signal.aborted) await verdict.match?.close();
      return verdict;
    },
  ),
  close: fromPromise<unknown, Session | null>(async ({ input }) => input?.close()),
};
