import { hex } from '@scure/base';
import * as v from 'valibot';
import { NO_BYTES, toUtf8 } from '../base/bytes';
import type { Bytes } from '../device/bytes';
import type { Cipher } from '../device/cipher';

export const newKey = (cipher: Pick<Cipher, 'randomBytes'>): Bytes => cipher.randomBytes(32);

/** 128 random bits as text that is safe in a path, a URL and a key-store name. */
export const newName = (cipher: Pick<Cipher, 'randomBytes'>): string =>
  hex.encode(cipher.randomBytes(16));

/** One key for each purpose, so that no key is ever used in two ways. */
export const deriveKey = (
  cipher: Pick<Cipher, 'hkdf'>,
  secret: Bytes,
  purpose: string,
  salt = NO_BYTES,
): Promise<Bytes> => cipher.hkdf(secret, salt, toUtf8(`private-toolkit/1/${purpose}`));

/** Reads a key, salt or hash that `toKeyJson` wrote. */
export const HexBytes = v.pipe(
  v.string(),
  v.regex(/^(?:[0-9a-f]{2})*$/),
  v.transform((text): Bytes => new Uint8Array(hex.decode(text))),
);

/** JSON with byte arrays as hex. Meant for keys: it is far too slow for content. */
export const toKeyJson = (value: unknown): string =>
  JSON.stringify(value, (_name, field: unknown) =>
    field instanceof Uint8Array ? hex.encode(field) : field,
  );
