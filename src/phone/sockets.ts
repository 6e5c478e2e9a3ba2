import { retry } from 'es-toolkit';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { createQueue } from '../base/queue';
import type { ListenOptions, Sockets } from '../device/sockets';
import type { Unsubscribe } from '../device/system';
import { adoptSocket } from './socket';
import { lifecycle } from './system';

/** A closed port takes a moment to come free. */
const REBINDING = { retries: 10, delay: 50 };

type Accept = (socket: TcpSocket.Socket) => void;

const listening = (server: TcpSocket.Server, host: string, port: number) =>
  new Promise<TcpSocket.Server>((resolve, reject) => {
    server.once('error', reject);
    server.listen({ host, port }, () => resolve(server));
  });

async function start({ host, pkcs12 }: ListenOptions, port: number, accept: Accept) {
  if (!pkcs12) return listening(TcpSocket.createServer(accept), host, port);
  // The library takes its key only as a file, which it has read by the time that it listens.
  const file = new File(Paths.cache, 'identity.p12');
  try {
    await file.write(pkcs12);
    const server = TcpSocket.createTLSServer({ keystore: { uri: file.uri } }, accept);
    return await listening(server, host, port);
  } finally {
    if (file.exists) file.delete();
  }
}

function stop(server: TcpSocket.Server) {
  // Closing twice crashes on Android.
  if (server.listening) server.close();
  // The library keeps its servers for good, and through their listeners a whole session.
  server.removeAllListeners();
}

function onReturnFromBackground(listener: () => void): Unsubscribe {
  let away = false;
  return lifecycle.onChange((state) => {
    if (away && state !== 'background') listener();
    away = state === 'background';
  });
}

export const sockets: Sockets = {
  async listen(options, events) {
    let lastId = 0;
    const accept: Accept = (socket) => adoptSocket(socket, ++lastId, events);
    let server = await start(options, 0, accept);
    const { port } = server.address() as { port: number };
    const inTurn = createQueue();

    async function listenAgain() {
      stop(server);
      server = await retry(() => start(options, port, accept), REBINDING);
    }

    // iOS takes a suspended app's listening sockets away, and does not say so.
    const stopWatching =
      Platform.OS === 'ios'
        ? onReturnFromBackground(() => void inTurn(listenAgain).catch(() => undefined))
        : undefined;

    return {
      port,
      close() {
        stopWatching?.();
        return inTurn(() => Promise.resolve(stop(server)));
      },
    };
  },
};
