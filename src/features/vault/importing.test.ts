import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import {
  deleteOriginals,
  exportItems,
  hasImportJob,
  importFiles,
  listItems,
  listUnfinished,
  runImportJob,
  verifyImported,
} from '.';
import { pickedFolder } from '../../../dev/stand-ins/node/picks';
import { filesHolding, filesUnder, MARKER } from '../../../test/support/disk';
import { ALL, picked, PIN, quietJob, tempFolder, unlockedPhone } from '../../../test/support/phone';
import { pdf, photo } from '../../../test/support/samples';
import { sourceOf } from '../../base/bytes';
import { SECOND } from '../../base/calendar';
import { IMPORT_LIMITS } from './importing';

const LARGE_FILE_SIZE = IMPORT_LIMITS.maxTotalSize + 1;

const stored = (space) => listItems(space, ALL, null, 'oldest');
const blobFiles = (phone) => filesUnder(phone.dataFolder).filter((path) => path.includes('blobs'));
const reasons = (report) => report.failed.map(({ name, error }) => [name, error.code]);

/** A picked file of `size` zero bytes that awaits `beforeRead` at each read. */
function pickWithReadHook(name, size, beforeRead) {
  const source = sourceOf(new Uint8Array(size));
  async function read(offset, length) {
    await beforeRead();
    return source.read(offset, length);
  }
  return { ...picked(name, ''), open: async () => ({ ...source, read }) };
}

test('a file’s kind comes from its content, and nothing of it is on disk in the clear', async () => {
  const { phone, space, vault } = await unlockedPhone();
  const files = [
    picked(`${MARKER}.txt`, await photo()),
    picked('b.jpg', await pdf(MARKER)),
    picked('c.pdf', MARKER),
  ];
  await importFiles(vault, files, null, quietJob());

  expect((await stored(space)).map((item) => [item.kind, item.thumbnailId !== null])).toEqual([
    ['photo', true],
    ['pdf', false],
    ['file', false],
  ]);
  expect(filesHolding(phone.dataFolder)).toEqual([]);
});

test('empty files and awkward or equal names go in and come out safely', async () => {
  const { space, vault } = await unlockedPhone();
  const names = [
    'empty',
    'a.txt',
    'A.txt',
    '../../up.txt',
    '🔒.txt',
    `${'é'.repeat(150)}.txt`,
    'CON.txt',
    '..',
    'x\u202egpj.exe',
  ];
  await importFiles(
    vault,
    names.map((name, index) => picked(name, 'x'.repeat(index))),
    null,
    quietJob(),
  );
  expect((await stored(space)).map((item) => item.name)).toEqual(names);

  const folder = tempFolder();
  writeFileSync(join(folder, 'a.txt'), 'was here before');
  await exportItems(vault, await stored(space), pickedFolder(folder), 'clean', quietJob());
  expect(
    Object.fromEntries(
      readdirSync(folder).map((name) => [name, readFileSync(join(folder, name)).length]),
    ),
  ).toEqual({
    'a.txt': 15,
    empty: 0,
    'a (2).txt': 1,
    'A (3).txt': 2,
    '_.._up.txt': 3,
    '🔒.txt': 4,
    [`${'é'.repeat(118)}.txt`]: 5,
    '_CON.txt': 6,
    file: 7,
    'x_gpj.exe': 8,
  });
});

test('an unreadable file is named, and the rest go in', async () => {
  const { phone, space, vault } = await unlockedPhone();
  const failsToOpen = { ...picked('gone', ''), open: () => Promise.reject(new Error('no access')) };
  const failsToRead = {
    ...picked('scratched', ''),
    open: async () => ({
      size: 9,
      read: () => Promise.reject(new Error('I/O')),
      close: async () => {},
    }),
  };
  const report = await importFiles(
    vault,
    [picked('a', 'a'), failsToOpen, failsToRead, picked('b', 'b')],
    null,
    quietJob(),
  );

  expect(reasons(report)).toEqual([
    ['gone', 'unreadable'],
    ['scratched', 'unreadable'],
  ]);
  expect((await stored(space)).map((item) => item.name)).toEqual(['a', 'b']);
  expect(blobFiles(phone)).toHaveLength(2);
});

test('a disk that fills up during a file says so, and leaves none of it', async () => {
  const { phone, space, vault } = await unlockedPhone();
  const { files } = phone.ports;
  const { openWrite } = files;
  files.openWrite = async (...args) => ({
    ...(await openWrite(...args)),
    async sync() {
      files.freeBytes = async () => 0;
      throw new Error('ENOSPC');
    },
  });

  expect(
    reasons(await importFiles(vault, [picked('big', randomBytes(3e6))], null, quietJob())),
  ).toEqual([['big', 'diskFull']]);
  expect(await stored(space)).toEqual([]);
  expect(blobFiles(phone)).toEqual([]);
});

test('a lock during an import keeps the finished files, and the next unlock names the rest', async () => {
  const { phone, session, vault } = await unlockedPhone();
  let locking;
  const second = picked('second', Buffer.alloc(LARGE_FILE_SIZE));
  const files = [picked('first', 'x'), second, picked('third', 'x')];
  const lockAtSecond = (_share, detail) => detail === '2 of 3' && (locking ??= session.close());
  await session.jobs.run('Importing', ({ signal }) =>
    importFiles(vault, files, null, { signal, progress: lockAtSecond }),
  );
  await locking;

  const again = await phone.unlock(PIN);
  expect((await stored(again.space)).map((item) => item.name)).toEqual(['first']);
  expect((await listUnfinished(again.space, false)).map((file) => file.name)).toEqual([
    'second',
    'third',
  ]);
  expect(blobFiles(phone)).toHaveLength(1);
  await again.close();
});

test('files keep the order of the pick when a later one is stored first', async () => {
  const { phone, space, vault } = await unlockedPhone();
  const fastFile = picked('fast', 'x');
  const fastFileStored = new Promise((resolve) => (fastFile.release = async () => resolve()));
  const slowFile = pickWithReadHook('slow', 1, () => fastFileStored.then(() => phone.advance(1)));
  await importFiles(vault, [slowFile, fastFile], null, quietJob());
  expect((await stored(space)).map((item) => item.name)).toEqual(['slow', 'fast']);
});

test('a file over the size limit is read while no other file is', async () => {
  const { vault } = await unlockedPhone();
  const readLog = [];
  const files = Object.entries({ a: 1, b: LARGE_FILE_SIZE, c: 1 }).map(([name, size]) =>
    pickWithReadHook(name, size, () => readLog.push(name)),
  );
  await importFiles(vault, files, null, quietJob());
  expect(readLog.join('')).toMatch(/^a+b+c+$/);
});

test('a failed commit is reported for its batch, and the next batch is imported', async () => {
  const { phone, space, vault } = await unlockedPhone();
  vi.spyOn(phone.ports.files, 'syncFolder').mockRejectedValueOnce(new Error('EIO'));
  const files = [pickWithReadHook('first', 1, () => phone.advance(SECOND)), picked('second', 'x')];
  const { failed } = await importFiles(vault, files, null, quietJob());
  expect(failed).toMatchObject([{ name: 'first' }]);
  expect(await stored(space)).toMatchObject([{ name: 'second' }]);
});

test('hasImportJob distinguishes an import from other jobs', async () => {
  const { session, vault } = await unlockedPhone();
  session.jobs.hold();
  const report = runImportJob(session, vault, [picked('a', 'x')], null);
  expect(hasImportJob(session.jobs.running.getState())).toBe(true);
  await report;
  expect(hasImportJob(session.jobs.running.getState())).toBe(false);
});

test('a damaged file fails its check and its export, and leaves the others alone', async () => {
  const { phone, space, vault } = await unlockedPhone();
  const { imported } = await importFiles(
    vault,
    [picked('bad', randomBytes(3e6)), picked('good', 'x')],
    null,
    quietJob(),
  );
  await verifyImported(space, imported, quietJob());
  const path = blobFiles(phone).find((each) => each.endsWith(imported[0].blobId));
  writeFileSync(path, readFileSync(path).fill(0, 2_500_000, 2_500_016));

  await expect(verifyImported(space, imported, quietJob())).rejects.toMatchObject({
    code: 'damaged',
  });
  const folder = tempFolder();
  expect(
    reasons(
      await exportItems(vault, await stored(space), pickedFolder(folder), 'original', quietJob()),
    ),
  ).toEqual([['bad', 'damaged']]);
  expect(readdirSync(folder)).toEqual(['good']);
});

test('originals that the system kept, or could not find, are named', async () => {
  const files = ['deleted', 'kept', null].map((original) => ({
    picked: { ...picked(original ?? 'unknown', ''), original },
  }));
  expect(await deleteOriginals({ deleteOriginals: async () => ['deleted'] }, files)).toEqual([
    'kept',
    'unknown',
  ]);
});
