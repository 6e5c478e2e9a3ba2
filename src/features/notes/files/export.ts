import { toUtf8 } from '../../../base/bytes';
import { failure, wasStopped } from '../../../base/failure';
import { pipeline } from '../../../base/pipeline';
import { CHUNK_BYTES } from '../../../crypto/sealed-stream';
import type { ByteSink, ByteSource } from '../../../device/files';
import type { PickedFolder } from '../../../device/pickers';
import type { Job } from '../../../session/jobs';
import { openOutbox } from '../../../storage/outbox';
import type { Space } from '../../../storage/space';
import { listClips } from '../clips/clips';
import { createWavReader, WAV_MIME_TYPE } from '../clips/wav';
import { findSummaries, type NoteSummary } from '../listing';
import { findNote } from '../notes';
import { serializeNoteFile, type NoteFormat } from './conversion';

const MIME_TYPES = { md: 'text/markdown', txt: 'text/plain' };

const copyBytes = (source: ByteSource, sink: ByteSink, signal: AbortSignal) =>
  pipeline(
    Math.ceil(source.size / CHUNK_BYTES),
    (index) => source.read(index * CHUNK_BYTES, CHUNK_BYTES),
    (bytes) => sink.write(bytes),
    signal,
  );

/** Writes one file per note and one WAV file per clip. A failed note does not stop the export. */
export async function exportNotes(
  space: Space,
  ids: string[],
  outputDirectory: PickedFolder,
  format: NoteFormat,
  { signal, progress }: Job,
) {
  const writeFile = await openOutbox(outputDirectory);
  const failures: { name: string; error: unknown }[] = [];
  let exportedCount = 0;

  async function exportNote({ id, title, clipCount }: NoteSummary) {
    const note = await findNote(space.db, id);
    if (!note) throw failure('gone');
    const bytes = toUtf8(serializeNoteFile(note, format));
    await writeFile(`${title}.${format}`, MIME_TYPES[format], (sink) => sink.write(bytes));

    const clips = clipCount > 0 ? await listClips(space, id) : [];
    for (const [index, clip] of clips.entries()) {
      await writeFile(`${title} - clip ${index + 1}.wav`, WAV_MIME_TYPE, (sink) =>
        copyBytes(createWavReader(space, clip), sink, signal),
      );
    }
  }

  const summaries = await findSummaries(space.db, ids);
  for (const [index, summary] of summaries.entries()) {
    if (signal.aborted) break;
    progress(index / summaries.length, `${index + 1} of ${summaries.length}`);
    try {
      await exportNote(summary);
      exportedCount++;
    } catch (error) {
      if (!wasStopped(error)) failures.push({ name: summary.title, error });
    }
  }
  return { exportedCount, failures };
}
