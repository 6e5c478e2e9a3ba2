import { HOUR, MINUTE } from '../../src/base/calendar';
import { setClock, tray } from './support/clock';
import { expect, expectAccessible, MARKER, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await setClock(app, '2027-01-13T08:00Z');
  await app.tap('Reminders');
});

test('a daily reminder rings as "Reminder" while locked, and moves on one day @check-05', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await expect(app.heading('No reminders yet')).toBeVisible();
  await app.tap('New reminder');
  await app.field('Title').fill(MARKER);
  await app.field('Private note').fill(`about ${MARKER}`);
  await app.field('Time').fill('09:01');
  await app.role('radio', 'Daily').click();
  await app.tap('Save');
  await expect(app.text(/Next: Today, 0?9:01 · Daily/)).toBeVisible();
  await app.tap('Back', 'Lock');
  await expect.poll(async () => (await tray(app)).pending).toHaveLength(1);

  await setClock(app, '2027-01-13T09:00Z');
  await app.advance(MINUTE);
  const shown = app.role('log', 'Delivered notifications');
  await expect(shown).toHaveText('Reminder 2027-01-13 09:01');
  expect(JSON.stringify(await tray(app))).not.toContain(MARKER);

  await app.restart();
  await app.unlock();
  await expect(shown).toBeEmpty();
  await expect(app.button(`Mark ${MARKER} as done`)).toBeVisible();
  await app.tap('Reminders');
  await expect(app.heading('Due since you last unlocked')).toBeVisible();
  await expect(app.text(/Next: Tomorrow, 0?9:01/)).toBeVisible();
});

test('a reminder is checked, warned about, snoozed, paused and deleted', async ({ app }) => {
  await app.setPermission('notifications', 'denied');
  await app.setPermission('exactAlarms', 'denied');
  await app.tap('Allow exact alarms');
  await expect.poll(async () => (await app.phoneState()).openedLink).toBe('settings:exactAlarms');
  await app.tap('New reminder');
  await app.field('Time').fill('07:00');
  await app.tap('Save');
  await expect(app.text('Enter a title.')).toBeVisible();
  await expect(app.text('That time has passed.')).toBeVisible();
  await app.field('Title').fill(MARKER);
  await app.role('radio', 'Weekly').click();
  await expect(app.role('checkbox', 'Wed')).toBeChecked();
  await expectAccessible(app);
  await app.role('radio', 'Every few hours').click();
  await app.field('Hours between').fill('5');
  await app.tap('Save');
  await expect(app.text('Alarms are set up to 26 Jan 2027, 15:00')).toBeVisible();
  await expect(app.text('Notifications are off')).toBeVisible();
  await expectAccessible(app);
  await app.setPermission('notifications', 'granted');
  await expect(app.text('Notifications are off')).toHaveCount(0);

  await app.leaveFor(4 * HOUR);
  await app.unlock();
  await app.tap('Reminders', `Snooze ${MARKER}`, '1 hour');
  await expect(app.text(/Snoozed until: Today, 13:0\d/)).toBeVisible();
  await app.tap(`More for ${MARKER}`, 'Pause');
  await expect(app.heading('Paused')).toBeVisible();
  await expect.poll(async () => (await tray(app)).pending).toEqual([]);
  await app.tap(new RegExp(`^${MARKER}`), 'Resume');
  await expect(app.text('Next: Today, 17:00')).toBeVisible();
  await app.tap('Delete');
  await expect(app.heading('No reminders yet')).toBeVisible();
  await app.tap('Undo');
  await expect(app.heading('Upcoming')).toBeVisible();
});
