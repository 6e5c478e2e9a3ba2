import { readFileSync } from 'node:fs';
import { createActor, waitFor, type InputFrom } from 'xstate';
import { sourceOf } from '../../../src/base/bytes';
import { transferMachine } from '../../../src/features/transfer';

/** Starts a transfer session as the screen does. It serves the unbuilt page, which no browser loads. */
export async function startTransfer({ ports, session }: InputFrom<typeof transferMachine>) {
  const page = new Uint8Array(readFileSync('pages/transfer/index.html'));
  const assets = { open: () => Promise.resolve(sourceOf(page)) };
  const actor = createActor(transferMachine, { input: { ports: { ...ports, assets }, session } });
  await waitFor(actor.start(), ({ context }) => Boolean(context.address));
  actor.send({ type: 'start' });
  const { context } = await waitFor(actor, (state) => !state.matches({ open: 'starting' }));
  const { server, store, endReason } = context;
  if (!server) throw new Error(`The transfer server did not start: endReason=${String(endReason)}`);

  return {
    actor,
    server,
    store,
    /** Returns the pairing code. */
    confirmFingerprint(): string[] {
      actor.send({ type: 'confirm' });
      return actor.getSnapshot().context.code ?? [];
    },
  };
}
