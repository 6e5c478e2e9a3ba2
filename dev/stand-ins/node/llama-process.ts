/** The child process of `startLlamaContext`. It exposes llama.node with llama.rn's API. */
import { pbkdf2 } from 'node:crypto';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import type { CompletionResult, getContextOptions, LlamaContext } from '../../../src/phone/llama';
import { createPeer } from '../../rpc';

type ContextOptions = ReturnType<typeof getContextOptions>;

interface NodeContext extends Omit<LlamaContext, 'model' | 'tokenize' | 'completion'> {
  getModelInfo(): LlamaContext['model'];
  tokenize(text: string): Promise<{ tokens: Int32Array }>;
  completion(
    request: Parameters<LlamaContext['completion']>[0] & { xtc_probability: number },
    onToken: (data: { token: string }) => void,
  ): Promise<CompletionResult & { stopped_words: boolean; stopped_limited: boolean }>;
}

// An `import` would make tsc check the package's TypeScript source, which is not strict.
const require = createRequire(__filename);
const { loadModel } = require('@fugood/llama.node') as {
  loadModel(options: ContextOptions & { n_threads: number }): Promise<NodeContext>;
};

/**
 * llama.node queues a completion before it registers the handler that marks the context idle. A tiny
 * model can finish in between, which leaves the context busy for good. Occupying the only libuv
 * worker for some milliseconds delays the completion until the handler is registered.
 */
function occupyThreadPool() {
  pbkdf2('', '', 100_000, 32, 'sha256', () => undefined);
}

const service = {
  async initLlama(options: ContextOptions): Promise<LlamaContext> {
    const context = await loadModel({
      ...options,
      n_threads: Math.ceil(availableParallelism() / 2),
    });
    return {
      model: { metadata: context.getModelInfo().metadata },
      getFormattedChat: (...args) => context.getFormattedChat(...args),
      tokenize: async (text) => ({ tokens: [...(await context.tokenize(text)).tokens] }),
      async completion(request, onToken) {
        occupyThreadPool();
        // Unlike llama.rn, llama.node enables the XTC sampler by default, which discards top tokens.
        const options = { ...request, xtc_probability: 0 };
        const result = await context.completion(options, ({ token }) => onToken({ token }));
        return {
          ...result,
          stopped_word: result.stopped_words,
          stopped_limit: result.stopped_limited,
        };
      },
      stopCompletion: () => context.stopCompletion(),
      clearCache: (clearData) => context.clearCache(clearData),
      release: () => context.release(),
    };
  },
};

export type LlamaService = typeof service;

const peer = createPeer((bytes) => process.send?.(bytes), service);
process.on('message', (bytes: Uint8Array) => peer.receive(bytes));
// `process.exit` would block until a pending completion ends.
process.on('disconnect', () => process.kill(process.pid));
