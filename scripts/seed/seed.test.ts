import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { seedDataDirectory } from '.';
import { tempFolder } from '../../test/support/phone';

test('a non-empty data directory is rejected and left unchanged', async () => {
  const dataDirectory = tempFolder();
  writeFileSync(join(dataDirectory, 'existing.txt'), '');
  await expect(seedDataDirectory(dataDirectory)).rejects.toThrow('is not empty');
  expect(readdirSync(dataDirectory)).toEqual(['existing.txt']);
});
