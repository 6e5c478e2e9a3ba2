/** The browser's end of the transfer protocol. It does not use the DOM. */
import { hex } from '@scure/base';
import { delay, findKey } from 'es-toolkit';
import { concatBytes, fromUtf8 } from '../../src/base/bytes';
import { defineFailures, Failure, throwIfCancelled } from '../../src/base/failure';
import {
  deriveChannelKeys,
  deriveSessionSecret,
  NONCE_BYTES,
  openEnvelope,
  sealEnvelope,
  type ChannelKeys,
} from '../../src/crypto/transfer-channel';
import type { Bytes } from '../../src/device/bytes';
import {
  PAIRING_ERRORS,
  type RpcRequest,
  type RpcResponse,
  type RpcResults,
  type SessionInfo,
} from '../../src/engines/transfer-messages';
import { webCrypto } from '../web-crypto';

/** The delay before each attempt at one request. */
const ATTEMPT_DELAYS_MS = [0, 200, 800];

const clientFailure = defineFailures({
  unreachable: 'The phone is not answering. Check that Transfer is still open on it.',
  fingerprintUnconfirmed: 'Confirm the fingerprint on the phone first.',
  wrongCode: 'Those are not the words on the phone. Check each one, and their order.',
  tooManyAttempts:
    'That was the third wrong code, so the transfer has ended. Start again on the phone.',
  alreadyPaired:
    'Another browser is already connected. If it is not yours, tap Stop on the phone now.',
});

/** Sends one HTTP request to the phone: a POST if there is a `body`, and otherwise a GET. */
export type Transport = (
  path: string,
  body?: Bytes,
  signal?: AbortSignal,
) => Promise<{ status: number; body: Bytes }>;

/** Sends one sealed request. Without an authentic response, it retries with a new counter. */
export type CallRpc = <Type extends RpcRequest['type']>(
  request: RpcRequest & { type: Type },
  options?: { attachment?: Bytes; signal?: AbortSignal },
) => Promise<{ result: RpcResults[Type]; attachment: Bytes }>;

export async function fetchSessionInfo(
  transport: Transport,
  signal?: AbortSignal,
): Promise<SessionInfo> {
  const response = await transport('/session', undefined, signal).catch(() => null);
  if (response?.status !== 200) throw clientFailure('unreachable');
  return JSON.parse(fromUtf8(response.body)) as SessionInfo;
}

export const decodeHex = (text: string): Bytes => new Uint8Array(hex.decode(text));

function createRpcClient(transport: Transport, keys: ChannelKeys): CallRpc {
  let lastCounter = 0;
  return async (message, { attachment, signal } = {}) => {
    for (const delayMs of ATTEMPT_DELAYS_MS) {
      if (delayMs > 0) await delay(delayMs);
      throwIfCancelled(signal);
      const counter = ++lastCounter;
      const body = await sealEnvelope(webCrypto, keys.toPhone, { counter, message, attachment });
      const response = await transport('/rpc', body, signal).catch(() => null);
      throwIfCancelled(signal);
      const envelope = response && (await openEnvelope(webCrypto, keys.toBrowser, response.body));
      if (envelope?.counter !== counter) continue;
      const rpcResponse = envelope.message as RpcResponse<RpcResults[(typeof message)['type']]>;
      if ('error' in rpcResponse) throw new Failure('rpcError', rpcResponse.error);
      return { result: rpcResponse.result, attachment: envelope.attachment };
    }
    throw clientFailure('unreachable');
  };
}

/** Authenticates this browser and the phone to each other with the pairing `code`. */
export async function pairWithPhone(
  transport: Transport,
  clientId: string,
  code: string[],
): Promise<CallRpc> {
  const { salt } = await fetchSessionInfo(transport);
  const secret = await deriveSessionSecret(webCrypto, code, decodeHex(salt));
  const nonce = webCrypto.randomBytes(NONCE_BYTES);
  const keys = await deriveChannelKeys(webCrypto, secret, nonce);
  const request = await sealEnvelope(webCrypto, keys.toPhone, {
    counter: 0,
    message: { clientId },
  });
  const response = await transport('/pair', concatBytes([nonce, request])).catch(() => null);
  if (response && (await openEnvelope(webCrypto, keys.toBrowser, response.body)))
    return createRpcClient(transport, keys);
  const errorCode = findKey(PAIRING_ERRORS, (status) => status === response?.status);
  throw clientFailure(errorCode ?? 'unreachable');
}
