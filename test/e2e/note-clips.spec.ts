import { expect, expectAccessible, test } from './support/test';

const waitForTwoSecondsOfAudio = (app) =>
  expect(app.page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/);

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Notes', 'New note');
});

test('a clip is recorded, played from a chosen position and deleted', async ({ app }) => {
  await app.setPermission('microphone', 'denied');
  await app.leaveFor(0);
  await app.tap('Record a voice clip');
  await expect(app.role('dialog', 'Allow the microphone')).toBeVisible();
  await app.setPermission('microphone', 'granted');
  await app.tap('Open settings');
  await expect(app.role('progressbar', 'Recording level')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await expectAccessible(app);
  await waitForTwoSecondsOfAudio(app);

  await app.tap('Stop');
  // The second click pauses the clip before it can end.
  await app.button('Play clip 1').dblclick();
  await expect(app.button('Play clip 1')).toBeVisible();
  const slider = app.role('slider', 'Position in clip 1');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.8, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await expectAccessible(app);
  await app.tap('Play clip 1');
  await expect(slider).toHaveCount(0);

  await app.tap('Delete clip 1', 'Delete forever');
  await expect(app.button('Play clip 1')).toHaveCount(0);
});

test('a recording survives an accidental Back and is saved by a lock', async ({ app }) => {
  await app.tap('Record a voice clip');
  await expect(app.button('Stop')).toBeVisible();
  await app.tap('Back', 'Keep recording');
  await waitForTwoSecondsOfAudio(app);
  await app.leaveFor(31_000);
  await app.unlock();
  await app.tap('Notes', 'Voice note');
  await expect(app.text(/^0:(0[2-9]|[1-5]\d) · /)).toBeVisible();
});
