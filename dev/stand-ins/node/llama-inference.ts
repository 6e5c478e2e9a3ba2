import { fork } from 'node:child_process';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import type { Inference } from '../../../src/device/inference';
import { getContextOptions, wrapLlamaContext, type LlamaContext } from '../../../src/phone/llama';
import { createPeer } from '../../rpc';
import type { LlamaService } from './llama-process';
import { TINY_WEIGHTS } from './model-source';

/**
 * Loads `path` in real llama.cpp. llama.node prints every prompt's token ids and segfaults after a
 * failed load, so it runs in a child process whose output is discarded.
 */
export async function startLlamaContext(path: string, window: number): Promise<LlamaContext> {
  const child = fork('dev/stand-ins/node/llama-process.ts', {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    env: {
      ...process.env,
      // OpenMP threads spin by default, which stalls generation on a busy computer.
      OMP_WAIT_POLICY: 'passive',
      // Required by `occupyThreadPool`.
      UV_THREADPOOL_SIZE: '1',
    },
  });
  const peer = createPeer((bytes) => child.connected && child.send(bytes, () => undefined));
  child.on('message', (bytes: Uint8Array) => peer.receive(bytes));
  const exited = once(child, 'exit').then(([code, signal]) => {
    throw new Error(`The llama.cpp process exited with ${String(signal ?? code)}`);
  });
  const rejectOnExit = <Result>(call: Promise<Result>) => Promise.race([call, exited]);

  try {
    const service = (await rejectOnExit(peer.theirs())) as LlamaService;
    const context = await rejectOnExit(service.initLlama(getContextOptions(path, window)));
    return {
      ...context,
      getFormattedChat: (...args) => rejectOnExit(context.getFormattedChat(...args)),
      tokenize: (text) => rejectOnExit(context.tokenize(text)),
      completion: (...args) => rejectOnExit(context.completion(...args)),
      clearCache: (clearData) => rejectOnExit(context.clearCache(clearData)),
      release: () => rejectOnExit(context.release()).finally(() => child.kill()),
    };
  } catch (error) {
    child.kill();
    throw error;
  }
}

/** Loads `modelPath` in place of the bundled tiny weights. An imported file loads unchanged. */
export const createLlamaInference = (modelPath: string): Inference => ({
  async load(path, window) {
    const isBundledFile = (await stat(path)).size === TINY_WEIGHTS.length;
    const context = await startLlamaContext(isBundledFile ? modelPath : path, window);
    return wrapLlamaContext(context, window);
  },
});
