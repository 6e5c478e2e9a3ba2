import { throwIfCancelled } from '../../../base/failure';
import type { ChatMessage, LoadedModel, Reply } from '../../../device/inference';
import { assistantFailure } from '../failures';

/** The only way to the model. No prompt gets through that would pass its window. */
export interface Writer {
  name: string;
  /** The longest reply, in tokens. Room for one is always kept. */
  replyTokens: number;
  /** How many more tokens this prompt could hold. Negative when it is too long. */
  room(messages: ChatMessage[]): Promise<number>;
  /** `onText` gets the whole reply so far. */
  write(
    messages: ChatMessage[],
    options?: { temperature?: number; maxTokens?: number; onText?: (text: string) => void },
  ): Promise<Reply>;
}

const JOINER = '\u2060';

/**
 * The tokenizer reads markers such as `<|im_end|>`, `<end_of_turn>` and `[INST]` wherever they
 * stand, so a record could pose as the app or the owner. An invisible character breaks them.
 */
const defused = (messages: ChatMessage[]): ChatMessage[] =>
  messages.map(({ role, content }) => ({
    role,
    content: content
      .replace(/<(?=[|｜]|\/?\w+\|?>)|\[(?=\/?[A-Z_]+\])/g, `$&${JOINER}`)
      // Native code stops at a NUL, and refuses half a surrogate pair.
      .replace(/[\0\ud800-\udfff]/gu, ' '),
  }));

/** Some models think aloud even when they are told not to. */
const spoken = (text: string): string =>
  text
    .replace(/^\s*<think>[^]*?(<\/think>|$)/, '')
    .replaceAll(JOINER, '')
    .trim();

export function writerOver(model: LoadedModel, signal: AbortSignal): Writer {
  const replyTokens = Math.min(640, Math.floor(model.window / 4));

  async function room(messages: ChatMessage[]) {
    const tokens = await model.countTokens(defused(messages));
    throwIfCancelled(signal);
    return model.window - replyTokens - tokens;
  }

  return {
    name: model.name,
    replyTokens,
    room,
    async write(messages, { temperature = 0, maxTokens = replyTokens, onText } = {}) {
      if ((await room(messages)) < 0) throw assistantFailure('tooLong');
      const sampling = { temperature, maxTokens: Math.min(maxTokens, replyTokens) };
      const stop = () => void model.stop().catch(() => undefined);
      let soFar: string | null = '';
      signal.addEventListener('abort', stop);
      try {
        const { text, cut } = await model.generate(defused(messages), sampling, (piece) => {
          if (soFar !== null && !signal.aborted) onText?.(spoken((soFar += piece)));
        });
        throwIfCancelled(signal);
        return { text: spoken(text), cut };
      } finally {
        // The last pieces can arrive after the whole reply has.
        soFar = null;
        signal.removeEventListener('abort', stop);
      }
    },
  };
}
