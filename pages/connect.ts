import { createBridge } from '../src/engines/bridge';

/** Offers a page's functions to the app. Resolves to the app's own, once its view hands over a port. */
export function connect<Page extends object, App extends object = object>(
  page: Page,
): Promise<{ app: App }> {
  return new Promise((resolve) => {
    addEventListener('message', function accept({ ports: [port] }) {
      if (!port) return;
      removeEventListener('message', accept);
      const bridge = createBridge<App, Page>(page, (message) => port.postMessage(message));
      port.onmessage = ({ data }: MessageEvent<string>) => bridge.receive(data);
      resolve({ app: bridge.remote });
    });
  });
}
