import sharp from 'sharp';
import { extractPdfText } from '../support/pdf-text';
import { photo } from '../support/samples';
import { renderDocumentPhoto } from './support/document-photo';
import { expect, expectAccessible, MARKER, PIN, test } from './support/test';

const OCR_TIMEOUT = { timeout: 60_000 };

const COLUMNS = [
  'The harbour contract was signed in March. ',
  'Nobody told the council about the money. ',
].map((sentence) => sentence.repeat(4));
const COLUMNS_HTML = `<div style="display: flex; gap: 50px; font-size: 22px"><p>${COLUMNS.join('<p>')}</div>`;

const TABLE_ROWS = [
  'Steel 14 Harbour 204.50',
  'Cement 30 Quarry 88.00',
  'Crane 12 Carrier 930.25',
  'Survey 25 Office 410.00',
];
const TABLE_HTML = `
  <style>td { border: 2px solid; padding: 4px 10px; font-size: 24px }</style>
  <table style="width: 100%; border-collapse: collapse">
    ${TABLE_ROWS.map((row) => `<tr><td>${row.replaceAll(' ', '<td>')}`).join('')}
  </table>`;

const splitWords = (text) => text.match(/[\w.]+/g);

async function dragHorizontally(page, handle, targetX) {
  await handle.hover();
  const { y, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(targetX, y + height / 2);
  await page.mouse.up();
}

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Tools', /^Scanner/, 'Add pages');
});

test('a two-page scan becomes a searchable PDF and a note', async ({ app, page, browser }) => {
  await test.step('add a page with two columns from the camera', async () => {
    await app.pointCameraAt(await renderDocumentPhoto(browser, COLUMNS_HTML));
    await app.tap('Use the camera', 'Allow camera', 'Take photo');
    await expectAccessible(app);
    await app.tap('Done');
  });

  await test.step('add a sideways table and a corrupt file from the gallery', async () => {
    const html = `${TABLE_HTML}<p style="margin-top: 480px">Cropped away`;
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
    await dragHorizontally(page, app.button('Top right corner'), 250);
    await dragHorizontally(page, app.button('Bottom right corner'), 250);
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
    await expect(app.text(/2 pages is in Vault, and its text is in Notes/)).toBeVisible(
      OCR_TIMEOUT,
    );
  });

  await test.step('the text layer has the table by rows, then each column', async () => {
    await app.tap('Open the PDF');
    await expect(app.text('Page 1 of 2')).toBeVisible();
    await app.tap('Export');
    const pageTexts = await extractPdfText((await app.download('Continue')).bytes);
    const expectedTexts = [TABLE_ROWS.join(' '), COLUMNS.join(' ')];
    expect(pageTexts.map(splitWords)).toEqual(expectedTexts.map(splitWords));
  });

  await test.step('search finds the PDF and the note by their text', async () => {
    await app.tap('Back', 'Done', 'Back', 'Search everything');
    await page.getByRole('searchbox').fill('quarry council');
    await expect(app.button(new RegExp(MARKER))).toHaveCount(2);
  });
});

test('a scan is resumed after a lock and saved to a hidden folder', async ({ app, page }) => {
  await test.step('leave an unsaved page', async () => {
    await app.pick('From the gallery', { 'source.jpg': await photo() });
    await expect(app.button('Page 1')).toBeVisible();
    await app.tap('Back', 'Keep for later');
    await expectAccessible(app);
  });

  await test.step('a lock unloads the engine', async () => {
    await expect(page.locator('iframe')).toHaveCount(1);
    await app.tap('Lock');
    await app.unlock();
    await expect(page.locator('iframe')).toHaveCount(0);
  });

  await test.step('a hidden folder turns the note off, and turning it on asks first', async () => {
    await app.tap('Tools', /1 page not saved yet/, 'Save as PDF', /^Folder/, 'New hidden folder');
    await app.enterPin(PIN, 'Confirm');
    await app.field('Folder name').fill(MARKER);
    await app.tap('Create', 'Choose this folder');
    const noteSwitch = app.role('switch', 'Save the text to a note');
    await noteSwitch.click();
    await expect(app.heading('Make a visible note?')).toBeVisible();
    await app.tap('Cancel');
    await expect(noteSwitch).not.toBeChecked();
  });

  await test.step('save without text recognition', async () => {
    await app.tap(/^Language/, 'Do not read the text', 'Save');
    await expect(app.text('A PDF of 1 page is in a hidden folder.')).toBeVisible();
  });
});
