import { concatBytes, NO_BYTES } from '../../src/base/bytes';
import type { Bytes } from '../../src/device/bytes';
import type { Socket, Sockets } from '../../src/device/sockets';
import type { TestContext } from './contract';
import { LOOPBACK_HOST, MIB } from './fixtures';

const LINE_FEED = 10;

export const MIB_LINE = `${'0123456789abcdef'.repeat(MIB / 16)}\n`;

interface Connection {
  socket: Socket;
  chunks: Bytes[];
}

/** Uses three writes, one of them empty. */
async function echoLine({ socket, chunks }: Connection) {
  const line = concatBytes(chunks);
  for (const chunk of [line.subarray(0, 2), NO_BYTES, line.subarray(2)]) await socket.write(chunk);
  await socket.close();
}

/** Starts a server that echoes one line on each connection and then closes it. */
export async function startEchoServer(sockets: Sockets, context: TestContext, pkcs12?: Bytes) {
  const connections = new Map<number, Connection>();
  const events: string[] = [];

  const listener = await sockets.listen(
    { host: LOOPBACK_HOST, pkcs12 },
    {
      opened(id, socket) {
        connections.set(id, { socket, chunks: [] });
        events.push('opened');
      },
      data(id, bytes) {
        const connection = connections.get(id);
        connection?.chunks.push(bytes);
        if (connection && bytes.at(-1) === LINE_FEED) void echoLine(connection);
      },
      closed: () => void events.push('closed'),
    },
  );
  context.addCleanup(() => listener.close());
  return { ...listener, connections, events };
}
