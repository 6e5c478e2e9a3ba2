import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TEST_PACK_DIRECTORY } from '../../dev/stand-ins/node/assets';
import { fingerprints } from '../support/fingerprints';
import { confirm, DURESS_PIN, lock, reducePbkdf2Iterations } from './support/protection';
import { runSettingsTour, TOUR_PIN } from './support/settings-tour';
import { expect, expectAccessible, PIN, test } from './support/test';

// Gives the tour a language pack to turn off.
process.env.PREVIEW_LANGUAGES = TEST_PACK_DIRECTORY;

test.beforeEach(reducePbkdf2Iterations);

/** Returns a set that collects each space id in a path sent to the device host after the next restart. */
function collectAccessedSpaceIds(page) {
  const spaceIds = new Set();
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => {
      for (const [, id] of String(payload).matchAll(/spaces\/(\w{32})/g)) spaceIds.add(id);
    }),
  );
  return spaceIds;
}

test('every Settings action looks the same in a decoy, and never accesses the real space', async ({
  app,
  page,
  dataFolder,
}) => {
  test.slow();
  await page.clock.setFixedTime(Date.now());
  await app.setPermission('camera', 'granted');
  await app.setUp();
  const [realSpaceId] = readdirSync(join(dataFolder, 'app/spaces'));
  const readRealFiles = () => ({
    files: fingerprints(join(dataFolder, 'app/spaces', realSpaceId)),
    slot: readFileSync(join(dataFolder, `key-store/slot.${realSpaceId}`), 'utf8'),
  });
  const realSnapshots = await runSettingsTour(app, PIN);

  await app.tap(/^Extra protection/);
  await expectAccessible(app);
  await app.tap(/^Duress PIN/);
  await confirm(app, TOUR_PIN);
  await app.choosePin(DURESS_PIN);
  await expect(app.text('Duress PIN saved')).toBeVisible();
  await lock(app);

  const accessedSpaceIds = collectAccessedSpaceIds(page);
  await app.restart();
  const initialRealFiles = readRealFiles();
  await app.unlock(DURESS_PIN);
  // This tour also changes the decoy's PIN to TOUR_PIN, which is now the real space's PIN.
  const decoySnapshots = await runSettingsTour(app, DURESS_PIN);

  expect(decoySnapshots).toEqual(realSnapshots);
  expect(readRealFiles()).toEqual(initialRealFiles);
  expect(accessedSpaceIds.size, 'the decoy and its own decoy').toBe(2);
  expect(accessedSpaceIds).not.toContain(realSpaceId);
});
