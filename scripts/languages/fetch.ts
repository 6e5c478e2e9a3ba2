/** `npm run assets`: downloads the language data, then smoke-tests every translation pack. */
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { omit, sumBy } from 'es-toolkit';
import { openHeadlessTools } from '../../dev/stand-ins/node/tools';
import { closing } from '../../src/base/closing';
import { formatSize } from '../../src/base/format';
import { translateText } from '../../src/features/tools';
import { MANIFEST_FILE_NAME } from '../../src/features/tools/manifest';
import { buildPages } from '../build-pages';
import { downloadFile } from './download';
import { LANGUAGE_DATA_DIRECTORY } from './paths';
import { buildManifest, PINNED_FILES, type PinnedFile } from './pins';
import { runSmokeTest, TEST_SENTENCES, type TestSentences } from './smoke-test';

interface Logger {
  /** Replaces the previous status. */
  showStatus: (status: string) => void;
  logLine: (line: string) => void;
}

async function downloadFiles(outputDirectory: string, files: PinnedFile[], logger: Logger) {
  const totalSize = sumBy(files, ({ size }) => size);
  let completedSize = 0;
  for (const file of files) {
    const formatStatus = (byteCount: number) =>
      `${formatSize(completedSize + byteCount)} of ${formatSize(totalSize)}  ${file.path}`;
    await downloadFile(outputDirectory, file, (byteCount) =>
      logger.showStatus(formatStatus(byteCount)),
    );
    logger.logLine(formatStatus(file.size));
    completedSize += file.size;
  }
}

/** Writes the manifest last, and lists in it only the packs that passed the smoke test. */
export async function fetchLanguages(
  outputDirectory: string,
  files: PinnedFile[],
  sentences: TestSentences,
  logger: Logger,
): Promise<void> {
  await downloadFiles(outputDirectory, files, logger);

  const manifest = buildManifest(files);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'toolkit-'));
  const failedPackIds = await closing(openHeadlessTools(dataDirectory, outputDirectory), (tools) =>
    runSmokeTest(sentences, (request) => translateText(tools, manifest, request), logger.logLine),
  ).finally(() => rm(dataDirectory, { recursive: true }));

  const verifiedManifest = { ...manifest, packs: omit(manifest.packs, failedPackIds) };
  await writeFile(join(outputDirectory, MANIFEST_FILE_NAME), JSON.stringify(verifiedManifest));
  if (failedPackIds.length > 0)
    throw new Error(`Smoke test failed for packs: ${failedPackIds.join(', ')}`);
}

function showStatus(status: string) {
  if (process.stdout.isTTY) process.stdout.write(`\r\x1b[K${status}`);
}

function logLine(line: string) {
  showStatus('');
  console.log(line);
}

if (require.main === module) {
  buildPages();
  fetchLanguages(LANGUAGE_DATA_DIRECTORY, PINNED_FILES, TEST_SENTENCES, {
    showStatus,
    logLine,
  }).then(
    () => logLine(`The language data is in ${LANGUAGE_DATA_DIRECTORY}.`),
    (error: unknown) => {
      logLine(`${(error as Error).message}\nRun the command again to resume.`);
      process.exitCode = 1;
    },
  );
}
