import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { buildSync } from 'esbuild';
import { sendTcpRequest } from '../contracts/node-tcp-client';
import { expect, test } from './support/test';

const contractNames = readdirSync('test/contracts')
  .filter((fileName) => fileName.endsWith('.contract.ts'))
  .map((fileName) => basename(fileName, '.contract.ts'));

const PICKED_FILES = ['a.jpg', 'b.jpg'].map((name) => ({
  name,
  mimeType: '',
  buffer: Buffer.from(name),
}));

async function injectContractRunner(page) {
  const { outputFiles } = buildSync({
    entryPoints: ['test/contracts/browser-runner.js'],
    globalName: 'contractRunner',
    bundle: true,
    write: false,
  });
  // The contracts pick two files in a multiple-selection picker, and cancel any other.
  page.on('filechooser', (chooser) => chooser.setFiles(chooser.isMultiple() ? PICKED_FILES : []));
  await page.exposeFunction('sendTcpRequest', sendTcpRequest);
  await page.waitForFunction('window.phone');
  await page.evaluate('renderView(null)');
  await page.addScriptTag({ content: outputFiles[0].text });
}

test('the preview’s stand-ins satisfy every contract', async ({ app: { page } }) => {
  await injectContractRunner(page);
  for (const name of contractNames) {
    const errors = await test.step(name, () =>
      page.evaluate(`contractRunner.runContract('${name}')`),
    );
    expect(Object.keys(errors), name).not.toHaveLength(0);
    for (const [title, error] of Object.entries(errors)) expect.soft(error, title).toBeNull();
  }
});
