import sharp from 'sharp';
import { extractPdfText } from '../support/pdf-text';
import { renderDocumentPhoto } from './support/document-photo';
import { expect, expectAccessible, MARKER, PIN, test } from './support/test';

const OCR_TIMEOUT = { timeout: 60_000 };

async function dragHorizontally(page, handle, targetX) {
  await handle.hover();
  const { y, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(targetX, y + height / 2, { steps: 3 });
  await page.mouse.up();
}

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Tools', /^Scanner/, 'Add pages');
});

test('a two-page scan becomes a searchable PDF and a note', async ({ app, page, browser }) => {
  const cameraText = 'The harbour contract was signed in March.';
  const galleryText = 'Nobody told the council.';

  await test.step('add a page from the camera', async () => {
    await app.pointCameraAt(await renderDocumentPhoto(browser, cameraText));
    await app.tap('Use the camera', 'Allow camera', 'Take photo');
    await expectAccessible(app);
    await app.tap('Done');
  });

  await test.step('add a sideways page and a corrupt file from the gallery', async () => {
    const html = `${galleryText}<p style="margin-top: 600px">Cropped away`;
    const png = await renderDocumentPhoto(browser, html);
    await app.tap('Add pages');
    await app.pick('From the gallery', {
      'sideways.png': await sharp(png).rotate(-90).toBuffer(),
      'corrupt.jpg': 'not an image',
    });
    await expect(app.role('dialog', '1 picture not added')).toContainText('corrupt.jpg');
    await app.tap('OK');
  });

  await test.step('crop, rotate and move the second page', async () => {
    await app.tap('Page 2', 'Crop');
    await dragHorizontally(page, app.button('Top right corner'), 200);
    await dragHorizontally(page, app.button('Bottom right corner'), 200);
    await expectAccessible(app);
    await app.tap('Done', 'Rotate');
    await expectAccessible(app);
    await app.tap('Back', 'Move page 2 earlier');
    await expectAccessible(app);
  });

  await test.step('save the scan', async () => {
    await app.tap('Save as PDF');
    await app.field('Name').fill(MARKER);
    await expectAccessible(app);
    await app.tap('Save');
    await expect(app.heading('Scan saved')).toBeVisible(OCR_TIMEOUT);
  });

  await test.step('extract the text layer with pdf.js', async () => {
    await app.tap('Open the PDF');
    await expect(app.text('Page 1 of 2')).toBeVisible();
    await app.tap('Export');
    const pageTexts = await extractPdfText((await app.download('Continue')).bytes);
    expect(pageTexts.map((text) => text.replace(/\s+/g, ' '))).toEqual([galleryText, cameraText]);
  });

  await test.step('find the PDF and the note', async () => {
    await app.tap('Back', 'Done');
    await expect(app.heading('Tools')).toBeVisible();
    await app.goHome();
    await app.tap('Vault');
    await app.field('Search files').fill('cropped');
    await expect(app.heading('No matches')).toBeVisible();
    await app.field('Search files').fill('harbour');
    await expect(app.button(`${MARKER}.pdf`)).toBeVisible();
    await app.goHome();
    await app.tap('Notes');
    await expect(app.text(galleryText)).toBeVisible();
  });
});

test('a scan that is resumed after a lock and saved to a hidden folder creates no note', async ({
  app,
  page,
  browser,
}) => {
  await test.step('leave an unsaved page', async () => {
    const png = await renderDocumentPhoto(browser, 'The source is Ana');
    await app.pick('From the gallery', { 'source.png': png });
    await expect(app.button('Page 1')).toBeVisible();
    await app.tap('Back', 'Keep for later');
    await expectAccessible(app);
  });

  await test.step('lock, which unloads the engine', async () => {
    await expect(page.locator('iframe')).toHaveCount(1);
    await app.leaveFor(31_000);
    await app.unlock();
    await expect(page.locator('iframe')).toHaveCount(0);
  });

  await test.step('save to a hidden folder and decline the note', async () => {
    await app.tap('Tools', /1 page not saved yet/, 'Save as PDF', /^Folder/, 'New hidden folder');
    await app.enterPin(PIN, 'Confirm');
    await app.field('Folder name').fill(MARKER);
    await app.tap('Create', 'Choose this folder');
    await app.role('switch', 'Save the text to a note').click();
    await expect(app.heading('Make a visible note?')).toBeVisible();
    await app.tap('Cancel', 'Save');
    await expect(app.text('A PDF of 1 page is in a hidden folder.')).toBeVisible(OCR_TIMEOUT);
  });

  await app.tap('Done', 'Back', 'Notes');
  await expect(app.heading('No notes yet')).toBeVisible();
});
