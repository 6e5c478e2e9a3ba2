import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { readBackupStatus } from '.';
import { pickedFolder } from '../../../dev/stand-ins/node/picks';
import { exportToFile, restoreFromBytes } from '../../../test/support/backup';
import { filesUnder, MARKER } from '../../../test/support/disk';
import { ALL, quietJob, tempFolder, unlockedPhone } from '../../../test/support/phone';
import { addVaultFile, addVaultFolder, populateSpace } from '../../../test/support/sample-records';
import { setDuressPin } from '../lock';
import { findItems, listItems } from '../vault';

let source;
beforeEach(async () => {
  source = await unlockedPhone();
});

/** An output directory whose writes go through `intercept(bytes, write)`. */
function createFaultyDirectory(directory, intercept) {
  const outputDirectory = pickedFolder(directory);
  return {
    ...outputDirectory,
    async create(name) {
      const file = await outputDirectory.create(name);
      const write = (bytes) => intercept(bytes, file.writer.write);
      return { ...file, writer: { ...file.writer, write } };
    },
  };
}

async function getBlobPath({ phone, space }, itemId) {
  const [{ blobId }] = await findItems(space, [itemId], true);
  return filesUnder(phone.dataFolder).find((path) => path.endsWith(blobId));
}

test('a backup contains no plaintext, table name, stream magic or space id', async () => {
  await populateSpace(source);
  const { bytes } = await exportToFile(source);

  for (const text of [MARKER, 'vault_items', 'PTKS', source.space.id])
    expect(bytes.includes(text), text).toBe(false);
});

test('the size of a backup does not depend on whether a duress PIN is set', async () => {
  const before = await exportToFile(source);
  await setDuressPin(source.phone.ports, source.space.key, '9035');
  const after = await exportToFile(source);

  expect(after.bytes.length).toBe(before.bytes.length);
});

test.each([
  ['flips a bit', (bytes) => bytes.with(-1000, bytes.at(-1000) ^ 1)],
  ['discards writes', () => new Uint8Array(0)],
])('verification fails and deletes the file if the output %s', async (_fault, corrupt) => {
  await addVaultFile(source.vault, 'a.bin', randomBytes(6000));
  const directory = tempFolder();
  const outputDirectory = createFaultyDirectory(directory, (bytes, write) => write(corrupt(bytes)));

  await expect(exportToFile(source, { outputDirectory })).rejects.toMatchObject({
    code: 'verificationFailed',
  });
  expect(readdirSync(directory)).toEqual([]);
  expect(await readBackupStatus(source.space)).toMatchObject({ lastBackupAt: null });
});

test('cancelling ends an export whose output has stalled', async () => {
  const controller = new AbortController();
  const outputDirectory = createFaultyDirectory(tempFolder(), () => {
    setImmediate(() => controller.abort());
    return new Promise(() => {});
  });

  await expect(
    exportToFile(source, { outputDirectory, job: quietJob(controller.signal) }),
  ).rejects.toMatchObject({ code: 'cancelled' });
});

test.each([
  ['corrupt', (path) => writeFileSync(path, readFileSync(path).fill(0, 100, 200))],
  ['missing', (path) => rmSync(path)],
])('a %s blob is reported, and the other files are backed up', async (_fault, damageFile) => {
  const damagedId = await addVaultFile(source.vault, 'damaged', randomBytes(300));
  await addVaultFile(source.vault, 'intact', randomBytes(300));
  damageFile(await getBlobPath(source, damagedId));

  const { report, bytes } = await exportToFile(source);
  const target = await unlockedPhone();

  expect(report.skipped).toEqual({ count: 1, names: ['damaged'] });
  expect(await restoreFromBytes(target, bytes)).toMatchObject({ droppedRowCount: 1 });
  expect(await listItems(target.space, ALL, null, 'name')).toMatchObject([{ name: 'intact' }]);
});

test('a skipped file in a hidden folder is not named', async () => {
  const folderId = await addVaultFolder(source.space, 'Sources', { hidden: true });
  rmSync(await getBlobPath(source, await addVaultFile(source.vault, 'secret', 'x', { folderId })));

  const { report } = await exportToFile(source);
  expect(report.skipped).toEqual({ count: 1, names: [] });
});
