import { range } from 'es-toolkit';
import { fromUtf8, readAll, toUtf8 } from '../../src/base/bytes';
import { closing } from '../../src/base/closing';
import type { Files, WriteMode } from '../../src/device/files';
import { assertEqual, assertRejects, assertTrue } from './assertions';
import { defineContract } from './contract';
import { createTemporaryDirectory, logDuration, MIB } from './fixtures';

/** Writes from a view with a non-zero `byteOffset`, which an adapter must respect. */
const writeText = (files: Files, path: string, text: string, mode: WriteMode = 'replace') =>
  closing(files.openWrite(path, mode), (file) => file.write(toUtf8(`<${text}>`).subarray(1, -1)));

const readText = async (files: Files, path: string) =>
  fromUtf8(await closing(files.openRead(path), readAll));

export default defineContract('Files', ['files'], {
  async 'creates and then modifies a file in each write mode'({ files }, context) {
    const directory = await createTemporaryDirectory(files, context);
    const expectedText = { replace: 'ab', append: '12345ab', overwrite: 'ab345' };
    for (const mode of ['replace', 'append', 'overwrite'] as const) {
      await writeText(files, `${directory}/${mode}`, '12345', mode);
      await writeText(files, `${directory}/${mode}`, 'ab', mode);
      assertEqual(await readText(files, `${directory}/${mode}`), expectedText[mode]);
    }
  },

  async 'reads concurrent ranges, truncated at the end of the file'({ files }, context) {
    const path = `${await createTemporaryDirectory(files, context)}/digits`;
    await writeText(files, path, '0123456789');
    const chunks = await closing(files.openRead(path), (file) =>
      Promise.all([6, 0, 8, 3, 10, 99].map((offset) => file.read(offset, 3))),
    );
    assertEqual(chunks.map(fromUtf8), ['678', '012', '89', '345', '', '']);
  },

  async 'distinguishes an empty file from a missing file'({ files }, context) {
    const directory = await createTemporaryDirectory(files, context);
    await writeText(files, `${directory}/empty`, '');
    assertEqual(await files.size(`${directory}/empty`), 0);
    assertEqual(await readText(files, `${directory}/empty`), '');
    assertEqual(await files.size(`${directory}/missing`), null);
    await assertRejects(files.openRead(`${directory}/missing`), 'openRead rejects');
  },

  async 'rejects a write into a missing directory'({ files }) {
    await assertRejects(files.openWrite('missing/file', 'replace'), 'openWrite rejects');
  },

  async 'creates nested directories, and keeps the entries of an existing one'({ files }, context) {
    const directory = await createTemporaryDirectory(files, context);
    await files.makeFolder(`${directory}/a/b`);
    await writeText(files, `${directory}/a/c.json`, '{}');
    await files.makeFolder(`${directory}/a`);
    await files.syncFolder(`${directory}/a`);
    assertEqual((await files.list(`${directory}/a`)).sort(), ['b', 'c.json']);
  },

  async 'removes a directory recursively'({ files }, context) {
    const directory = await createTemporaryDirectory(files, context);
    await files.makeFolder(`${directory}/a`);
    await writeText(files, `${directory}/a/file`, 'text');
    await files.remove(`${directory}/a`);
    assertEqual(await files.list(directory), []);
  },

  async 'accepts a missing path in remove and list'({ files }) {
    await files.remove('missing');
    assertEqual(await files.list('missing'), []);
  },

  async 'renames a file over an existing file'({ files }, context) {
    const directory = await createTemporaryDirectory(files, context);
    await writeText(files, `${directory}/target`, 'old');
    await writeText(files, `${directory}/source`, 'new');
    await files.rename(`${directory}/source`, `${directory}/target`);
    assertEqual(await readText(files, `${directory}/target`), 'new');
    assertEqual(await files.list(directory), ['target']);
  },

  async 'keeps the target when the source of a rename is missing'({ files }, context) {
    const target = `${await createTemporaryDirectory(files, context)}/target`;
    await writeText(files, target, 'old');
    await assertRejects(files.rename('missing', target), 'rename rejects');
    assertEqual(await readText(files, target), 'old');
  },

  async 'renames a directory with its entries'({ files }, context) {
    const directory = await createTemporaryDirectory(files, context);
    await files.makeFolder(`${directory}/source`);
    await writeText(files, `${directory}/source/file`, 'text');
    await files.rename(`${directory}/source`, `${directory}/target`);
    assertEqual(await readText(files, `${directory}/target/file`), 'text');
  },

  async 'accepts writes while a sync is pending'({ files }, context) {
    const path = `${await createTemporaryDirectory(files, context)}/large`;
    const chunkIndexes = range(8);
    await logDuration(context, 'Write 8 MiB', () =>
      closing(files.openWrite(path, 'replace'), async (file) => {
        const pendingSyncs = [];
        for (const index of chunkIndexes) {
          await file.write(new Uint8Array(MIB).fill(index));
          if (index % 4 === 3) pendingSyncs.push(file.sync());
        }
        await Promise.all(pendingSyncs);
      }),
    );
    await logDuration(context, 'Read 8 MiB', () =>
      closing(files.openRead(path), async (file) => {
        for (const index of chunkIndexes)
          assertEqual((await file.read(index * MIB, MIB))[MIB - 1], index);
      }),
    );
  },

  async 'reports the free disk space'({ files }) {
    assertTrue((await files.freeBytes()) > MIB, 'more than 1 MiB is free');
  },

  async 'resolves an absolute path'({ files }) {
    assertTrue(/^(\/|[A-Z]:).*a.b$/.test(await files.locate('a/b')), 'the path is absolute');
  },
});
