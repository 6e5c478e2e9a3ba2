import { SECOND } from '../../src/base/calendar';
import { filesHolding } from '../support/disk';
import { expect, expectAccessible, MARKER, test } from './support/test';

const readClipboard = async (app) => (await app.phoneState()).clipboard;

async function submitHint(app, { username = 'ada', hint }) {
  await app.tap('New hint');
  await app.field('Site').fill('Bank');
  await app.field('Username').fill(username);
  await app.field('Hint').fill(hint);
  await app.tap('Save');
}

async function copyGeneratedPassword(app) {
  await app.tap('Copy');
  await expect(app.text('The clipboard clears in 30 seconds')).toBeVisible();
  return readClipboard(app);
}

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Hints');
});

test('a copied 20-character password leaves the clipboard within 31 s @check-06', async ({
  app,
}) => {
  await submitHint(app, { hint: `the cat ${MARKER}` });
  await expect(app.button(`Bank ada the cat ${MARKER}`)).toBeVisible();
  await expectAccessible(app);

  await app.tap('Generate a password');
  await app.field('Length').fill('20');
  const password = await copyGeneratedPassword(app);
  expect(password).toHaveLength(20);
  await expect(app.role('group', 'Generated password')).toContainText(password);

  await app.advance(31 * SECOND);
  await expect.poll(() => readClipboard(app)).toBe('');
});

test('after a lock, a generated password is neither on the clipboard nor on disk', async ({
  app,
  dataFolder,
}) => {
  await app.tap('Generate a password');
  const password = await copyGeneratedPassword(app);
  await app.tap('Lock');
  await expect(app.button('Unlock')).toBeVisible();
  await app.advance(31 * SECOND);
  await expect.poll(() => readClipboard(app)).toBe('');
  expect(filesHolding(dataFolder, password)).toEqual([]);
});

test('the generator validates and applies its length and character sets', async ({ app }) => {
  await app.tap('Generate a password');
  await expectAccessible(app);
  await app.field('Length').fill('65');
  await expect(app.text('Enter a length from 8 to 64.')).toBeVisible();
  await expect(app.button('Copy')).toBeDisabled();

  await app.tap('Shorter');
  for (const label of [/^Lower case/, /^Symbols/]) await app.role('switch', label).click();
  expect(await copyGeneratedPassword(app)).toMatch(/^[A-Z\d]{64}$/);
});

test('a hint is validated and saved, then edited, deleted and restored', async ({ app }) => {
  await submitHint(app, { username: MARKER, hint: MARKER });
  await expect(app.text('The hint cannot be the same as the username.')).toBeVisible();
  await expectAccessible(app);

  await app.field('Hint').fill('Tr0ub4dor&3xyz');
  await app.tap('Save', 'Change it');
  await expect(app.field('Hint')).toHaveValue('Tr0ub4dor&3xyz');
  await app.tap('Save', 'Save anyway');
  await expect(app.button(`Bank ${MARKER} Tr0ub4dor&3xyz`)).toBeVisible();

  await app.field('Search hints').fill('ban');
  await app.tap(/^Bank/);
  await app.field('Hint').fill('the dog');
  await app.tap('Save', /^Bank.*the dog$/, 'Delete');
  await expect(app.heading('No matches')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(/^Bank.*the dog$/)).toBeVisible();
});
