import { Failure } from '../../base/failure';
import type { Translation } from '../../engines/tool-messages';
import type { Job } from '../../session/jobs';
import { getPackId, getPivotSteps, LANGUAGES, type Direction } from './languages';
import { getDirectionError, LANGUAGE_ASSET_DIRECTORY, type LanguageManifest } from './manifest';
import type { Tools } from './tools';

export interface TranslationRequest extends Direction {
  text: string;
}

export async function translateText(
  { engines, loopback }: Tools,
  manifest: LanguageManifest,
  request: TranslationRequest,
  job?: Job,
): Promise<Translation> {
  const directionError = getDirectionError(manifest, request);
  if (directionError) throw new Failure('unsupportedDirection', directionError);

  const baseUrl = await loopback.assetUrl(LANGUAGE_ASSET_DIRECTORY);
  const packIds = getPivotSteps(request).map(getPackId);
  const packs = packIds.map((packId) => ({
    directoryUrl: `${baseUrl}/${packId}`,
    vocabularyFiles: manifest.packs[packId]?.vocabularyFiles ?? [],
  }));
  const separator = LANGUAGES[request.to].isUnspaced ? '' : ' ';
  return engines.translate.runTask(
    (engine) => engine.translateText(request.text, packs, separator),
    job,
  );
}
