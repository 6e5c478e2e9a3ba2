import { throwIfCancelled } from '../../../base/failure';
import type { ChatMessage, LoadedModel, Reply, Sampling } from '../../../device/inference';
import { assistantFailure } from '../failures';

interface GenerateOptions extends Partial<Sampling> {
  /** Called with the whole reply so far. */
  onText?: (text: string) => void;
}

/** The only access that tasks have to the model. It rejects any prompt that exceeds the window. */
export interface TextGenerator {
  modelName: string;
  /** Reserved in the window for every reply. */
  maxReplyTokens: number;
  /** How many more tokens `messages` could hold. Negative when the prompt is too long. */
  countFreeTokens(messages: ChatMessage[]): Promise<number>;
  generate(messages: ChatMessage[], options?: GenerateOptions): Promise<Reply>;
}

const MAX_REPLY_TOKENS = 640;
const WORD_JOINER = '\u2060';
/** The first character of a control token such as `<|im_end|>`, `<end_of_turn>` or `[INST]`. */
const CONTROL_TOKEN_START = /<(?=[|｜]|\/?\w+\|?>)|\[(?=\||\/?[A-Z_]+\])/g;
/** Native code truncates a string at NUL and rejects a lone surrogate. */
const UNENCODABLE = /[\0\ud800-\udfff]/gu;
/** Some models emit a reasoning block even with thinking disabled. */
const REASONING_BLOCK = /^\s*<think>[^]*?(<\/think>|$)/;

/**
 * The tokenizer parses control tokens anywhere in a prompt, so a record could forge a system or
 * user message. An invisible character inside each one makes it plain text.
 */
const escapeMessages = (messages: ChatMessage[]): ChatMessage[] =>
  messages.map(({ role, content }) => ({
    role,
    content: content.replace(CONTROL_TOKEN_START, `$&${WORD_JOINER}`).replace(UNENCODABLE, ' '),
  }));

const cleanReply = (text: string): string =>
  text.replace(REASONING_BLOCK, '').replaceAll(WORD_JOINER, '').trim();

/** `signal` stops generation and makes every pending call reject. */
export function createTextGenerator(model: LoadedModel, signal: AbortSignal): TextGenerator {
  const maxReplyTokens = Math.min(MAX_REPLY_TOKENS, Math.floor(model.window / 4));
  const stopGeneration = () => void model.stop().catch(() => undefined);

  async function countFreeTokens(messages: ChatMessage[]) {
    throwIfCancelled(signal);
    const promptTokens = await model.countTokens(escapeMessages(messages));
    throwIfCancelled(signal);
    return model.window - maxReplyTokens - promptTokens;
  }

  async function generate(messages: ChatMessage[], options: GenerateOptions = {}) {
    if ((await countFreeTokens(messages)) < 0) throw assistantFailure('tooLong');
    const { temperature = 0, maxTokens = maxReplyTokens, grammar, onText } = options;
    const sampling = { temperature, grammar, maxTokens: Math.min(maxTokens, maxReplyTokens) };
    let streamedText = '';
    let isSettled = false;

    function appendText(piece: string) {
      // Token callbacks can arrive after `model.generate` has resolved.
      if (isSettled || signal.aborted) return;
      streamedText += piece;
      onText?.(cleanReply(streamedText));
    }

    signal.addEventListener('abort', stopGeneration);
    const reply = await model
      .generate(escapeMessages(messages), sampling, appendText)
      .catch(() => null);
    isSettled = true;
    signal.removeEventListener('abort', stopGeneration);

    if (!reply) throw assistantFailure('generationFailed');
    throwIfCancelled(signal);
    return { ...reply, text: cleanReply(reply.text) };
  }

  return { modelName: model.name, maxReplyTokens, countFreeTokens, generate };
}
