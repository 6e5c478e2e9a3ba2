import type { Bytes } from './bytes';

export interface Socket {
  /** Resolves once the system has taken the bytes. Rejects when the socket is closed. */
  write(bytes: Bytes): Promise<void>;
  close(): Promise<void>;
}

/** Every event names its socket by an id. `opened` comes first and `closed` last, once each. */
export interface SocketEvents {
  opened(id: number, socket: Socket): void;
  data(id: number, bytes: Bytes): void;
  closed(id: number): void;
}

export interface ListenOptions {
  /** The one IPv4 address to bind. The system picks the port. */
  host: string;
  /** Serves TLS with this key and certificate: PKCS#12, SHA-1/3DES, with an empty password. */
  pkcs12?: Bytes;
}

interface Listener {
  port: number;
  /** Stops accepting. Sockets that are open stay open. */
  close(): Promise<void>;
}

export interface Sockets {
  listen(options: ListenOptions, events: SocketEvents): Promise<Listener>;
}
