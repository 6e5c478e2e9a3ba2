import { fromUtf8, readAll } from '../../base/bytes';
import { closing } from '../../base/closing';
import { failure } from '../../base/failure';
import type { Assets } from '../../device/files';

export interface Notice {
  /** A name and a version. */
  id: string;
  licence: string;
  text: string;
}

export interface Notices {
  version: string;
  /** Where the publisher of this build keeps its source. */
  sourceUrl: string | null;
  licence: string;
  thirdParty: Notice[];
}

export async function readNotices(assets: Assets): Promise<Notices> {
  const file = await assets.open('notices.json');
  if (!file) throw failure('unreadable');
  return JSON.parse(fromUtf8(await closing(file, readAll))) as Notices;
}

/** Licences are wrapped for a terminal, which reads badly on a phone. */
export const paragraphsOf = (text: string): string[] =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
