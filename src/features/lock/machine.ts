import { assertEvent, assign, emit, setup } from 'xstate';
import type { Session } from '../../session/session';
import { actors, type LockPorts } from './actors';
import type { Install, SetupChoices } from './install';
import type { PresenceEvent } from './presence';
import { NO_PROTECTIONS, type Protections } from './protections';

interface LockContext {
  ports: LockPorts;
  install: Install;
  /** What the app shows while no space is open. Null until the install has been looked at. */
  face: 'Setup' | 'Lock' | 'Calculator' | null;
  session: Session | null;
  /** False while the app is not in front, when nothing private may be drawn. */
  present: boolean;
  /** PINs to check, in turn. The calculator never waits, so they can come faster than that. */
  entries: string[];
  /** The entry that is being checked. It is no longer in `entries`. */
  currentEntry: string | null;
  /** The last wrong PIN and the one before it. They are kept only while a key is lost. */
  misses: string[];
  wrongPin: boolean;
  /** Setup was entered in order to restore a backup. */
  restoring: boolean;
  error: unknown;
}

type LockEvent =
  | PresenceEvent
  | { type: 'setUp'; choices: SetupChoices; restoring: boolean }
  | { type: 'tryPin'; pin: string }
  | { type: 'protected'; protections: Protections }
  | { type: 'lock' | 'explainLoss' | 'lookAgain' | 'restoreShown' };

const FORGOTTEN = { entries: [], currentEntry: null, misses: [], wrongPin: false, error: null };

export const lockMachine = setup({
  types: {
    input: {} as LockPorts,
    context: {} as LockContext,
    events: {} as LockEvent,
    emitted: {} as { type: 'failedToOpen'; error: unknown },
  },
  actors,
  actions: {
    forget: assign(FORGOTTEN),
    showLockedFace: assign({
      face: ({ context }) => (context.install.disguise ? 'Calculator' : 'Lock'),
    }),
  },
  guards: {
    needsSetup: ({ context: { install } }) =>
      install.keys === 'none' || (install.keys === 'allLost' && !install.disguise),
    /** The disguise lifts for a lost key only when it has nothing left to hide, or for someone who insists on one PIN. */
    liftsDisguise: ({ context: { install, misses } }) =>
      install.disguise &&
      misses.length > 0 &&
      (install.keys === 'allLost' || misses[0] === misses[1]),
  },
}).createMachine({
  context: ({ input }) => ({
    ports: input,
    install: { ...NO_PROTECTIONS, keys: 'whole', retryAt: null },
    face: null,
    session: null,
    present: true,
    restoring: false,
    ...FORGOTTEN,
  }),
  invoke: { src: 'presence', input: ({ context }) => context.ports },
  on: {
    left: { actions: [assign({ present: false }), 'forget'] },
    returned: { actions: assign({ present: true }) },
    tryPin: {
      actions: assign({ entries: ({ context, event }) => [...context.entries, event.pin] }),
    },
    protected: {
      actions: assign({
        install: ({ context, event }) => ({ ...context.install, ...event.protections }),
      }),
    },
  },
  initial: 'surveying',
  states: {
    surveying: {
      tags: 'busy',
      invoke: {
        src: 'survey',
        input: ({ context }) => context.ports,
        onDone: { target: 'surveyed', actions: assign({ install: ({ event }) => event.output }) },
        onError: { target: 'surveyed', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    surveyed: { always: [{ guard: 'needsSetup', target: 'choosing' }, { target: 'locked' }] },
    choosing: {
      entry: assign({ face: 'Setup' }),
      on: { setUp: 'creating', lookAgain: 'recheckingKeys', stayedAway: 'surveying' },
    },
    recheckingKeys: {
      tags: 'busy',
      on: { stayedAway: 'surveying' },
      invoke: {
        src: 'survey',
        input: ({ context }) => context.ports,
        onDone: [
          {
            guard: ({ context, event }) => event.output.keys === context.install.keys,
            target: 'choosing',
          },
          { target: 'surveying' },
        ],
        onError: 'surveying',
      },
    },
    creating: {
      tags: 'busy',
      entry: assign(({ context, event }) => {
        assertEvent(event, 'setUp');
        const { disguise, capture } = event.choices;
        const install = { ...context.install, disguise, capture };
        return { install, error: null, restoring: event.restoring };
      }),
      invoke: {
        src: 'create',
        input: ({ context, event }) => {
          assertEvent(event, 'setUp');
          return { ports: context.ports, choices: event.choices };
        },
        onDone: { target: 'unlocked', actions: assign({ session: ({ event }) => event.output }) },
        onError: {
          target: 'surveying',
          actions: assign({ restoring: false, error: ({ event }) => event.error }),
        },
      },
    },
    locked: {
      entry: 'showLockedFace',
      always: [
        { guard: 'liftsDisguise', target: 'choosing', actions: 'forget' },
        { guard: ({ context }) => context.entries.length > 0, target: 'checking' },
      ],
      on: {
        explainLoss: {
          guard: ({ context }) => context.install.keys === 'someLost',
          target: 'choosing',
          actions: 'forget',
        },
      },
    },
    checking: {
      tags: 'busy',
      entry: assign(({ context: { entries } }) => ({
        currentEntry: entries[0] ?? null,
        entries: entries.slice(1),
        wrongPin: false,
        error: null,
      })),
      on: { stayedAway: 'surveying' },
      invoke: {
        src: 'check',
        input: ({ context }) => context,
        onDone: [
          {
            guard: ({ event }) => event.output.match !== null,
            target: 'unlocked',
            actions: assign({ session: ({ event }) => event.output.match }),
          },
          {
            target: 'locked',
            actions: assign(
              ({ context: { install, currentEntry, misses }, event: { output } }) => ({
                install: { ...install, retryAt: output.retryAt },
                currentEntry: null,
                misses:
                  install.keys === 'whole' || currentEntry === null
                    ? []
                    : [currentEntry, ...misses.slice(0, 1)],
                wrongPin: true,
              }),
            ),
          },
        ],
        onError: {
          target: 'surveying',
          actions: [
            'forget',
            assign({ error: ({ event }) => event.error }),
            emit(({ event }) => ({ type: 'failedToOpen' as const, error: event.error })),
          ],
        },
      },
    },
    unlocked: {
      entry: 'forget',
      invoke: { src: 'idle', input: ({ context }) => context },
      on: {
        lock: 'locking',
        stayedAway: 'locking',
        restoreShown: { actions: assign({ restoring: false }) },
        // An entry that waited here would undo the next lock.
        tryPin: {},
      },
    },
    locking: {
      tags: 'busy',
      entry: 'showLockedFace',
      invoke: {
        src: 'close',
        input: ({ context }) => context.session,
        onDone: 'surveying',
        onError: 'surveying',
      },
      exit: assign({ session: null, restoring: false }),
    },
  },
});
