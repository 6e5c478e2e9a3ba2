import { fromByteArray } from 'react-native-quick-base64';
import type TcpSocket from 'react-native-tcp-socket';
import type { Bytes } from '../device/bytes';
import type { SocketEvents } from '../device/sockets';

const closedError = () => new Error('The socket is closed');

/** Reports one of the library's sockets through the port's events. */
export function adoptSocket(socket: TcpSocket.Socket, id: number, events: SocketEvents): void {
  const unfinishedWrites = new Set<(error: Error) => void>();
  let open = true;

  function close() {
    if (!open) return;
    open = false;
    socket.destroy();
    // iOS never answers a write that a close has overtaken.
    for (const fail of unfinishedWrites) fail(closedError());
    queueMicrotask(() => events.closed(id));
  }

  const write = (bytes: Bytes) =>
    new Promise<void>((resolve, reject) => {
      // On Android, a write to a socket that has ended crashes the app.
      if (!open) return reject(closedError());
      // iOS would never answer this one either.
      if (bytes.length === 0) return resolve();
      unfinishedWrites.add(reject);
      // The library would encode bytes in JavaScript.
      socket.write(fromByteArray(bytes), 'base64', (error) => {
        unfinishedWrites.delete(reject);
        if (error) reject(error);
        else resolve();
      });
    });

  socket.setNoDelay();
  socket.on('data', (data) => {
    const { buffer, byteOffset, length } = data as Bytes;
    if (open) events.data(id, new Uint8Array(buffer, byteOffset, length));
  });
  socket.on('end', close).on('error', close).on('close', close);
  events.opened(id, { write, close: () => Promise.resolve(close()) });
}
