import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { nodeSockets } from '../../dev/stand-ins/node/sockets';
import { createSimulation } from '../../dev/stand-ins/simulation';
import { sourceOf, toUtf8 } from '../base/bytes';
import { fileResponse } from './response';
import { serve } from './server';

const HOST = '127.0.0.1';
const LIMITS = { headerBytes: 256, bodyBytes: 64, connections: 3, requestMs: 1000, writeMs: 5000 };

const formatGet = (path = '/', header = 'A: b') => `GET ${path} HTTP/1.1\r\n${header}\r\n\r\n`;
const echoPath = async ({ path }) => ({ status: 200, body: toUtf8(path) });
const pollValue = (getValue) => expect.poll(getValue, { interval: 5, timeout: 20_000 });

/** A sockets port that counts open connections and received bytes in `stats`. */
const createCountingSockets = (stats) => ({
  listen: (options, events) =>
    nodeSockets.listen(options, {
      opened(id, socket) {
        events.opened(id, socket);
        stats.openCount++;
      },
      data(id, bytes) {
        events.data(id, bytes);
        stats.receivedBytes += bytes.length;
      },
      closed(id) {
        events.closed(id);
        stats.openCount--;
      },
    }),
});

async function startServer(handler = echoPath) {
  const { ports, advance } = createSimulation({ frozenAt: 0 });
  const stats = { openCount: 0, receivedBytes: 0 };
  const sockets = createCountingSockets(stats);
  const server = await serve({ ...ports, sockets }, { host: HOST, limits: LIMITS }, handler);
  onTestFinished(() => server.close());

  async function connectClient() {
    const socket = connect(server.port, HOST);
    onTestFinished(() => void socket.destroy());
    let output = '';
    socket.on('data', (bytes) => (output += bytes)).on('error', () => {});
    const finalOutput = new Promise((resolve) => socket.on('close', () => resolve(output)));
    await once(socket, 'connect');
    return {
      socket,
      /** Resolves to everything that the server sent, once the connection has closed. */
      finalOutput,
      waitForOutput: (pattern) => pollValue(() => output).toMatch(pattern),
      /** Resolves once the server has received `text`. */
      async send(text) {
        const expectedBytes = stats.receivedBytes + text.length;
        socket.write(text);
        await pollValue(() => stats.receivedBytes).toBe(expectedBytes);
      },
    };
  }

  const waitForOpenCount = (count) => pollValue(() => stats.openCount).toBe(count);
  const client = await connectClient();
  await waitForOpenCount(1);
  return { server, client, connectClient, waitForOpenCount, advance };
}

test('a keep-alive connection serves its requests in order', async () => {
  const { client } = await startServer();
  await client.send(formatGet('/one') + formatGet('/two'));
  await client.waitForOutput(/^HTTP\/1.1 200 .*\/oneHTTP\/1.1 200 .*\/two$/s);
});

test('Connection: close ends the connection after the response', async () => {
  const { client } = await startServer();
  await client.send(formatGet('/last', 'Connection: close'));
  expect(await client.finalOutput).toMatch(/\/last$/);
});

test('a handler error becomes a 500 without the error message', async () => {
  const { client } = await startServer(() => Promise.reject(new Error('secret')));
  await client.send(formatGet('/', 'Connection: close'));
  expect(await client.finalOutput).toMatch(/^HTTP\/1.1 500 /);
  expect(await client.finalOutput).not.toContain('secret');
});

test.each([
  ['headerBytes', 431, formatGet('/', `A: ${'b'.repeat(300)}`)],
  ['bodyBytes', 413, formatGet('/', 'Content-Length: 65')],
  ['the pipelining limit', 429, formatGet().repeat(5)],
])('exceeding %s returns %i and closes the connection', async (_limit, status, input) => {
  const { client } = await startServer();
  await client.send(input);
  expect(await client.finalOutput).toContain(`HTTP/1.1 ${status} `);
});

test('connections over the limit are dropped until another closes', async () => {
  const { client, connectClient, waitForOpenCount } = await startServer();
  for (let count = 1; count < LIMITS.connections; count++) await connectClient();
  expect(await (await connectClient()).finalOutput).toBe('');

  client.socket.destroy();
  await waitForOpenCount(LIMITS.connections - 1);
  const nextClient = await connectClient();
  await nextClient.send(formatGet());
  await nextClient.waitForOutput(/200 OK/);
});

test('an idle connection is dropped after requestMs', async () => {
  const { client, advance } = await startServer();
  advance(LIMITS.requestMs);
  expect(await client.finalOutput).toBe('');
});

test('a request has requestMs from its first byte', async () => {
  const { client, advance } = await startServer();
  advance(LIMITS.requestMs - 1);
  await client.send('GET /late');
  advance(LIMITS.requestMs - 1);
  await client.send(' HTTP/1.1\r\n\r\n');
  await client.waitForOutput(/\/late$/);
});

test('later bytes of a request do not extend its timeout', async () => {
  const { client, advance } = await startServer();
  await client.send('GET /');
  advance(LIMITS.requestMs - 1);
  await client.send('a');
  advance(1);
  expect(await client.finalOutput).toBe('');
});

test('a client that stops reading is dropped after writeMs, and its file is closed', async () => {
  let isFileClosed = false;
  const file = {
    size: 2 ** 40,
    read: async (_offset, length) => new Uint8Array(length),
    close: async () => (isFileClosed = true),
  };
  const { client, advance } = await startServer(async (request) => fileResponse(request, file, {}));
  client.socket.pause();
  await client.send(formatGet());

  await pollValue(() => {
    advance(LIMITS.writeMs);
    return isFileClosed;
  }).toBe(true);
});

test.each([
  ['bytes=-3', /^HTTP\/1.1 206 .*content-range: bytes 7-9\/10.*\r\n789$/s],
  ['bytes=10-', /^HTTP\/1.1 416 /],
])('a file is served for the range %s', async (range, expectedOutput) => {
  const file = sourceOf(toUtf8('0123456789'));
  const { client } = await startServer(async (request) => fileResponse(request, file, {}));
  await client.send(formatGet('/', `Range: ${range}`));
  await client.waitForOutput(expectedOutput);
});

test('a response with a line break in a header is not sent', async () => {
  const headers = { name: 'a\r\nSet-Cookie: b' };
  const { client } = await startServer(async () => ({ status: 200, headers }));
  await client.send(formatGet());
  expect(await client.finalOutput).toBe('');
});

test('closing the server drops its connections', async () => {
  const { server, client } = await startServer();
  await server.close();
  expect(await client.finalOutput).toBe('');
});
