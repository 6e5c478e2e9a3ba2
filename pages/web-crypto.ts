import { concatBytes } from '../src/base/bytes';
import type { Bytes } from '../src/device/bytes';
import type { Cipher } from '../src/device/cipher';

const IV_BYTES = 12;

const { subtle } = crypto;
const randomBytes = (length: number) => crypto.getRandomValues(new Uint8Array(length));
const rawKey = (key: Bytes, name: string, usage: KeyUsage) =>
  subtle.importKey('raw', key, name, false, [usage]);

const derive = async (secret: Bytes, algorithm: Pbkdf2Params | HkdfParams) =>
  new Uint8Array(
    await subtle.deriveBits(algorithm, await rawKey(secret, algorithm.name, 'deriveBits'), 256),
  );

/** The symmetric half of the cipher port, in a browser. */
export const webCrypto: Pick<Cipher, 'randomBytes' | 'seal' | 'open' | 'pbkdf2' | 'hkdf'> = {
  randomBytes,
  async seal(key, plain, additionalData) {
    const iv = randomBytes(IV_BYTES);
    const sealed = await subtle.encrypt(
      { name: 'AES-GCM', iv, additionalData },
      await rawKey(key, 'AES-GCM', 'encrypt'),
      plain,
    );
    return concatBytes([iv, new Uint8Array(sealed)]);
  },
  async open(key, sealed, additionalData) {
    const algorithm = { name: 'AES-GCM', iv: sealed.subarray(0, IV_BYTES), additionalData };
    return subtle
      .decrypt(algorithm, await rawKey(key, 'AES-GCM', 'decrypt'), sealed.subarray(IV_BYTES))
      .then(
        (plain) => new Uint8Array(plain),
        () => null,
      );
  },
  pbkdf2: (secret, salt, iterations) =>
    derive(secret, { name: 'PBKDF2', hash: 'SHA-256', salt, iterations }),
  hkdf: (secret, salt, info) => derive(secret, { name: 'HKDF', hash: 'SHA-256', salt, info }),
};
