/** Builds `pages/`, and the seeded data directory that each test copies. */
import { rmSync } from 'node:fs';
import { createNodePhone } from '../../../dev/stand-ins/node/phone';
import { buildPages } from '../../../scripts/build-pages';
import { seedSpace, SMALL_SIZE } from '../../../scripts/seed';
import { sourceOf } from '../../../src/base/bytes';
import { scanPages } from '../../../src/storage/schema/scanner';
import { loadSample } from '../../contracts/fixtures';
import { PIN, SEEDED_DATA_DIRECTORY, START_TIME } from './constants';

/** Inserts the row directly, because `addPage` requires the scan engine in a web view. */
async function seedScanPage(space) {
  const photo = await space.blobs.store(sourceOf(loadSample('rotatedJpeg')));
  const preview = await space.blobs.store(sourceOf(loadSample('rotatedJpeg')));
  const row = {
    id: space.newId(),
    position: 1,
    photoId: photo.id,
    previewId: preview.id,
    width: 32,
    height: 64,
    corners: [
      { x: 0, y: 0 },
      { x: 1, y: 0 },
      { x: 1, y: 1 },
      { x: 0, y: 1 },
    ],
    quarterTurns: 0,
    shadowsRemoved: true,
    hidden: false,
  };
  await space.write((db) => db.insert(scanPages).values(row), [photo, preview]);
}

async function buildFixtures() {
  buildPages();
  rmSync(SEEDED_DATA_DIRECTORY, { recursive: true, force: true });
  const phone = createNodePhone(SEEDED_DATA_DIRECTORY, {
    frozenAt: START_TIME,
    state: { timeZone: 'UTC' },
  });
  const session = await phone.setUp(PIN);
  await seedSpace(session.vault, { ...SMALL_SIZE, photoCount: 2, insightDayCount: 14 });
  await seedScanPage(session.space);
  await session.close();
}

void buildFixtures();
