import { open, readdir, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { closing } from '../../../src/base/closing';
import type { PickedFile, PickedFolder } from '../../../src/device/pickers';
import { inside, openReader, openWriter } from './files';

/** A file on this computer, as the system's picker would hand it over. */
export const pickedFile = (path: string): PickedFile => ({
  name: basename(path),
  open: () => openReader(path),
  release: () => Promise.resolve(),
  original: null,
});

export const pickedFolder = (folder: string): PickedFolder => ({
  name: basename(folder),
  list: () => readdir(folder),
  async create(name) {
    const path = inside(folder, name);
    return {
      name,
      writer: {
        ...(await openWriter(path, 'replace')),
        sync: () => closing(open(path, 'r+'), (handle) => handle.sync()),
      },
      open: () => openReader(path),
      remove: () => rm(path),
    };
  },
});
