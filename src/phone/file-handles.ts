import { FileMode, type File } from 'expo-file-system';
import { system } from '../../modules/toolkit-system';
import { createQueue } from '../base/queue';
import type { FileReader, FileWriter } from '../device/files';
import { promised } from './promised';

export function readerOf(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  const { size } = handle;
  if (size === null) {
    handle.close();
    throw new Error('The file has no size');
  }
  // A handle has one position, so reads take turns.
  const inTurn = createQueue();
  return {
    size,
    read: (offset, length) =>
      inTurn(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => inTurn(() => promised(() => handle.close())),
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
