import { uniqBy } from 'es-toolkit';
import type { ChatMessage } from '../../../device/inference';
import type { Model } from '../model/model';

interface Translated {
  text: string;
  translation: string;
  /** The languages' English names. */
  from: string;
  to: string;
}

/** One request for each. A small model follows that better than a request for a list. */
const MANNERS = ['in natural, everyday words', 'formally', 'as literally as is still correct'];

const promptFor = ({ text, from, to }: Translated, manner: string): ChatMessage[] => [
  {
    role: 'system',
    content: `You translate from ${from} into ${to}. Reply with the ${to} translation and nothing else.`,
  },
  { role: 'user', content: `Translate this into ${to}, ${manner}:\n\n${text}` },
];

const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** Up to three other wordings of a translation. */
export function suggestTranslations(
  model: Model,
  translated: Translated,
  signal: AbortSignal,
): Promise<string[]> {
  return model.run(signal, async (writer) => {
    const known = ['', translated.text, translated.translation].map(lettersOf);
    const found: string[] = [];
    for (const manner of MANNERS) {
      const { text, cut } = await writer.write(promptFor(translated, manner), { temperature: 0.6 });
      if (!cut && !known.includes(lettersOf(text))) found.push(text.replace(/^"([^"]*)"$/, '$1'));
    }
    return uniqBy(found, lettersOf);
  });
}
