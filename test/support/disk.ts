import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

/** Put this in whatever a test stores. No byte under a data folder may ever hold it. */
export const MARKER = 'Zq7marker';

export const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();

/** The files whose name or content holds a text: as it is, as the index folds it, or as UTF-16. */
export function filesHolding(folder, text = MARKER) {
  const forms = [text, text.toLowerCase()].flatMap((form) => [
    Buffer.from(form),
    Buffer.from(form, 'utf16le'),
  ]);
  return filesUnder(folder).filter((path) => {
    const bytes = Buffer.concat([Buffer.from(relative(folder, path)), readFileSync(path)]);
    return forms.some((form) => bytes.includes(form));
  });
}
