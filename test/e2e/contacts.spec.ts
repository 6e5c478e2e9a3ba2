import { buildVcard } from '../support/contacts';
import { photo } from '../support/samples';
import { expect, expectAccessible, MARKER, test } from './support/test';

const ADA = buildVcard('FN:Ada King', 'TEL:+1 555 0100', `NOTE:${MARKER}`);
const BO = buildVcard('FN:Bo', 'EMAIL:bo@example.org');

async function importVcard(app, text) {
  await app.tap('More');
  await app.pick('Import vCard files', { 'people.vcf': text });
}

const expectPhoneState = (app, expected) => expect.poll(app.phoneState).toMatchObject(expected);

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Contacts');
});

test('a new contact is validated and saved, then called, messaged, e-mailed and copied', async ({
  app,
}) => {
  await app.tap('New contact');
  await app.field('Phone').fill('+1 (555) 010-0100');
  await app.tap('Label of Phone: none', 'Mobile', 'Add a field', 'Phone');
  await app.field('Phone 2').fill('555 0199');
  await app.field('E-mail').fill('ada.example.org');
  await app.tap('Save');
  await expect(app.text('Enter a name.')).toBeVisible();
  await expect(app.text('Enter an address such as')).toBeVisible();
  await expectAccessible(app);
  await app.field('Name').fill(MARKER);
  await app.field('E-mail').fill('ada@example.org');
  await app.tap('Save', new RegExp(`^${MARKER}`));

  await app.tap('Call 555 0199');
  await expectPhoneState(app, { openedLink: 'tel:5550199' });
  await expectAccessible(app);
  await app.tap('Message', '+1 (555) 010-0100 Mobile');
  await expectPhoneState(app, { openedLink: 'sms:+15550100100' });
  await app.tap('E-mail');
  await expectPhoneState(app, { openedLink: 'mailto:ada@example.org' });
  await app.tap('Copy ada@example.org');
  await expectPhoneState(app, { clipboard: 'ada@example.org' });
});

test('the Me card keeps a camera photo over a lock, and is listed first', async ({ app }) => {
  await importVcard(app, ADA);
  await app.tap('Me Add your own details');
  await app.field('Name').fill(MARKER);
  await app.tap('Add photo', 'Take a photo', 'Allow camera', 'Take photo');
  await expect(app.button('Change photo')).toBeVisible();
  await app.tap('Lock');
  await app.unlock();
  await app.tap('Continue editing', 'Save', 'Contacts');

  const rows = app.button(new RegExp(`^(Ada|${MARKER})`));
  await expect(rows).toContainText([MARKER, 'Ada King']);
  await expect(rows.first().locator('img')).toBeVisible();
});

test('deleting the vault photo of a contact keeps the contact', async ({ app }) => {
  await importVcard(app, ADA);
  await app.tap('Back', 'Vault', 'Import');
  await app.pick('From files', { 'face.jpg': await photo() });
  await expect(app.button('face.jpg')).toBeVisible();
  await app.tap('Back', 'Contacts', /^Ada/, 'Edit', 'Add photo', 'From the vault', 'face.jpg');
  await expect(app.button('Change photo')).toBeVisible();
  await app.tap('Save');
  await expect(app.heading('Ada King')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/^Ada/).locator('img')).toBeVisible();

  await app.tap('Back', 'Vault', 'face.jpg', 'Delete');
  await expect(app.heading('No files yet')).toBeVisible();
  await app.tap('Back', 'Contacts');
  await expect(app.button('Ada King +1 555 0100')).toContainText('AK');
});

test('a group is created, filtered by, renamed and deleted, and its contacts remain', async ({
  app,
}) => {
  await importVcard(app, ADA + BO);
  await app.tap('Select');
  await app.role('checkbox', /^Ada/).click();
  await app.tap('Add to group', 'New group');
  await app.field('Group name').fill('Desk');
  await app.tap('Create');
  await app.role('radio', 'Desk').click();
  await expect(app.button(/^(Ada|Bo)/)).toHaveText([/Ada King/]);
  await expectAccessible(app);

  await app.tap('More', 'Groups', 'Rename Desk');
  await app.field('Group name').fill(MARKER);
  await app.tap('Rename');
  await expect(app.button(`Delete ${MARKER}`)).toBeVisible();
  await expectAccessible(app);
  await app.tap(`Delete ${MARKER}`, 'Back');
  await expect(app.button(/^(Ada|Bo)/)).toHaveCount(2);
});

test('an import names the invalid card, and importing its export adds nothing', async ({ app }) => {
  await importVcard(app, `${ADA}BEGIN:VCARD\r\nFN:Cy\r\n${BO}`);
  await expect(app.heading('2 contacts imported')).toBeVisible();
  await expect(app.text('Card 2 of people.vcf (Cy): The card is cut off')).toBeVisible();

  await app.tap('OK');
  await expect(app.text('Ada King')).toBeVisible();
  await app.tap('More', 'Export all');
  const exported = await app.download('Choose a folder');
  await expect(app.text('2 contacts exported')).toBeVisible();
  await importVcard(app, exported.bytes);
  await expect(app.text('0 contacts imported, 2 already here')).toBeVisible();
});
