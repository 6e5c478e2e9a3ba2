import { hex } from '@scure/base';
import { fromUtf8, readAll, toUtf8 } from '../../base/bytes';
import { MINUTE } from '../../base/calendar';
import { closing } from '../../base/closing';
import { generatePairingCode } from '../../crypto/pairing-code';
import { SEALED_CHUNK_BYTES } from '../../crypto/sealed-stream';
import { deriveSessionSecret } from '../../crypto/transfer-channel';
import type { Device } from '../../device';
import type { Assets } from '../../device/files';
import { REQUEST_CONTENT_TYPE, type SessionInfo } from '../../engines/transfer-messages';
import type { Response } from '../../http/response';
import { serve, type Handler, type Limits } from '../../http/server';
import type { Session } from '../../session/session';
import { createCertificate } from './certificate';
import { createDownloads } from './downloads';
import { createPairing, type PairingEvent } from './pairing';
import { createRpcHandler } from './rpc';
import type { TransferStore } from './store';
import { createUploads } from './uploads';

const PAGE_PATH = 'pages/transfer/index.html';
const SALT_BYTES = 16;

const LIMITS: Limits = {
  headerBytes: 16 * 1024,
  bodyBytes: SEALED_CHUNK_BYTES + 1024,
  connections: 24,
  requestMs: 2 * MINUTE,
  writeMs: 2 * MINUTE,
};

export interface ServerInput {
  ports: Pick<Device, 'assets' | 'cipher' | 'clock' | 'images' | 'sockets'>;
  session: Session;
  store: TransferStore;
  /** The IP address to bind. */
  address: string;
}

export interface TransferServer {
  url: string;
  /** The SHA-256 of the certificate, in hex. */
  fingerprint: string;
  /** Starts accepting pairing attempts, and returns the pairing code. */
  enablePairing: () => string[];
  /** `clock.elapsed()` at the last authenticated request, or at startup if there was none. */
  getLastActivity: () => number;
  close(): Promise<void>;
}

async function loadPageResponse(assets: Assets): Promise<Response> {
  const file = await assets.open(PAGE_PATH);
  if (!file) throw new Error(`Asset ${PAGE_PATH} is missing`);
  const body = await closing(file, readAll);
  // The build writes the policy, with its script and style hashes, into a meta tag near the top.
  const policy = /content="(default-src [^"]+)"/.exec(fromUtf8(body.subarray(0, 1024)))?.[1];
  if (!policy) throw new Error(`Asset ${PAGE_PATH} has no content security policy`);
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': `${policy}; frame-ancestors 'none'`,
    'cross-origin-opener-policy': 'same-origin',
  };
  return { status: 200, headers, body };
}

/** Serves one transfer session, with a new certificate and a new pairing code. */
export async function startTransferServer(
  { ports, session, store, address }: ServerInput,
  onPairingEvent: (event: PairingEvent) => void,
): Promise<TransferServer> {
  const { cipher, clock } = ports;
  const code = generatePairingCode(cipher);
  const salt = cipher.randomBytes(SALT_BYTES);
  const [secret, pageResponse, { pkcs12, fingerprint }] = await Promise.all([
    deriveSessionSecret(cipher, code, salt),
    loadPageResponse(ports.assets),
    createCertificate(ports, address),
  ]);

  const sessionInfo: SessionInfo = { salt: hex.encode(salt), revision: 0 };
  let lastActivity = clock.elapsed();
  const vault = { space: session.space, loopback: session.loopback, images: ports.images };
  const uploads = createUploads(cipher, vault, store);
  const downloads = createDownloads(cipher, vault, store, session.revealed.getState);
  const pairing = createPairing(cipher, secret, createRpcHandler(uploads, downloads), (event) => {
    // A page that pairs again was reloaded, and cannot resume its earlier uploads.
    if (event.type === 'paired') void uploads.cancelAll();
    onPairingEvent(event);
  });

  const handlePost: Handler = async ({ path, headers, body }) => {
    if (headers.get('content-type') !== REQUEST_CONTENT_TYPE) return { status: 415 };
    const response = await (path === '/pair' ? pairing.handlePair(body) : pairing.handleRpc(body));
    if (response.status === 200) lastActivity = clock.elapsed();
    return { ...response, headers: { 'content-type': REQUEST_CONTENT_TYPE } };
  };

  const routeRequest: Handler = async (request) => {
    // Rejects DNS rebinding.
    if (!request.headers.get('host')?.startsWith(`${address}:`)) return { status: 421 };
    switch (`${request.method} ${request.path}`) {
      case 'GET /':
        return pageResponse;
      case 'GET /session':
        return {
          status: 200,
          headers: { 'content-type': 'application/json' },
          body: toUtf8(JSON.stringify(sessionInfo)),
        };
      case 'POST /pair':
      case 'POST /rpc':
        return handlePost(request);
      default:
        return { status: 404 };
    }
  };

  const httpServer = await serve(ports, { host: address, pkcs12, limits: LIMITS }, routeRequest);
  const subscriptions = [
    store.state.subscribe((state, previous) => {
      if (state.offers !== previous.offers) sessionInfo.revision++;
    }),
    session.revealed.subscribe(() => sessionInfo.revision++),
  ];

  return {
    url: `https://${address}:${httpServer.port}`,
    fingerprint,
    enablePairing() {
      pairing.enable();
      return code;
    },
    getLastActivity: () => lastActivity,
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.allSettled([httpServer.close(), uploads.close()]);
      secret.fill(0);
    },
  };
}
