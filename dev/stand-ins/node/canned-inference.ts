import { setTimeout as sleep } from 'node:timers/promises';
import { sumBy } from 'es-toolkit';
import { closing } from '../../../src/base/closing';
import type { ChatMessage, Inference } from '../../../src/device/inference';
import { openReader } from './files';
import { TINY_WEIGHTS } from './model-source';

const CANNED_REPLY =
  'This is a canned reply from the preview’s stand-in. For real answers, start the preview with PREVIEW_MODEL set to a GGUF file.';
const FIRST_WORD_DELAY_MS = 100;
const WORD_DELAY_MS = 5;

/** Proofreading rejects a reply that is a different text, so it gets its input with two typos fixed. */
function getCannedReply(messages: ChatMessage[]): string {
  if (!messages[0]?.content.includes('proofreader')) return CANNED_REPLY;
  return (messages.at(-1)?.content ?? '').replace(/\bteh\b/g, 'the').replace(/\bi\b/g, 'I');
}

export const cannedInference: Inference = {
  async load(path, window) {
    const magicAndVersion = await closing(openReader(path), (file) => file.read(0, 8));
    if (!TINY_WEIGHTS.subarray(0, 8).equals(magicAndVersion))
      throw new Error(`${path} is not a GGUF version 3 file`);
    let request = new AbortController();
    return {
      name: 'a canned stand-in',
      window,
      countTokens: (messages) =>
        Promise.resolve(
          sumBy(messages, ({ content }) => 4 + Math.floor(Buffer.byteLength(content) / 4)),
        ),
      async generate(messages, { maxTokens }, onText) {
        request = new AbortController();
        const words = getCannedReply(messages).split(/(?= )/);
        let text = '';
        for (const word of words.slice(0, maxTokens)) {
          await sleep(text ? WORD_DELAY_MS : FIRST_WORD_DELAY_MS);
          if (request.signal.aborted) return { text, isTruncated: false };
          text += word;
          onText(word);
        }
        return { text, isTruncated: words.length > maxTokens };
      },
      stop: () => Promise.resolve(request.abort()),
      close: () => Promise.resolve(),
    };
  },
};
