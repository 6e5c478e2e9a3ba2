import { FileMode, type File } from 'expo-file-system';
import { system } from '../../modules/toolkit-system';
import { createQueue } from '../base/queue';
import type { FileReader, FileWriter } from '../device/files';
import { promised } from './promised';

export function openReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  const { size } = handle;
  // An Android provider may return a pipe. It reports size 0, and would import as an empty file.
  if (size === null || handle.offset === null) {
    handle.close();
    throw new Error('The file descriptor is not seekable');
  }
  // Reads share the handle's offset, so they are serialized.
  const enqueue = createQueue();
  return {
    size,
    read: (offset, length) =>
      enqueue(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => enqueue(() => promised(() => handle.close())),
  };
}

/** The file must exist. */
export function writerOf(file: File, mode: FileMode): FileWriter {
  const handle = file.open(mode);
  return {
    write: (bytes) => handle.writeBytes(bytes),
    sync: () => system.sync(file.uri),
    close: () => promised(() => handle.close()),
  };
}
