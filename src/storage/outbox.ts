import { closing } from '../base/closing';
import { defineFailures } from '../base/failure';
import { createNamer } from '../base/file-names';
import type { ByteSink } from '../device/files';
import type { CreatedFile, PickedFolder } from '../device/pickers';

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

/** The way that files leave the app: into a folder that the owner has picked. */
export async function openOutbox(folder: PickedFolder): Promise<Outbox> {
  const freeName = createNamer(await folder.list());
  return async (name, mime, fill) => {
    const file = await folder.create(freeName(name), mime).catch(notWritten);
    try {
      await closing(file.writer, async (writer) => {
        await fill({ write: (bytes) => writer.write(bytes).catch(notWritten) });
        await writer.sync().catch(notWritten);
      });
      return file;
    } catch (error) {
      await file.remove().catch(() => undefined);
      throw error;
    }
  };
}
