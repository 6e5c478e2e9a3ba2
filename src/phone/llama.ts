/** The part of llama.rn's API that llama.node shares, so that the preview runs this very code. */
import type { ChatMessage, LoadedModel } from '../device/inference';

const TEMPLATE_OPTIONS = { jinja: true, enable_thinking: false, add_generation_prompt: true };

export interface LlamaContext {
  getFormattedChat(
    messages: ChatMessage[],
    template: undefined,
    options: typeof TEMPLATE_OPTIONS,
  ): Promise<{ prompt: string }> | { prompt: string };
  tokenize(text: string): Promise<{ tokens: ArrayLike<number> }>;
  completion(
    options: typeof TEMPLATE_OPTIONS & {
      messages: ChatMessage[];
      n_predict: number;
      temperature: number;
    },
    onToken: (data: { token: string }) => void,
  ): Promise<{ text: string; tokens_predicted: number }>;
  stopCompletion(): unknown;
  clearCache(clearData: boolean): unknown;
  release(): Promise<void>;
}

/** One conversation at a time, which must never be shifted to make room. */
export const contextOptions = (path: string, window: number) => ({
  model: path,
  n_ctx: window,
  n_parallel: 1,
  ctx_shift: false,
  // Stop is noticed between batches of a prompt.
  n_batch: 256,
  use_mmap: true,
  use_mlock: false,
});

/** `metadata` holds the keys of the GGUF file. */
export function modelOver(
  context: LlamaContext,
  metadata: Partial<Record<string, string>>,
  window: number,
): LoadedModel {
  const trainedWindow = metadata[`${metadata['general.architecture'] ?? ''}.context_length`];
  let stopping = false;

  return {
    name: metadata['general.name'] ?? 'the model',
    window: Math.min(window, Number(trainedWindow ?? window)),
    async countTokens(messages) {
      const { prompt } = await context.getFormattedChat(messages, undefined, TEMPLATE_OPTIONS);
      // A completion may put a start token before these.
      return (await context.tokenize(prompt)).tokens.length + 1;
    },
    async generate(messages, { maxTokens, temperature }, onText) {
      stopping = false;
      const result = await context.completion(
        { ...TEMPLATE_OPTIONS, messages, n_predict: maxTokens, temperature },
        // A stop that comes before the native loop has begun is forgotten, so it is repeated.
        ({ token }) => void (stopping ? context.stopCompletion() : onText(token)),
      );
      return { text: result.text, cut: result.tokens_predicted >= maxTokens - 1 };
    },
    async stop() {
      stopping = true;
      await context.stopCompletion();
    },
    async close() {
      try {
        // Freed memory keeps its content, so the cache is zeroed first.
        await context.clearCache(true);
      } finally {
        await context.release();
      }
    },
  };
}
