/**
 * Serves plain bytes to the app's own players and pages, so that they never touch the disk. Other
 * apps can reach the port, so every path holds 128 random bits and lasts no longer than the unlock.
 */
import { HOUR, MINUTE } from '../base/calendar';
import { failure } from '../base/failure';
import { newName } from '../crypto/keys';
import type { Device } from '../device';
import type { Bytes } from '../device/bytes';
import type { FileReader } from '../device/files';
import { fileResponse } from './response';
import { serve, type Handler, type Limits, type Server } from './server';

const HOST = '127.0.0.1';

const LIMITS: Limits = {
  headerBytes: 16 * 1024,
  bodyBytes: 64 * 1024 * 1024,
  connections: 32,
  requestMs: MINUTE,
  // A paused player stops reading, and expects to go on later.
  writeMs: HOUR,
};

/** A page can load from this server and from nowhere else. */
const PAGE_POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self'",
  "connect-src 'self' data: blob:",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "style-src 'self' 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const ASSET_TYPES: Record<string, string> = {
  html: 'text/html; charset=utf-8',
  css: 'text/css',
  js: 'text/javascript',
  wasm: 'application/wasm',
};

export interface Address {
  url: string;
  /** Makes the address stop working. */
  revoke(): void;
}

export type Loopback = ReturnType<typeof createLoopback>;

/** The server starts when it is first needed. If that fails, the next use tries again. */
export function createLoopback(ports: Pick<Device, 'assets' | 'cipher' | 'clock' | 'sockets'>) {
  const handlers = new Map<string, Handler>();
  let server: Promise<Server> | null = null;
  let closed = false;

  const route: Handler = async (request) => {
    const [, token = ''] = request.path.split('/');
    // Any other host name is a web page that has pointed its own name at this address.
    const ours = request.headers.get('host')?.startsWith(`${HOST}:`);
    return (ours ? await handlers.get(token)?.(request) : null) ?? { status: 404 };
  };

  async function urlOf(token: string): Promise<string> {
    if (closed) throw failure('locked');
    server ??= serve(ports, { host: HOST, limits: LIMITS }, route).catch((error: unknown) => {
      server = null;
      throw error;
    });
    return `http://${HOST}:${(await server).port}/${token}`;
  }

  function register(handler: Handler): string {
    const token = newName(ports.cipher);
    handlers.set(token, handler);
    return token;
  }

  async function addressFor(handler: Handler): Promise<Address> {
    const token = register(handler);
    return { url: await urlOf(token), revoke: () => handlers.delete(token) };
  }

  const assetsToken = register(async (request) => {
    const parts = request.path.split('/').slice(2);
    const safe = parts.length > 0 && parts.every((part) => /^\w[\w.-]*$/.test(part));
    const file = safe ? await ports.assets.open(parts.join('/')) : null;
    if (!file) return { status: 404 };
    const type = ASSET_TYPES[request.path.slice(request.path.lastIndexOf('.') + 1)];
    return fileResponse(request, file, {
      'content-type': type ?? 'application/octet-stream',
      'content-security-policy': PAGE_POLICY,
    });
  });

  return {
    /** The address of a file that ships with the app. Its neighbours are at relative addresses. */
    assetUrl: async (path: string) => `${await urlOf(assetsToken)}/${path}`,
    /** Gives some content an address, readable by range. `open` is called for each request. */
    publish: (mime: string, open: () => Promise<FileReader>) =>
      addressFor(async (request) =>
        fileResponse(request, await open(), {
          'content-type': mime,
          'content-security-policy': "default-src 'none'; sandbox",
        }),
      ),
    /** An address to which a page can PUT bytes, which is far quicker than a message. */
    receive: (onBytes: (bytes: Bytes) => void) =>
      addressFor(({ method, body }) => {
        if (method === 'PUT') onBytes(body);
        return Promise.resolve({ status: method === 'PUT' ? 200 : 405 });
      }),
    async close(): Promise<void> {
      closed = true;
      handlers.clear();
      const startedServer = await server?.catch(() => null);
      await startedServer?.close();
    },
  };
}
