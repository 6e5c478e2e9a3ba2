import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';
import type { Sockets } from '../../../src/device/sockets';

export const nodeSockets: Sockets = {
  async listen({ host, pkcs12 }, events) {
    if (host !== '127.0.0.1') throw new Error('This stand-in binds loopback only');
    let lastId = 0;

    function accept(socket: Socket) {
      const id = ++lastId;
      socket.setNoDelay();
      socket.on('data', (bytes: Buffer<ArrayBuffer>) =>
        events.data(id, new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length)),
      );
      socket.on('close', () => events.closed(id));
      socket.on('error', () => socket.destroy());
      events.opened(id, {
        write: (bytes) =>
          new Promise((resolve, reject) =>
            socket.write(bytes, (error) => (error ? reject(error) : resolve())),
          ),
        close: () => Promise.resolve(void socket.destroy()),
      });
    }

    const server = pkcs12
      ? createTlsServer({ pfx: Buffer.from(pkcs12), passphrase: '' }, accept)
      : createServer(accept);
    await once(server.listen(0, host), 'listening');
    return {
      port: (server.address() as AddressInfo).port,
      close: () => Promise.resolve(void server.close()),
    };
  },
};
