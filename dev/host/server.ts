import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { createProxyServer } from 'httpxy';
import { WebSocketServer } from 'ws';
import { serveConnection } from './connection';

interface HostOptions {
  port: number;
  dataFolder: string;
  /** Serves the preview's own page and code. */
  page: RequestListener;
  pageUpgrade?: (request: IncomingMessage, socket: Socket, head: Buffer) => void;
}

/** The device host. It listens on loopback, and answers only the preview that it has served itself. */
export async function startHost({ port, dataFolder, page, pageUpgrade }: HostOptions) {
  const token = randomUUID();
  const devices = new WebSocketServer({ noServer: true, maxPayload: 0 });
  /** The ports that the app has listened on. */
  const appPorts = new Set<number>();
  const proxy = createProxyServer({ changeOrigin: true });
  const isLocal = ({ headers }: IncomingMessage) =>
    /^(127\.0\.0\.1|localhost):\d+$/.test(headers.host ?? '');

  const server = createServer((request, response) => {
    const [, appPort, path] = /^\/device-loopback\/(\d+)(\/.*)/.exec(request.url ?? '') ?? [];
    if (!isLocal(request)) response.writeHead(403).end();
    else if (appPorts.has(Number(appPort))) {
      const target = `http://127.0.0.1:${Number(appPort)}`;
      proxy
        .web(Object.assign(request, { url: path }), response, { target })
        .catch(() => response.destroy());
    } else if (request.url !== '/device-token') page(request, response);
    else
      response
        .writeHead(200, { 'content-type': 'application/json', 'cache-control': 'no-store' })
        .end(JSON.stringify({ token }));
  });

  server.on('upgrade', (request, socket: Socket, head) => {
    if (!isLocal(request) || request.headers.origin !== `http://${request.headers.host ?? ''}`)
      socket.destroy();
    else if (request.url === `/device/${token}`) {
      // One data folder serves one running app.
      for (const earlier of devices.clients) earlier.terminate();
      devices.handleUpgrade(request, socket, head, (device) =>
        serveConnection(device, dataFolder, appPorts),
      );
    } else if (pageUpgrade && !request.url?.startsWith('/device'))
      pageUpgrade(request, socket, head);
    else socket.destroy();
  });

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    appPorts,
    async close() {
      for (const device of devices.clients) device.terminate();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
