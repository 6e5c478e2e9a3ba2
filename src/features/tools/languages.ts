interface LanguageInfo {
  name: string;
  nativeName: string;
  tesseractCode: string;
  isRightToLeft?: true;
  /** True if the script has no space between sentences. */
  isUnspaced?: true;
}

const LANGUAGE_TABLE = {
  ar: { name: 'Arabic', nativeName: 'العربية', tesseractCode: 'ara', isRightToLeft: true },
  zh: { name: 'Chinese', nativeName: '简体中文', tesseractCode: 'chi_sim', isUnspaced: true },
  en: { name: 'English', nativeName: 'English', tesseractCode: 'eng' },
  fr: { name: 'French', nativeName: 'Français', tesseractCode: 'fra' },
  de: { name: 'German', nativeName: 'Deutsch', tesseractCode: 'deu' },
  hi: { name: 'Hindi', nativeName: 'हिन्दी', tesseractCode: 'hin' },
  it: { name: 'Italian', nativeName: 'Italiano', tesseractCode: 'ita' },
  ja: { name: 'Japanese', nativeName: '日本語', tesseractCode: 'jpn', isUnspaced: true },
  fa: { name: 'Persian', nativeName: 'فارسی', tesseractCode: 'fas', isRightToLeft: true },
  pl: { name: 'Polish', nativeName: 'Polski', tesseractCode: 'pol' },
  pt: { name: 'Portuguese', nativeName: 'Português', tesseractCode: 'por' },
  ru: { name: 'Russian', nativeName: 'Русский', tesseractCode: 'rus' },
  es: { name: 'Spanish', nativeName: 'Español', tesseractCode: 'spa' },
  tr: { name: 'Turkish', nativeName: 'Türkçe', tesseractCode: 'tur' },
  uk: { name: 'Ukrainian', nativeName: 'Українська', tesseractCode: 'ukr' },
} satisfies Record<string, LanguageInfo>;

/** An ISO 639-1 code. */
export type Language = keyof typeof LANGUAGE_TABLE;

export const LANGUAGES: Record<Language, LanguageInfo> = LANGUAGE_TABLE;

/** Sorted by English name. */
export const ALL_LANGUAGES = Object.keys(LANGUAGE_TABLE) as Language[];

export interface Direction {
  from: Language;
  to: Language;
}

export const getPackId = ({ from, to }: Direction): string => `${from}-${to}`;

export const formatDirection = ({ from, to }: Direction): string =>
  `${LANGUAGES[from].name} to ${LANGUAGES[to].name}`;

/** Splits `direction` into one or two steps that pivot through English, one per pack. */
export function getPivotSteps({ from, to }: Direction): Direction[] {
  const steps: Direction[] = [
    { from, to: 'en' },
    { from: 'en', to },
  ];
  return steps.filter((step) => step.from !== step.to);
}
