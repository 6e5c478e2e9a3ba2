import { fromUtf8, readAll, toUtf8 } from '../../src/base/bytes';
import { closing } from '../../src/base/closing';
import type { PickedFile } from '../../src/device/pickers';
import { assertEqual, assertTrue } from './assertions';
import { defineContract } from './contract';

async function assertReadableAndRelease({ name, open, release }: PickedFile) {
  assertTrue(/^[^/]+\.\w+$/.test(name), `"${name}" is a file name with an extension`);
  const lastBytes = await closing(open(), (file) => file.read(file.size - 2, 9));
  assertEqual(lastBytes.length, 2);
  await release();
  // `release` is idempotent.
  await release();
}

export default defineContract('Pickers', ['pickers'], {
  async 'returns readable files, and leaves their originals intact'({ pickers }, context) {
    await context.promptTester('Pick two files.');
    const files = await pickers.files({ multiple: true });
    assertEqual(files.length, 2);
    for (const file of files) await assertReadableAndRelease(file);
    await pickers.sweep();
    await context.promptTester('Both files must still be where they were.');
  },

  async 'deletes the originals of gallery items on request'({ pickers }, context) {
    await context.promptTester(
      'Take a photo and a video to throw away, then pick both. They will be DELETED.',
    );
    const files = await pickers.gallery({ multiple: true, videos: true });
    assertEqual(files.length, 2);
    for (const file of files) await assertReadableAndRelease(file);
    const originals = files.flatMap(({ original }) => original ?? []);
    assertEqual((await pickers.deleteOriginals(originals)).sort(), originals.sort());
    await context.promptTester('Both must be gone from the gallery.');
  },

  async 'returns no files when the file picker is cancelled'({ pickers }, context) {
    await context.promptTester('Cancel the picker that opens next.');
    assertEqual(await pickers.files({ multiple: false }), []);
  },

  async 'returns no files when the gallery picker is cancelled'({ pickers }, context) {
    await context.promptTester('Cancel the picker that opens next.');
    assertEqual(await pickers.gallery({ multiple: false, videos: false }), []);
  },

  async 'writes, reads and removes a file in a picked directory'({ pickers }, context) {
    // The preview has no directory picker, so this asserts only that cancelling does not reject.
    await context.promptTester('Cancel the picker that opens next.');
    await pickers.folder();
    await context.promptTester('Now pick a folder.');
    const directory = await pickers.folder();
    assertTrue(directory?.name, 'the directory has a name');

    const fileName = 'Self-test 100% #1 😀.txt';
    const file = await directory.create(fileName, 'text/plain');
    assertEqual(file.name, fileName);
    await closing(file.writer, async (writer) => {
      for (const chunk of ['two ', 'chunks']) await writer.write(toUtf8(chunk));
      await writer.sync();
    });
    await file.writer.sync();
    assertEqual(fromUtf8(await closing(file.open(), readAll)), 'two chunks');
    await file.remove();
    assertTrue(!(await directory.list()).includes(fileName), 'the file is not listed');
  },
});
