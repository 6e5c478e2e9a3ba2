import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { expect, onTestFinished } from 'vitest';
import { cannedInference } from '../../dev/stand-ins/node/canned-inference';
import { TINY_WEIGHTS } from '../../dev/stand-ins/node/model-source';
import { assistantOf } from '../../src/features/assistant';
import { MODEL_FOLDER, WEIGHTS } from '../../src/features/assistant/model/files';
import { httpModelSource } from '../../src/phone/model-source';
import { waitUntil } from './assistant';
import { PIN, unlockedPhone } from './phone';

export const MODEL_FILE = Buffer.concat([TINY_WEIGHTS, randomBytes(3_000_000)]);
const RETRY_DELAY_MS = 1000;

const getSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Serves request N with `handlers[N]`, and every later request with the last handler. */
async function startHost(handlers) {
  const requestHeaders = [];
  const server = createServer((request, response) => {
    const handleRequest = handlers[requestHeaders.length] ?? handlers.at(-1);
    requestHeaders.push(request.headers);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { requestHeaders, url: `http://127.0.0.1:${server.address().port}/model.gguf` };
}

/** Fires the delay between retries at once. The stall timeout still needs `phone.advance`. */
const skipRetryDelays = (clock) => ({
  ...clock,
  after(delay, callback) {
    if (delay > RETRY_DELAY_MS) return clock.after(delay, callback);
    callback();
    return () => {};
  },
});

/** Returns an unlocked phone that downloads `file` from a loopback host through the phone's adapter. */
export async function setUpModelHost(handlers = [], file = MODEL_FILE) {
  const { requestHeaders, url } = await startHost(handlers);
  const { phone, session } = await unlockedPhone();
  const ports = {
    ...phone.ports,
    files: { ...phone.ports.files },
    clock: skipRetryDelays(phone.ports.clock),
    inference: { ...cannedInference },
    modelSource: httpModelSource(fetch, { url, size: file.length, sha256: getSha256(file) }),
  };
  const fixture = {
    phone,
    ports,
    session,
    requestHeaders,
    model: assistantOf(session, ports).model,
    getState: () => fixture.model.state.getState(),
    getRangeOffsets: () => requestHeaders.map(({ range }) => Number(/\d+/.exec(range))),
    listModelFiles: () => ports.files.list(MODEL_FOLDER),
    expectState: (expected) => waitUntil(() => expect(fixture.getState()).toMatchObject(expected)),
    async expectInstalled() {
      await fixture.expectState({ status: 'ready' });
      expect(await fixture.listModelFiles()).toEqual(['weights.gguf']);
      expect(getSha256(readFileSync(await ports.files.locate(WEIGHTS)))).toBe(getSha256(file));
    },
    /** Opens a new session without closing the old one, as after a kill. */
    async restartApp() {
      const nextSession = await phone.unlock(PIN);
      onTestFinished(() => nextSession.close());
      fixture.model = assistantOf(nextSession, ports).model;
    },
  };
  await fixture.expectState({ status: 'absent', bytesTotal: file.length });
  return fixture;
}
