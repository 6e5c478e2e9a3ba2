import { randomBytes } from 'node:crypto';
import { pdf } from '../support/samples';
import { expect, expectAccessible, MARKER, test } from './support/test';
import {
  confirmFingerprint,
  dropFiles,
  findCodeLeaks,
  openComputerPage,
  recordSockets,
  submitCode,
} from './support/transfer';

test.use({ ignoreHTTPSErrors: true });

test.beforeEach(async ({ app }) => {
  await app.setUp();
  await app.tap('Transfer');
});

async function pairComputer(app) {
  const computer = await openComputerPage(app);
  const code = await confirmFingerprint(app);
  await submitCode(computer, code.join(' '));
  await expect(computer.text('Drop files here')).toBeVisible();
  return { computer, code };
}

test('a browser uploads and downloads, with only ciphertext inside TLS @check-11', async ({
  app,
  page,
}) => {
  const recorder = await recordSockets(app);
  const { computer, code } = await pairComputer(app);

  const markupName = `<img src=x onerror=alert(1)>${MARKER}.txt`;
  const text = Buffer.from(`${MARKER} `.repeat(120_000));
  await dropFiles(computer, {
    [`${MARKER}.pdf`]: await pdf(`Report ${MARKER}`),
    [markupName]: text,
  });
  await expect(computer.text(/^In the vault/)).toHaveCount(2);
  await expect(computer.text(markupName)).toBeVisible();

  await app.tap('Choose files');
  await app.role('checkbox', markupName).click();
  await app.tap('Choose 1', 'Continue');
  await expect(computer.role('list', 'Files from the phone').getByRole('listitem')).toHaveCount(1);
  expect((await computer.download(`Save ${markupName}`)).bytes.equals(text)).toBe(true);
  await expectAccessible(computer);
  await expectAccessible(app);

  const traffic = await recorder.getTraffic();
  expect(traffic.length).toBeGreaterThan(2 * text.length);
  for (const plaintext of [MARKER, '%PDF-1', 'onerror'])
    expect(traffic.includes(plaintext), plaintext).toBe(false);
  expect(findCodeLeaks(traffic, code)).toEqual([]);

  await app.tap('Stop');
  await expect(app.text(/2 files received, 1 sent/)).toBeVisible();
  await expect(computer.text('The phone is not answering.')).toBeVisible();
  await computer.page.close();
  await app.tap('Back', 'Vault', `${MARKER}.pdf`);
  await expect(page.frameLocator('iframe').getByText(`Report ${MARKER}`)).toBeVisible();
});

test('pairing needs Wi-Fi, a confirmed fingerprint and the right words', async ({ app }) => {
  await app.setPhoneState({ connection: 'cellular' });
  await expect(app.heading('Join a Wi-Fi network')).toBeVisible();
  await app.setPhoneState({ connection: 'wifi' });
  await expectAccessible(app);

  const computer = await openComputerPage(app);
  expect(computer.response.headers()['content-security-policy']).toMatch(
    /^default-src 'none'; script-src 'sha256-[^ ]+';/,
  );
  await expect(app.role('img', 'QR code of the address')).toBeVisible();
  await expect(app.role('list', 'The six words')).toHaveCount(0);
  await expectAccessible(app);

  const code = await confirmFingerprint(app);
  await submitCode(computer, 'abacus '.repeat(6));
  await expect(computer.text(/not the words on the phone/)).toBeVisible();
  await expect(app.text('1 wrong code so far')).toBeVisible();
  await expectAccessible(app);
  await expectAccessible(computer);

  await submitCode(computer, ` ${code.join(', ').toUpperCase()}.`);
  await expect(app.text('Computer connected')).toBeVisible();
});

test('an upload can be cancelled and retried', async ({ app }) => {
  const recorder = await recordSockets(app);
  const { computer } = await pairComputer(app);
  const progressBar = app.role('progressbar', 'Receiving a.bin');

  await recorder.setUploadsStalled(true);
  const file = { name: 'a.bin', mimeType: '', buffer: randomBytes(200_000) };
  await computer.page.getByLabel('Choose files').setInputFiles(file);
  await expect(progressBar).toBeVisible();
  await computer.tap('Cancel a.bin');
  await expect(progressBar).toHaveCount(0);

  await recorder.setUploadsStalled(false);
  await computer.tap('Retry a.bin');
  await expect(app.text('1 file checked and saved in the vault.')).toBeVisible();
});
