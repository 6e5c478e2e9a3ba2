import { vi } from 'vitest';
import { localModelSource, TINY_WEIGHTS } from '../../dev/stand-ins/node/model-source';
import { assistantOf } from '../../src/features/assistant';
import { createTextNote } from '../../src/features/notes';
import { picked, unlockedPhone } from './phone';

/** As a scripted reply, streams `PARTIAL_REPLY` and then blocks until `stop`. */
export const BLOCK_UNTIL_STOP = Symbol('block until stop');
export const PARTIAL_REPLY = 'Well';

const WINDOW = 1024;

export const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 60_000, interval: 5 });

const joinMessages = (messages) => messages.map(({ content }) => content).join('\n');

/** Like a real tokenizer, it needs far more tokens per character for non-Latin text. */
function estimateTokens(messages) {
  const text = joinMessages(messages);
  return 5 * messages.length + Math.ceil(Buffer.byteLength(text) - text.length * 0.75);
}

/** An inference port that replies with `getReply(lastMessage)`, and records its input in `calls`. */
export function createScriptedInference(getReply) {
  const calls = { measuredPrompts: [], prompts: [], grammars: [], loadCount: 0, closeCount: 0 };
  let resolveStop;
  const model = {
    name: 'Scripted',
    window: WINDOW,
    async countTokens(messages) {
      calls.measuredPrompts.push(joinMessages(messages));
      return estimateTokens(messages);
    },
    async generate(messages, { maxTokens, grammar }, onText) {
      if (estimateTokens(messages) + maxTokens > WINDOW)
        throw new Error(`The request exceeds ${WINDOW} tokens`);
      const isWarmUp = maxTokens === 1;
      if (isWarmUp) return { text: 'Hi', isTruncated: true };
      calls.prompts.push(joinMessages(messages));
      calls.grammars.push(grammar);
      const reply = getReply(messages.at(-1).content);
      const text = reply === BLOCK_UNTIL_STOP ? PARTIAL_REPLY : reply;
      onText(text);
      if (reply === BLOCK_UNTIL_STOP) await new Promise((resolve) => (resolveStop = resolve));
      return { text, isTruncated: false };
    },
    stop: async () => resolveStop?.(),
    close: async () => void calls.closeCount++,
  };
  async function load() {
    calls.loadCount++;
    return model;
  }
  return { inference: { load }, calls };
}

/** Returns an unlocked phone whose assistant has a scripted model installed. */
export async function setUpChat(getReply = () => 'Done.', phoneOptions = {}) {
  const unlocked = await unlockedPhone(phoneOptions);
  const { inference, calls } = createScriptedInference(getReply);
  const ports = { ...unlocked.phone.ports, inference, modelSource: localModelSource };
  const { model, chat } = assistantOf(unlocked.session, ports);
  await model.importFile(picked('tiny.gguf', TINY_WEIGHTS));

  const getTurns = () => chat.state.getState().turns;
  const sendRequest = (request) => chat.sendRequest(request).then(() => getTurns().at(-1));
  return {
    ...unlocked,
    model,
    chat,
    calls,
    getTurns,
    sendRequest,
    askQuestion: (text) => sendRequest({ task: 'ask', text }),
    createNote: (title, text) => createTextNote(unlocked.space, { title, text }),
  };
}
