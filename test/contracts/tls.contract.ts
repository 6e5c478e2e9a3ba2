import type { Device } from '../../src/device';
import { createCertificate } from '../../src/features/transfer';
import { assertEqual, assertTrue } from './assertions';
import { defineContract, type TestContext } from './contract';
import { MIB_LINE, startEchoServer } from './echo-server';
import { logDuration, LOOPBACK_HOST } from './fixtures';

/** Uses the certificate that Transfer generates, so the handshake tests its PKCS#12 encoding too. */
async function startTlsServer(
  ports: Pick<Device, 'cipher' | 'clock' | 'sockets'>,
  context: TestContext,
) {
  const { pkcs12 } = await logDuration(context, 'Certificate', () =>
    createCertificate(ports, LOOPBACK_HOST),
  );
  return startEchoServer(ports.sockets, context, pkcs12);
}

export default defineContract('TLS', ['cipher', 'clock', 'sockets'], {
  async 'completes a handshake and transfers 1 MiB in each direction'(ports, context) {
    const { port } = await startTlsServer(ports, context);
    const response = await logDuration(context, '1 MiB round trip', () =>
      context.sendTcpRequest({ port, text: MIB_LINE, useTls: true }),
    );
    assertTrue(response === MIB_LINE, 'the response equals the request');
  },

  async 'rejects a cleartext client and keeps listening'(ports, context) {
    const { port } = await startTlsServer(ports, context);
    const text = 'cleartext line\n';
    const response = await context.sendTcpRequest({ port, text }).catch(() => '');
    assertTrue(response !== text, 'the cleartext line is not echoed');
    assertEqual(await context.sendTcpRequest({ port, text, useTls: true }), text);
  },
});
