import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFileSync, truncateSync } from 'node:fs';
import { join, relative } from 'node:path';
import { getTableName } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { nodeCipher } from '../dev/stand-ins/node/cipher';
import { backedUpTables } from '../src/features/backup/records/tables';
import { exportToFile, PASSPHRASE } from '../test/support/backup';
import { filesUnder, MARKER } from '../test/support/disk';
import { tempFolder, unlockedPhone } from '../test/support/phone';
import {
  addVaultFile,
  addVaultFolder,
  NOTE_TITLE,
  populateSpace,
} from '../test/support/sample-records';

const SCRIPT_PATH = 'scripts/recover.mts';

let source;
beforeEach(async () => {
  source = await unlockedPhone();
  // The script runs the full PBKDF2 iteration count, so the export must too.
  source.phone.ports.cipher = nodeCipher;
});

/** Runs the script. `files` maps each written path, relative to the output directory, to its content. */
function runRecover(backupPath, passphrase = PASSPHRASE.normalize('NFD')) {
  const sandbox = tempFolder();
  const outputDirectory = join(sandbox, 'a', 'b', 'output');
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, backupPath, outputDirectory],
    { input: `${passphrase}\r\n`, encoding: 'utf8' },
  );
  const files = {};
  for (const path of filesUnder(sandbox))
    files[relative(outputDirectory, path)] = readFileSync(path);
  return { status, stderr, files };
}

const listNonRecordPaths = (files) =>
  Object.keys(files).filter((path) => !path.startsWith('records/'));

test('the script imports only built-in modules', () => {
  const imports = readFileSync(SCRIPT_PATH, 'utf8').match(/^import .*$/gm);
  expect(imports.filter((line) => !line.includes("from 'node:"))).toEqual([]);
});

test('every kind of record is extracted', async () => {
  await populateSpace(source);
  const { status, files } = runRecover((await exportToFile(source)).path);

  expect(status).toBe(0);
  for (const table of backedUpTables)
    expect(files).toHaveProperty([`records/${getTableName(table)}.json`]);
  expect(JSON.parse(files['records/expenses.json'])).toMatchObject([
    { note: MARKER, spending: { currency: 'GBP' } },
  ]);
  expect(String(files['vault/Work/scan.pdf'])).toBe('%PDF-1.7 scan');
  expect(String(files[`vault/Sources/${MARKER}.txt`])).toBe(`Hidden ${MARKER}`);
  expect(String(files['trash/trashed.txt'])).toBe('Trashed');
  expect(String(files[`notes/${NOTE_TITLE}.txt`])).toBe(`${MARKER}\nsecond line\n`);
  expect(files[`notes/${NOTE_TITLE}.wav`].toString('latin1')).toMatch(/^RIFF.{4}WAVE.{32}abcd$/s);
  expect(Object.values(files).map(String)).toContain('intruder photo');
});

test('unsafe and colliding names become distinct paths inside the output directory', async () => {
  const { space, vault } = source;
  for (const name of ['Work', 'same.txt', 'same.txt', `${'漢'.repeat(300)}.txt`])
    await addVaultFile(vault, name, '');
  await addVaultFile(vault, '../../escape', '', { folderId: await addVaultFolder(space, '..') });
  await addVaultFile(vault, 'a.txt', '', { folderId: await addVaultFolder(space, 'Work') });

  const { files } = runRecover((await exportToFile(source)).path);
  expect(listNonRecordPaths(files)).toEqual([
    'vault/Work (2)',
    'vault/Work/a.txt',
    'vault/__/_._.._escape',
    'vault/same (2).txt',
    'vault/same.txt',
    `vault/${'漢'.repeat(70)}.txt`,
  ]);
});

test('a wrong passphrase writes nothing', async () => {
  const result = runRecover((await exportToFile(source)).path, 'not the passphrase');
  expect(result).toEqual({ status: 1, stderr: expect.stringMatching('Cannot decrypt'), files: {} });
});

test('a truncated backup yields its complete files, and names the incomplete one', async () => {
  const content = randomBytes(2 * 1024 * 1024);
  for (const name of ['first.bin', 'last.bin']) await addVaultFile(source.vault, name, content);
  const { path, bytes } = await exportToFile(source);
  truncateSync(path, bytes.length - 1000);

  const { status, stderr, files } = runRecover(path);
  expect(status).toBe(1);
  expect(stderr).toContain('vault/last.bin: the backup is incomplete');
  expect(listNonRecordPaths(files)).toEqual(['vault/first.bin']);
  expect(files['vault/first.bin'].equals(content)).toBe(true);
});
