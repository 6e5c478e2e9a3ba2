import * as v from 'valibot';
import { backupFailure } from '../failures';

const Manifest = v.object({
  /** The number of migrations that the exported database had applied. */
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  createdAt: v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9999, 0))),
  /** The age of the exported space, which is the time base of its `trashed_at` columns. */
  spaceAge: v.pipe(v.number(), v.safeInteger()),
});
export type Manifest = v.InferOutput<typeof Manifest>;

export function parseManifest(json: unknown): Manifest {
  const result = v.safeParse(Manifest, json);
  if (!result.success) throw backupFailure('corruptBackup');
  return result.output;
}
