import type { ChatMessage, Reply } from '../../../device/inference';
import type { TextGenerator } from '../model/generator';
import { findUnsourcedNumbers } from './numbers';
import { toModelMessage, toUserMessage } from './prompt';

export interface TaskContext {
  generator: TextGenerator;
  /** The English name of the owner's language. */
  language: string;
  /** Reports a status line while there is no reply text to show. */
  onProgress: (statusText: string) => void;
  onText: (text: string) => void;
}

export interface TaskReply extends Reply {
  /** The conversation that a follow-up continues. */
  messages: ChatMessage[];
  unsourcedNumbers: string[];
}

/** Replies are rendered as plain text, and models emit Markdown even when told not to. */
const stripMarkdown = (text: string) =>
  text
    .replace(/\*\*(\S.*?)\*\*/g, '$1')
    .replace(/^#{1,6} /gm, '')
    .replace(/^( *)[*-] +/gm, '$1• ');

const joinUserMessages = (messages: ChatMessage[]) =>
  messages.flatMap(({ role, content }) => (role === 'user' ? content : [])).join('\n');

/** Streams the reply that the owner sees, and checks its numbers against `sourceText`. */
export async function streamReply(
  { generator, onText }: TaskContext,
  prompt: ChatMessage[],
  { temperature = 0.2, sourceText = joinUserMessages(prompt) } = {},
): Promise<TaskReply> {
  const { text, isTruncated } = await generator.generate(prompt, {
    temperature,
    onText: (partialText) => onText(stripMarkdown(partialText)),
  });
  return {
    text: stripMarkdown(text),
    isTruncated,
    messages: [...prompt, toModelMessage(text)],
    unsourcedNumbers: findUnsourcedNumbers(text, sourceText),
  };
}

/** A conversation is the system message, the first request, then reply and follow-up pairs. */
const FIRST_REQUEST_INDEX = 1;
const MIN_FOLLOW_UP_MESSAGES = 4;
const SOURCE_OMITTED = toUserMessage(
  'My original text is no longer available. Work from your last reply, and say so if it lacks what I ask for.',
);

/** Continues a summary or draft. To fit, it drops the oldest follow-ups, then the first request. */
export async function streamFollowUp(
  context: TaskContext,
  history: ChatMessage[],
  request: string,
): Promise<TaskReply> {
  const prompt = [...history, toUserMessage(request)];
  const sourceText = joinUserMessages(prompt);
  while ((await context.generator.countFreeTokens(prompt)) < 0) {
    if (prompt.length <= MIN_FOLLOW_UP_MESSAGES) {
      prompt[FIRST_REQUEST_INDEX] = SOURCE_OMITTED;
      break;
    }
    prompt.splice(FIRST_REQUEST_INDEX + 1, 2);
  }
  const reply = await streamReply(context, prompt, { sourceText });
  return { ...reply, messages: [...history, ...reply.messages.slice(-2)] };
}
