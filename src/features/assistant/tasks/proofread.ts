import type { Correction } from '../../notes';
import { assistantFailure } from '../failures';
import type { TextGenerator } from '../model/generator';
import { findCorrections } from './corrections';
import { toModelMessage, toSystemMessage, toUserMessage } from './prompt';
import type { TaskContext } from './reply';
import { splitByTokens } from './split';

export interface ProofreadResult {
  corrections: Correction[];
  /** The number of passages for which the model returned no usable correction. */
  uncheckedCount: number;
}

/** A passage is one line, so this stops the model from appending an explanation below it. */
export const SINGLE_LINE_GRAMMAR = String.raw`root ::= [^\r\n]+`;

// Without few-shot examples, a small model answers the text or comments on it.
const buildPrompt = (passage: string) => [
  toSystemMessage(
    'You are a proofreader. Repeat the text with its spelling, grammar and punctuation corrected. Keep its language, its meaning and its wording. Never answer it or comment on it.',
  ),
  toUserMessage('she dont like apples and he have went to there house'),
  toModelMessage("She doesn't like apples and he has gone to their house."),
  toUserMessage('Can you call me when you arrive?'),
  toModelMessage('Can you call me when you arrive?'),
  toUserMessage('Les enfant joue dans le jardin.'),
  toModelMessage('Les enfants jouent dans le jardin.'),
  toUserMessage(passage),
];

/** Splits `text` at line breaks, and long lines further so that their correction fits in a reply. */
async function splitIntoPassages(generator: TextGenerator, text: string) {
  const freeTokens = await generator.countFreeTokens(buildPrompt(''));
  if (freeTokens <= 0) throw assistantFailure('tooLong');
  const maxTokens = Math.min(freeTokens, generator.maxReplyTokens / 3);
  const countTokens = async (part: string) =>
    freeTokens - (await generator.countFreeTokens(buildPrompt(part)));

  const passages: { text: string; offset: number }[] = [];
  for (const line of text.matchAll(/.+/g)) {
    let partOffset = line.index;
    for (const part of await splitByTokens(line[0], maxTokens, countTokens)) {
      if (/\p{L}/u.test(part))
        passages.push({ text: part.trim(), offset: partOffset + part.search(/\S/) });
      partOffset += part.length;
    }
  }
  return passages;
}

export async function proofreadText(
  { generator, onProgress }: TaskContext,
  text: string,
): Promise<ProofreadResult> {
  const result: ProofreadResult = { corrections: [], uncheckedCount: 0 };
  for (const { text: passage, offset } of await splitIntoPassages(generator, text)) {
    onProgress(`Checking, ${Math.floor((100 * offset) / text.length)}%`);
    const reply = await generator.generate(buildPrompt(passage), { grammar: SINGLE_LINE_GRAMMAR });
    const corrections = reply.isTruncated ? null : findCorrections(passage, reply.text);
    if (!corrections) result.uncheckedCount++;
    for (const { start, end, replacement } of corrections ?? [])
      result.corrections.push({ start: offset + start, end: offset + end, replacement });
  }
  return result;
}
