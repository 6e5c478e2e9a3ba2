import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test, vi } from 'vitest';
import { importContacts } from '../../src/features/contacts';
import { importNotes } from '../../src/features/notes';
import { quietJob, tempFolder, unlockedPhone } from '../support/phone';
import { bundleChildScript } from './harness/child-process';
import { IS_EXHAUSTIVE } from './harness/settings';
import { INPUT_BUILDERS } from './pathological-inputs';

const HEAP_LIMIT_MB = 512;
/** Detects a hang. It is not a benchmark. */
const TIMEOUT_MS = 60_000;
const INPUT_NAMES = IS_EXHAUSTIVE
  ? Object.keys(INPUT_BUILDERS)
  : ['empty chunks.png', 'short lines.txt'];

const scriptPath = bundleChildScript('parse-input');

for (const name of INPUT_NAMES) {
  test(`"${name}" is accepted or refused within ${HEAP_LIMIT_MB} MB of heap`, async () => {
    const args = [`--max-old-space-size=${HEAP_LIMIT_MB}`, scriptPath, tempFolder(), name];
    const run = promisify(execFile)(process.execPath, args, { timeout: TIMEOUT_MS });
    await expect(run).resolves.toMatchObject({ stderr: '' });
  });
}

function createOversizedFile(name) {
  const read = vi.fn();
  const reader = { size: 2 ** 40, read, close: async () => {} };
  return { read, file: { name, open: async () => reader, release: async () => {} } };
}

test('an oversized note file is refused without being read', async () => {
  const { session } = await unlockedPhone();
  const { file, read } = createOversizedFile('a.md');
  const { failures } = await importNotes(session, [file], quietJob());
  expect(failures[0].error.message).toContain('5 MB');
  expect(read).not.toHaveBeenCalled();
});

test('an oversized vCard file is refused without being read', async () => {
  const { vault } = await unlockedPhone();
  const { file, read } = createOversizedFile('a.vcf');
  const { failed } = await importContacts(vault, [file], quietJob());
  expect(failed[0].error.message).toContain('100 MB');
  expect(read).not.toHaveBeenCalled();
});
