export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Sampling {
  maxTokens: number;
  /** At 0 the likeliest token is always taken. */
  temperature: number;
}

export interface Reply {
  text: string;
  /** Whether it ended at `maxTokens`, and not by itself. */
  cut: boolean;
}

/** A model in memory. Only `stop` may be called while another call is under way. */
export interface LoadedModel {
  name: string;
  /** How many tokens a prompt and its reply may have together. */
  window: number;
  /** The length of a prompt by the model's own tokenizer, its chat template included. */
  countTokens(messages: ChatMessage[]): Promise<number>;
  /** `onText` gets each new piece of the reply. */
  generate(
    messages: ChatMessage[],
    sampling: Sampling,
    onText: (piece: string) => void,
  ): Promise<Reply>;
  /** Makes a running `generate` resolve with what it has. */
  stop(): Promise<void>;
  /** Frees the model and its cache of earlier prompts. */
  close(): Promise<void>;
}

export interface Inference {
  /** Loads a GGUF file by its absolute path. The window is smaller if the model knows no larger. */
  load(path: string, window: number): Promise<LoadedModel>;
}
