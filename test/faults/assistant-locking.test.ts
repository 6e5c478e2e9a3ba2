import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { localModelSource, TINY_WEIGHTS } from '../../dev/stand-ins/node/model-source';
import { assistantOf } from '../../src/features/assistant';
import { MODEL_FOLDER, WEIGHTS } from '../../src/features/assistant/model/files';
import { createTextNote } from '../../src/features/notes';
import { createScriptedInference, waitUntil } from '../support/assistant';
import { MARKER } from '../support/disk';
import { interceptPort } from './harness/interception';
import { defineLockingTests } from './harness/locking';

/** Each response ends after this many bytes, so that a download takes several requests. */
const RESPONSE_BYTES = 800;

const shortResponseSource = {
  offer: localModelSource.offer,
  async open(offset) {
    const bytes = TINY_WEIGHTS.subarray(offset, offset + RESPONSE_BYTES);
    const pieces = [{ offset, bytes, fileSize: TINY_WEIGHTS.length }];
    return { read: async () => pieces.shift() ?? null, close: async () => {} };
  },
};

/** Creates the assistant of the open session. `lateOperations` are its port calls after the lock. */
function createAssistant(app) {
  const { session } = app;
  const lateOperations = [];
  function intercept(operation, execute) {
    if (!session.isOpen()) lateOperations.push(operation);
    return app.intercept(operation, execute);
  }

  const { inference, calls } = createScriptedInference(() => `About ${MARKER}.`);
  const load = async () => interceptPort('inference', await inference.load(), intercept);
  const ports = {
    ...app.ports,
    inference: interceptPort('inference', { load }, intercept),
    modelSource: interceptPort('modelSource', shortResponseSource, intercept),
  };
  return { ...assistantOf(session, ports), calls, lateOperations };
}

const waitForStatus = (model, expectedStatus) =>
  waitUntil(() => expect(model.state.getState().status).toMatch(expectedStatus));

const importModel = (app, { model }) => model.importFile(app.pickFile('tiny.gguf', TINY_WEIGHTS));

const readWeights = async (app) => readFileSync(await app.ports.files.locate(WEIGHTS));

const SCENARIO_DEFAULTS = { initialState: 'unlocked', hasEmptySpace: true, verify() {} };

const chatScenario = {
  ...SCENARIO_DEFAULTS,
  name: 'chat',
  async prepare(app) {
    await importModel(app, createAssistant(app));
    return createTextNote(app.space, { title: 'Ferry', text: `${MARKER} takes the ferry.` });
  },
  async run(app, { prepared: noteId }) {
    const { session } = app;
    app.realAssistant = createAssistant(app);
    const requests = [
      { task: 'summarize', noteId },
      { task: 'followUp', text: `Name ${MARKER} first` },
      { task: 'ask', text: 'Who takes the ferry?' },
      { task: 'grammar', noteId },
    ];
    for (const request of requests)
      if (session.isOpen()) await app.realAssistant.chat.sendRequest(request);
  },
  async verifyDecoy(app) {
    const { chat, calls, lateOperations } = app.realAssistant;
    expect(chat.state.getState().turns).toEqual([]);
    await waitUntil(() => expect(calls.closeCount).toBe(calls.loadCount));
    expect(JSON.stringify(lateOperations.map(({ args }) => args))).not.toContain(MARKER);

    const decoy = createAssistant(app);
    await waitForStatus(decoy.model, 'ready');
    await decoy.chat.sendRequest({ task: 'followUp', text: 'Who takes the ferry?' });
    expect(decoy.chat.state.getState().turns).toMatchObject([{ answer: { kind: 'noRecords' } }]);
  },
};

const downloadScenario = {
  ...SCENARIO_DEFAULTS,
  name: 'model download',
  run(app) {
    app.realAssistant = createAssistant(app);
    return app.realAssistant.model.download('any');
  },
  async verifyDecoy(app) {
    const lateMethods = app.realAssistant.lateOperations.map(({ method }) => method);
    expect(lateMethods, 'network use while locked').not.toContain('read');
    // The model belongs to the install, so the next session completes the download.
    await waitForStatus(createAssistant(app).model, 'ready');
    expect(await readWeights(app)).toEqual(TINY_WEIGHTS);
  },
};

const importScenario = {
  ...SCENARIO_DEFAULTS,
  name: 'model import',
  run: (app) => importModel(app, createAssistant(app)),
  async verifyDecoy(app) {
    await waitForStatus(createAssistant(app).model, /absent|ready/);
    const fileNames = await app.ports.files.list(MODEL_FOLDER);
    expect(fileNames).not.toContain('import.part');
    if (fileNames.length > 0) expect(await readWeights(app)).toEqual(TINY_WEIGHTS);
  },
};

await defineLockingTests(chatScenario, 2);
await defineLockingTests(downloadScenario, 2);
await defineLockingTests(importScenario);
