import { throwIfCancelled } from '../../../base/failure';
import { createQueue } from '../../../base/queue';
import type { Device } from '../../../device';
import type { LoadedModel } from '../../../device/inference';
import type { Jobs } from '../../../session/jobs';
import { assistantFailure } from '../failures';
import { changeRecord, modelRecord, WEIGHTS } from './files';
import { writerOver, type Writer } from './writer';

export type RunnerPorts = Pick<Device, 'files' | 'inference'>;

/** A larger window costs memory, and a phone takes long to read a prompt that fills it. */
const WINDOW = 4096;

async function start({ files, inference }: RunnerPorts): Promise<LoadedModel> {
  if ((await files.size(WEIGHTS)) === null) throw assistantFailure('noModel');
  if ((await modelRecord.read(files)).starting) throw assistantFailure('willNotLoad');
  await changeRecord(files, { starting: true });
  let model: LoadedModel | undefined;
  try {
    model = await inference.load(await files.locate(WEIGHTS), WINDOW);
    // Weights are mapped, not read, so only the first token shows whether they fit in memory.
    await model.generate(
      [{ role: 'user', content: 'Hello' }],
      { maxTokens: 1, temperature: 0 },
      () => undefined,
    );
    await changeRecord(files, { starting: false });
    return model;
  } catch {
    await model?.close();
    throw assistantFailure('willNotLoad');
  }
}

/** Loads the model when it is first needed, and lends it to one task at a time. */
export function createRunner(ports: RunnerPorts, jobs: Jobs) {
  const inTurn = createQueue();
  const tasks = new Set<AbortController>();
  let loaded: LoadedModel | null = null;

  return {
    async run<Result>(
      signal: AbortSignal,
      work: (writer: Writer) => Promise<Result>,
    ): Promise<Result> {
      throwIfCancelled(signal);
      const task = new AbortController();
      const cancel = () => task.abort();
      const begin = async () => {
        throwIfCancelled(task.signal);
        loaded ??= await start(ports);
        return work(writerOver(loaded, task.signal));
      };
      tasks.add(task);
      signal.addEventListener('abort', cancel);
      try {
        return await jobs.run(null, () => inTurn(begin));
      } finally {
        tasks.delete(task);
        signal.removeEventListener('abort', cancel);
      }
    },
    /** Ends every task, and frees the model with all that it has read. */
    unload(): Promise<void> {
      for (const task of tasks) task.abort();
      return inTurn(async () => {
        const model = loaded;
        loaded = null;
        await model?.close();
      });
    },
  };
}
