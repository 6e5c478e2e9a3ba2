import { isString } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { sourceOf } from '../../src/base/bytes';
import { CHUNK_BYTES } from '../../src/crypto/sealed-stream';
import { addPage, getTools, listPages, saveScan, translateText } from '../../src/features/tools';
import { addFile, findItems, searchItemIds } from '../../src/features/vault';
import { MARKER } from '../support/disk';
import { connectFakeEngine, createFakeScanEngine } from '../support/fake-engines';
import { photo } from '../support/samples';
import { serializeRecords } from './harness/invariants';
import { defineLockingTests } from './harness/locking';

const SAMPLE_POINT_COUNT = 2;
const SAVE_OPTIONS = { name: 'Scan', folderId: null, language: 'en', shouldCreateNote: true };
const MANIFEST = { packs: { 'en-es': { vocabularyFiles: [] } } };
const VIDEO_BYTES = Buffer.alloc(CHUNK_BYTES + 1, MARKER);

/** What the latest run exposed: its `tools`, its loopback `urls`, and its `lateResults`. */
let latestRun;

function startRun({ session, ports }) {
  latestRun = { session, tools: getTools(session, ports), urls: [], lateResults: [] };
  return latestRun;
}

/** Records `result` if it arrives while another session is open. */
function recordResult(app, result) {
  if (app.session !== latestRun.session) latestRun.lateResults.push(result);
}

/** Returns tools that call `engine` through `app.intercept`, so that a lock can occur in each call. */
function startEngineRun(app, engine) {
  const { tools, urls } = startRun(app);
  connectFakeEngine(tools, engine, (args, execute) => {
    urls.push(...args.filter((arg) => isString(arg) && URL.canParse(arg)));
    return app.intercept({ port: 'engine' }, execute);
  });
  return tools;
}

async function verifyDecoy({ session, ports, openHandles }) {
  expect(latestRun.lateResults).toEqual([]);
  expect(latestRun.tools.engines.activePages.getState()).toEqual([]);
  expect(getTools(session, ports).engines).not.toBe(latestRun.tools.engines);

  const decoyUrl = await session.loopback.assetUrl('');
  for (const url of latestRun.urls) {
    const response = await fetch(new URL(new URL(url).pathname, decoyUrl));
    expect(response.status).toBe(404);
  }
  // The server closes a blob after the client has seen the connection drop.
  await vi.waitFor(() => expect([...openHandles.values()].join()).not.toContain('blobs'), 10_000);
}

const COMMON_FIELDS = { initialState: 'unlocked', hasEmptySpace: true, verifyDecoy };
const isEngineCall = ({ port }) => port === 'engine';

const textRecognition = {
  ...COMMON_FIELDS,
  name: 'text recognition',
  canBlock: isEngineCall,
  async run(app, { acknowledge }) {
    const { jobs } = app.session;
    const engine = createFakeScanEngine(() => MARKER);
    const tools = startEngineRun(app, engine);
    await jobs.run(null, async (job) => addPage(tools, sourceOf(await photo()), job));
    acknowledge('page added');
    const pages = await listPages(tools.space, false);
    recordResult(app, await jobs.run(null, (job) => saveScan(tools, pages, SAVE_OPTIONS, job)));
    acknowledge('saved');
  },
  async verify({ space }, { acknowledged }) {
    const pdfCount = (await searchItemIds(space, MARKER)).length;
    const pageCount = (await listPages(space, false)).length;
    if (acknowledged.includes('page added')) expect(pageCount + pdfCount).toBeGreaterThan(0);
    if (acknowledged.includes('saved')) expect(pdfCount).toBe(1);
  },
};

const translation = {
  ...COMMON_FIELDS,
  name: 'translation',
  canBlock: isEngineCall,
  async run(app) {
    const tools = startEngineRun(app, { translateText: async (text) => ({ text }) });
    const request = { text: MARKER, from: 'en', to: 'es' };
    recordResult(app, await app.runJob((job) => translateText(tools, MANIFEST, request, job)));
  },
  verify: async ({ space }) => expect(await serializeRecords(space)).toEqual([]),
};

const playback = {
  ...COMMON_FIELDS,
  name: 'playback',
  canBlock: ({ method }) => method === 'read',
  async prepare({ space, vault }) {
    const id = await addFile(vault, { name: 'Video', folderId: null }, sourceOf(VIDEO_BYTES));
    const [{ blobId }] = await findItems(space, [id], false);
    return { blobId };
  },
  async run(app, { prepared: { blobId } }) {
    const { session, urls } = startRun(app);
    const { url } = await session.loopback.publish('video/mp4', () =>
      session.space.blobs.open(blobId),
    );
    urls.push(url);
    session.jobs.hold();
    for (const seekOffset of [0, CHUNK_BYTES]) {
      if (!session.isOpen()) return;
      const response = await fetch(url, { headers: { range: `bytes=${seekOffset}-` } });
      for await (const chunk of response.body) recordResult(app, chunk.length);
    }
  },
  async verify({ space }, { prepared: { blobId } }) {
    expect(VIDEO_BYTES.equals(await space.blobs.read(blobId))).toBe(true);
  },
};

for (const scenario of [textRecognition, translation, playback])
  await defineLockingTests(scenario, SAMPLE_POINT_COUNT);
