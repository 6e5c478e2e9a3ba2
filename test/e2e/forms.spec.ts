import { expect, MARKER, test } from './support/test';

test.use({ viewport: { width: 320, height: 400 } });

test('Save scrolls to an invalid field that is off the screen', async ({ app, page }) => {
  await app.setUp();
  await app.tap('Reminders', 'New reminder');
  await app.field('Private note').fill(MARKER);
  await expect(app.field('Title')).not.toBeInViewport();
  await app.tap('Save');
  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
  await expect(app.field('Title')).toBeInViewport({ ratio: 1 });
});
