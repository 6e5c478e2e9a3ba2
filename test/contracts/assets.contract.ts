import { fromUtf8, readAll } from '../../src/base/bytes';
import type { Assets } from '../../src/device/files';
import { assertEqual, assertTrue } from './assertions';
import { defineContract, type TestContext } from './contract';

async function openPdfPage(assets: Assets, context: TestContext) {
  const file = await assets.open('pages/pdf/index.html');
  assertTrue(file, 'the PDF page is bundled');
  context.addCleanup(() => file.close());
  return file;
}

// Listing `views` excludes vitest, which runs before `pages/` is built.
export default defineContract('Assets', ['assets', 'views'], {
  async 'reads a whole file'({ assets }, context) {
    const file = await openPdfPage(assets, context);
    const content = await readAll(file);
    assertEqual(content.length, file.size);
    assertTrue(fromUtf8(content).startsWith('<!doctype html>'), 'the content is HTML');
  },

  async 'reads a range, truncated at the end of the file'({ assets }, context) {
    const file = await openPdfPage(assets, context);
    const content = await readAll(file);
    assertEqual(await file.read(20, 30), content.slice(20, 50));
    assertEqual(await file.read(file.size - 4, 30), content.slice(-4));
  },

  async 'returns null for a missing file'({ assets }) {
    assertEqual(await assets.open('pages/pdf/missing.html'), null);
  },
});
