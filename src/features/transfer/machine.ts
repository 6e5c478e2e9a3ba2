import { assertEvent, assign, fromCallback, setup } from 'xstate';
import { closing } from '../../base/closing';
import type { Device } from '../../device';
import type { Session } from '../../session/session';
import { MAX_WRONG_CODES, type PairingEvent } from './pairing';
import { startTransferServer, type ServerInput, type TransferServer } from './server';
import { createTransferStore, type TransferStore } from './store';
import { watchAddress, watchIdleTimeout } from './watchers';

export type EndReason = 'stopped' | 'locked' | 'idle' | 'wrongCodes' | 'network' | 'failed';

interface TransferInput {
  ports: ServerInput['ports'] & Pick<Device, 'network'>;
  session: Session;
}

interface TransferContext extends TransferInput {
  /** The Wi-Fi address: null without Wi-Fi, and undefined until the first poll returns. */
  address?: string | null;
  store: TransferStore;
  server: TransferServer | null;
  /** Null until the owner has confirmed the fingerprint. */
  code: string[] | null;
  wrongCodeCount: number;
  endReason: EndReason | null;
}

type TransferEvent =
  | PairingEvent
  | { type: 'address'; address: string | null }
  | { type: 'start' }
  | { type: 'listening'; server: TransferServer }
  | { type: 'confirm' }
  | { type: 'end'; reason: EndReason };

/** Runs the server as a session job, which keeps the screen awake and makes a lock wait for it to close. */
const serverActor = fromCallback<TransferEvent, ServerInput>(({ input, sendBack }) => {
  let stop: () => void;
  const stopped = new Promise<void>((resolve) => (stop = resolve));
  input.session.jobs
    .run(null, ({ signal }) => {
      if (signal.aborted) stop();
      signal.addEventListener('abort', stop);
      return closing(startTransferServer(input, sendBack), (server) => {
        sendBack({ type: 'listening', server });
        return stopped;
      });
    })
    .then(
      // xstate ignores `sendBack` from a stopped actor, so this arrives only if the job was aborted.
      () => sendBack({ type: 'end', reason: 'locked' }),
      () => sendBack({ type: 'end', reason: 'failed' }),
    );
  return () => stop();
});

const addressActor = fromCallback<TransferEvent, TransferInput>(({ input, sendBack }) =>
  watchAddress(input.ports, (address) => sendBack({ type: 'address', address })),
);

const idleTimeoutActor = fromCallback<TransferEvent, TransferInput & { server: TransferServer }>(
  ({ input, sendBack }) =>
    watchIdleTimeout(input.ports.clock, input.server.getLastActivity, () =>
      sendBack({ type: 'end', reason: 'idle' }),
    ),
);

export const transferMachine = setup({
  types: {
    input: {} as TransferInput,
    context: {} as TransferContext,
    events: {} as TransferEvent,
  },
  actors: { serverActor, addressActor, idleTimeoutActor },
}).createMachine({
  id: 'transfer',
  context: ({ input }) => ({
    ...input,
    store: createTransferStore(),
    server: null,
    code: null,
    wrongCodeCount: 0,
    endReason: null,
  }),
  invoke: { src: 'addressActor', input: ({ context }) => context },
  on: {
    address: {
      guard: ({ context, event }) => event.address !== context.address,
      actions: assign({ address: ({ event }) => event.address }),
    },
    start: { guard: ({ context }) => Boolean(context.address), target: '.open' },
  },
  initial: 'idle',
  states: {
    idle: {},
    open: {
      entry: assign({ store: () => createTransferStore(), wrongCodeCount: 0, endReason: null }),
      exit: assign({ server: null, code: null }),
      invoke: {
        src: 'serverActor',
        input: ({ context }) => ({ ...context, address: String(context.address) }),
      },
      on: {
        start: {},
        end: { target: 'closed', actions: assign({ endReason: ({ event }) => event.reason }) },
        address: {
          guard: ({ context, event }) => event.address !== context.address,
          target: 'closed',
          actions: assign({ endReason: 'network', address: ({ event }) => event.address }),
        },
        wrongCode: [
          {
            guard: ({ context }) => context.wrongCodeCount + 1 >= MAX_WRONG_CODES,
            target: 'closed',
            actions: assign({ endReason: 'wrongCodes' }),
          },
          { actions: assign({ wrongCodeCount: ({ context }) => context.wrongCodeCount + 1 }) },
        ],
      },
      initial: 'starting',
      states: {
        starting: {
          on: {
            listening: {
              target: 'serving',
              actions: assign({ server: ({ event }) => event.server }),
            },
          },
        },
        serving: {
          invoke: {
            src: 'idleTimeoutActor',
            input: ({ context, event }) => {
              assertEvent(event, 'listening');
              return { ...context, server: event.server };
            },
          },
          initial: 'unconfirmed',
          states: {
            unconfirmed: { on: { confirm: 'pairing' } },
            pairing: {
              entry: assign({ code: ({ context }) => context.server?.enablePairing() ?? null }),
              on: { paired: 'paired' },
            },
            paired: { tags: 'paired' },
          },
        },
      },
    },
    closed: {},
  },
});
