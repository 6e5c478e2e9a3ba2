import { hex } from '@scure/base';
import * as v from 'valibot';
import { createQueue } from '../../base/queue';
import {
  deriveChannelKeys,
  NONCE_BYTES,
  openEnvelope,
  sealEnvelope,
  type ChannelKeys,
  type Envelope,
} from '../../crypto/transfer-channel';
import type { Bytes } from '../../device/bytes';
import type { Cipher } from '../../device/cipher';
import { PAIRING_ERRORS, PairRequest } from '../../engines/transfer-messages';
import type { Response } from '../../http/response';

export const MAX_WRONG_CODES = 3;

export type PairingEvent = { type: 'paired' } | { type: 'wrongCode' };

export type EnvelopeHandler = (request: Required<Envelope>) => Promise<Omit<Envelope, 'counter'>>;

interface Channel {
  clientId: string;
  keys: ChannelKeys;
  usedCounters: Set<number>;
}

/** Pairs with one browser, and passes each of its authenticated requests to `handleEnvelope` once. */
export function createPairing(
  cipher: Cipher,
  secret: Bytes,
  handleEnvelope: EnvelopeHandler,
  onEvent: (event: PairingEvent) => void,
) {
  const usedNonces = new Set<string>();
  // Attempts are serialized; otherwise concurrent guesses would all pass the limit check.
  const enqueue = createQueue();
  let channel: Channel | null = null;
  let isEnabled = false;
  let wrongCodeCount = 0;

  function rejectWrongCode(): Response {
    wrongCodeCount++;
    const error = wrongCodeCount < MAX_WRONG_CODES ? 'wrongCode' : 'tooManyAttempts';
    // The event can close the server, so it waits until the response is sent.
    return { status: PAIRING_ERRORS[error], onSettled: () => onEvent({ type: 'wrongCode' }) };
  }

  async function handlePair(body: Bytes): Promise<Response> {
    if (!isEnabled) return { status: PAIRING_ERRORS.fingerprintUnconfirmed };
    if (wrongCodeCount >= MAX_WRONG_CODES) return { status: PAIRING_ERRORS.tooManyAttempts };

    const nonce = body.slice(0, NONCE_BYTES);
    const keys = await deriveChannelKeys(cipher, secret, nonce);
    const request = await openEnvelope(cipher, keys.toPhone, body.subarray(NONCE_BYTES));
    if (!request) return rejectWrongCode();

    // The same client may pair again with a new nonce, so that a page reload does not end the session.
    const { clientId } = v.parse(PairRequest, request.message);
    const isOtherClient = channel !== null && channel.clientId !== clientId;
    if (isOtherClient || usedNonces.has(hex.encode(nonce)))
      return { status: PAIRING_ERRORS.alreadyPaired };

    usedNonces.add(hex.encode(nonce));
    channel = { clientId, keys, usedCounters: new Set([request.counter]) };
    onEvent({ type: 'paired' });
    const response = { counter: request.counter, message: {} };
    return { status: 200, body: await sealEnvelope(cipher, keys.toBrowser, response) };
  }

  async function handleRpc(body: Bytes): Promise<Response> {
    if (!channel) return { status: 403 };
    const { keys, usedCounters } = channel;
    const request = await openEnvelope(cipher, keys.toPhone, body);
    if (!request || usedCounters.has(request.counter)) return { status: 403 };
    usedCounters.add(request.counter);
    const response = { ...(await handleEnvelope(request)), counter: request.counter };
    return { status: 200, body: await sealEnvelope(cipher, keys.toBrowser, response) };
  }

  return {
    /** Until this is called, attempts are neither checked nor counted. */
    enable(): void {
      isEnabled = true;
    },
    handlePair: (body: Bytes) => enqueue(() => handlePair(body)),
    handleRpc,
  };
}
