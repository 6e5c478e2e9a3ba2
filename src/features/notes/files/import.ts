import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { readAll } from '../../../base/bytes';
import { closing } from '../../../base/closing';
import { wasStopped } from '../../../base/failure';
import type { Bytes } from '../../../device/bytes';
import type { PickedFile } from '../../../device/pickers';
import type { Job } from '../../../session/jobs';
import { openPicked } from '../../../session/open-picked';
import type { Session } from '../../../session/session';
import { noteFailure } from '../failures';
import { insertNotes, type NoteContent } from '../notes';
import { parseNoteFile } from './conversion';
import { addPendingImports, removePendingImports } from './pending-imports';

const MAX_FILE_BYTES = 5_000_000;

/** Files are committed in batches, because each commit waits for an fsync. */
const MAX_BATCH_FILES = 100;
const MAX_BATCH_BYTES = 500_000;

const getFileNames = (files: Iterable<PickedFile>) => Array.from(files, (file) => file.name);

const readFileBytes = (file: PickedFile) =>
  closing(openPicked(file), (reader) => {
    if (reader.size > MAX_FILE_BYTES) throw noteFailure('fileTooLarge');
    return readAll(reader);
  });

/** Rejects invalid byte sequences, because replacing them with U+FFFD would lose text. */
function decodeFileText(bytes: Bytes): string {
  const bomEncoding = getBOMEncoding(bytes);
  if (!bomEncoding && bytes.includes(0)) throw noteFailure('binaryFile');
  try {
    return new TextDecoder(bomEncoding ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw noteFailure('invalidEncoding');
  }
}

/** Creates one note per file. A failed file is listed in `failures` and does not stop the import. */
export async function importNotes(
  { space, isOpen }: Pick<Session, 'space' | 'isOpen'>,
  files: PickedFile[],
  { signal, progress }: Job,
) {
  const failures: { name: string; error: unknown }[] = [];
  const uncommittedFiles = new Set(files);
  const batch = new Map<PickedFile, NoteContent & { id: string }>();
  let batchBytes = 0;

  function recordFailure({ name }: PickedFile, error: unknown) {
    if (!wasStopped(error)) failures.push({ name, error });
  }

  async function commitBatch() {
    try {
      await space.write(async (tx) => {
        await insertNotes(tx, [...batch.values()], space.clock.now());
        await removePendingImports(tx, getFileNames(batch.keys()));
      });
      for (const file of batch.keys()) uncommittedFiles.delete(file);
    } catch (error) {
      for (const file of batch.keys()) recordFailure(file, error);
    }
    batch.clear();
    batchBytes = 0;
  }

  await space.write((tx) => addPendingImports(tx, getFileNames(files)));
  for (const [index, file] of files.entries()) {
    if (signal.aborted) break;
    progress(index / files.length, `${index + 1} of ${files.length}`);
    try {
      const bytes = await readFileBytes(file);
      batch.set(file, { id: space.newId(), ...parseNoteFile(file.name, decodeFileText(bytes)) });
      batchBytes += bytes.length;
    } catch (error) {
      recordFailure(file, error);
    }
    if (batch.size >= MAX_BATCH_FILES || batchBytes >= MAX_BATCH_BYTES) await commitBatch();
  }
  if (batch.size > 0) await commitBatch();

  // After a lock the result cannot be displayed, so the entries stay pending until the next unlock.
  if (isOpen() && uncommittedFiles.size > 0)
    await space.write((tx) => removePendingImports(tx, getFileNames(uncommittedFiles)));
  return { importedCount: files.length - uncommittedFiles.size, failures };
}
