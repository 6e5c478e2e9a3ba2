import { buildVcard } from '../support/contacts';
import { getNoteBody, importNoteFiles } from './support/notes';
import { expect, expectAccessible, MARKER, PIN, test } from './support/test';

const CONTACT = buildVcard('FN:Zoë Lindqvist', `NOTE:${MARKER} works at the harbour`);

const getResults = (app) => app.button(/^(File|Contact|Hint|Note|Reminder) /);
/** A highlighted match is the only nested element of a result whose whole text is the match. */
const getHighlight = (app, text) => getResults(app).getByText(text, { exact: true });
const enterQuery = (app, query) => app.field('Search everything').fill(query);

async function openSearch(app) {
  await app.goHome();
  await app.tap('Search everything');
}

async function importFile(app, fileName) {
  await app.tap('Vault', 'Import');
  await app.pick('From files', { [fileName]: MARKER });
  await expect(app.button(fileName)).toBeVisible();
}

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Contacts');
  await app.pick('Import vCard files', { 'zoe.vcf': CONTACT });
  await expect(app.text('1 contact imported')).toBeVisible();
  await app.tap('Back');
});

test('one query finds records of several kinds, and a tap opens each', async ({ app }) => {
  await importFile(app, 'Harbour plan.txt');
  await app.tap('Back', 'Hints', 'New hint');
  await app.field('Site').fill('harbour.example');
  await app.field('Hint').fill('the old boat');
  await app.tap('Save');
  await expect(app.heading('Hints')).toBeVisible();
  await app.tap('Back', 'Notes');
  await importNoteFiles(app, { 'Trip.md': 'Meet at the harbour' });
  await expect(app.button(/^Trip/)).toBeVisible();
  await openSearch(app);
  await expect(app.field('Search everything')).toBeFocused();
  await enterQuery(app, 'ZOE');
  await expect(getHighlight(app, 'Zoë')).toHaveCSS('font-weight', '600');
  await enterQuery(app, 'harb');
  await expect(getResults(app)).toHaveCount(4);
  await expectAccessible(app);

  await app.tap(/^File /);
  await expect(app.heading('Harbour plan.txt').first()).toBeVisible();
  await app.tap('Back', /^Hint /);
  await expect(app.field('Hint')).toHaveValue('the old boat');
  await app.tap('Back', /^Note /);
  await expect(getNoteBody(app)).toHaveText('Meet at the harbour');
  await app.tap('Back');
  await app.role('radio', 'Contacts').click();
  await expect(getResults(app)).toHaveCount(1);
  await app.tap(/^Contact /);
  await expect(app.heading('Zoë Lindqvist')).toBeVisible();
});

test('hidden and trashed records do not match', async ({ app }) => {
  await importFile(app, 'Harbour plan.txt');
  await app.tap('Select');
  await app.role('checkbox', 'Harbour plan.txt').click();
  await app.tap('Move', 'New hidden folder');
  await app.enterPin(PIN, 'Confirm');
  await app.field('Folder name').fill(MARKER);
  await app.tap('Create');
  await expect(app.text(`To: ${MARKER}`)).toBeVisible();
  await app.tap('Choose this folder');
  await openSearch(app);
  await enterQuery(app, 'harb');
  await expect(getResults(app)).toHaveText([/Zoë/]);

  await app.tap(/^Contact /, 'Delete');
  await expect(app.heading('No matches')).toBeVisible();
});
