import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { serveBuiltPreview } from '../../../dev/built-preview';
import { driverFor } from '../../../dev/driver';
import { filesHolding } from '../../support/disk';

export { PIN } from '../../../dev/driver';
export { MARKER } from '../../support/disk';
export { expect };

function isOwn(host, url) {
  const { protocol, hostname, port } = new URL(url);
  if (['data:', 'blob:', 'about:'].includes(protocol)) return true;
  return (
    hostname === '127.0.0.1' && (port === new URL(host.url).port || host.appPorts.has(Number(port)))
  );
}

/**
 * Each test gets a fresh install with its own device host. It fails on an uncaught error, on a
 * request to anywhere but the preview's own ports, and on the marker text in any byte under the data folder.
 */
export const test = base.extend({
  dataFolder: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'toolkit-'));
    await provide(folder);
    expect(filesHolding(folder), 'plaintext on disk').toEqual([]);
    rmSync(folder, { recursive: true, force: true });
  },

  app: async ({ page, context, dataFolder }, provide, testInfo) => {
    const requested = [];
    const errors = [];
    context.on('request', (request) => requested.push(request.url()));
    page.on('websocket', (socket) => requested.push(socket.url()));
    context.on('weberror', (event) => errors.push(event.error().stack));

    const host = await serveBuiltPreview(dataFolder);
    await page.goto(host.url);
    await provide(driverFor(page));
    if (testInfo.errors.length > 0)
      await page.screenshot({ path: testInfo.outputPath('failed.png') });
    await host.close();
    expect(
      requested.filter((url) => !isOwn(host, url)),
      'outside requests',
    ).toEqual([]);
    expect(errors, 'uncaught errors').toEqual([]);
  },
});

/** Fails if axe finds anything serious on the screen that is showing. */
export async function expectAccessible(app) {
  const { violations } = await new AxeBuilder({ page: app.page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .include('main')
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join('\n')}`),
  ).toEqual([]);
}
