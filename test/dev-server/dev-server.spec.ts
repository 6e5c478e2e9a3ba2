/** The other browser tests run a production build, which bundles and renders differently. */
import { expect, test } from '@playwright/test';
import { driverFor } from '../../dev/driver';

test('`npm run dev` serves an app that loads its dynamic imports', async ({ page }) => {
  const app = driverFor(page);
  await page.goto(process.env.PREVIEW_URL);
  await app.setUp();

  await app.tap('Transfer', 'Start');

  await expect(app.role('img', 'QR code of the address')).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});
