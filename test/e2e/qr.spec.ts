import { renderSVG } from 'uqr';
import { photo } from '../support/samples';
import { renderDocumentPhoto } from './support/document-photo';
import { expect, expectAccessible, MARKER, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Tools', /^QR/);
});

test('a scanned link shows its real host and opens only after confirmation', async ({
  app,
  browser,
}) => {
  const url = `https://bank.example@thief.example/${MARKER}`;
  await app.pointCameraAt(await renderDocumentPhoto(browser, renderSVG(url)));
  await app.tap('Allow camera');
  await expect(app.heading('thief.example')).toBeVisible();
  await expectAccessible(app);

  await app.tap('Copy', 'Open link', 'Cancel');
  expect(await app.phoneState()).toMatchObject({ clipboard: url, openedLink: null });
  await app.tap('Open link', 'Open', 'Save to note');
  expect(await app.phoneState()).toMatchObject({ openedLink: url });
  await app.goHome();
  await app.tap('Notes');
  await expect(app.text(url)).toBeVisible();
});

test('Unicode text round-trips through a code in the vault', async ({ app }) => {
  const text = `${MARKER} Привет مرحبا 你好 🙂`;

  await test.step('reject text that exceeds the capacity', async () => {
    await app.role('tab', 'Generate').click();
    await app.field('Text or link').fill('你'.repeat(1000));
    await expect(app.text(/too long for a QR code/)).toBeVisible();
    await expect(app.button('Save to vault')).toBeDisabled();
  });

  await test.step('save the code', async () => {
    await app.field('Text or link').fill(text);
    await expect(app.role('img', 'QR code of the text')).toBeVisible();
    await expectAccessible(app);
    await app.tap('Save to vault', 'Choose this folder');
    await expect(app.text('Saved to Vault')).toBeVisible();
  });

  await test.step('scan an image with no code', async () => {
    await app.role('tab', 'Scan').click();
    await app.tap('Scan a picture');
    await app.pick('From the gallery', { 'plain.jpg': await photo() });
    await expect(app.text(/No QR code was found/)).toBeVisible();
  });

  await test.step('scan the saved code', async () => {
    await app.tap('Scan a picture', 'From the vault', /^QR code .*\.png$/);
    await expect(app.text(text)).toBeVisible();
  });
});
