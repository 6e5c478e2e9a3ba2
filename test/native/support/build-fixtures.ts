/** Builds `pages/`, and the seeded data directory that each test copies. */
import { rmSync } from 'node:fs';
import { createNodePhone } from '../../../dev/stand-ins/node/phone';
import { buildPages } from '../../../scripts/build-pages';
import { seedSpace, SMALL_SIZE } from '../../../scripts/seed';
import { addScanPage } from '../../support/sample-records';
import { PIN, SEEDED_DATA_DIRECTORY, START_TIME } from './constants';

async function buildFixtures() {
  buildPages();
  rmSync(SEEDED_DATA_DIRECTORY, { recursive: true, force: true });
  const phone = createNodePhone(SEEDED_DATA_DIRECTORY, {
    frozenAt: START_TIME,
    state: { timeZone: 'UTC' },
  });
  const session = await phone.setUp(PIN);
  await seedSpace(session.vault, { ...SMALL_SIZE, photoCount: 2, insightDayCount: 14 });
  await addScanPage(session.space);
  await session.close();
}

void buildFixtures();
