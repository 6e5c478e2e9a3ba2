import convertHeic from 'heic-convert';
import type { WebSocket } from 'ws';
import type { Bytes } from '../../src/device/bytes';
import { createPeer } from '../rpc';
import { cannedInference } from '../stand-ins/node/canned-inference';
import { createLlamaInference } from '../stand-ins/node/llama-inference';
import { localModelSource } from '../stand-ins/node/model-source';
import { nodePorts } from './services';

interface Closable {
  close(): Promise<void>;
}

type Tracked = <Args extends unknown[], Handle extends Closable | null>(
  open: (...args: Args) => Promise<Handle>,
) => (...args: Args) => Promise<Handle>;

/** What the host does for the preview. */
export type Host = ReturnType<typeof hostOver>;

function hostOver(dataFolder: string, tracked: Tracked) {
  const { assets, files, keyStore, sockets, sql } = nodePorts(dataFolder);
  const modelPath = process.env.PREVIEW_MODEL;
  const inference = modelPath ? createLlamaInference(modelPath) : cannedInference;
  return {
    ports: {
      assets: { open: tracked(assets.open) },
      files: { ...files, openRead: tracked(files.openRead), openWrite: tracked(files.openWrite) },
      inference: { load: tracked(inference.load) },
      keyStore,
      modelSource: localModelSource,
      sockets: { listen: tracked(sockets.listen) },
      sql: { open: tracked(sql.open) },
    },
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
      // If the page was reloaded during `open`, nothing else would close this handle.
      if (socket.readyState === socket.CLOSED) await handle.close();
      else handles.add(handle);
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
