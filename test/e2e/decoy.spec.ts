import { populateSpace } from '../support/sample-records';
import { withNodeSession } from './support/data-directory';
import { DURESS_PIN, lock } from './support/protection';
import { expect, MARKER, PIN, test } from './support/test';

const EMPTY_TITLE_BY_TILE = {
  Vault: 'No files yet',
  Notes: 'No notes yet',
  Contacts: 'No contacts yet',
  Reminders: 'No reminders yet',
  Hints: 'No hints yet',
};
const EMPTY_TITLE_BY_INSIGHTS_TAB = {
  Expenses: 'No expenses yet',
  Health: 'No readings yet',
  Medications: 'No medications yet',
  Habits: 'No habits yet',
};

async function searchForMarker(app) {
  await app.goHome();
  await app.tap('Search everything');
  await app.page.getByRole('searchbox').fill(MARKER);
}

async function expectEveryListToBeEmpty(app) {
  for (const [tile, title] of Object.entries(EMPTY_TITLE_BY_TILE)) {
    await app.tap(tile);
    await expect(app.heading(title)).toBeVisible();
    await app.tap('Back');
  }
  await app.tap('Insights');
  for (const [tab, title] of Object.entries(EMPTY_TITLE_BY_INSIGHTS_TAB)) {
    await app.role('tab', tab).click();
    await expect(app.heading(title)).toBeVisible();
  }
  await app.tap('Back', 'Settings', 'Trash');
  await expect(app.heading('Trash is empty')).toBeVisible();
}

test('the duress PIN opens a space in which no list or search shows a real record @check-04', async ({
  app,
  dataFolder,
}) => {
  await app.setUp(PIN, { duressPin: DURESS_PIN });
  await lock(app);
  await withNodeSession(dataFolder, PIN, populateSpace);
  await app.unlock();
  await searchForMarker(app);
  const hits = app.button(new RegExp(MARKER));
  await expect(hits, 'a file, a note, a contact, a hint and a reminder').toHaveCount(5);
  await lock(app);

  await app.unlock(DURESS_PIN);
  await expectEveryListToBeEmpty(app);
  await expect(app.page.locator('main')).not.toContainText(MARKER);
  await searchForMarker(app);
  await expect(app.heading('No matches')).toBeVisible();
});

test('an import that outlives the lock shows nothing in the decoy', async ({ app, page }) => {
  await app.setUp(PIN, { duressPin: DURESS_PIN });
  await page.evaluate((name) => {
    const open = () => new Promise((_resolve, reject) => (globalThis.failOpen = reject));
    globalThis.phone.device.pickers.files = async () => [{ name, open, release: async () => {} }];
  }, MARKER);
  await app.tap('Vault', 'Import', 'From files');
  await page.waitForFunction(() => globalThis.failOpen);
  await lock(app);
  // The lock waits for the blocked job until its timeout.
  await app.advance(10_000);
  await app.unlock(DURESS_PIN);

  await page.evaluate(() => globalThis.failOpen(new Error('EIO')));
  await app.tap('Vault');
  await expect(app.heading('No files yet')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.locator('main')).not.toContainText(MARKER);
});
