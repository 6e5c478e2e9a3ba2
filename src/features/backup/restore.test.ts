import { createHash, randomBytes } from 'node:crypto';
import { uniq } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  dumpRecords,
  exportToFile,
  restoreFromBytes,
  searchKinds,
} from '../../../test/support/backup';
import { quietJob, unlockedPhone } from '../../../test/support/phone';
import { filesHolding, filesUnder, MARKER } from '../../../test/support/disk';
import { addVaultFile, populateSpace } from '../../../test/support/sample-records';
import { DAY } from '../../base/calendar';
import { CHUNK_BYTES } from '../../crypto/sealed-stream';
import { followSpace } from '../reminders';

let source, target;
beforeEach(async () => {
  [source, target] = await Promise.all([unlockedPhone(), unlockedPhone()]);
});

const takeSnapshot = async ({ phone, space }) => ({
  records: await dumpRecords(space),
  paths: filesUnder(phone.dataFolder),
});

describe('a backup with every kind of record', () => {
  let bytes;
  beforeEach(async () => {
    await populateSpace(source);
    ({ bytes } = await exportToFile(source));
  });

  test('restores every row and blob', async () => {
    await restoreFromBytes(target, bytes);
    expect(await dumpRecords(target.space)).toEqual(await dumpRecords(source.space));
  });

  test('is reported without the records in Trash or hidden folders', async () => {
    expect((await restoreFromBytes(target, bytes)).addedCounts).toEqual({
      file: 1,
      folder: 1,
      note: 1,
      'voice clip': 1,
      contact: 1,
      hint: 1,
      reminder: 1,
      profile: 1,
      expense: 1,
      'health reading': 1,
      medication: 1,
      'logged dose': 1,
      habit: 1,
      'unsaved scan page': 1,
    });
  });

  test('is searchable after a restore', async () => {
    await restoreFromBytes(target, bytes);
    const expectedKinds = ['contact', 'file', 'hint', 'note', 'reminder'];
    expect(await searchKinds(target.space, MARKER)).toEqual(expectedKinds);
  });

  test('fires the same alarms after a restore', async () => {
    const alarmUpdates = [];
    for (const { phone, session } of [source, target]) {
      phone.setPermission('notifications', 'granted');
      followSpace(phone.ports, session, (update) => alarmUpdates.push(update()));
    }
    await restoreFromBytes(target, bytes);
    await Promise.all(alarmUpdates);

    const [expected, actual] = [source, target].map(({ phone }) => {
      phone.advance(2 * DAY);
      return phone.notifications.tray.getState().delivered;
    });
    expect(expected.length).toBeGreaterThan(2);
    expect(actual).toEqual(expected);
  });

  test('advances the progress bar in every phase of a restore', async () => {
    const progress = vi.fn();
    await restoreFromBytes(target, bytes, { job: { ...quietJob(), progress } });

    const { calls } = progress.mock;
    const advancingCalls = calls.filter(([share], index) => share > calls[index - 1]?.[0]);
    const labels = uniq(advancingCalls.map(([, label]) => label));
    expect(labels).toEqual(['Checking', 'Files', 'Records', 'Search']);
  });

  test('leaves no plaintext on disk after a restore', async () => {
    await restoreFromBytes(target, bytes);
    expect(filesHolding(target.phone.dataFolder)).toEqual([]);
  });

  test('adds nothing when restored a second time', async () => {
    await restoreFromBytes(target, bytes);
    const snapshot = await takeSnapshot(target);

    expect(await restoreFromBytes(target, bytes)).toMatchObject({ hasChanges: false });
    expect(await takeSnapshot(target)).toEqual(snapshot);
  });
});

test('files with sizes around the chunk boundary restore byte-exact', async () => {
  for (const size of [0, 1, CHUNK_BYTES, CHUNK_BYTES + 1, 5 * CHUNK_BYTES + 7])
    await addVaultFile(source.vault, `${size}.bin`, randomBytes(size));

  await restoreFromBytes(target, (await exportToFile(source)).bytes);
  expect(await dumpRecords(target.space)).toEqual(await dumpRecords(source.space));
});

test('a passphrase matches across Unicode forms, smart quotes and trailing spaces', async () => {
  await addVaultFile(source.vault, 'a.txt', 'a');
  const { bytes } = await exportToFile(source, { passphrase: 'l’été à Zürich'.normalize('NFC') });

  const passphrase = "l'été à Zürich ".normalize('NFD');
  expect((await restoreFromBytes(target, bytes, { passphrase })).addedCounts).toEqual({ file: 1 });
});

describe('a failed restore changes no data', () => {
  let bytes, snapshot;
  beforeEach(async () => {
    for (const name of ['first', 'last']) await addVaultFile(source.vault, name, randomBytes(5000));
    await addVaultFile(target.vault, 'local', 'x');
    ({ bytes } = await exportToFile(source));
    snapshot = await takeSnapshot(target);
  });

  async function expectRestoreFailure(expectedMessage, content, options) {
    await expect(restoreFromBytes(target, content, options)).rejects.toThrow(expectedMessage);
    expect(await takeSnapshot(target)).toEqual(snapshot);
  }

  const flipBit = (index) => bytes.with(index, bytes.at(index) ^ 1);

  function setIterations(iterations) {
    const copy = Buffer.from(bytes);
    copy.writeUInt32BE(iterations, 5);
    createHash('sha256').update(copy.subarray(0, 57)).digest().copy(copy, 57, 0, 8);
    return copy;
  }

  test.each([
    ['a file of another type', /not a backup/, () => '%PDF-1.7 content'],
    ['a newer format version', /newer version/, () => bytes.with(4, 2)],
    ['an empty file', /incomplete/, () => ''],
    ['a truncated file', /incomplete/, () => bytes.subarray(0, -1000)],
    ['a corrupt header', /damaged/, () => flipBit(12)],
    ['a corrupt last blob', /damaged/, () => flipBit(-1000)],
    ['an excessive iteration count', /damaged/, () => setIterations(4_000_000_000)],
  ])('%s', (_name, expectedMessage, getContent) =>
    expectRestoreFailure(expectedMessage, getContent()),
  );

  test('a wrong passphrase', () =>
    expectRestoreFailure(/^Cannot decrypt/, bytes, { passphrase: 'not the passphrase' }));

  test('a cancellation after the blobs were copied', () => {
    const controller = new AbortController();
    const progress = (_fraction, label) => label === 'Records' && controller.abort();
    return expectRestoreFailure(/Cancelled/, bytes, {
      job: { signal: controller.signal, progress },
    });
  });

  test('a full disk', () => {
    target.phone.ports.files.freeBytes = async () => 1000;
    return expectRestoreFailure(/free space/, bytes);
  });
});
