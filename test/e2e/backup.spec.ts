import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, MINUTE } from '../../src/base/calendar';
import { photo } from '../support/samples';
import { tray } from './support/clock';
import { expect, expectAccessible, MARKER, PIN, test } from './support/test';

const PASSPHRASE = `${MARKER} café under the viaduct`;

async function importFiles(app, files) {
  await app.tap('Vault', 'Import');
  await app.pick('From files', files);
  await expect(app.text(/files? imported/)).toBeVisible();
  await app.goHome();
}

async function submitPassphrase(app, passphrase, confirmation = passphrase) {
  await app.field('Passphrase').fill(passphrase);
  await app.field('Passphrase again').fill(confirmation);
  await app.tap('Back up');
}

/** Completes the export form, and resolves to the written file. */
async function completeExport(app) {
  await submitPassphrase(app, PASSPHRASE);
  await app.tap(...PIN);
  const backup = await app.download('Confirm');
  await expect(app.role('dialog', 'Backup done')).toContainText('read back');
  await app.tap('OK');
  return backup;
}

async function submitRestore(app, { name, bytes }, passphrase) {
  await app.pick('Choose file', { [name]: bytes });
  await app.field('Passphrase').fill(passphrase);
  await app.tap('Restore');
}

async function reinstallApp({ page }, dataDirectory) {
  const url = page.url();
  await page.goto('about:blank');
  for (const subdirectory of readdirSync(dataDirectory))
    for (const name of readdirSync(join(dataDirectory, subdirectory)))
      rmSync(join(dataDirectory, subdirectory, name), { recursive: true });
  await page.goto(url);
}

/** Locks the app, calls `finishPick` while it is locked, and unlocks it. */
async function finishPickWhileLocked(app, finishPick) {
  await app.leaveFor(MINUTE);
  await expect(app.heading('Enter your PIN')).toBeVisible();
  await finishPick();
  await app.enterPin(PIN, 'Unlock');
}

test.beforeEach(({ app }) => app.setUp());

test('after a reinstall, a wrong passphrase changes nothing and the right one restores @check-10', async ({
  app,
  dataFolder,
}) => {
  await importFiles(app, { 'a.jpg': await photo(), [`${MARKER}.txt`]: MARKER });
  await app.tap('Settings', /^Export a backup/);
  const backup = await completeExport(app);
  expect(backup.bytes.includes(MARKER)).toBe(false);
  await expect(app.text(/Last backup: \d/)).toBeVisible();

  await reinstallApp(app, dataFolder);
  await app.setUpToRestore('1357');
  await submitRestore(app, backup, 'not the passphrase');
  await expect(app.text(/^Cannot decrypt/)).toBeVisible();
  await expectAccessible(app);
  await app.tap('Back', 'Vault');
  await expect(app.heading('No files yet')).toBeVisible();

  await app.tap('Back', 'Settings', 'Restore a backup');
  await submitRestore(app, backup, PASSPHRASE.normalize('NFD'));
  const report = app.role('dialog', 'Backup restored');
  await expect(report).toContainText(/2 files[^]*duress PIN and the disguise/);
  await app.tap('OK', 'Vault');
  await expect(app.button('a.jpg').locator('img')).toBeVisible();
  await app.field('Search files').fill(MARKER);
  await app.tap(`${MARKER}.txt`, 'Export');
  expect((await app.download('Continue')).bytes.toString()).toBe(MARKER);
});

test('restored records of every kind are searchable, and their alarms are set', async ({ app }) => {
  const { passphrase } = JSON.parse(readFileSync('test/fixtures/backup-v1.json', 'utf8'));
  const backup = { name: 'backup.ptkb', bytes: readFileSync('test/fixtures/backup-v1.ptkb') };
  await app.tap('Settings', 'Restore a backup');
  await submitRestore(app, backup, passphrase);

  await app.tap('OK', 'Search everything');
  await app.field('Search everything').fill(MARKER);
  await expect(app.button(/^(File|Contact|Hint|Note|Reminder) /)).toHaveCount(5);
  await expect.poll(async () => (await tray(app)).pending).not.toEqual([]);
});

test('Home nudges after 30 days, until a valid export', async ({ app }) => {
  await importFiles(app, { 'a.txt': MARKER });
  await app.leaveFor(30 * DAY);
  await app.unlock();
  await expect(app.text('Time for a backup')).toBeVisible();
  await expectAccessible(app);

  await app.tap('Back up now');
  await submitPassphrase(app, 'too short');
  await expect(app.text('Use at least 12 characters.')).toBeVisible();
  await expect(app.text(/^Weak\. $/)).toBeVisible();
  await expectAccessible(app);

  await completeExport(app);
  await expect(app.heading('Home')).toBeVisible();
  await expect(app.text('Time for a backup')).toHaveCount(0);
});

test('a directory or a file that is picked while locked is used after unlock', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    const { pickers } = window.phone.device;
    const pickFolder = pickers.folder;
    pickers.folder = () => new Promise((resolve) => (window.finishPick = resolve)).then(pickFolder);
  });
  await app.tap('Settings', /^Export a backup/, /^Save to/);
  await finishPickWhileLocked(app, () => page.evaluate(() => window.finishPick()));
  await expect(app.button(/^Save to/)).toContainText('Downloads');
  const { name, bytes } = await completeExport(app);

  await app.tap('Settings', 'Restore a backup');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose file')]);
  await finishPickWhileLocked(app, () => chooser.setFiles({ name, mimeType: '', buffer: bytes }));
  await app.field('Passphrase').fill(PASSPHRASE);
  await app.tap('Restore');
  await expect(app.role('dialog', 'Nothing to add')).toBeVisible();
});
