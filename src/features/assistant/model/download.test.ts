import { expect, test } from 'vitest';
import { waitUntil } from '../../../../test/support/assistant';
import { MODEL_FILE, setUpModelHost } from '../../../../test/support/model-host';

const MIB = 1024 * 1024;
/** The number of bytes that a faulty host sends before it stalls or drops the connection. */
const PARTIAL_BYTES = 1_200_000;

/** Writes the 206 headers for the requested range of `file`, and returns that range's bytes. */
function writeRangeHead(file, request, response) {
  const [first, last] = request.headers.range.match(/\d+/g).map(Number);
  response.writeHead(206, {
    'content-range': `bytes ${first}-${last}/${file.length}`,
    'content-length': last - first + 1,
  });
  return file.subarray(first, last + 1);
}

const createFileHandler = (file) => (request, response) =>
  response.end(writeRangeHead(file, request, response));
const serveModel = createFileHandler(MODEL_FILE);
const ignoreRange = (_request, response) => response.end(MODEL_FILE);
const redirectRequest = (_request, response) =>
  response.writeHead(302, { location: '/moved' }).end();

function stallResponse(request, response, onWritten) {
  response.write(
    writeRangeHead(MODEL_FILE, request, response).subarray(0, PARTIAL_BYTES),
    onWritten,
  );
}

const dropConnection = (request, response) =>
  stallResponse(request, response, () => response.socket?.end());

const waitForStall = (fixture) =>
  waitUntil(() => expect(fixture.getState().bytesDone).toBeGreaterThan(PARTIAL_BYTES - 7000));

async function setUpStalledDownload() {
  const fixture = await setUpModelHost([stallResponse, serveModel]);
  void fixture.model.download('wifi');
  await waitForStall(fixture);
  return fixture;
}

test('requests the file in 32 MiB ranges', async () => {
  const largeFile = Buffer.concat(Array(12).fill(MODEL_FILE));
  const fixture = await setUpModelHost([createFileHandler(largeFile)], largeFile);
  await fixture.model.download('wifi');
  await fixture.expectInstalled();
  expect(fixture.getRangeOffsets()).toEqual([0, 32 * MIB]);
});

test('sends no request before the owner asks, and then no identifying header', async () => {
  const fixture = await setUpModelHost([serveModel]);
  expect(fixture.requestHeaders).toEqual([]);
  await fixture.model.download('wifi');
  expect(fixture.requestHeaders).toMatchObject([
    { 'user-agent': 'Mozilla/5.0', 'accept-language': '*' },
  ]);
});

test('resumes after each dropped connection', async () => {
  const fixture = await setUpModelHost([dropConnection]);
  await fixture.model.download('wifi');
  await fixture.expectInstalled();
  expect(fixture.getRangeOffsets().at(-1)).toBeGreaterThan(PARTIAL_BYTES);
});

test('resumes after a stalled response times out', async () => {
  const fixture = await setUpStalledDownload();
  await waitUntil(() => {
    if (fixture.requestHeaders.length === 1) fixture.phone.advance(10_000);
    expect(fixture.getRangeOffsets()[1]).toBeGreaterThan(MIB);
  });
  await fixture.expectInstalled();
});

test('keeps the Range header across a redirect', async () => {
  const fixture = await setUpModelHost([dropConnection, redirectRequest, serveModel]);
  await fixture.model.download('wifi');
  await fixture.expectInstalled();
  expect(fixture.getRangeOffsets()[2]).toBeGreaterThan(0);
});

test('skips the bytes that it already has when the host ignores Range', async () => {
  const fixture = await setUpModelHost([dropConnection, ignoreRange]);
  await fixture.model.download('wifi');
  await fixture.expectInstalled();
  expect(fixture.getRangeOffsets()[1]).toBeGreaterThan(0);
});

test('deletes a file whose sha256 does not match, and Retry starts from zero', async () => {
  const corruptFile = Buffer.from(MODEL_FILE);
  corruptFile[PARTIAL_BYTES] ^= 1;
  const fixture = await setUpModelHost([createFileHandler(corruptFile), serveModel]);
  await fixture.model.download('wifi');
  await fixture.expectState({ status: 'failed', problem: expect.stringMatching(/checksum/) });
  expect(await fixture.listModelFiles()).toEqual([]);

  await fixture.model.download('wifi');
  await fixture.expectInstalled();
  expect(fixture.getRangeOffsets()).toEqual([0, 0]);
});

test.each([
  ['resets the connection', (request) => request.socket.destroy(), /did not send/],
  ['returns 404', (_request, response) => response.writeHead(404).end('Gone'), /did not send/],
  ['redirects in a loop', redirectRequest, /did not send/],
  ['returns a web page', (_request, response) => response.end('<html>'), /different file/],
])('fails when the host %s, and Retry resumes', async (_name, faultyHandler, expectedProblem) => {
  const handlers = [dropConnection, faultyHandler];
  const fixture = await setUpModelHost(handlers);
  await fixture.model.download('wifi');
  await fixture.expectState({ status: 'failed', problem: expect.stringMatching(expectedProblem) });
  const { bytesDone } = fixture.getState();
  expect(bytesDone).toBeGreaterThan(0);

  handlers[1] = serveModel;
  await fixture.model.download('wifi');
  await fixture.expectInstalled();
  expect(fixture.getRangeOffsets().at(-1)).toBe(bytesDone);
});

test('does not retry a failed download after a restart', async () => {
  const fixture = await setUpModelHost([(_request, response) => response.end('<html>')]);
  await fixture.model.download('wifi');
  await fixture.restartApp();
  await fixture.expectState({ status: 'absent' });
  expect(fixture.requestHeaders).toHaveLength(1);
});

test('resumes after a kill', async () => {
  const fixture = await setUpStalledDownload();
  await fixture.restartApp();
  await fixture.expectInstalled();
  expect(fixture.getRangeOffsets()[1]).toBeGreaterThanOrEqual(MIB);
});

test('resumes at the unlock after a lock', async () => {
  const fixture = await setUpStalledDownload();
  await fixture.session.close();
  await fixture.restartApp();
  await fixture.expectInstalled();
  expect(fixture.getRangeOffsets()[1]).toBeGreaterThan(MIB);
});

test('stays paused across a restart until the owner resumes', async () => {
  const fixture = await setUpStalledDownload();
  await fixture.model.pause();
  await fixture.restartApp();
  await fixture.expectState({ status: 'paused' });
  expect(fixture.requestHeaders).toHaveLength(1);
  await fixture.model.download('wifi');
  await fixture.expectInstalled();
});

test('keeps the screen awake only while downloading', async () => {
  const { phone, model } = await setUpStalledDownload();
  expect(phone.state.getState().awake).toBe(true);
  await model.pause();
  expect(phone.state.getState().awake).toBe(false);
});

test('Wi-Fi only waits on mobile data, and starts when Wi-Fi connects', async () => {
  const fixture = await setUpModelHost([serveModel]);
  fixture.phone.state.setState({ connection: 'cellular' });
  await fixture.model.download('wifi');
  await fixture.expectState({ status: 'waiting' });
  expect(fixture.requestHeaders).toEqual([]);
  fixture.phone.state.setState({ connection: 'wifi' });
  await fixture.expectInstalled();
});

test('Wi-Fi only stops when the phone falls back to mobile data, until any network is allowed', async () => {
  const fixture = await setUpStalledDownload();
  fixture.phone.state.setState({ connection: 'cellular' });
  await fixture.expectState({ status: 'waiting' });
  expect(fixture.requestHeaders).toHaveLength(1);
  await fixture.model.download('any');
  await fixture.expectInstalled();
});

test('checks free space before sending a request', async () => {
  const fixture = await setUpModelHost([serveModel]);
  fixture.ports.files.freeBytes = async () => 16 * MIB + MODEL_FILE.length - 1;
  await fixture.model.download('wifi');
  await fixture.expectState({ status: 'failed', problem: expect.stringMatching(/free space/) });
  expect(fixture.requestHeaders).toEqual([]);
});
