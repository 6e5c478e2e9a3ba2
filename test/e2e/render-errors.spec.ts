import { sql } from 'drizzle-orm';
import { withNodeSession } from './support/data-directory';
import { lock } from './support/protection';
import { expect, expectAccessible, MARKER, PIN, test } from './support/test';

/** A folder whose name fails authentication, so that every component that lists folders throws. */
test.beforeEach(async ({ app, dataFolder }) => {
  await app.setUp();
  await lock(app);
  await withNodeSession(dataFolder, PIN, ({ space }) =>
    space.write((tx) =>
      tx.run(sql`insert into folders (id, name, hidden, created_at) values ('a', x'00', 0, 0)`),
    ),
  );
  await app.unlock();
});

test('a screen that throws shows the error and a way back', async ({ app }) => {
  await app.tap('Vault');
  await expect(app.heading('This screen could not be shown')).toBeVisible();
  await expect(app.text('This item is damaged')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Back');
  await expect(app.heading('Home')).toBeVisible();
});

test('a sheet that throws can be closed, and the form beneath keeps its text', async ({ app }) => {
  await app.tap('Contacts', 'New contact');
  await app.field('Name').fill(MARKER);
  await app.tap(/Add photo/, 'From the vault');
  await expect(app.heading('This could not be shown')).toBeVisible();
  await app.tap('Close');
  await expect(app.field('Name')).toHaveValue(MARKER);
});
