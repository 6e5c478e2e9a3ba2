import { expect, expectAccessible, test } from './support/test';

/** For each list: the controls that lead to it from Home, and the title of its empty state. */
const LISTS = [
  [['Vault'], 'No files yet'],
  [['Notes'], 'No notes yet'],
  [['Contacts'], 'No contacts yet'],
  [['Contacts', 'More', 'Groups'], 'No groups yet'],
  [['Reminders'], 'No reminders yet'],
  [['Insights'], 'No expenses yet'],
  [['Insights', 'Health'], 'No readings yet'],
  [['Insights', 'Medications'], 'No medications yet'],
  [['Insights', 'Habits'], 'No habits yet'],
  [['Hints'], 'No hints yet'],
  [['Tools', /^Scanner/], 'No pages yet'],
  [['Settings', /^Intruder log/], 'No events'],
  [['Settings', 'Trash'], 'Trash is empty'],
];

test('after setup, Home opens and every list shows its empty state @check-01', async ({ app }) => {
  await app.setUp();
  await expectAccessible(app);
  for (const [path, expectedTitle] of LISTS) {
    for (const label of path) await app.button(label).or(app.role('tab', label)).click();
    await expect(app.heading(expectedTitle)).toBeVisible();
    await app.goHome();
  }
});
