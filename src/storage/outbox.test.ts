import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { pickedFolder } from '../../dev/stand-ins/node/picks';
import { tempFolder } from '../../test/support/phone';
import { openOutbox } from './outbox';

/** An output directory in which only the first sync of each file fails. */
function createDirectoryWithFailingSync(directory) {
  const outputDirectory = pickedFolder(directory);
  return {
    ...outputDirectory,
    async create(name) {
      const file = await outputDirectory.create(name);
      let syncCount = 0;
      const sync = () =>
        ++syncCount === 1 ? Promise.reject(new Error('EIO')) : file.writer.sync();
      return { ...file, writer: { ...file.writer, sync } };
    },
  };
}

test.each([
  ['final', 1000],
  ['background', 20_000_000],
])('a failed %s sync fails the write and deletes the file', async (_kind, size) => {
  const directory = tempFolder();
  const writeFile = await openOutbox(createDirectoryWithFailingSync(directory));

  await expect(
    writeFile('a.bin', 'application/octet-stream', (sink) => sink.write(new Uint8Array(size))),
  ).rejects.toMatchObject({ code: 'notWritten' });
  expect(readdirSync(directory)).toEqual([]);
});
