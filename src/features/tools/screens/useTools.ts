import { getTools, listPages, readLanguageSettings, readManifest } from '..';
import { useLive } from '../../../shell/live';
import { useLoaded } from '../../../shell/loading';
import { useDevice } from '../../../shell/phone';
import { useRevealed, useSession } from '../../../shell/session';

export const useTools = () => getTools(useSession(), useDevice());

export const useScanPages = () => useLive(listPages, useRevealed());

export type LanguageState = NonNullable<ReturnType<typeof useLanguages>>;

/** Returns the language manifest and settings, or undefined while they load. */
export function useLanguages() {
  const { assets } = useDevice();
  const { value: manifest, error } = useLoaded('manifest', () => readManifest(assets));
  const settings = useLive(readLanguageSettings);
  if (error) throw error as Error;
  return manifest && settings && { manifest, ...settings };
}
