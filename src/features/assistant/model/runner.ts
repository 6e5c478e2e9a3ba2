import { throwIfCancelled } from '../../../base/failure';
import { createQueue } from '../../../base/queue';
import type { Device } from '../../../device';
import type { LoadedModel } from '../../../device/inference';
import type { Jobs } from '../../../session/jobs';
import { assistantFailure } from '../failures';
import { changeRecord, modelRecord, WEIGHTS } from './files';
import { createTextGenerator, type TextGenerator } from './generator';

export type RunnerPorts = Pick<Device, 'files' | 'inference'>;

/** In tokens. A larger window costs memory, and a phone is slow to process a prompt that fills it. */
const CONTEXT_WINDOW = 4096;

/** The persisted `starting` flag stays set if loading fails or kills the app, and blocks a reload. */
async function loadModel(
  { files, inference }: RunnerPorts,
  signal: AbortSignal,
): Promise<LoadedModel> {
  if ((await files.size(WEIGHTS)) === null) throw assistantFailure('noModel');
  if ((await modelRecord.read(files)).starting) throw assistantFailure('willNotLoad');
  throwIfCancelled(signal);
  const clearFlag = () => changeRecord(files, { starting: false });
  // A load cannot be stopped and may outlast a lock. The next session must not take it for a failure.
  const onAbort = () => void clearFlag().catch(() => undefined);
  signal.addEventListener('abort', onAbort);
  await changeRecord(files, { starting: true });
  let model: LoadedModel | undefined;
  try {
    model = await inference.load(await files.locate(WEIGHTS), CONTEXT_WINDOW);
    // Weights are memory-mapped, so only generating a token shows whether they fit in memory.
    await model.generate(
      [{ role: 'user', content: 'Hello' }],
      { maxTokens: 1, temperature: 0 },
      () => undefined,
    );
    await clearFlag();
    return model;
  } catch {
    await model?.close().catch(() => undefined);
    throw assistantFailure('willNotLoad');
  } finally {
    signal.removeEventListener('abort', onAbort);
  }
}

/** Loads the model on first use and runs one task on it at a time. */
export function createRunner(ports: RunnerPorts, jobs: Jobs) {
  const enqueue = createQueue();
  const controllers = new Set<AbortController>();
  let loadedModel: LoadedModel | null = null;

  async function closeModel() {
    const model = loadedModel;
    loadedModel = null;
    await model?.close();
  }

  async function runTask<Result>(
    signal: AbortSignal,
    task: (generator: TextGenerator) => Promise<Result>,
  ) {
    throwIfCancelled(signal);
    loadedModel ??= await loadModel(ports, signal);
    try {
      return await task(createTextGenerator(loadedModel, signal));
    } catch (error) {
      // After one failed command buffer, the Metal backend fails every call until it is recreated.
      if (assistantFailure.is(error, 'generationFailed')) await closeModel().catch(() => undefined);
      throw error;
    }
  }

  return {
    async run<Result>(
      signal: AbortSignal,
      task: (generator: TextGenerator) => Promise<Result>,
    ): Promise<Result> {
      throwIfCancelled(signal);
      const controller = new AbortController();
      const abortTask = () => controller.abort();
      controllers.add(controller);
      signal.addEventListener('abort', abortTask);
      try {
        return await jobs.run(null, () => enqueue(() => runTask(controller.signal, task)));
      } finally {
        controllers.delete(controller);
        signal.removeEventListener('abort', abortTask);
      }
    },
    /** Aborts every task, then frees the model and its prompt cache. */
    unload(): Promise<void> {
      for (const controller of controllers) controller.abort();
      return enqueue(closeModel);
    },
  };
}
