import { chromium, type Page } from '@playwright/test';
import { difference, noop } from 'es-toolkit';
import { createBridge } from '../../../src/engines/bridge';
import { getTools, type ActivePage, type Tools } from '../../../src/features/tools';
import { chromiumOptions, PIN } from '../../driver';
import { createBundledAssets } from './assets';
import { createNodePhone } from './phone';

declare function postToApp(message: string): void;

/** Loads `url` in `tab` and connects the bridge, as `EnginePage` does with a web view. */
async function connectTab(tab: Page, url: string, { events, onConnect, onCrash }: ActivePage) {
  tab.on('crash', onCrash);
  await tab.goto(url);
  const portHandle = await tab.evaluateHandle(() => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<string>) => postToApp(data);
    window.postMessage('connect', '*', [port2]);
    return port1;
  });
  const bridge = createBridge(events, (message) => {
    portHandle.evaluate((port, text) => port.postMessage(text), message).catch(noop);
  });
  await tab.exposeFunction('postToApp', bridge.receive);
  onConnect({ page: bridge.remote });
}

/** Sets up a new install in `dataDirectory` with no UI. The built engine pages run in Chromium. */
export async function openHeadlessTools(
  dataDirectory: string,
  languageDirectory?: string,
): Promise<Tools & { close(): Promise<void> }> {
  const phone = createNodePhone(dataDirectory);
  phone.ports.assets = createBundledAssets(languageDirectory);
  const session = await phone.setUp(PIN);
  const browser = await chromium.launch(chromiumOptions);
  const tools = getTools(session, phone.ports);
  const tabsByPage = new Map<ActivePage, Promise<Page>>();

  async function openTab(page: ActivePage) {
    const tab = browser.newPage();
    tabsByPage.set(page, tab);
    const url = await session.loopback.assetUrl(`pages/${page.name}/index.html`);
    await connectTab(await tab, url, page);
  }

  async function closeTab(page: ActivePage) {
    const tab = await tabsByPage.get(page);
    await tab?.close();
  }

  tools.engines.activePages.subscribe((pages, previousPages) => {
    for (const page of difference(previousPages, pages)) closeTab(page).catch(noop);
    for (const page of difference(pages, previousPages)) openTab(page).catch(page.onCrash);
  });

  return { ...tools, close: () => session.close().then(() => browser.close()) };
}
