import { expect, expectAccessible, test } from './support/test';

test('a PIN keeps its leading zeros', async ({ app }) => {
  await expectAccessible(app);
  await app.setUp('004821');
  await app.tap('Lock');
  await app.enterPin('4821', 'Unlock');
  await expect(app.text('Wrong PIN')).toBeVisible();
  await expectAccessible(app);
  await app.unlock('004821');
});

test('the app locks after more than 30 seconds in the background', async ({ app }) => {
  await app.setUp();
  await app.leaveFor(20_000);
  await expect(app.heading('Home')).toBeVisible();
  await app.leaveFor(31_000);
  await expect(app.heading('Enter your PIN')).toBeVisible();
});
