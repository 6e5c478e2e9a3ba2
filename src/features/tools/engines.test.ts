import { expect, test } from 'vitest';
import { getTools } from '.';
import { unlockedPhone } from '../../../test/support/phone';
import { ENGINE_IDLE_TIMEOUT_MS } from './engines';

/** Connects each page immediately to a fake that exposes only its id. */
async function setUpEngines() {
  const { phone, session } = await unlockedPhone();
  const { activePages, qr: engine } = getTools(session, phone.ports).engines;
  activePages.subscribe((pages) =>
    pages.forEach(({ id, onConnect }) => onConnect({ page: { id } })),
  );
  return { phone, session, engine, getActivePages: activePages.getState };
}

const getPageId = async (page) => page.id;

/** Creates a task that calls `onStart` and never settles. */
const createPendingTask = (onStart) => () => new Promise(() => onStart());

test('no page is loaded before the first task', async () => {
  const { getActivePages } = await setUpEngines();
  expect(getActivePages()).toEqual([]);
});

test('each task restarts the idle timeout', async () => {
  const { phone, engine } = await setUpEngines();
  for (let taskCount = 0; taskCount < 3; taskCount++) {
    expect(await engine.runTask(getPageId)).toBe(1);
    phone.advance(ENGINE_IDLE_TIMEOUT_MS - 1);
  }
});

test('the page is unloaded after the idle timeout', async () => {
  const { phone, engine, getActivePages } = await setUpEngines();
  await engine.runTask(getPageId);
  phone.advance(ENGINE_IDLE_TIMEOUT_MS);
  expect(getActivePages()).toEqual([]);
});

test('cancellation rejects the running task and unloads the page', async () => {
  const { engine, getActivePages } = await setUpEngines();
  const controller = new AbortController();
  const task = createPendingTask(() => controller.abort());
  const result = engine.runTask(task, { signal: controller.signal });
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(getActivePages()).toEqual([]);
});

test('after a crash, a queued task runs on a new page', async () => {
  const { engine, getActivePages } = await setUpEngines();
  const crashedResult = engine.runTask(createPendingTask(() => getActivePages()[0].onCrash()));
  const queuedResult = engine.runTask(getPageId);
  await expect(crashedResult).rejects.toMatchObject({ code: 'pageCrashed' });
  expect(await queuedResult).toBe(2);
});

test('locking rejects the running task and unloads the page', async () => {
  const { session, engine, getActivePages } = await setUpEngines();
  const result = engine.runTask(createPendingTask(() => session.close()));
  await expect(result).rejects.toMatchObject({ code: 'locked' });
  expect(getActivePages()).toEqual([]);
});

test('a task is rejected after locking', async () => {
  const { session, engine } = await setUpEngines();
  await session.close();
  await expect(engine.runTask(getPageId)).rejects.toMatchObject({ code: 'locked' });
});
