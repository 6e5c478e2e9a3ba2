import { assertEvent, assign, fromCallback, fromPromise, setup } from 'xstate';
import type { Device } from '../../device';
import { openSession, type Session, type SessionPorts } from '../../session/session';
import { createSpace, findSpace, readSlots } from '../../storage/slots';
import { watchPresence, type PresenceEvent } from './presence';

type LockPorts = SessionPorts & Pick<Device, 'lifecycle'>;

interface LockContext {
  ports: LockPorts;
  session: Session | null;
  /** False while the app is not in front, when nothing private may be drawn. */
  present: boolean;
  wrongPin: boolean;
  error: unknown;
}

type LockEvent =
  | PresenceEvent
  | { type: 'setUp'; pin: string }
  | { type: 'tryPin'; pin: string }
  | { type: 'lock' };

interface Opening {
  ports: LockPorts;
  event: Extract<LockEvent, { pin: string }>;
}

export const lockMachine = setup({
  types: { input: {} as LockPorts, context: {} as LockContext, events: {} as LockEvent },
  actors: {
    presence: fromCallback<LockEvent, LockPorts>(({ input, sendBack }) =>
      watchPresence(input, sendBack),
    ),
    isFresh: fromPromise<boolean, LockPorts>(async ({ input }) => {
      const { slots, keyless } = await readSlots(input);
      return slots.length + keyless.length === 0;
    }),
    open: fromPromise<Session | null, Opening>(async ({ input: { ports, event }, signal }) => {
      const key = await (event.type === 'setUp' ? createSpace : findSpace)(ports, event.pin);
      if (!key) return null;
      const session = await openSession(ports, key).finally(() => key.dataKey.fill(0));
      if (signal.aborted) await session.close();
      return session;
    }),
    close: fromPromise<unknown, Session | null>(async ({ input }) => input?.close()),
  },
}).createMachine({
  context: ({ input }) => ({
    ports: input,
    session: null,
    present: true,
    wrongPin: false,
    error: null,
  }),
  invoke: { src: 'presence', input: ({ context }) => context.ports },
  on: {
    left: { actions: assign({ present: false }) },
    returned: { actions: assign({ present: true }) },
  },
  initial: 'starting',
  states: {
    starting: {
      invoke: {
        src: 'isFresh',
        input: ({ context }) => context.ports,
        onDone: [{ guard: ({ event }) => event.output, target: 'fresh' }, { target: 'locked' }],
        onError: { target: 'locked', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    fresh: { tags: 'setup', on: { setUp: 'creating' } },
    creating: {
      tags: ['setup', 'busy'],
      invoke: {
        src: 'open',
        input: ({ context, event }) => {
          assertEvent(event, 'setUp');
          return { ports: context.ports, event };
        },
        onDone: { target: 'unlocked', actions: assign({ session: ({ event }) => event.output }) },
        onError: { target: 'starting', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    locked: { on: { tryPin: 'checking' } },
    checking: {
      tags: 'busy',
      entry: assign({ wrongPin: false, error: null }),
      on: { stayedAway: 'locked' },
      invoke: {
        src: 'open',
        input: ({ context, event }) => {
          assertEvent(event, 'tryPin');
          return { ports: context.ports, event };
        },
        onDone: [
          {
            guard: ({ event }) => event.output === null,
            target: 'locked',
            actions: assign({ wrongPin: true }),
          },
          { target: 'unlocked', actions: assign({ session: ({ event }) => event.output }) },
        ],
        onError: { target: 'locked', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    unlocked: { entry: assign({ error: null }), on: { lock: 'locking', stayedAway: 'locking' } },
    locking: {
      tags: 'busy',
      invoke: {
        src: 'close',
        input: ({ context }) => context.session,
        onDone: 'locked',
        onError: 'locked',
      },
      exit: assign({ session: null }),
    },
  },
});
