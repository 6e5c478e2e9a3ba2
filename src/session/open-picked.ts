import { failure } from '../base/failure';
import type { FileReader } from '../device/files';
import type { PickedFile } from '../device/pickers';

function throwUnreadable(): never {
  throw failure('unreadable');
}

/** Opens `picked`, and maps every system error from `open` or `read` to the `unreadable` failure. */
export async function openPicked(picked: PickedFile): Promise<FileReader> {
  const file = await picked.open().catch(throwUnreadable);
  return {
    size: file.size,
    read: (offset, length) => file.read(offset, length).catch(throwUnreadable),
    close: () => file.close().catch(() => undefined),
  };
}
