import { createBridge } from '../../src/engines/bridge';
import { engineFailure } from '../../src/engines/failures';
import type { TranslationPack } from '../../src/engines/tool-messages';
import { requireWebAssembly, serveEngine } from '../tool';
import type { PackWorker } from './pack.worker';
import { runPipeline } from './pipeline';

function startWorker(pack: TranslationPack) {
  const worker = new Worker('pack.worker.js');
  const bridge = createBridge<PackWorker, object>({}, (message) => worker.postMessage(message));
  worker.onmessage = ({ data }: MessageEvent<string>) => bridge.receive(data);
  worker.onerror = () => bridge.close(engineFailure('pageCrashed'));
  const packLoaded = bridge.remote.loadPack(pack).catch(() => {
    throw engineFailure('packUnusable');
  });
  return {
    directoryUrl: pack.directoryUrl,
    terminate: () => worker.terminate(),
    async translateBatch(sentences: string[]) {
      await packLoaded;
      return bridge.remote.translateBatch(sentences);
    },
  };
}

let activeWorker: ReturnType<typeof startWorker> | undefined;

/** Runs one pack at a time. WebAssembly memory never shrinks, so only terminating its worker frees it. */
function getWorker(pack: TranslationPack) {
  if (activeWorker?.directoryUrl !== pack.directoryUrl) {
    activeWorker?.terminate();
    activeWorker = startWorker(pack);
  }
  return activeWorker;
}

serveEngine<'translate'>(({ onProgress }) => ({
  translateText(text, packs, separator) {
    requireWebAssembly();
    const stages = packs.map((pack) => (batch: string[]) => getWorker(pack).translateBatch(batch));
    return runPipeline(text, stages, separator, onProgress);
  },
}));
