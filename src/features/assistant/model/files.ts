import * as v from 'valibot';
import { fromUtf8 } from '../../../base/bytes';
import { closing } from '../../../base/closing';
import { failure } from '../../../base/failure';
import { pipeline } from '../../../base/pipeline';
import type { Bytes } from '../../../device/bytes';
import type { ByteSource, Files } from '../../../device/files';
import { explainWriteError, requireFreeSpace } from '../../../storage/disk';
import { installDocument } from '../../../storage/install-document';
import { INSTALL_FOLDER } from '../../../storage/paths';
import { assistantFailure } from '../failures';

export const MODEL_FOLDER = `${INSTALL_FOLDER}/model`;
/** A file gets this name only once it is whole. */
export const WEIGHTS = `${MODEL_FOLDER}/weights.gguf`;
export const IMPORT_PART = `${MODEL_FOLDER}/import.part`;

export const CHUNK_BYTES = 1024 * 1024;

const NetworkChoice = v.picklist(['wifi', 'any']);
export type NetworkChoice = v.InferOutput<typeof NetworkChoice>;

export const modelRecord = installDocument(
  'model',
  v.object({
    /** The networks that a download may use. Null unless the owner wants one to go on. */
    network: v.nullable(NetworkChoice),
    /** Set while the model starts, so that it is still set after a start that killed the app. */
    starting: v.boolean(),
  }),
  { network: null, starting: false },
);

export const changeRecord = (
  files: Files,
  fields: Partial<Awaited<ReturnType<typeof modelRecord.read>>>,
) => modelRecord.update(files, (record) => ({ ...record, ...fields }));

export interface Watch {
  signal: AbortSignal;
  progress: (stage: 'downloading' | 'checking' | 'importing', done: number, total: number) => void;
}

/** Hands over a whole file in order. `done` counts the bytes so far. */
export const readChunks = (
  source: ByteSource,
  take: (bytes: Bytes, done: number) => Promise<void> | void,
  signal: AbortSignal,
): Promise<void> =>
  pipeline(
    Math.ceil(source.size / CHUNK_BYTES),
    (index) => source.read(index * CHUNK_BYTES, CHUNK_BYTES).catch(() => null),
    (bytes, index) => {
      const done = Math.min(source.size, (index + 1) * CHUNK_BYTES);
      if (bytes?.length !== done - index * CHUNK_BYTES) throw failure('unreadable');
      return take(bytes, done);
    },
    signal,
  );

/** Deletes every file in the model's folder but one. */
export async function keepOnly(files: Files, path: string): Promise<void> {
  for (const name of await files.list(MODEL_FOLDER))
    if (`${MODEL_FOLDER}/${name}` !== path) await files.remove(`${MODEL_FOLDER}/${name}`);
}

/** Makes a whole, synced file the model. */
export async function install(files: Files, part: string): Promise<void> {
  await files.rename(part, WEIGHTS);
  await files.syncFolder(MODEL_FOLDER);
  await keepOnly(files, WEIGHTS);
  await changeRecord(files, { network: null, starting: false });
}

export async function importModel(files: Files, source: ByteSource, watch: Watch): Promise<void> {
  if (fromUtf8(await source.read(0, 4)) !== 'GGUF') throw assistantFailure('notGguf');
  await requireFreeSpace(files, source.size);
  await files.makeFolder(MODEL_FOLDER);
  try {
    await closing(files.openWrite(IMPORT_PART, 'replace'), async (writer) => {
      const copy = (bytes: Bytes, done: number) => {
        watch.progress('importing', done, source.size);
        return writer.write(bytes);
      };
      await readChunks(source, copy, watch.signal);
      await writer.sync();
    });
    await install(files, IMPORT_PART);
  } catch (error) {
    const explained = await explainWriteError(files, error);
    await files.remove(IMPORT_PART);
    throw explained;
  }
}
