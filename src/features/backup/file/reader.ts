import type { StreamOptions } from '../../../crypto/sealed-stream';
import type { Cipher } from '../../../device/cipher';
import type { ByteSource } from '../../../device/files';
import { createEntryReader, type Entry } from './entries';
import type { BackupKey } from './header';
import { parseManifest } from './manifest';

export type BackupReader = Awaited<ReturnType<typeof openBackupReader>>;

/** Lists all entries first, so that truncation is detected before any content is read. */
export async function openBackupReader(
  cipher: Cipher,
  backupKey: BackupKey,
  source: ByteSource,
  { signal, onBytes }: StreamOptions = {},
) {
  const { scanEntries, readChunks, readJson } = createEntryReader(
    cipher,
    backupKey,
    source,
    signal,
  );
  const entries: Entry[] = [];
  await scanEntries((entry) => {
    entries.push(entry);
    onBytes?.(entry.size);
  });
  return {
    manifest: parseManifest(await readJson(entries[0] as Entry)),
    rowPages: entries.filter((entry) => entry.kind === 'rows'),
    blobs: entries.filter((entry) => entry.kind === 'blob'),
    readChunks,
    readJson,
  };
}
