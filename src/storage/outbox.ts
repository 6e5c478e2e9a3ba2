import { defineFailures } from '../base/failure';
import { createNamer } from '../base/file-names';
import type { ByteSink, FileWriter } from '../device/files';
import type { CreatedFile, PickedFolder } from '../device/pickers';
import { writeDurably } from './disk';

const outboxFailure = defineFailures({
  notWritten: 'It could not be written to that folder, which may be full.',
});

function notWritten(): never {
  throw outboxFailure('notWritten');
}

/** Writes one whole file under a safe, unused name. If that fails, no part of it stays. */
export type Outbox = (
  name: string,
  mime: string,
  fill: (sink: ByteSink) => Promise<void>,
) => Promise<CreatedFile>;

const mapWriteErrors = (writer: FileWriter): FileWriter => ({
  write: (bytes) => writer.write(bytes).catch(notWritten),
  sync: () => writer.sync().catch(notWritten),
  close: () => writer.close(),
});

/** Returns the function through which every export writes its files to `outputDirectory`. */
export async function openOutbox(outputDirectory: PickedFolder): Promise<Outbox> {
  const getUnusedName = createNamer(await outputDirectory.list());
  return async (name, mime, fill) => {
    const file = await outputDirectory.create(getUnusedName(name), mime).catch(notWritten);
    try {
      await writeDurably(mapWriteErrors(file.writer), fill);
      return file;
    } catch (error) {
      await file.remove().catch(() => undefined);
      throw error;
    }
  };
}
