import * as v from 'valibot';
import { preference } from '../../storage/preferences';
import type { Space } from '../../storage/space';
import { ALL_LANGUAGES, type Language } from './languages';

const LanguageSchema = v.picklist(ALL_LANGUAGES);

const SettingsSchema = v.object({
  disabledLanguages: v.array(LanguageSchema),
  from: LanguageSchema,
  to: LanguageSchema,
  ocrLanguage: LanguageSchema,
});

type LanguageSettings = v.InferOutput<typeof SettingsSchema>;

const languagePreference = preference('tools.languages', SettingsSchema, {
  disabledLanguages: [],
  from: 'en',
  to: 'es',
  ocrLanguage: 'en',
});

/** A selected language that is disabled falls back to English. */
export async function readLanguageSettings(space: Space) {
  const { disabledLanguages, from, to, ocrLanguage } = await languagePreference.get(space.db);
  const isEnabled = (language: Language) => !disabledLanguages.includes(language);
  const applyFallback = (language: Language): Language => (isEnabled(language) ? language : 'en');
  return {
    enabledLanguages: ALL_LANGUAGES.filter(isEnabled),
    from: applyFallback(from),
    to: applyFallback(to),
    ocrLanguage: applyFallback(ocrLanguage),
  };
}

const updateSettings = (
  space: Space,
  getChanges: (current: LanguageSettings) => Partial<LanguageSettings>,
): Promise<void> =>
  space.write(async (tx) => {
    const current = await languagePreference.get(tx);
    await languagePreference.set(tx, { ...current, ...getChanges(current) });
  });

export const saveLanguageSettings = (space: Space, changes: Partial<LanguageSettings>) =>
  updateSettings(space, () => changes);

export const setLanguageEnabled = (space: Space, language: Language, isEnabled: boolean) =>
  updateSettings(space, ({ disabledLanguages }) => {
    const others = disabledLanguages.filter((other) => other !== language);
    return { disabledLanguages: isEnabled ? others : [...others, language] };
  });
