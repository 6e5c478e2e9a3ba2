import type { Bytes } from './bytes';

/** Anything of a known size that can be read by range. Reads may overlap in time. */
export interface ByteSource {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the data. */
  read(offset: number, length: number): Promise<Bytes>;
}

export interface ByteSink {
  /** Writes after the bytes written before. Await each write before starting the next. */
  write(bytes: Bytes): Promise<void>;
}

export interface FileReader extends ByteSource {
  close(): Promise<void>;
}

export interface FileWriter extends ByteSink {
  /** Resolves once all that was written before would survive a power cut. Writes may go on meanwhile. */
  sync(): Promise<void>;
  close(): Promise<void>;
}

/** `overwrite` starts at the first byte and keeps the file's blocks, so it works on a full disk. */
export type WriteMode = 'replace' | 'append' | 'overwrite';

/** The app's private folder, which system backups skip. Paths are relative, joined by `/`. */
export interface Files {
  openRead(path: string): Promise<FileReader>;
  /** Creates the file if needed. Its folder must exist. */
  openWrite(path: string, mode: WriteMode): Promise<FileWriter>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names in a folder, in any order; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** Creates a folder and its parents, unless they exist. */
  makeFolder(folder: string): Promise<void>;
  /** Makes the folder's list of names survive a power cut. */
  syncFolder(folder: string): Promise<void>;
  /** Atomic, also when a file replaces another. Works on folders too. */
  rename(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** The absolute path, for a native library that opens the file itself. */
  locate(path: string): Promise<string>;
}

/** The read-only files that ship inside the app: all that is under `build/assets`. */
export interface Assets {
  /** Null when the app has no such file. */
  open(path: string): Promise<FileReader | null>;
}
