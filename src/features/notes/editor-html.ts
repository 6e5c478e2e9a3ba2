import { fromUtf8, readAll } from '../../base/bytes';
import { closing } from '../../base/closing';
import { failure } from '../../base/failure';
import type { Assets } from '../../device/files';

let cachedHtml: string | undefined;

/** Returns the self-contained HTML document that is built from `pages/editor`. */
export async function loadEditorHtml(assets: Assets): Promise<string> {
  if (cachedHtml) return cachedHtml;
  const file = await assets.open('pages/editor/index.html');
  if (!file) throw failure('unreadable');
  cachedHtml = fromUtf8(await closing(file, readAll));
  return cachedHtml;
}
