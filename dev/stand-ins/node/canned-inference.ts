import { setTimeout as sleep } from 'node:timers/promises';
import { sumBy } from 'es-toolkit';
import { closing } from '../../../src/base/closing';
import type { ChatMessage, Inference } from '../../../src/device/inference';
import { openReader } from './files';
import { TINY_WEIGHTS } from './model-source';

const CANNED =
  'This is a canned reply from the preview’s stand-in. For real answers, start the preview with PREVIEW_MODEL set to a GGUF file.';

/** A proofreader must give the text back, so there the stand-in mends two slips and no others. */
function cannedReply(messages: ChatMessage[]): string {
  if (!messages[0]?.content.includes('proofreader')) return CANNED;
  return (messages.at(-1)?.content ?? '').replace(/\bteh\b/g, 'the').replace(/\bi\b/g, 'I');
}

export const cannedInference: Inference = {
  async load(path, window) {
    const magicAndVersion = await closing(openReader(path), (file) => file.read(0, 8));
    if (!TINY_WEIGHTS.subarray(0, 8).equals(magicAndVersion)) throw new Error('Not a GGUF file');
    const run = { stopped: false };
    return {
      name: 'a canned stand-in',
      window,
      countTokens: (messages) =>
        Promise.resolve(sumBy(messages, ({ content }) => 4 + (Buffer.byteLength(content) >> 2))),
      async generate(messages, { maxTokens }, onText) {
        Object.assign(run, { stopped: false });
        const words = cannedReply(messages).split(/(?= )/);
        let text = '';
        for (const word of words.slice(0, maxTokens)) {
          await sleep(text ? 5 : 100);
          if (run.stopped) break;
          text += word;
          onText(word);
        }
        return { text, cut: words.length > maxTokens };
      },
      stop: () => Promise.resolve(void (run.stopped = true)),
      close: () => Promise.resolve(),
    };
  },
};
