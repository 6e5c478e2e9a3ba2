import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import migrations from '../../src/storage/migrations/bundle.json';
import { databasePath, SPACES_FOLDER } from '../../src/storage/paths';
import { createSpace } from '../../src/storage/slots';
import { fingerprints } from '../support/fingerprints';
import { tempFolder } from '../support/phone';
import { populateSpace } from '../support/sample-records';
import { launchApp, PIN } from './harness/app';

async function launchWithRecords() {
  const app = await launchApp(tempFolder());
  await createSpace(app.ports, PIN);
  await app.unlock();
  await populateSpace(app);
  return app;
}

async function expectUnlockToFailWithoutChanges(app, expectedError) {
  const spacesDirectory = join(app.dataDirectory, 'app', SPACES_FOLDER);
  const initialFingerprints = fingerprints(spacesDirectory);
  await expect(app.unlock()).rejects.toThrow(expectedError);
  expect(fingerprints(spacesDirectory)).toEqual(initialFingerprints);
  expect(app.openHandles.size).toBe(0);
}

test('a database from a newer version is refused, and its space is unchanged', async () => {
  const app = await launchWithRecords();
  await app.space.write((tx) => tx.run(sql.raw(`pragma user_version = ${migrations.length + 1}`)));
  await app.lock();
  await expectUnlockToFailWithoutChanges(app, 'Update the app');
});

test('a database with a corrupt first page is refused, and its space is unchanged', async () => {
  const app = await launchWithRecords();
  await app.lock();
  const path = await app.ports.files.locate(databasePath(app.space.id));
  writeFileSync(path, readFileSync(path).fill(0, 100, 200));
  await expectUnlockToFailWithoutChanges(app, 'not a database');
});

test('a truncated database is refused, and its space is unchanged', async () => {
  const app = await launchWithRecords();
  await app.lock();
  truncateSync(await app.ports.files.locate(databasePath(app.space.id)), 8192);
  await expectUnlockToFailWithoutChanges(app, 'malformed');
});
