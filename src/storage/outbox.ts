import { closing } from '../base/closing';
import { defineFailures } from '../base/failure';
import { createNamer } from '../base/file-names';
import type { ByteSink, FileWriter } from '../device/files';
import type { CreatedFile, PickedFolder } from '../device/pickers';
import { addBackgroundSync } from './disk';

const outboxFailure = defineFailures({
  notWritten: 'It could not be written to that folder, which may be full.',
});

function notWritten(): never {
  throw outboxFailure('notWritten');
}

/**
 * Writes and syncs one file under a safe, unused name. `verify` receives the closed file during its
 * final sync. If any step fails, the file is deleted.
 */
export type Outbox = (
  name: string,
  mime: string,
  fill: (sink: ByteSink) => Promise<void>,
  verify?: (file: CreatedFile) => Promise<void>,
) => Promise<CreatedFile>;

const mapWriteErrors = (writer: FileWriter): FileWriter => ({
  write: (bytes) => writer.write(bytes).catch(notWritten),
  sync: () => writer.sync().catch(notWritten),
  close: () => writer.close(),
});

/** Returns the function through which every export writes its files to `outputDirectory`. */
export async function openOutbox(outputDirectory: PickedFolder): Promise<Outbox> {
  const getUnusedName = createNamer(await outputDirectory.list());
  return async (name, mime, fill, verify) => {
    const file = await outputDirectory.create(getUnusedName(name), mime).catch(notWritten);
    try {
      const writer = addBackgroundSync(mapWriteErrors(file.writer));
      await closing(writer, fill);
      for (const outcome of await Promise.allSettled([writer.sync(), verify?.(file)]))
        if (outcome.status === 'rejected') throw outcome.reason;
      return file;
    } catch (error) {
      await file.remove().catch(() => undefined);
      throw error;
    }
  };
}
