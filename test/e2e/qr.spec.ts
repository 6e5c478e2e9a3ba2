import sharp from 'sharp';
import { renderSVG } from 'uqr';
import { expect, expectAccessible, MARKER, test } from './support/test';

const renderTiltedCode = (text) =>
  sharp(Buffer.from(renderSVG(text, { border: 4 })))
    .rotate(12, { background: 'grey' })
    .png()
    .toBuffer();

const renderBlankImage = () =>
  sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

test('codes are generated, and scanned from pictures and the camera', async ({ app }) => {
  const text = `${MARKER} Привет مرحبا 你好 🙂`;
  const url = `https://bank.example@thief.example/${MARKER}`;
  await app.setUp();
  await app.tap('Tools', /^QR/);

  await test.step('text that exceeds the capacity is rejected', async () => {
    await app.role('tab', 'Generate').click();
    await app.field('Text or link').fill('你'.repeat(1000));
    await expect(app.text(/too long for a QR code/)).toBeVisible();
    await expect(app.button('Save to vault')).toBeDisabled();
  });

  await test.step('Unicode text round-trips through a code in the vault', async () => {
    await app.field('Text or link').fill(text);
    await expect(app.role('img', 'QR code of the text')).toBeVisible();
    await expectAccessible(app);
    await app.tap('Save to vault', 'Choose this folder');
    await expect(app.text('Saved to Vault')).toBeVisible();
    await app.role('tab', 'Scan').click();
    await app.tap('Scan a picture', 'From the vault', /^QR code .*\.png$/);
    await expect(app.text(text)).toBeVisible();
  });

  await test.step('a picture with no code is reported', async () => {
    await app.tap('Scan another', 'Scan a picture');
    await app.pick('From the gallery', { 'blank.png': await renderBlankImage() });
    await expect(app.text(/No QR code was found/)).toBeVisible();
  });

  await test.step('a link shows its real host, and opens only after confirmation', async () => {
    await app.pointCameraAt(await renderTiltedCode(url));
    await app.tap('Allow camera');
    await expect(app.heading('thief.example')).toBeVisible();
    await expectAccessible(app);
    await app.tap('Copy', 'Open link', 'Cancel');
    expect(await app.phoneState()).toMatchObject({ clipboard: url, openedLink: null });
    await app.tap('Open link', 'Open');
    await expect.poll(app.phoneState).toMatchObject({ openedLink: url });
  });
});
