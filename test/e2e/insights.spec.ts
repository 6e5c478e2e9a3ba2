import { PDFDocument } from 'pdf-lib';
import { createNodePhone } from '../../dev/stand-ins/node/phone';
import { runInTransaction } from '../../scripts/seed/space';
import { daysIn, daysUpTo, HOUR, today } from '../../src/base/calendar';
import { dateFormats } from '../../src/base/format';
import { activeProfile } from '../../src/features/insights';
import { renderHealthReport } from '../../src/features/insights/export/report';
import { recorderFor } from '../support/insight-records';
import { setClock, tray } from './support/clock';
import { expect, expectAccessible, MARKER, PIN, test } from './support/test';

async function setUpAtFixedTime(app) {
  await app.setUp();
  await setClock(app, '2027-01-13T07:00Z');
}

async function fillFields(app, fields) {
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
}

test('blood pressure 80/120 is rejected, and valid readings are charted @check-09', async ({
  app,
}) => {
  await setUpAtFixedTime(app);
  await app.tap('Insights');
  await app.role('tab', 'Health').click();
  await app.tap('Add reading');
  await fillFields(app, { Systolic: '80', Diastolic: '120', Note: MARKER });
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText('Systolic must be higher');
  await expectAccessible(app);
  await fillFields(app, { Systolic: '120', Diastolic: '80' });
  await app.tap('Save', 'Add reading');
  await fillFields(app, { Systolic: '140', Diastolic: '90', Date: '2027-01-08' });
  await app.tap('Save');

  const chart = app.role('img', /Blood pressure, last 7 days: 130\/85 mmHg/);
  await chart.click({ position: { x: 20, y: 80 } });
  await expect(app.text(/Blood pressure · Fri,? 8 Jan/).locator('..')).toContainText('140/90 mmHg');
  await app.role('radio', '90 days').click();
  await expect(app.role('img', /last 90 days/)).toBeVisible();
  await expectAccessible(app);

  await app.tap('Add reading');
  await app.role('radio', 'Weight').click();
  await fillFields(app, { Weight: '٧٢٫٥' });
  await app.tap('Save');
  await expect(app.role('img', /Weight, last 90 days: 72.5 kg/)).toBeVisible();
  await app.tap('Export', 'Report for a doctor');
  expect(String((await app.download('30 days')).bytes)).toContain('130/85 mmHg');
  await app.tap('Back');
  await expect(app.heading('Home')).toBeVisible();
});

test('spending is read as meant, totalled per currency, edited and exported', async ({ app }) => {
  await setUpAtFixedTime(app);
  await app.tap('Insights', 'Add expense');
  await fillFields(app, { Amount: '1,234', Note: `=${MARKER}` });
  await expect(app.text(/Will be saved as 1,234.00 GBP .*thousands/)).toBeVisible();
  await app.role('radio', 'Bills').click();
  await expectAccessible(app);
  await app.tap('Save', 'Add expense');
  await app.role('radio', 'Refund').click();
  await fillFields(app, { Amount: '1,5', Currency: 'eur', Category: MARKER });
  await app.tap('Save');
  await expect(app.button(/^This week/)).toContainText('−1.50 EUR1,234.00 GBP');
  await expectAccessible(app);

  await app.tap(/^Bills/);
  await fillFields(app, { Date: '2027-01-05' });
  await app.tap('Save', /^This week/, 'Previous week');
  await expect(app.role('dialog', 'Totals by week')).toContainText('Bills1,234.00 GBP');
  await app.tap('Close', /^Bills/, 'Delete');
  await expect(app.button(/^This month/)).not.toContainText('GBP');
  await app.tap('Undo', 'Export');
  const { name, bytes } = await app.download('Expenses as CSV');
  expect(name).toBe('Expenses 2027-01-13 Me.csv');
  expect(String(bytes)).toContain(`2027-01-05,1234,GBP,Bills,'=${MARKER}\r\n2027-01-13,-1.5,EUR`);
});

test('a carer keeps a parent’s doses and habits apart from their own', async ({ app }) => {
  await setUpAtFixedTime(app);
  await app.tap('Profile: Me', 'Add profile');
  await fillFields(app, { Name: 'Mum' });
  await app.tap('Add', 'Insights');
  await app.role('tab', 'Habits').click();
  await app.tap('Add habit');
  await fillFields(app, { Name: 'Walk' });
  await expectAccessible(app);
  await app.tap('Save', /^Walk/);
  await app.role('checkbox', 'Walk, Yesterday').click();
  await expectAccessible(app);
  await app.tap('Back');
  await expect(app.text('1 of 7 this week · 1-day streak')).toBeVisible();
  await expectAccessible(app);

  await app.role('tab', 'Medications').click();
  await app.tap('Add medication');
  await expect(app.text('For Mum')).toBeVisible();
  await fillFields(app, { Name: MARKER, Dose: '5 mg' });
  await app.tap('Save', 'Profile: Mum', 'Me');
  await expect(app.heading('No medications yet')).toBeVisible();
  await expect.poll(async () => (await tray(app)).pending).toHaveLength(1);
  await app.leaveFor(HOUR);
  expect((await tray(app)).delivered).toMatchObject([{ text: 'Reminder' }]);

  await app.unlock();
  await app.tap('Mum 1 dose due', /^Take /);
  await expect(app.text(/Taken at 0?8:0\d/)).toBeVisible();
  await app.role('checkbox', 'Walk').click();
  await expect(app.role('checkbox', 'Walk')).toBeChecked();
  await expectAccessible(app);

  await app.tap('Insights');
  await app.role('tab', 'Medications').click();
  await app.tap(/^Log an unscheduled dose/, 'Log as taken');
  await expect(app.role('dialog', 'This may be a double dose')).toContainText('for Mum');
  await app.tap('Cancel', new RegExp(`^${MARKER} 5 mg`));
  await fillFields(app, { Dose: '10 mg' });
  await expectAccessible(app);
  await app.tap('Save');
  await expect(app.button(new RegExp(`^${MARKER} 10 mg`))).toBeVisible();
  await expect(app.button(/5 mg.*Taken at/)).toBeVisible();
  await expect(app.role('img', /Adherence, last 7 days: 100% taken/)).toBeVisible();
  await expectAccessible(app);

  await app.tap('Back', 'Settings', 'Delete Mum');
  await expect(app.text('1 medication, 1 logged dose and 1 habit')).toBeVisible();
  await app.tap('Delete profile', 'Back');
  await expect(app.button('Profile: Me')).toBeVisible();
  await expect.poll(async () => (await tray(app)).pending).toEqual([]);
});

test('a report of 90 full days and up to 22 medications prints on one page', async ({
  page,
  dataFolder,
}) => {
  const phone = createNodePhone(dataFolder);
  const { locale, clock } = phone.ports;
  const { space, close } = await phone.setUp(PIN);
  const profile = await activeProfile(space);
  const { prescribe } = recorderFor(space, locale, profile.id);
  const range = daysUpTo(today(clock), 90);
  const valuesByType = { bp: '130/85', weight: '71.5', sleep: '7', mood: '4' };
  await runInTransaction(space, async (batch) => {
    const { measure } = recorderFor(batch, locale, profile.id);
    for (const day of daysIn(range))
      for (const [type, value1] of Object.entries(valuesByType))
        await measure({ type, value1, day, note: 'A long note. '.repeat(20) });
  });

  for (const addedCount of [4, 18]) {
    for (let count = 0; count < addedCount; count++)
      await prescribe({ name: 'Hydrochlorothiazide' });
    await page.setContent(
      await renderHealthReport(space, profile, range, {
        locale,
        formats: dateFormats(locale, clock),
      }),
    );
    for (const format of ['A4', 'Letter'])
      expect((await PDFDocument.load(await page.pdf({ format }))).getPageCount()).toBe(1);
  }
  await close();
});
