import { concatBytes, fromUtf8, toUtf8 } from '../../src/base/bytes';
import type { Sockets } from '../../src/device/sockets';
import { assertEqual, assertRejects, assertTrue, waitUntil } from './assertions';
import { defineContract, type TestContext } from './contract';
import { MIB_LINE, startEchoServer } from './echo-server';
import { logDuration } from './fixtures';

/** Sends `text` from a client that then disconnects. Returns the server's side of the connection. */
async function sendAndDisconnect(sockets: Sockets, context: TestContext, text: string) {
  const { port, connections, events } = await startEchoServer(sockets, context);
  await context.sendTcpRequest({ port, text, closeAfterSend: true });
  await waitUntil(() => events.includes('closed'), 'the closed event fires');
  const [connection] = connections.values();
  assertTrue(connection, 'the opened event fired');
  return { ...connection, events };
}

export default defineContract('Sockets', ['sockets'], {
  async 'transfers 1 MiB in each direction'({ sockets }, context) {
    const { port } = await startEchoServer(sockets, context);
    const response = await logDuration(context, '1 MiB round trip', () =>
      context.sendTcpRequest({ port, text: MIB_LINE }),
    );
    assertTrue(response === MIB_LINE, 'the response equals the request');
  },

  async 'emits opened and closed once when the server closes'({ sockets }, context) {
    const { port, events } = await startEchoServer(sockets, context);
    await context.sendTcpRequest({ port, text: 'line\n' });
    await waitUntil(() => events.includes('closed'), 'the closed event fires');
    assertEqual(events, ['opened', 'closed']);
  },

  async 'isolates concurrent connections'({ sockets }, context) {
    const { port } = await startEchoServer(sockets, context);
    const lines = ['one\n', 'two\n', 'three\n'];
    const responses = await Promise.all(
      lines.map((text) => context.sendTcpRequest({ port, text })),
    );
    assertEqual(responses, lines);
  },

  async 'delivers all data before the client’s disconnect'({ sockets }, context) {
    const { chunks } = await sendAndDisconnect(sockets, context, 'partial line');
    assertEqual(fromUtf8(concatBytes(chunks)), 'partial line');
  },

  async 'rejects a write after the client disconnects'({ sockets }, context) {
    const { socket } = await sendAndDisconnect(sockets, context, 'partial line');
    await assertRejects(socket.write(toUtf8('late')), 'write rejects');
  },

  async 'ignores close after the client disconnects'({ sockets }, context) {
    const { socket, events } = await sendAndDisconnect(sockets, context, 'partial line');
    await socket.close();
    assertEqual(events, ['opened', 'closed']);
  },

  async 'keeps its port after the app is suspended'({ sockets }, context) {
    const { port } = await startEchoServer(sockets, context);
    await context.promptTester('Lock the phone for ten seconds, and come back.', (phone) => {
      phone.setAppState('background');
      phone.setAppState('active');
    });
    assertEqual(await context.sendTcpRequest({ port, text: 'line\n' }), 'line\n');
  },

  async 'refuses connections after the listener closes'({ sockets }, context) {
    const { port, close } = await startEchoServer(sockets, context);
    await close();
    const isRefused = () =>
      context.sendTcpRequest({ port, text: 'line\n' }).then(
        () => false,
        () => true,
      );
    await waitUntil(isRefused, 'a connection is refused');
  },
});
