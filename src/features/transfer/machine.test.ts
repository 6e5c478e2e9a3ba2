import { once } from 'node:events';
import { connect } from 'node:tls';
import { expect, onTestFinished, test } from 'vitest';
import { waitFor } from 'xstate';
import { fetchSessionInfo } from '../../../pages/transfer/client';
import {
  startPairedTransfer,
  startTestTransfer,
  waitForEndReason,
} from '../../../test/support/transfer';
import { MINUTE } from '../../base/calendar';

test('the server presents a self-signed certificate with the displayed fingerprint', async () => {
  const { server } = await startTestTransfer();
  const { hostname, port } = new URL(server.url);
  const socket = connect({ host: hostname, port, rejectUnauthorized: false });
  onTestFinished(() => void socket.destroy());
  await once(socket, 'secureConnect');
  const certificate = socket.getPeerX509Certificate();

  expect(certificate.fingerprint256.replaceAll(':', '').toLowerCase()).toBe(server.fingerprint);
  expect(certificate.verify(certificate.publicKey)).toBe(true);
  expect(certificate.checkIP('127.0.0.1')).toBe('127.0.0.1');
});

test('each session has a new certificate and a new code', async () => {
  const { actor, server, confirmFingerprint } = await startTestTransfer();
  const firstCode = confirmFingerprint();
  actor.send({ type: 'end', reason: 'stopped' });
  actor.send({ type: 'start' });
  const { context } = await waitFor(actor, (state) => state.matches({ open: 'serving' }));

  expect(context.server.fingerprint).not.toBe(server.fingerprint);
  expect(confirmFingerprint()).not.toEqual(firstCode);
});

test('Stop closes the server and lets the screen sleep', async () => {
  const { actor, phone, transport } = await startTestTransfer();
  const isAwake = () => phone.state.getState().awake;
  expect(isAwake()).toBe(true);

  actor.send({ type: 'end', reason: 'stopped' });
  await expect.poll(isAwake, { timeout: 20_000 }).toBe(false);
  await expect(fetchSessionInfo(transport)).rejects.toThrow(/not answering/);
});

test('a lock ends the session', async () => {
  const { actor, session } = await startTestTransfer();
  await session.close();

  expect(await waitForEndReason(actor)).toBe('locked');
});

test('an authenticated request resets the 10-minute idle timeout', async () => {
  const { actor, phone, callRpc } = await startPairedTransfer();
  phone.advance(9 * MINUTE);
  await callRpc({ type: 'listFiles' });
  phone.advance(9 * MINUTE);
  expect(actor.getSnapshot().matches('open')).toBe(true);

  phone.advance(MINUTE);
  expect(await waitForEndReason(actor)).toBe('idle');
});

test('unauthenticated requests do not reset the idle timeout', async () => {
  const { actor, phone, transport } = await startTestTransfer();
  phone.advance(9 * MINUTE);
  await fetchSessionInfo(transport);
  await transport('/rpc', new Uint8Array(80));

  phone.advance(MINUTE);
  expect(await waitForEndReason(actor)).toBe('idle');
});

test('without Wi-Fi, the session ends and cannot restart', async () => {
  const { actor, phone } = await startTestTransfer();
  phone.state.setState({ connection: 'cellular' });
  expect(await waitForEndReason(actor)).toBe('network');

  actor.send({ type: 'start' });
  expect(actor.getSnapshot().matches('closed')).toBe(true);
});
