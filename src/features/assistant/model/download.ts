import { hex } from '@scure/base';
import { concatBytes } from '../../../base/bytes';
import { SECOND } from '../../../base/calendar';
import { closing } from '../../../base/closing';
import { throwIfCancelled } from '../../../base/failure';
import type { Device } from '../../../device';
import type { Bytes } from '../../../device/bytes';
import type { ByteSink } from '../../../device/files';
import type { ModelOffer, ModelStream } from '../../../device/model-source';
import { explainWriteError, requireFreeSpace } from '../../../storage/disk';
import { assistantFailure } from '../failures';
import { CHUNK_BYTES, install, keepOnly, MODEL_FOLDER, readChunks, type Watch } from './files';

export type DownloadPorts = Pick<Device, 'cipher' | 'clock' | 'files' | 'modelSource'>;

/** The phone's `fetch` holds whatever has not been read yet, so no request asks for more. */
const RANGE_BYTES = 32 * CHUNK_BYTES;
const STALL_MS = 30 * SECOND;
/** How many requests in a row may bring nothing. */
const TRIES = 3;
const RETRY_MS = SECOND;

/** Named by its hash, so that a build with another model never continues it. */
export const partOf = (offer: ModelOffer): string => `${MODEL_FOLDER}/${offer.sha256}.part`;

/** Calls back after a time, or at once when cancelled. Returns a function that calls it off. */
function afterOrOnAbort(
  { clock }: DownloadPorts,
  milliseconds: number,
  signal: AbortSignal,
  callback: () => void,
) {
  const cancel = clock.after(milliseconds, callback);
  signal.addEventListener('abort', callback);
  return () => {
    cancel();
    signal.removeEventListener('abort', callback);
  };
}

/** Null once the response has ended, broken off, stalled or been cancelled. */
async function nextPiece(ports: DownloadPorts, stream: ModelStream, signal: AbortSignal) {
  if (signal.aborted) return null;
  const callOff = afterOrOnAbort(ports, STALL_MS, signal, () => void stream.close());
  return stream
    .read()
    .catch(() => null)
    .finally(callOff);
}

/** Makes one request, and writes what it brings beyond `start`. Resolves to the new length. */
function fetchRange(
  ports: DownloadPorts,
  { size }: ModelOffer,
  start: number,
  sink: ByteSink,
  { signal, progress }: Watch,
): Promise<number> {
  const opening = ports.modelSource.open(start, Math.min(RANGE_BYTES, size - start));
  return closing(opening, async (stream) => {
    const unwritten: Bytes[] = [];
    let written = start;
    let received = start;
    async function flush() {
      if (received > written) await sink.write(concatBytes(unwritten.splice(0)));
      written = received;
    }

    while (received < size) {
      const piece = await nextPiece(ports, stream, signal);
      if (!piece || piece.offset > received) break;
      if ((piece.fileSize ?? size) !== size) throw assistantFailure('otherFile');
      // A host that ignores ranges first sends again what is already here.
      const fresh = piece.bytes.subarray(received - piece.offset, size - piece.offset);
      if (fresh.length > 0) unwritten.push(fresh);
      received += fresh.length;
      if (received - written >= CHUNK_BYTES) await flush();
      progress('downloading', Math.min(size, piece.offset + piece.bytes.length), size);
    }
    await flush();
    return written;
  });
}

async function fetchRest(ports: DownloadPorts, offer: ModelOffer, watch: Watch) {
  const { files } = ports;
  let held = (await files.size(partOf(offer))) ?? 0;
  await requireFreeSpace(files, offer.size - held);
  watch.progress('downloading', held, offer.size);

  await closing(files.openWrite(partOf(offer), 'append'), async (writer) => {
    for (let fruitless = 0; held < offer.size;) {
      if (fruitless === TRIES) throw assistantFailure('unreachable');
      if (fruitless > 0)
        await new Promise<void>((done) => afterOrOnAbort(ports, RETRY_MS, watch.signal, done));
      const before = held;
      held = await fetchRange(ports, offer, held, writer, watch);
      await writer.sync();
      throwIfCancelled(watch.signal);
      fruitless = held > before ? 0 : fruitless + 1;
    }
  });
}

function hashOfPart({ cipher, files }: DownloadPorts, offer: ModelOffer, watch: Watch) {
  return closing(files.openRead(partOf(offer)), async (file) => {
    const hash = cipher.sha256();
    const take = (bytes: Bytes, done: number) => {
      hash.update(bytes);
      watch.progress('checking', done, file.size);
    };
    await readChunks(file, take, watch.signal);
    return hex.encode(hash.digest());
  });
}

/** Fetches whatever is still missing of the offered file, checks all of it, and installs it. */
export async function downloadModel(
  ports: DownloadPorts,
  offer: ModelOffer,
  watch: Watch,
): Promise<void> {
  const { files } = ports;
  await files.makeFolder(MODEL_FOLDER);
  await keepOnly(files, partOf(offer));
  await fetchRest(ports, offer, watch).catch(async (error: unknown) => {
    throw await explainWriteError(files, error);
  });
  if ((await hashOfPart(ports, offer, watch)) !== offer.sha256) {
    await files.remove(partOf(offer));
    throw assistantFailure('wrongHash');
  }
  await install(files, partOf(offer));
}
