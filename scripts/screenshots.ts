/** `npm run screenshots`: renders the README's picture from a seeded production build of the preview. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Locator } from '@playwright/test';
import sharp from 'sharp';
import { buildPreview, serveBuiltPreview } from '../dev/built-preview';
import { chromiumOptions, driverFor, type Driver } from '../dev/driver';
import { closing } from '../src/base/closing';
import { SEED_PIN, seedDataDirectory } from './seed';

const OUTPUT_PATH = 'docs/screenshots.webp';
const VIEWPORT = { width: 390, height: 844 };
const PIXEL_RATIO = 1.5;
const GAP_PIXELS = 32;
/** Images are decoded after their elements appear. */
const PAINT_DELAY_MS = 1500;

async function captureScreens(app: Driver): Promise<Buffer[]> {
  const { page } = app;
  const screenshots: Buffer[] = [];
  async function captureScreen(expectedContent: Locator) {
    await expectedContent.first().waitFor();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(PAINT_DELAY_MS);
    screenshots.push(await page.screenshot());
  }

  await app.unlock(SEED_PIN);
  await app.setPermission('notifications', 'granted');
  await captureScreen(app.text('Vitamin D'));

  await app.tap('Vault');
  await captureScreen(app.button('Lake at dawn.jpg'));

  await app.tap('Back', 'Notes', 'Harbour story');
  await captureScreen(page.locator('iframe:visible').contentFrame().getByText('dredging'));

  await app.goHome();
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.tap('Insights');
  await app.role('tab', 'Health').click();
  await app.role('radio', '30 days').click();
  await captureScreen(app.role('img', /Blood pressure, last 30/));
  return screenshots;
}

async function main() {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'toolkit-'));
  await Promise.all([buildPreview(), seedDataDirectory(dataDirectory)]);
  const screenshots = await closing(serveBuiltPreview(dataDirectory), (host) =>
    closing(chromium.launch(chromiumOptions), async (browser) => {
      const page = await browser.newPage({
        viewport: VIEWPORT,
        deviceScaleFactor: PIXEL_RATIO,
        locale: 'en-GB',
      });
      await page.goto(host.url);
      return captureScreens(driverFor(page));
    }),
  );
  await rm(dataDirectory, { recursive: true });
  const layout = { across: screenshots.length, shim: GAP_PIXELS, background: '#8a969c' };
  await sharp(screenshots, { join: layout }).webp({ quality: 88 }).toFile(OUTPUT_PATH);
}

void main();
