import { beforeEach, describe, expect, test } from 'vitest';
import { pairWithPhone } from '../../../pages/transfer/client';
import { CLIENT_ID, startTestTransfer, waitForEndReason } from '../../../test/support/transfer';
import { PAIRING_ERRORS } from '../../engines/transfer-messages';

const WRONG_CODE = Array(6).fill('abacus');

let actor, confirmFingerprint, network, transport, directTransport;
beforeEach(async () => {
  ({ actor, confirmFingerprint, network, transport, directTransport } = await startTestTransfer());
});

const tryWrongCode = () =>
  pairWithPhone(transport, CLIENT_ID, WRONG_CODE).catch((error) => error.code);

test('no code is shown or checked before the fingerprint is confirmed', async () => {
  expect(await tryWrongCode()).toBe('fingerprintUnconfirmed');
  expect(actor.getSnapshot().context).toMatchObject({ code: null, wrongCodeCount: 0 });
});

test('the third wrong code ends the session', async () => {
  confirmFingerprint();
  const errorCodes = [await tryWrongCode(), await tryWrongCode(), await tryWrongCode()];

  expect(errorCodes).toEqual(['wrongCode', 'wrongCode', 'tooManyAttempts']);
  expect(await waitForEndReason(actor)).toBe('wrongCodes');
});

test('concurrent attempts cannot exceed the limit', async () => {
  confirmFingerprint();
  const attempts = Array.from({ length: 12 }, () => transport('/pair', new Uint8Array(80)));
  const statuses = (await Promise.allSettled(attempts)).map(({ value }) => value?.status);

  expect(statuses.filter((status) => status === PAIRING_ERRORS.wrongCode).length).toBeLessThan(3);
  expect(await waitForEndReason(actor)).toBe('wrongCodes');
});

describe('after pairing', () => {
  let code, callRpc, lastRequest;
  beforeEach(async () => {
    network.send = (path, body) => {
      lastRequest = body;
      return directTransport(path, body);
    };
    code = confirmFingerprint();
    callRpc = await pairWithPhone(transport, CLIENT_ID, code);
  });

  const getStatus = async (path, body) => (await directTransport(path, body)).status;

  test('another browser is rejected, even with the right code', async () => {
    await expect(pairWithPhone(transport, 'other client', code)).rejects.toThrow(/Another browser/);
  });

  test('the same browser can pair again', async () => {
    const callRpcAfterReload = await pairWithPhone(transport, CLIENT_ID, code);
    expect((await callRpcAfterReload({ type: 'listFiles' })).result).toEqual([]);
  });

  test('a replayed pairing request is rejected', async () => {
    expect(await getStatus('/pair', lastRequest)).toBe(PAIRING_ERRORS.alreadyPaired);
  });

  test('a replayed request is rejected', async () => {
    await callRpc({ type: 'listFiles' });
    expect(await getStatus('/rpc', lastRequest)).toBe(403);
  });

  test('a request that is reflected as its own response is rejected', async () => {
    network.send = async (_path, body) => ({ status: 200, body });
    await expect(callRpc({ type: 'listFiles' })).rejects.toThrow(/not answering/);
  });

  test('a request with any altered byte or length is rejected', async () => {
    const statuses = new Set();
    network.send = async (path, body) => {
      const bitFlips = [...body.keys()].map((index) => body.with(index, body[index] ^ 1));
      for (const altered of [...bitFlips, body.subarray(1), Buffer.concat([body, body])])
        statuses.add(await getStatus(path, altered));
      return directTransport(path, body);
    };
    await callRpc({ type: 'listFiles' });

    expect(statuses).toEqual(new Set([403]));
  });
});
