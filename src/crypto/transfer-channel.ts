/** Key derivation and message envelopes for both ends of a transfer. See docs/formats.md. */
import { concatBytes, fromUtf8, NO_BYTES, toUtf8 } from '../base/bytes';
import type { Bytes } from '../device/bytes';
import type { Cipher } from '../device/cipher';
import { deriveKey } from './keys';

const PBKDF2_ITERATIONS = 600_000;
export const NONCE_BYTES = 16;
/** Two big-endian uint32s: the counter and the attachment length. */
const ENVELOPE_HEADER_BYTES = 8;

export const deriveSessionSecret = (
  cipher: Pick<Cipher, 'pbkdf2'>,
  code: string[],
  salt: Bytes,
): Promise<Bytes> => cipher.pbkdf2(toUtf8(code.join(' ')), salt, PBKDF2_ITERATIONS);

export interface ChannelKeys {
  toPhone: Bytes;
  toBrowser: Bytes;
}

export async function deriveChannelKeys(
  cipher: Pick<Cipher, 'hkdf'>,
  secret: Bytes,
  nonce: Bytes,
): Promise<ChannelKeys> {
  return {
    toPhone: await deriveKey(cipher, secret, 'transfer-to-phone', nonce),
    toBrowser: await deriveKey(cipher, secret, 'transfer-to-browser', nonce),
  };
}

export interface Envelope {
  /** Unique per request. A response repeats the counter of its request. */
  counter: number;
  message: unknown;
  /** One chunk of a sealed stream. It is authenticated already, so it is not encrypted again. */
  attachment?: Bytes;
}

export async function sealEnvelope(
  cipher: Pick<Cipher, 'seal'>,
  key: Bytes,
  { counter, message, attachment = NO_BYTES }: Envelope,
): Promise<Bytes> {
  const header = new Uint8Array(ENVELOPE_HEADER_BYTES);
  const view = new DataView(header.buffer);
  view.setUint32(0, counter);
  view.setUint32(4, attachment.length);
  const sealedMessage = await cipher.seal(key, toUtf8(JSON.stringify(message)), header);
  return concatBytes([header, sealedMessage, attachment]);
}

/** Resolves to null if `bytes` is malformed, or does not authenticate under `key`. */
export async function openEnvelope(
  cipher: Pick<Cipher, 'open'>,
  key: Bytes,
  bytes: Bytes,
): Promise<Required<Envelope> | null> {
  if (bytes.length < ENVELOPE_HEADER_BYTES) return null;
  const header = bytes.slice(0, ENVELOPE_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const messageEnd = bytes.length - view.getUint32(4);
  if (messageEnd < ENVELOPE_HEADER_BYTES) return null;
  const json = await cipher.open(key, bytes.subarray(ENVELOPE_HEADER_BYTES, messageEnd), header);
  if (!json) return null;
  const message: unknown = JSON.parse(fromUtf8(json));
  return { counter: view.getUint32(0), message, attachment: bytes.subarray(messageEnd) };
}
