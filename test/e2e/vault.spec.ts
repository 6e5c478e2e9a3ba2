import { readFileSync, truncateSync } from 'node:fs';
import { counted } from '../../src/base/format';
import { filesUnder } from '../support/disk';
import { pdf, photo } from '../support/samples';
import { expect, expectAccessible, MARKER, PIN, test } from './support/test';

const VIDEO_PATH = 'test/fixtures/clip.webm';

const listBlobFiles = (dataDirectory) =>
  filesUnder(dataDirectory).filter((path) => path.includes('blobs'));

async function importFiles(app, files) {
  await app.tap('Import');
  await app.pick('From files', files);
  await expect(app.text(`${counted(Object.keys(files).length, 'file')} imported`)).toBeVisible();
}

/** Opens the system's picker, and returns a function that picks late.txt in it. */
async function startPick(app) {
  await app.tap('Import');
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('From files'),
  ]);
  return () => chooser.setFiles({ name: 'late.txt', mimeType: '', buffer: Buffer.from(MARKER) });
}

async function select(app, ...names) {
  await app.tap('Select');
  for (const name of names) await app.role('checkbox', name).click();
}

async function newFolder(app, name) {
  await app.tap('More', 'New folder');
  await app.field('Folder name').fill(name);
  await app.tap('Create');
}

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Vault');
});

test('photos moved to a hidden folder are unseen until the PIN is entered again @check-07', async ({
  app,
}) => {
  await app.tap('Import');
  await app.pick('From the gallery', {
    'a.jpg': await photo(),
    'b.jpg': await photo(),
    'c.jpg': await photo(),
  });
  await app.tap('Keep');
  await select(app, 'a.jpg', 'b.jpg');
  await expectAccessible(app);
  await app.tap('Move', 'New hidden folder');
  await app.enterPin(PIN, 'Confirm');
  await app.field('Folder name').fill(MARKER);
  await app.tap('Create');
  await expect(app.text(`To: ${MARKER}`)).toBeVisible();
  await app.tap('Choose this folder');

  await expect(app.button(/\.jpg$/)).toHaveCount(1);
  await expect(app.text(MARKER)).toHaveCount(0);
  await app.field('Search files').fill('a.jpg');
  await expect(app.heading('No matches')).toBeVisible();
  await app.tap('Clear search', 'Show hidden folders');
  await app.enterPin('0000', 'Confirm');
  await expect(app.text('Wrong PIN')).toBeVisible();
  await app.enterPin(PIN, 'Confirm');
  await app.tap(`Hidden folder ${MARKER}`);
  await expect(app.button(/^[ab]\.jpg$/)).toHaveCount(2);

  await app.leaveFor(31_000);
  await app.unlock();
  await app.tap('Vault');
  await expect(app.button('c.jpg')).toBeVisible();
  await expect(app.text(MARKER)).toHaveCount(0);
});

test('after a restart, the viewer pages through photos, PDFs and a damaged file', async ({
  app,
  page,
  dataFolder,
}) => {
  await importFiles(app, { 'broken.webm': readFileSync(VIDEO_PATH) });
  for (const path of listBlobFiles(dataFolder)) truncateSync(path, 100);
  await importFiles(app, {
    'protected.pdf': readFileSync('test/fixtures/protected.pdf'),
    'report.pdf': await pdf(`First ${MARKER}`, 'Second page'),
    'zoomed.jpg': await photo(),
    [`${MARKER}.txt`]: await photo(),
  });
  await app.restart();
  await app.unlock();
  await app.tap('Vault', `${MARKER}.txt`);

  await test.step('a photo is upright, and swipes to the next', async () => {
    await expect(app.role('img', `${MARKER}.txt`)).toHaveJSProperty('naturalHeight', 640);
    await expectAccessible(app);
    await page.mouse.move(370, 400);
    await page.mouse.down();
    await page.mouse.move(10, 400, { steps: 12 });
    await page.mouse.up();
    await expect(app.heading('zoomed.jpg')).toBeVisible();
  });

  await test.step('a double tap zooms a photo', async () => {
    const picture = app.role('img', 'zoomed.jpg');
    await expect(picture).toHaveJSProperty('naturalHeight', 640);
    const { width } = await picture.boundingBox();
    await page.mouse.dblclick(195, 400, { delay: 30 });
    await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(width * 2);
  });

  await test.step('a PDF shows its pages and zooms', async () => {
    await app.tap('Next file');
    const pdfPage = page.frameLocator('iframe').locator('.page').first();
    await expect(pdfPage).toContainText(`First ${MARKER}`);
    await expect(app.text('Page 1 of 2')).toBeVisible();
    const { width } = await pdfPage.boundingBox();
    await app.tap('Zoom in');
    await expect.poll(async () => (await pdfPage.boundingBox()).width).toBeGreaterThan(width * 1.4);
  });

  await test.step('a protected PDF asks for its password', async () => {
    await app.tap('Next file');
    await app.field('PDF password').fill('guess');
    await app.tap('Open');
    await expect(app.text('That password is wrong.')).toBeVisible();
    await app.field('PDF password').fill('sesame');
    await app.tap('Open');
    await expect(page.frameLocator('iframe').getByText('Behind a password')).toBeVisible();
  });

  await test.step('a damaged file is reported', async () => {
    await app.tap('Next file');
    await expect(app.heading('This file is damaged')).toBeVisible();
  });
});

test('a video seeks, and keeps its position while an import adds to its folder', async ({
  app,
  page,
}) => {
  await importFiles(app, [VIDEO_PATH]);
  await expect(app.button('clip.webm').locator('img')).toBeVisible();
  const completePick = await startPick(app);
  await app.tap('clip.webm');
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('duration', 4);
  await video.evaluate((element) => (element.currentTime = 3));
  await expect(video).toHaveJSProperty('seeking', false);

  await completePick();
  await expect(app.text('2 of 2')).toBeVisible();
  await expect(video).toHaveJSProperty('currentTime', 3);
});

test('an export removes the metadata that it can, and reports the rest', async ({ app }) => {
  const original = await photo();
  await importFiles(app, { 'fake.jpg': MARKER, 'a.jpg': original });

  await test.step('a photo loses its metadata unless the original is picked', async () => {
    await app.tap('a.jpg', 'Export');
    expect((await app.download(/^Without metadata/)).bytes.includes(MARKER)).toBe(false);
    await expect(app.text('1 file exported')).toBeVisible();
    await app.tap('Export');
    expect((await app.download(/^Original/)).bytes).toEqual(original);
  });

  await test.step('a file with no preview is renamed and exported unchanged', async () => {
    await app.tap('Next file');
    await expect(app.heading('No preview')).toBeVisible();
    await app.tap('Rename');
    await app.field('File name').fill('a/b.txt');
    await app.field('File name').press('Enter');
    await app.tap('Export');
    await expect(app.text(/cannot be removed from/)).toBeVisible();
    expect(await app.download('Continue')).toEqual({ name: 'a_b.txt', bytes: Buffer.from(MARKER) });
  });
});

test('deleted files can be undone, restored from Trash, or deleted forever', async ({
  app,
  dataFolder,
}) => {
  await newFolder(app, 'Work');
  await app.tap('Folder Work');
  await importFiles(app, { 'a.txt': 'a', 'b.txt': 'b' });
  await select(app, 'a.txt');
  await app.tap('Delete', 'Undo');
  await expect(app.button('a.txt')).toBeVisible();

  await app.tap('More', 'Delete folder');
  await expect(app.heading('Vault')).toBeVisible();
  await app.tap('More', 'Trash');
  await expect(app.text('30 days left')).toHaveCount(2);
  await expectAccessible(app);
  await app.tap('Restore a.txt', 'Delete b.txt forever', 'Delete forever');
  await expect(app.heading('Trash is empty')).toBeVisible();
  await app.tap('Back', 'Folder Work');
  await expect(app.button(/\.txt$/)).toHaveText(['a.txt']);
  expect(listBlobFiles(dataFolder)).toHaveLength(1);
});

test('files arrive from the camera, the gallery and a pick that outlasts a lock', async ({
  app,
}) => {
  await test.step('the camera saves straight into the vault', async () => {
    await app.tap('Import', 'Take a photo', 'Allow camera', 'Take photo');
    await expect(app.text('1 saved')).toBeVisible();
    await expectAccessible(app);
    await app.tap('Back');
    await expect(app.button(/^Photo .*\.jpg$/).locator('img')).toBeVisible();
  });

  await test.step('originals that could not be deleted are named', async () => {
    await app.tap('Import');
    await app.pick('From the gallery', { 'a.jpg': await photo() });
    await app.tap('Delete originals');
    await expect(app.role('dialog', '1 original not deleted')).toContainText('a.jpg');
    await app.tap('OK');
  });

  await test.step('a pick that returns while locked is imported at the next unlock', async () => {
    const completePick = await startPick(app);
    await app.leaveFor(60_000);
    await expect(app.heading('Enter your PIN')).toBeVisible();
    await completePick();
    await app.unlock();
    await app.tap('Vault');
    await expect(app.button('late.txt')).toBeVisible();
  });
});
