import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { tempFolder } from '../../test/support/phone';
import { pinFile } from '../../test/support/pinned-files';
import { buildManifest } from './pins';
import { findInvalidFiles } from './verify';

const FILES = [pinFile('en-es/model.bin', 'weights')];

function createValidDirectory() {
  const directory = tempFolder();
  mkdirSync(join(directory, 'en-es'));
  writeFileSync(join(directory, 'en-es/model.bin'), 'weights');
  writeFileSync(join(directory, 'index.json'), JSON.stringify(buildManifest(FILES)));
  return directory;
}

test('a complete directory is valid', async () => {
  expect(await findInvalidFiles(createValidDirectory(), FILES)).toEqual([]);
});

test.each(['en-es/model.bin', 'index.json'])('a missing %s is reported', async (path) => {
  const directory = createValidDirectory();
  rmSync(join(directory, path));
  expect(await findInvalidFiles(directory, FILES)).toEqual([path]);
});

test.each([
  ['en-es/model.bin', 'WEIGHTS'],
  ['index.json', JSON.stringify(buildManifest([]))],
])('a modified %s is reported', async (path, content) => {
  const directory = createValidDirectory();
  writeFileSync(join(directory, path), content);
  expect(await findInvalidFiles(directory, FILES)).toEqual([path]);
});
