/** `npm run dev`: the device host, with Metro behind it. */
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { createProxyServer } from 'httpxy';
import { buildPages } from '../scripts/build-pages';
import { startExpo } from '../scripts/expo';
import { startHost } from './host/server';

/** Waits until Metro answers and has built the bundle once, so that the printed address opens at once. */
async function warmUp(metro: string) {
  let page: Response | null = null;
  while (!page?.ok) page = await fetch(metro).catch(() => sleep(250, null));
  const [, bundle = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  await (await fetch(new URL(bundle, metro))).arrayBuffer();
}

async function main() {
  const dataFolder = resolve(process.env.PREVIEW_DATA ?? '.preview');
  const metroPort = await getPort({ host: '127.0.0.1' });
  const target = `http://localhost:${metroPort}`;
  const proxy = createProxyServer({ target, changeOrigin: true, headers: { origin: target } });
  const host = await startHost({
    port: Number(process.env.PORT ?? 8081),
    dataFolder,
    page: (request, response) => void proxy.web(request, response).catch(() => response.destroy()),
    pageUpgrade: (request, socket, head) =>
      void proxy.ws(request, socket, {}, head).catch(() => socket.destroy()),
  });

  const metro = startExpo(['start', 'dev', '--localhost', '--port', String(metroPort)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    // Metro returns 404 for a lazy bundle whose module is outside its root directory, `dev/`.
    env: { EXPO_NO_METRO_LAZY: '1' },
  });
  metro.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  console.log('Building the preview. The first time takes a minute or so.');
  buildPages();
  await warmUp(target);
  console.log(`\nPreview: ${host.url}\nData:    ${dataFolder}\nCtrl-C ends it.`);
}

main().catch((error: unknown) => {
  const taken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  console.error(taken ? 'That port is in use. Set PORT to another one.' : error);
  process.exit(1);
});
