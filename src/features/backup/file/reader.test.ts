import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { nodeCipher as cipher } from '../../../../dev/stand-ins/node/cipher';
import { concatBytes, sourceOf } from '../../../base/bytes';
import { createEntryReader } from './entries';
import { createBackupKey, readHeader } from './header';
import { openBackupReader } from './reader';
import { createBackupWriter } from './writer';

/** The magic and the version, whose corruption has failure codes of its own. */
const SIGNATURE_BYTES = 5;

let backupKey, bytes;
/** The bytes of each section of the file, by name. */
const sections = {};

beforeAll(async () => {
  backupKey = await createBackupKey(cipher, 'a long passphrase');
  const buffers = [];
  const takeWrittenBytes = () => concatBytes(buffers.splice(0));
  const writer = await createBackupWriter(cipher, backupKey, {
    write: async (buffer) => buffers.push(buffer),
  });
  await writer.addJson('manifest', { schemaVersion: 1, createdAt: 0, spaceAge: 0 });
  sections.start = takeWrittenBytes();
  for (const name of ['page1', 'page2']) {
    await writer.addJson('rows', name);
    sections[name] = takeWrittenBytes();
  }
  await writer.finish();
  sections.end = takeWrittenBytes();
  bytes = concatBytes(Object.values(sections));
});

async function readRowPages(content) {
  await readHeader(cipher, sourceOf(content));
  const reader = await openBackupReader(cipher, backupKey, sourceOf(content));
  return Promise.all(reader.rowPages.map(reader.readJson));
}

const getFailureCode = (content) => readRowPages(content).catch((error) => error.code);

test('entries are read in the order that they were written', async () => {
  expect(await readRowPages(bytes)).toEqual(['page1', 'page2']);
});

test('truncation at any length fails as truncatedBackup', async () => {
  for (let length = 0; length < bytes.length; length++)
    expect(await getFailureCode(bytes.subarray(0, length))).toBe('truncatedBackup');
});

test('a change to any byte after the signature fails as corruptBackup', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: SIGNATURE_BYTES, max: bytes.length - 1 }),
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        expect(await getFailureCode(bytes.with(index, bytes[index] ^ mask))).toBe('corruptBackup');
      },
    ),
    { seed: 6, numRuns: 400 },
  ));

test.each([
  ['reordered', ['start', 'page2', 'page1', 'end']],
  ['removed', ['start', 'page1', 'end']],
  ['appended', ['start', 'page1', 'page2', 'end', 'page1']],
])('an entry that is %s fails as corruptBackup', async (_name, order) => {
  const content = concatBytes(order.map((name) => sections[name]));
  expect(await getFailureCode(content)).toBe('corruptBackup');
});

test.each([
  ['rows', ['page']],
  ['its end', []],
])('the scan of a file that starts with %s fails as corruptBackup', async (_name, pages) => {
  const buffers = [];
  const writer = await createBackupWriter(cipher, backupKey, {
    write: async (buffer) => buffers.push(buffer),
  });
  for (const page of pages) await writer.addJson('rows', page);
  await writer.finish();

  const reader = createEntryReader(cipher, backupKey, sourceOf(concatBytes(buffers)));
  await expect(reader.scanEntries(() => {})).rejects.toMatchObject({ code: 'corruptBackup' });
});
