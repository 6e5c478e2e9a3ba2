import type { FileReader, FileWriter } from './files';

export interface PickedFile {
  name: string;
  open(): Promise<FileReader>;
  /** Deletes the copy that the system made for the app, if it made one. */
  release(): Promise<void>;
  /** What `deleteOriginals` needs, or null when the system does not say where the original is. */
  original: string | null;
}

export interface CreatedFile {
  /** The name that the system gave it, which can differ from the one asked for. */
  name: string;
  /** Its `sync` is independent of `close`: the two may overlap, or come in either order. */
  writer: FileWriter;
  open(): Promise<FileReader>;
  remove(): Promise<void>;
}

export interface PickedFolder {
  name: string;
  list(): Promise<string[]>;
  /** `name` must be a safe file name that is not in the folder yet. */
  create(name: string, mime: string): Promise<CreatedFile>;
}

/** The system's pickers. A cancelled pick gives no files, or no folder. */
export interface Pickers {
  /** Photos and videos, unconverted. */
  gallery(options: { multiple: boolean; videos: boolean }): Promise<PickedFile[]>;
  files(options: { multiple: boolean }): Promise<PickedFile[]>;
  folder(): Promise<PickedFolder | null>;
  /** Asks the system to delete gallery originals. Resolves to those that are gone. */
  deleteOriginals(originals: string[]): Promise<string[]>;
  /** Deletes the copies that picks of an earlier run left behind. */
  sweep(): Promise<void>;
}
