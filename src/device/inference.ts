export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Sampling {
  maxTokens: number;
  /** 0 selects greedy decoding. */
  temperature: number;
  /** A GBNF grammar that constrains the reply. */
  grammar?: string;
}

export interface Reply {
  text: string;
  /** Whether generation ended at `maxTokens` instead of an end-of-turn token. */
  isTruncated: boolean;
}

/** A model in memory. Only `stop` may be called while another call is pending. */
export interface LoadedModel {
  name: string;
  /** The context window: the token limit for a prompt and its reply together. */
  window: number;
  /** Measures a prompt with the model's tokenizer, chat template included. */
  countTokens(messages: ChatMessage[]): Promise<number>;
  /** Calls `onText` with each new piece of the reply. After a rejection, reload the model. */
  generate(
    messages: ChatMessage[],
    sampling: Sampling,
    onText: (piece: string) => void,
  ): Promise<Reply>;
  /** Makes a pending `generate` resolve with its partial reply. */
  stop(): Promise<void>;
  /** Zeroes the prompt cache and frees the model. */
  close(): Promise<void>;
}

export interface Inference {
  /** Loads the GGUF file at the absolute `path`. `window` is capped at the model's trained context. */
  load(path: string, window: number): Promise<LoadedModel>;
}
