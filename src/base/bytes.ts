import type { Bytes } from '../device/bytes';
import type { ByteSource, FileReader } from '../device/files';

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

export const NO_BYTES: Bytes = new Uint8Array(0);

export const toUtf8 = (text: string): Bytes => encoder.encode(text);
/** The exact inverse of `toUtf8`, so a leading byte-order mark stays. */
export const fromUtf8 = (bytes: Uint8Array): string => decoder.decode(bytes);

export function concatBytes(parts: readonly Uint8Array[]): Bytes {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

/** Compares short secrets in a time that does not depend on where they differ. */
export function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  return (
    a.reduce((bits, byte, index) => bits | (byte ^ (b[index] ?? 0)), a.length ^ b.length) === 0
  );
}

/** Bytes in memory, for whatever takes a file. */
export function sourceOf(bytes: Bytes): FileReader {
  return {
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}

export const readAll = (source: ByteSource): Promise<Bytes> => source.read(0, source.size);
