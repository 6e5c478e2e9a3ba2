import type { Db, Tx } from './database';

export interface TrashedRecord {
  id: string;
  title: string;
  thumbnailId?: string | null;
  /** The space's age (`stampAge`) when the record was deleted. */
  trashedAt: number;
}

/** What a feature provides so that its records can wait in Trash. */
export interface TrashSource {
  /** Newest first. Records of hidden folders are listed only when `revealed`. */
  list(db: Db, options: { revealed: boolean; limit: number }): Promise<TrashedRecord[]>;
  restore(tx: Tx, ids: string[]): Promise<void>;
  deleteForever(tx: Tx, ids: string[]): Promise<void>;
  /** The ids of all records, hidden or not, that were deleted at or before an age. */
  expired(db: Db, age: number): Promise<string[]>;
}
