import { constants, mkdirSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { resolve, sep } from 'node:path';
import { closing } from '../../../src/base/closing';
import type { Assets, FileReader, Files, FileWriter, WriteMode } from '../../../src/device/files';

const FLAGS = { replace: 'w', append: 'a', overwrite: constants.O_WRONLY | constants.O_CREAT };

export function inside(root: string, path: string): string {
  const full = resolve(root, path);
  if (!(full + sep).startsWith(resolve(root) + sep)) throw new Error('The path leaves its folder');
  return full;
}

export const unlessMissing =
  <Value>(fallback: Value) =>
  (error: unknown): Value => {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return fallback;
    throw error;
  };

export async function openReader(path: string): Promise<FileReader> {
  const file = await open(path, 'r');
  const { size } = await file.stat();
  return {
    size,
    async read(offset, length) {
      const buffer = Buffer.allocUnsafeSlow(Math.max(0, Math.min(length, size - offset)));
      const { bytesRead } = await file.read(buffer, 0, buffer.length, offset);
      return new Uint8Array(buffer.buffer, 0, bytesRead);
    },
    close: () => file.close(),
  };
}

export async function openWriter(path: string, mode: WriteMode): Promise<FileWriter> {
  const file = await open(path, FLAGS[mode]);
  return {
    async write(bytes) {
      for (let done = 0; done < bytes.length;) done += (await file.write(bytes, done)).bytesWritten;
    },
    sync: () => file.sync(),
    close: () => file.close(),
  };
}

export function nodeFiles(root: string): Files {
  mkdirSync(root, { recursive: true });
  const at = (path: string) => inside(root, path);
  return {
    openRead: async (path) => openReader(at(path)),
    openWrite: async (path, mode) => openWriter(at(path), mode),
    size: async (path) => stat(at(path)).then(({ size }) => size, unlessMissing(null)),
    list: async (folder) => readdir(at(folder)).catch(unlessMissing([])),
    async makeFolder(folder) {
      await mkdir(at(folder), { recursive: true });
    },
    // Windows cannot open a folder, and has no need to.
    syncFolder: async (folder) =>
      process.platform === 'win32'
        ? undefined
        : closing(open(at(folder)), (handle) => handle.sync()),
    rename: async (from, to) => rename(at(from), at(to)),
    remove: async (path) => rm(at(path), { recursive: true, force: true }),
    freeBytes: () => statfs(root).then(({ bavail, bsize }) => bavail * bsize),
    locate: (path) => Promise.resolve(path).then(at),
  };
}

export const nodeAssets = (root: string): Assets => ({
  open: async (path) => openReader(inside(root, path)).catch(unlessMissing(null)),
});
