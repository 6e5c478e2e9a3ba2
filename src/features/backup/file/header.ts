/** The backup header, which is the only plaintext in the file. See docs/formats.md. */
import { concatBytes, sameBytes, toUtf8 } from '../../../base/bytes';
import { deriveKey } from '../../../crypto/keys';
import type { Bytes } from '../../../device/bytes';
import type { Cipher } from '../../../device/cipher';
import type { ByteSource } from '../../../device/files';
import { backupFailure } from '../failures';
import { normalizePassphrase } from '../passphrase';

const MAGIC = toUtf8('PTKB');
const VERSION = 1;
const PBKDF2_ITERATIONS = 1_000_000;
/** Bounds the time that a crafted header can make key derivation take. */
const MAX_PBKDF2_ITERATIONS = 10_000_000;

const OFFSETS = { version: 4, iterations: 5, salt: 9, keyCheck: 25, checksum: 57 };
const HEADER_BYTES = 65;

export interface BackupKey {
  header: Bytes;
  descriptorKey: Bytes;
}

/** Big-endian. */
export function encodeUint32(value: number): Bytes {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

const getIterations = (header: Bytes) =>
  new DataView(header.buffer, header.byteOffset).getUint32(OFFSETS.iterations);

/** The checksum distinguishes a corrupt header from a wrong passphrase. */
function computeChecksum(cipher: Cipher, fields: Bytes): Bytes {
  const hash = cipher.sha256();
  hash.update(fields);
  return hash.digest().subarray(0, HEADER_BYTES - OFFSETS.checksum);
}

async function deriveKeys(cipher: Cipher, passphrase: string, salt: Bytes, iterations: number) {
  const secret = await cipher.pbkdf2(toUtf8(normalizePassphrase(passphrase)), salt, iterations);
  return {
    keyCheck: await deriveKey(cipher, secret, 'backup-check'),
    descriptorKey: await deriveKey(cipher, secret, 'backup-descriptors'),
  };
}

export async function createBackupKey(cipher: Cipher, passphrase: string): Promise<BackupKey> {
  const salt = cipher.randomBytes(OFFSETS.keyCheck - OFFSETS.salt);
  const { keyCheck, descriptorKey } = await deriveKeys(cipher, passphrase, salt, PBKDF2_ITERATIONS);
  const iterations = encodeUint32(PBKDF2_ITERATIONS);
  const fields = concatBytes([MAGIC, Uint8Array.of(VERSION), iterations, salt, keyCheck]);
  return { header: concatBytes([fields, computeChecksum(cipher, fields)]), descriptorKey };
}

/** Reads the header of `source`, and runs every check that needs no passphrase. */
export async function readHeader(cipher: Cipher, source: ByteSource): Promise<Bytes> {
  const header = await source.read(0, HEADER_BYTES);
  if (!sameBytes(header.subarray(0, MAGIC.length), MAGIC.subarray(0, header.length)))
    throw backupFailure('notBackup');
  if ((header[OFFSETS.version] ?? 0) > VERSION) throw backupFailure('newerBackup');
  if (header.length < HEADER_BYTES) throw backupFailure('truncatedBackup');

  const expectedChecksum = computeChecksum(cipher, header.slice(0, OFFSETS.checksum));
  if (!sameBytes(expectedChecksum, header.subarray(OFFSETS.checksum)))
    throw backupFailure('corruptBackup');
  const iterations = getIterations(header);
  if (iterations < 1 || iterations > MAX_PBKDF2_ITERATIONS) throw backupFailure('corruptBackup');
  return header;
}

/** Derives the key of an existing backup. Rejects with `wrongPassphrase` if the key check differs. */
export async function deriveBackupKey(
  cipher: Cipher,
  source: ByteSource,
  passphrase: string,
): Promise<BackupKey> {
  const header = await readHeader(cipher, source);
  const salt = header.slice(OFFSETS.salt, OFFSETS.keyCheck);
  const keys = await deriveKeys(cipher, passphrase, salt, getIterations(header));
  if (!sameBytes(keys.keyCheck, header.subarray(OFFSETS.keyCheck, OFFSETS.checksum)))
    throw backupFailure('wrongPassphrase');
  return { header, descriptorKey: keys.descriptorKey };
}
