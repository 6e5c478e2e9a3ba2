import { importNoteFiles } from './support/notes';
import { expect, expectAccessible, MARKER, test } from './support/test';

const getRows = (app) => app.button(/^(Alpha|Beta|Gamma)$/);

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Notes');
  await expect(app.heading('No notes yet')).toBeVisible();
  await importNoteFiles(app, {
    'Alpha.md': `Met at the **café** ${MARKER}`,
    'Beta.txt': 'Café receipts',
    'Gamma.md': 'Other',
    'photo.png': Buffer.alloc(9),
  });
  await expect(app.role('dialog', '1 file not imported')).toContainText('photo.png');
  await app.tap('OK');
});

test('the search box and the color filter narrow the list together', async ({ app }) => {
  await app.tap('Beta', 'Colour');
  await app.role('radio', 'Red').click();
  await app.tap('Back');
  await app.field('Search notes').fill('cafe');
  await expect(getRows(app)).toHaveCount(2);
  await app.role('radio', 'Red').click();
  await expect(getRows(app)).toHaveText([/Beta/]);
  await expectAccessible(app);
});

test('selected notes are pinned, trashed and restored', async ({ app }) => {
  await app.tap('Select');
  await app.role('checkbox', 'Alpha').click();
  await expectAccessible(app);
  await app.tap('Pin');
  await expect(getRows(app)).toHaveText([/Alpha/, /Gamma/, /Beta/]);

  await app.tap('Select', 'Select all');
  await expect(app.heading('3 selected')).toBeVisible();
  await app.tap('Delete');
  await expect(app.heading('No notes yet')).toBeVisible();
  await app.tap('Undo', 'Beta', 'More', 'Delete');
  await expect(getRows(app)).toHaveText([/Alpha/, /Gamma/]);
  await app.tap('More', 'Trash', 'Restore Beta', 'Back');
  await expect(getRows(app)).toHaveCount(3);
});
