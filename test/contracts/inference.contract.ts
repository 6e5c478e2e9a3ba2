import type { Device } from '../../src/device';
import type { ChatMessage, LoadedModel } from '../../src/device/inference';
import { downloadModel, type DownloadPorts } from '../../src/features/assistant/model/download';
import { WEIGHTS } from '../../src/features/assistant/model/files';
import { replaceFile } from '../../src/storage/disk';
import { assertRejects, assertTrue, waitUntil } from './assertions';
import { defineContract, type TestContext } from './contract';

const WINDOW = 1024;

const toPrompt = (content: string): ChatMessage[] => [{ role: 'user', content }];

const generateStory = (model: LoadedModel, maxTokens: number, pieces: string[] = []) =>
  model.generate(
    toPrompt('Tell a very long story about a lighthouse.'),
    { maxTokens, temperature: 0 },
    (piece) => void pieces.push(piece),
  );

async function loadModel(ports: DownloadPorts & Pick<Device, 'inference'>, context: TestContext) {
  const { files, inference, modelSource } = ports;
  if ((await files.size(WEIGHTS)) === null) {
    assertTrue(modelSource.offer, 'the build sets MODEL_URL');
    await context.promptTester('The model will now be downloaded, and kept. Join a Wi-Fi network.');
    const { signal } = new AbortController();
    await downloadModel(ports, modelSource.offer, { signal, progress: () => undefined });
  }
  const model = await inference.load(await files.locate(WEIGHTS), WINDOW);
  context.addCleanup(() => model.close());
  return model;
}

export default defineContract(
  'Inference',
  ['inference', 'modelSource', 'files', 'cipher', 'clock'],
  {
    async 'counts a prompt that exceeds the window in full'(ports, context) {
      const model = await loadModel(ports, context);
      const tokenCount = await model.countTokens(toPrompt('word '.repeat(2 * WINDOW)));
      assertTrue(tokenCount > 2 * WINDOW, 'every word and the chat template are counted');
    },

    async 'streams a reply up to maxTokens'(ports, context) {
      const model = await loadModel(ports, context);
      const pieces: string[] = [];
      const startTime = ports.clock.elapsed();
      const reply = await generateStory(model, 12, pieces);
      context.logMessage(`12 tokens in ${Math.round(ports.clock.elapsed() - startTime)} ms`);
      assertTrue(reply.isTruncated, 'the reply is marked as truncated');
      assertTrue(!reply.text.includes('<think>'), 'thinking is disabled');
      await waitUntil(
        () => pieces.length > 1 && pieces.join('') === reply.text,
        'the pieces concatenate to the reply',
      );
    },

    async 'stop ends only the pending reply'(ports, context) {
      const model = await loadModel(ports, context);
      const [stoppedReply] = await Promise.all([generateStory(model, 500), model.stop()]);
      assertTrue(
        !stoppedReply.isTruncated && stoppedReply.text.length < 100,
        'the reply ends early',
      );
      const nextReply = await generateStory(model, 6);
      assertTrue(nextReply.isTruncated, 'the next reply runs to maxTokens');
    },

    async 'rejects a file that is not a model'({ files, inference }, context) {
      context.addCleanup(() => files.remove('contract-model'));
      await replaceFile(files, 'contract-model/invalid.gguf', new Uint8Array(64));
      const path = await files.locate('contract-model/invalid.gguf');
      await assertRejects(inference.load(path, WINDOW), 'load rejects');
    },
  },
);
