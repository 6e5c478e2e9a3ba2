import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { Agent, request } from 'node:https';
import type { Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import type { Transport } from '../../../pages/transfer/client';
import { concatBytes } from '../../../src/base/bytes';
import { REQUEST_CONTENT_TYPE } from '../../../src/engines/transfer-messages';

/** Chromium's connection limit per host. */
const MAX_SOCKETS = 6;

const getPeerFingerprint = (socket: Socket) =>
  socket instanceof TLSSocket &&
  socket.getPeerCertificate().fingerprint256.replaceAll(':', '').toLowerCase();

/** Stands in for a browser's `fetch`, with the server's certificate pinned to `fingerprint`. */
export function createTransport({ url, fingerprint }: { url: string; fingerprint: string }) {
  // A resumed TLS session has no peer certificate, so sessions are not cached.
  const agent = new Agent({
    keepAlive: true,
    maxSockets: MAX_SOCKETS,
    maxCachedSessions: 0,
    rejectUnauthorized: false,
  });

  const transport: Transport = async (path, body, signal) => {
    const post = body && { method: 'POST', headers: { 'content-type': REQUEST_CONTENT_TYPE } };
    const clientRequest = request(url + path, { ...post, agent, signal });
    // An error after the response has started is raised by the response stream.
    clientRequest.on('error', () => undefined).end(body);
    try {
      const [response] = (await once(clientRequest, 'response')) as [IncomingMessage];
      if (!clientRequest.reusedSocket && getPeerFingerprint(response.socket) !== fingerprint)
        throw new Error(`The certificate of ${url} does not have fingerprint ${fingerprint}`);
      const buffers = (await response.toArray()) as Buffer[];
      return { status: response.statusCode ?? 0, body: concatBytes(buffers) };
    } catch (error) {
      // Like a browser, retry if the server had closed an idle keep-alive connection.
      if (clientRequest.reusedSocket && !signal?.aborted) return transport(path, body, signal);
      throw error;
    }
  };
  return transport;
}
