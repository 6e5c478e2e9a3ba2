import type { TranslationRequest } from '../../src/features/tools';
import { getPackId, type Direction, type Language } from '../../src/features/tools/languages';

/** The same sentence in each language, and a pattern that any correct translation of it matches. */
export type TestSentences = Partial<Record<Language, { sentence: string; pattern: RegExp }>>;

export const TEST_SENTENCES: Required<TestSentences> = {
  ar: { sentence: 'الكلب يشرب الماء.', pattern: /كلب.*(ماء|مياه)/ },
  zh: { sentence: '狗在喝水。', pattern: /[狗犬].*水/ },
  en: { sentence: 'The dog drinks water.', pattern: /dog.*water/i },
  fr: { sentence: 'Le chien boit de l’eau.', pattern: /chien.*eau/i },
  de: { sentence: 'Der Hund trinkt Wasser.', pattern: /Hund.*Wasser/ },
  hi: { sentence: 'कुत्ता पानी पीता है।', pattern: /कुत्त.*पानी/ },
  it: { sentence: 'Il cane beve acqua.', pattern: /cane.*acqua/i },
  ja: { sentence: '犬は水を飲みます。', pattern: /犬.*水/ },
  fa: { sentence: 'سگ آب می نوشد.', pattern: /سگ.*[آا]ب/ },
  pl: { sentence: 'Pies pije wodę.', pattern: /pies.*wod/i },
  pt: { sentence: 'O cachorro bebe água.', pattern: /(cão|cachorro).*água/i },
  ru: { sentence: 'Собака пьёт воду.', pattern: /(собака|п[её]с).*вод/i },
  es: { sentence: 'El perro bebe agua.', pattern: /perro.*agua/i },
  tr: { sentence: 'Köpek su içiyor.', pattern: /köpek.*su/i },
  uk: { sentence: "Собака п'є воду.", pattern: /(собака|пес).*вод/i },
};

/** Translates between English and each other language of `sentences`. Returns the failed pack ids. */
export async function runSmokeTest(
  sentences: TestSentences,
  translateText: (request: TranslationRequest) => Promise<{ text: string }>,
  logLine: (line: string) => void,
): Promise<string[]> {
  const directions = (Object.keys(sentences) as Language[])
    .filter((language) => language !== 'en')
    .flatMap((language): Direction[] => [
      { from: 'en', to: language },
      { from: language, to: 'en' },
    ]);

  const failedPackIds: string[] = [];
  for (const { from, to } of directions) {
    const packId = getPackId({ from, to });
    try {
      const { text } = await translateText({ from, to, text: sentences[from]?.sentence ?? '' });
      if (!sentences[to]?.pattern.test(text)) throw new Error(`Unexpected translation: ${text}`);
      logLine(`ok     ${packId}  ${text}`);
    } catch (error) {
      logLine(`FAILED ${packId}  ${(error as Error).message}`);
      failedPackIds.push(packId);
    }
  }
  return failedPackIds;
}
