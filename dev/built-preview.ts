import { resolve } from 'node:path';
import sirv from 'sirv';
import { buildPages } from '../scripts/build-pages';
import { runExpo } from '../scripts/expo';
import { startHost } from './host/server';

const FOLDER = resolve('dev/dist');

/** A production build of the preview, for the browser tests, the benchmarks and the screenshots. */
export async function buildPreview(): Promise<void> {
  buildPages();
  await runExpo(['export', '--platform', 'web', '--output-dir', FOLDER, 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export const serveBuiltPreview = (dataFolder: string) =>
  startHost({ port: 0, dataFolder, page: sirv(FOLDER) });
