/** Lets the preview call the device host. Data is copied, and functions are passed by reference. */
import { Decoder, Encoder, ExtensionCodec } from '@msgpack/msgpack';

type Callable = (...args: unknown[]) => unknown;

type Message =
  | { type: 'call'; id: number; target: number; args: unknown[] }
  | { type: 'result'; id: number; value?: unknown; error?: string }
  | { type: 'release'; target: number };

const FUNCTION = 1;
/** The function that returns what a side offers. */
const ROOT = 0;

export function createPeer(send: (bytes: Uint8Array<ArrayBuffer>) => void, offered?: object) {
  const ours = new Map<number, Callable>([[ROOT, () => offered]]);
  const waiting = new Map<number, { resolve(value: unknown): void; reject(error: Error): void }>();
  const forgotten = new FinalizationRegistry<number>((target) => post({ type: 'release', target }));
  let lastId = ROOT;

  const extensionCodec = new ExtensionCodec();
  const encoder = new Encoder({ extensionCodec, ignoreUndefined: true });
  const decoder = new Decoder({ extensionCodec });
  const post = (message: Message) => send(encoder.encode(message));

  const call = (target: number, args: unknown[]) =>
    new Promise((resolve, reject) => {
      const id = ++lastId;
      waiting.set(id, { resolve, reject });
      post({ type: 'call', id, target, args });
    });

  extensionCodec.register({
    type: FUNCTION,
    encode(value) {
      if (typeof value !== 'function') return null;
      ours.set(++lastId, value as Callable);
      return encoder.encode(lastId);
    },
    decode(bytes) {
      const target = decoder.decode(bytes) as number;
      const stub = (...args: unknown[]) => call(target, args);
      forgotten.register(stub, target);
      return stub;
    },
  });

  async function answer({ id, target, args }: Extract<Message, { type: 'call' }>) {
    try {
      post({ type: 'result', id, value: await ours.get(target)?.(...args) });
    } catch (error) {
      post({ type: 'result', id, error: String(error) });
    }
  }

  return {
    /** What the other side offers. */
    theirs: () => call(ROOT, []),
    receive(bytes: Uint8Array | ArrayBuffer): void {
      const message = decoder.decode(bytes) as Message;
      if (message.type === 'call') return void answer(message);
      if (message.type === 'release') return void ours.delete(message.target);
      if (message.error === undefined) waiting.get(message.id)?.resolve(message.value);
      else waiting.get(message.id)?.reject(new Error(message.error));
      waiting.delete(message.id);
    },
  };
}
