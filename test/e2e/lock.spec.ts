import { readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprints } from '../support/fingerprints';
import {
  confirm,
  DURESS_PIN,
  guessWrong,
  lock,
  phoneShows,
  reducePbkdf2Iterations,
} from './support/protection';
import { expect, expectAccessible, MARKER, PIN, test } from './support/test';

test.beforeEach(reducePbkdf2Iterations);

test('Setup checks each PIN, goes back a step at a time, and keeps leading zeros', async ({
  app,
  page,
}) => {
  await expect(app.button('Continue')).toBeDisabled();
  await expectAccessible(app);
  await app.role('checkbox', 'I am 18 or older').click();
  await app.tap('Continue');
  await app.enterPin('1111', 'Continue');
  await app.enterPin('2222', 'Continue');
  await expect(app.text('did not match')).toBeVisible();
  await app.enterPin('1111', 'Continue');
  await app.tap('Back');
  await app.choosePin('004821');

  await app.role('switch', /^Duress PIN/).click();
  await app.enterPin('004821', 'Continue');
  await expect(app.text('That is your PIN already')).toBeVisible();
  expect(await page.evaluate('phone.pressBack()')).toBe(true);
  await expect(app.role('switch', /^Duress PIN/)).not.toBeChecked();
  await app.setPermission('camera', 'denied');
  await app.role('switch', /^Intruder capture/).click();
  await expect(app.text('The camera is not allowed')).toBeVisible();
  await expectAccessible(app);

  await app.tap('Finish', 'Lock');
  await app.enterPin('4821', 'Unlock');
  await expect(app.text('Wrong PIN')).toBeVisible();
  await app.unlock('004821');
});

test('the app blocks screenshots, and locks when it is left or idle', async ({ app }) => {
  await app.setUp();
  await phoneShows(app, { captureBlocked: true });
  await app.leaveFor(20_000);
  await expect(app.heading('Home')).toBeVisible();
  await app.leaveFor(31_000);
  await app.unlock();

  await app.advance(3 * 60_000);
  await app.tap('Settings');
  await app.advance(3 * 60_000);
  await app.tap('Change PIN');
  await app.advance(5 * 60_000);
  await expect(app.button('Unlock')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('Lock works over a sheet in a nested screen, and keeps the typed text', async ({ app }) => {
  await app.setUp();
  await app.tap('Notes', 'New note');
  await app.field('Title').fill(MARKER);
  await app.tap('More', 'Lock');
  await expect(app.heading('Enter your PIN')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);

  await app.unlock();
  await app.tap('Notes');
  await expect(app.text(MARKER)).toBeVisible();
});

test('three wrong PINs put a photo in the intruder log @check-03', async ({ app }) => {
  await app.setUp(PIN, { capture: true });
  await lock(app);
  await guessWrong(app, 3);
  await expect(app.page.locator('main video, main img')).toHaveCount(0);
  await app.unlock();

  await app.tap('Settings', 'Intruder log 1 event');
  await expect(app.button(/3 wrong PINs$/).locator('img')).toBeVisible();
  await expectAccessible(app);
  await app.tap(/3 wrong PINs$/);
  await expect(app.role('img', 'Intruder photo')).toHaveJSProperty('naturalWidth', 640);
  await app.tap('Close', /^Delete event/);
  await confirm(app);
  await expect(app.heading('No events')).toBeVisible();
});

test('a lockout disables the keypad and counts down', async ({ app, page }) => {
  await app.setUp();
  await lock(app);
  await page.clock.setFixedTime(Date.now() + 1000);
  await guessWrong(app, 5);
  const countdown = page.getByRole('timer');
  await expect(countdown).toContainText('0:30');
  await expect(app.button('4')).toBeDisabled();
  await expectAccessible(app);

  await app.advance(12_000);
  await expect(countdown).toContainText('0:18');
  await app.advance(18_000);
  await guessWrong(app, 1);
  await expect(countdown).toContainText('1:00');
  await app.advance(60_000);
  await app.unlock();
});

test('a lost key is explained, and a restore leaves the old data alone', async ({
  app,
  dataFolder,
}) => {
  await app.setUp();
  const [id] = readdirSync(join(dataFolder, 'app/spaces'));
  renameSync(join(dataFolder, `key-store/slot.${id}`), join(dataFolder, 'mislaid'));
  await app.restart();
  await expect(app.heading('The phone has lost a key')).toBeVisible();
  const before = fingerprints(join(dataFolder, 'app/spaces', id));
  await app.tap('Try again');
  await expect(app.text('The key is still missing.')).toBeVisible();
  await expectAccessible(app);

  await app.tap('Restore a backup');
  await expect(app.text('one that you have not used here')).toBeVisible();
  await app.choosePin(DURESS_PIN);
  await expect(app.heading(/^Restore/).first()).toBeVisible();
  expect(fingerprints(join(dataFolder, 'app/spaces', id))).toEqual(before);
});
