/** Gathers the app's own licence, and those of all that it is built with, for the About screen. */
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { uniqBy } from 'es-toolkit';
import type { Notice, Notices } from '../src/features/about';
import dataNotices from './data-notices.json';

interface LockedPackage {
  version: string;
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
}

const read = (path: string) => readFileSync(path, 'utf8');

function noticeOf(folder: string, { version, license = 'See its text' }: LockedPackage): Notice {
  const files = readdirSync(folder, { withFileTypes: true }).filter(
    (entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name),
  );
  return {
    id: `${folder.replace(/.*node_modules\//, '')} ${version}`,
    licence: license,
    text:
      files.map(({ name }) => read(join(folder, name))).join('\n\n') ||
      `Its authors license it under ${license}.`,
  };
}

export function buildNotices(): void {
  const { version, packages } = JSON.parse(read('package-lock.json')) as {
    version: string;
    packages: Record<string, LockedPackage>;
  };
  const libraries = Object.entries(packages)
    .filter(([folder, locked]) => existsSync(folder) && !locked.dev && !locked.devOptional)
    .map(([folder, locked]) => noticeOf(folder, locked));
  const notices: Notices = {
    version,
    sourceUrl: process.env.SOURCE_URL ?? null,
    licence: read('LICENSE'),
    thirdParty: uniqBy([...dataNotices, ...libraries], (notice) => notice.id).sort((a, b) =>
      a.id.localeCompare(b.id, 'en'),
    ),
  };
  mkdirSync('build/assets', { recursive: true });
  writeFileSync('build/assets/notices.json', JSON.stringify(notices));
}
