import { stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import type { Inference } from '../../../src/device/inference';
import { contextOptions, modelOver, type LlamaContext } from '../../../src/phone/llama';
import { TINY_WEIGHTS } from './model-source';

/** Its types are TypeScript source that fails this project's checks, so the compiler must not follow it. */
const LIBRARY = '@fugood/llama.node';

interface Library {
  loadModel(
    options: ReturnType<typeof contextOptions> & { n_threads: number },
  ): Promise<LlamaContext & { getModelInfo(): { metadata: Record<string, string> } }>;
}

/** Real llama.cpp. The tiny weights stand for `modelFile`, and an imported file loads as it is. */
export const llamaInference = (modelFile: string): Inference => ({
  async load(path, window) {
    const { loadModel } = (await import(LIBRARY)) as Library;
    const isTiny = (await stat(path)).size === TINY_WEIGHTS.length;
    const context = await loadModel({
      ...contextOptions(isTiny ? modelFile : path, window),
      n_threads: Math.ceil(availableParallelism() / 2),
    });
    const model = modelOver(context, context.getModelInfo().metadata, window);
    let generating: Promise<unknown> = Promise.resolve();
    return {
      ...model,
      generate: (...request) => (generating = model.generate(...request)),
      // The host outlives a killed app, and then closes a model that may still be writing.
      async close() {
        await Promise.allSettled([model.stop(), generating]);
        await model.close();
      },
    };
  },
});
