import { uniqBy } from 'es-toolkit';
import type { Model } from '../model/model';
import { toSystemMessage, toUserMessage } from './prompt';

interface Translation {
  text: string;
  translation: string;
  /** The English names of the languages. */
  from: string;
  to: string;
}

/** One prompt per style: a small model follows that better than a request for a list. */
const STYLES = ['in natural, everyday words', 'formally', 'as literally as is still correct'];

const buildPrompt = ({ text, from, to }: Translation, style: string) => [
  toSystemMessage(
    `You translate from ${from} into ${to}. Reply with the ${to} translation and nothing else.`,
  ),
  toUserMessage(`Translate this into ${to}, ${style}:\n\n${text}`),
];

const toComparisonKey = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** Returns up to three alternatives that differ from `original` and from each other. */
export function suggestTranslations(
  model: Model,
  original: Translation,
  signal: AbortSignal,
): Promise<string[]> {
  return model.run(signal, async (generator) => {
    const excludedKeys = ['', original.text, original.translation].map(toComparisonKey);
    const alternatives: string[] = [];
    for (const style of STYLES) {
      const reply = await generator.generate(buildPrompt(original, style), { temperature: 0.6 });
      if (!reply.isTruncated && !excludedKeys.includes(toComparisonKey(reply.text)))
        alternatives.push(reply.text.replace(/^"([^"]*)"$/, '$1'));
    }
    return uniqBy(alternatives, toComparisonKey);
  });
}
