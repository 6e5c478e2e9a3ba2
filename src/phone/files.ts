import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { system } from '../../modules/toolkit-system';
import type { Assets, Files, WriteMode } from '../device/files';
import { openReader, writerOf } from './file-handles';
import { promised } from './promised';

export const DATA_FOLDER = system.dataFolder();

const MODES: Record<WriteMode, FileMode> = {
  replace: FileMode.Truncate,
  append: FileMode.Append,
  overwrite: FileMode.WriteOnly,
};

const uriOf = (path: string) =>
  `file://${`${DATA_FOLDER}/${path}`.split('/').map(encodeURIComponent).join('/')}`;

/** The library lists and deletes on the JavaScript thread, and cannot sync or replace atomically. */
export const files: Files = {
  openRead: (path) => promised(() => openReader(new File(uriOf(path)))),
  openWrite: (path, mode) =>
    promised(() => {
      const file = new File(uriOf(path));
      if (!file.exists) file.create();
      return writerOf(file, MODES[mode]);
    }),
  size: (path) =>
    promised(() => {
      const file = new File(uriOf(path));
      return file.exists ? file.size : null;
    }),
  list: (folder) => system.list(uriOf(folder)),
  makeFolder: (folder) =>
    promised(() => new Directory(uriOf(folder)).create({ intermediates: true, idempotent: true })),
  syncFolder: (folder) => system.sync(uriOf(folder)),
  rename: (from, to) => system.rename(uriOf(from), uriOf(to)),
  remove: (path) => system.remove(uriOf(path)),
  freeBytes: () => promised(() => Paths.availableDiskSpace),
  locate: (path) => Promise.resolve(`${DATA_FOLDER}/${path}`),
};

export const assets: Assets = {
  async open(path) {
    const size = await system.assetSize(path);
    if (typeof size !== 'number') return null;
    return {
      size,
      read: (offset, length) => system.readAsset(path, offset, length),
      close: () => Promise.resolve(),
    };
  },
};
