import { hash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { filesUnder } from './disk';

/** Each file's name, content and time of last change. */
export const fingerprints = (folder) =>
  filesUnder(folder).map((path) => [
    path,
    hash('sha256', readFileSync(path)),
    statSync(path).mtimeMs,
  ]);
