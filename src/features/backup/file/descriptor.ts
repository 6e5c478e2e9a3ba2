/**
 * Each entry of a backup is a fixed-size sealed descriptor, followed by the chunks of a sealed stream.
 * The stream's header is inside the descriptor, because its magic would reveal entry boundaries.
 */
import * as v from 'valibot';
import { concatBytes, fromUtf8, toUtf8 } from '../../../base/bytes';
import { HexBytes, toKeyJson } from '../../../crypto/keys';
import { HEADER_BYTES, SEAL_OVERHEAD } from '../../../crypto/sealed-stream';
import type { Bytes } from '../../../device/bytes';
import type { Cipher } from '../../../device/cipher';
import { backupFailure } from '../failures';
import { encodeUint32, type BackupKey } from './header';

const PADDED_JSON_BYTES = 256;
export const DESCRIPTOR_BYTES = PADDED_JSON_BYTES + SEAL_OVERHEAD;

const EntryDescriptor = v.object({
  kind: v.picklist(['manifest', 'rows', 'blob']),
  /** The blob id that rows reference. Empty for other kinds. */
  id: v.string(),
  /** The plaintext size in bytes. */
  size: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  key: v.pipe(HexBytes, v.length(32)),
  header: v.pipe(HexBytes, v.length(HEADER_BYTES)),
});
export type EntryDescriptor = v.InferOutput<typeof EntryDescriptor>;

const Descriptor = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('kind', [EntryDescriptor, v.object({ kind: v.literal('end') })]),
);
type Descriptor = v.InferOutput<typeof Descriptor>;

const getAssociatedData = (header: Bytes, index: number) =>
  concatBytes([header, encodeUint32(index)]);

export function sealDescriptor(
  cipher: Cipher,
  { header, descriptorKey }: BackupKey,
  index: number,
  descriptor: Descriptor,
): Promise<Bytes> {
  const json = toUtf8(toKeyJson(descriptor).padEnd(PADDED_JSON_BYTES));
  return cipher.seal(descriptorKey, json, getAssociatedData(header, index));
}

export async function openDescriptor(
  cipher: Cipher,
  { header, descriptorKey }: BackupKey,
  index: number,
  sealed: Bytes,
): Promise<Descriptor> {
  const json = await cipher.open(descriptorKey, sealed, getAssociatedData(header, index));
  const result = v.safeParse(Descriptor, json && fromUtf8(json));
  if (!result.success) throw backupFailure('corruptBackup');
  return result.output;
}
