import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

export const pinFile = (path, bytes, origin = '') => ({
  path,
  url: `${origin}/${path}`,
  size: bytes.length,
  sha256: createHash('sha256').update(bytes).digest('hex'),
});

/** Starts an HTTP server on a free loopback port. */
export async function startFileServer(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
