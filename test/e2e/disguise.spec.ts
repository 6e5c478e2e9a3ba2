import {
  calculate,
  confirm,
  display,
  lock,
  phoneShows,
  reducePbkdf2Iterations,
} from './support/protection';
import { expect, expectAccessible, test } from './support/test';

test.beforeEach(reducePbkdf2Iterations);

test('the calculator calculates, and opens Home for the PIN @check-02', async ({ app }) => {
  await app.setUp('4821', { disguise: true });
  await lock(app);
  await calculate(app, '2+2=');
  await expect(display(app)).toHaveText('4');
  await phoneShows(app, { disguised: true, captureBlocked: false });
  await expectAccessible(app);
  await calculate(app, '1234=');
  await expect(display(app)).toHaveText('1,234');
  await app.leaveFor(1000);
  await expect(display(app)).toHaveText('0');

  await calculate(app, '4821=');
  await expect(app.heading('Home')).toBeVisible();
  await phoneShows(app, { captureBlocked: true });
  await lock(app);
  await expect(display(app)).toHaveText('0');

  await calculate(app, '4821=');
  await app.tap('Settings', /^Extra protection/);
  await app.role('switch', /^Calculator disguise/).click();
  await confirm(app);
  await phoneShows(app, { disguised: false });
  await lock(app);
  await expect(app.heading('Enter your PIN')).toBeVisible();
});
