import { expect, onTestFinished, test, vi } from 'vitest';
import { cannedInference } from '../../../../dev/stand-ins/node/canned-inference';
import { waitUntil } from '../../../../test/support/assistant';
import { MODEL_FILE, setUpModelHost } from '../../../../test/support/model-host';
import { picked } from '../../../../test/support/phone';
import { MINUTE } from '../../../base/calendar';

const getModelName = (model) =>
  model.run(new AbortController().signal, async ({ modelName }) => modelName);

async function setUpImportedModel() {
  const fixture = await setUpModelHost();
  await fixture.model.importFile(picked('any-name.bin', MODEL_FILE));
  return fixture;
}

test('imports a GGUF file without a network request', async () => {
  const fixture = await setUpImportedModel();
  await fixture.expectInstalled();
  expect(fixture.requestHeaders).toEqual([]);
});

test('rejects an import that is not a GGUF file', async () => {
  const { model } = await setUpModelHost();
  await expect(model.importFile(picked('a.gguf', '%PDF'))).rejects.toThrow(/not a model/);
  await expect(model.importFile(picked('a.gguf', ''))).rejects.toThrow(/not a model/);
});

test('deletes the partial copy of an import that cannot be read', async () => {
  const { model, listModelFiles } = await setUpModelHost();
  const truncatedSource = {
    size: MODEL_FILE.length,
    read: async () => MODEL_FILE.subarray(0, 4),
    close() {},
  };
  await expect(model.importFile({ open: () => truncatedSource })).rejects.toThrow(/not be read/);
  expect(await listModelFiles()).toEqual([]);
});

test('checks free space before an import', async () => {
  const { model, ports } = await setUpModelHost();
  ports.files.freeBytes = async () => 16 * 1024 * 1024 + MODEL_FILE.length - 1;
  await expect(model.importFile(picked('a.gguf', MODEL_FILE))).rejects.toThrow(/free space/);
});

test('remove deletes the model file', async () => {
  const fixture = await setUpImportedModel();
  await fixture.model.remove();
  await fixture.expectState({ status: 'absent', bytesDone: 0 });
  expect(await fixture.listModelFiles()).toEqual([]);
});

test('concurrent tasks share one load', async () => {
  const { model, ports } = await setUpImportedModel();
  const load = vi.spyOn(ports.inference, 'load');
  await Promise.all([getModelName(model), getModelName(model)]);
  expect(load).toHaveBeenCalledOnce();
});

test('a model that fails to load is unusable until the owner allows a reload', async () => {
  const { model, ports, expectState } = await setUpImportedModel();
  vi.spyOn(ports.inference, 'load').mockRejectedValueOnce(new Error('Out of memory'));
  await expect(getModelName(model)).rejects.toThrow(/did not start/);
  await expectState({ status: 'unusable', problem: expect.stringMatching(/did not start/) });
  await model.allowReload();
  expect(await getModelName(model)).toBe('a canned stand-in');
});

test('a model that killed the app while loading is not loaded again after the restart', async () => {
  const fixture = await setUpImportedModel();
  const loadUntilTestEnds = vi.fn(
    () => new Promise((_resolve, reject) => (fixture.rejectLoad = reject)),
  );
  fixture.ports.inference.load = loadUntilTestEnds;
  getModelName(fixture.model).catch(() => {});
  await waitUntil(() => expect(loadUntilTestEnds).toHaveBeenCalled());

  fixture.ports.inference.load = vi.fn(cannedInference.load);
  await fixture.restartApp();
  onTestFinished(() => fixture.rejectLoad());
  await fixture.expectState({ status: 'unusable' });
  await expect(getModelName(fixture.model)).rejects.toThrow(/did not start/);
  expect(fixture.ports.inference.load).not.toHaveBeenCalled();
});

test('a load that outlasts a lock does not make the model unusable in the next session', async () => {
  const fixture = await setUpImportedModel();
  let rejectLoad;
  const pendingLoad = new Promise((_resolve, reject) => (rejectLoad = reject));
  const load = vi.spyOn(fixture.ports.inference, 'load').mockReturnValue(pendingLoad);
  getModelName(fixture.model).catch(() => {});
  await waitUntil(() => expect(load).toHaveBeenCalled());
  onTestFinished(() => rejectLoad());

  const locked = fixture.session.close();
  fixture.phone.advance(MINUTE);
  await locked;
  await fixture.restartApp();
  await waitUntil(() => expect(fixture.getState().status).not.toBe('unknown'));
  expect(fixture.getState().status).toBe('ready');
});
