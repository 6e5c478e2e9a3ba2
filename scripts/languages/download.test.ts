import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { tempFolder } from '../../test/support/phone';
import { pinFile, startFileServer } from '../../test/support/pinned-files';
import { downloadFile } from './download';

const CONTENT = randomBytes(300_000);

const sendRange = (response, offset) =>
  response.writeHead(offset > 0 ? 206 : 200).end(CONTENT.subarray(offset));

async function setUpDownload(sendResponse = sendRange) {
  const requestedOffsets = [];
  const server = await startFileServer((request, response) => {
    const offset = Number(/\d+/.exec(request.headers.range) ?? 0);
    requestedOffsets.push(offset);
    sendResponse(response, offset);
  });
  onTestFinished(server.close);
  const directory = tempFolder();
  const file = pinFile('model.bin', CONTENT, server.origin);
  const runDownload = (onProgress = () => {}) => downloadFile(directory, file, onProgress);
  return { directory, path: join(directory, file.path), requestedOffsets, runDownload };
}

const expectComplete = (path) => expect(readFileSync(path).equals(CONTENT)).toBe(true);

test('progress ends at the file size', async () => {
  const { runDownload } = await setUpDownload();
  const onProgress = vi.fn();
  await runDownload(onProgress);
  expect(onProgress).toHaveBeenLastCalledWith(CONTENT.length);
});

test('a complete file is not requested again', async () => {
  const { requestedOffsets, runDownload } = await setUpDownload();
  await runDownload();
  await runDownload();
  expect(requestedOffsets).toEqual([0]);
});

test('a modified file is replaced', async () => {
  const { path, runDownload } = await setUpDownload();
  writeFileSync(path, Buffer.alloc(CONTENT.length));
  await runDownload();
  expectComplete(path);
});

test('a dropped connection resumes at the received offset', async () => {
  let firstResponse;
  const { path, requestedOffsets, runDownload } = await setUpDownload((response, offset) => {
    if (offset > 0) return sendRange(response, offset);
    firstResponse = response.writeHead(200, { 'content-length': CONTENT.length });
    firstResponse.write(CONTENT.subarray(0, 1000));
  });
  await runDownload((byteCount) => {
    if (byteCount === 1000) firstResponse.destroy();
  });
  expect(requestedOffsets).toEqual([0, 1000]);
  expectComplete(path);
});

test.each([
  ['the server ignores the Range header', (response) => sendRange(response, 0), [5]],
  ['it is corrupt', sendRange, [5, 0]],
])('a partial file is replaced when %s', async (_, sendResponse, expectedOffsets) => {
  const { path, requestedOffsets, runDownload } = await setUpDownload(sendResponse);
  writeFileSync(`${path}.part`, 'stale');
  await runDownload();
  expect(requestedOffsets).toEqual(expectedOffsets);
  expectComplete(path);
});

test.each([
  ['different content', (response) => response.end(randomBytes(CONTENT.length)), /checksum/],
  [
    'an unbounded body',
    (response) => response.write(Buffer.concat([CONTENT, CONTENT])),
    /checksum/,
  ],
  ['status 404', (response) => response.writeHead(404).end('Not found'), /model.bin.*404/],
])('a response with %s fails and leaves no file', async (_, sendResponse, expectedMessage) => {
  const { directory, runDownload } = await setUpDownload(sendResponse);
  await expect(runDownload()).rejects.toThrow(expectedMessage);
  expect(readdirSync(directory)).toEqual([]);
});
