import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { SEED_PIN, seedDataDirectory } from '.';
import { createNodePhone } from '../../dev/stand-ins/node/phone';
import { search } from '../../src/storage/search';
import { tempFolder } from '../../test/support/phone';

test('the seed PIN unlocks an install with searchable records', async () => {
  const dataDirectory = join(tempFolder(), 'data');
  await seedDataDirectory(dataDirectory);
  const { space, close } = await createNodePhone(dataDirectory).unlock(SEED_PIN);
  onTestFinished(close);

  const hits = await search(space.db, 'Tom', { limit: 50 });
  expect(new Set(hits.map(({ kind }) => kind))).toEqual(
    new Set(['file', 'note', 'contact', 'hint', 'reminder']),
  );
});

test('a non-empty data directory is rejected and left unchanged', async () => {
  const dataDirectory = tempFolder();
  writeFileSync(join(dataDirectory, 'existing.txt'), '');
  await expect(seedDataDirectory(dataDirectory)).rejects.toThrow('is not empty');
  expect(readdirSync(dataDirectory)).toEqual(['existing.txt']);
});
