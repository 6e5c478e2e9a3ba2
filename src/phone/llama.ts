/** Implements the inference port on a llama.rn context. It imports no native code, so Node can run it. */
import type { ChatMessage, LoadedModel } from '../device/inference';

const TEMPLATE_OPTIONS = { jinja: true, enable_thinking: false, add_generation_prompt: true };

export interface CompletionResult {
  text: string;
  stopped_eos: boolean;
  /** llama.rn declares a string and a number for these two, and returns booleans. */
  stopped_word: boolean | string;
  stopped_limit: boolean | number;
  context_full: boolean;
}

/** The subset of llama.rn's `LlamaContext` that the app uses. */
export interface LlamaContext {
  model: { metadata: object };
  getFormattedChat(
    messages: ChatMessage[],
    template: null,
    options: typeof TEMPLATE_OPTIONS,
  ): Promise<{ prompt: string }>;
  tokenize(text: string): Promise<{ tokens: number[] }>;
  completion(
    options: typeof TEMPLATE_OPTIONS & {
      messages: ChatMessage[];
      n_predict: number;
      temperature: number;
      grammar?: string;
    },
    onToken: (data: { token: string }) => void,
  ): Promise<CompletionResult>;
  stopCompletion(): Promise<void>;
  clearCache(clearData: boolean): Promise<void>;
  release(): Promise<void>;
}

export const getContextOptions = (path: string, window: number) => ({
  model: path,
  n_ctx: window,
  n_parallel: 1,
  // Context shifting would silently drop the start of a prompt.
  ctx_shift: false,
  // The native loop checks for a stop between prompt batches, so small batches stop sooner.
  n_batch: 256,
  use_mmap: true,
  use_mlock: false,
});

export function wrapLlamaContext(context: LlamaContext, window: number): LoadedModel {
  const metadata = context.model.metadata as Partial<Record<string, string>>;
  const trainedWindow = metadata[`${metadata['general.architecture'] ?? ''}.context_length`];
  let request = new AbortController();

  return {
    name: metadata['general.name'] ?? 'the model',
    window: Math.min(window, Number(trainedWindow ?? window)),

    async countTokens(messages) {
      const { prompt } = await context.getFormattedChat(messages, null, TEMPLATE_OPTIONS);
      const { tokens } = await context.tokenize(prompt);
      // `completion` may prepend a BOS token, which `tokenize` omits.
      return tokens.length + 1;
    },

    async generate(messages, { maxTokens, temperature, grammar }, onText) {
      request = new AbortController();
      const { signal } = request;
      const result = await context.completion(
        { ...TEMPLATE_OPTIONS, messages, n_predict: maxTokens, temperature, grammar },
        ({ token }) => {
          // llama.rn resets its stop flag when the native loop starts, so an early stop is repeated.
          if (signal.aborted && signal === request.signal) void context.stopCompletion();
          if (!signal.aborted) onText(token);
        },
      );
      const isTruncated = Boolean(result.stopped_limit) || result.context_full;
      const isComplete = result.stopped_eos || Boolean(result.stopped_word);
      // llama.rn resolves with partial text and no stop reason when `llama_decode` fails.
      if (!isComplete && !isTruncated && !signal.aborted)
        throw new Error('llama_decode failed: the completion has no stop reason');
      return { text: result.text, isTruncated };
    },

    async stop() {
      request.abort();
      await context.stopCompletion();
    },

    async close() {
      try {
        // `release` frees the KV cache without zeroing it.
        await context.clearCache(true);
      } finally {
        await context.release();
      }
    },
  };
}
