import convertHeic from 'heic-convert';
import type { WebSocket } from 'ws';
import type { Bytes } from '../../src/device/bytes';
import { createPeer } from '../rpc';
import { assistantHost } from './assistant';
import { nodePorts } from './services';

interface Closable {
  close(): Promise<void>;
}

export type Tracked = <Args extends unknown[], Handle extends Closable | null>(
  open: (...args: Args) => Promise<Handle>,
) => (...args: Args) => Promise<Handle>;

/** What the host does for the preview. */
export type Host = ReturnType<typeof hostOver>;

function hostOver(dataFolder: string, tracked: Tracked) {
  const { assets, files, keyStore, sockets, sql } = nodePorts(dataFolder);
  return {
    ports: {
      assets: { open: tracked(assets.open) },
      files: { ...files, openRead: tracked(files.openRead), openWrite: tracked(files.openWrite) },
      keyStore,
      sockets: { listen: tracked(sockets.listen) },
      sql: { open: tracked(sql.open) },
    },
    assistant: assistantHost(tracked),
    /** Phones decode HEIC, and browsers do not. */
    heicToJpeg: async (heic: Bytes): Promise<Bytes> =>
      new Uint8Array(
        await convertHeic({
          buffer: heic,
          format: 'JPEG',
          quality: 0.92,
        }),
      ),
  };
}

/** Serves one run of the app. When it ends, all that it left open is closed, as when a process dies. */
export function serveConnection(
  socket: WebSocket,
  dataFolder: string,
  appPorts: Set<number>,
): void {
  const handles = new Set<Closable>();
  const tracked: Tracked =
    (open) =>
    async (...args) => {
      const handle = await open(...args);
      if (!handle) return handle;
      handles.add(handle);
      if ('port' in handle) appPorts.add(Number(handle.port));
      return {
        ...handle,
        close: () => (handles.delete(handle) ? handle.close() : Promise.resolve()),
      };
    };

  const peer = createPeer((bytes) => socket.send(bytes), hostOver(dataFolder, tracked));
  socket.on('message', (bytes: Buffer) => peer.receive(bytes));
  socket.on('close', () => void Promise.allSettled([...handles].map((handle) => handle.close())));
  socket.on('error', () => socket.terminate());
}
