import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';
import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  createPrivateKey,
  createPublicKey,
  createSign,
  diffieHellman,
  generateKeyPair,
  hkdf,
  pbkdf2,
} from 'react-native-quick-crypto';
import { concatBytes } from '../base/bytes';
import type { Bytes } from '../device/bytes';
import type { Cipher, KeyPair } from '../device/cipher';
import { promised } from './promised';

const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Up to here, sealing on this thread costs less than the three hops to another. */
const SMALL_BYTES = 64 * 1024;

const SPKI = { type: 'spki', format: 'der' } as const;
const PKCS8 = { type: 'pkcs8', format: 'der' } as const;

const randomBytes = (length: number): Bytes => getRandomValues(new Uint8Array(length));

const asBuffer = (bytes: Bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

function sealSmall(key: Bytes, plain: Bytes, associated: Bytes): Bytes {
  const iv = randomBytes(IV_BYTES);
  const gcm = createCipheriv('aes-256-gcm', key, iv).setAAD(asBuffer(associated));
  return concatBytes([iv, gcm.update(plain), gcm.final(), gcm.getAuthTag()]);
}

function openSmall(key: Bytes, sealed: Bytes, associated: Bytes): Bytes | null {
  // The library would accept a shortened tag.
  if (sealed.length < IV_BYTES + TAG_BYTES) return null;
  const gcm = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, IV_BYTES))
    .setAAD(asBuffer(associated))
    .setAuthTag(asBuffer(sealed.subarray(-TAG_BYTES)));
  try {
    return concatBytes([gcm.update(sealed.subarray(IV_BYTES, -TAG_BYTES)), gcm.final()]);
  } catch {
    return null;
  }
}

type KeyCallback = (error: Error | null, key?: Uint8Array) => void;

const awaitKey = (deriveKey: (callback: KeyCallback) => void) =>
  new Promise<Bytes>((resolve, reject) =>
    deriveKey((error, key) => {
      if (key) resolve(new Uint8Array(key));
      else reject(error ?? new Error('The key derivation returned neither a key nor an error'));
    }),
  );

const keyPair = (type: 'rsa' | 'x25519', options?: { modulusLength: number }) =>
  new Promise<KeyPair>((resolve, reject) =>
    generateKeyPair(
      type,
      { ...options, publicKeyEncoding: SPKI, privateKeyEncoding: PKCS8 },
      (error, publicKey, privateKey) =>
        error
          ? reject(error)
          : resolve({
              publicKey: new Uint8Array(publicKey as ArrayBuffer),
              privateKey: new Uint8Array(privateKey as ArrayBuffer),
            }),
    ),
  );

const privateKeyOf = (der: Bytes) => createPrivateKey({ key: asBuffer(der), ...PKCS8 });

export const cipher: Cipher = {
  randomBytes,
  async seal(key, plain, additionalData) {
    if (plain.length <= SMALL_BYTES) return sealSmall(key, plain, additionalData);
    const nativeKey = await AESEncryptionKey.import(key);
    const sealed = await aesEncryptAsync(plain, nativeKey, { additionalData });
    return (await sealed.combined()) as Bytes;
  },
  async open(key, sealed, additionalData) {
    if (sealed.length <= SMALL_BYTES) return openSmall(key, sealed, additionalData);
    const nativeKey = await AESEncryptionKey.import(key);
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), nativeKey, { additionalData }).then(
      (plain) => plain as Bytes,
      () => null,
    );
  },
  pbkdf2: (secret, salt, rounds) =>
    awaitKey((callback) => pbkdf2(secret, salt, rounds, KEY_BYTES, 'sha256', callback)),
  hkdf: (secret, salt, info) =>
    awaitKey((callback) => hkdf('sha256', secret, salt, info, KEY_BYTES, callback)),
  sha256() {
    const hash = createHash('sha256');
    return {
      update: (bytes) => void hash.update(bytes),
      digest: () => new Uint8Array(hash.digest()),
    };
  },
  x25519KeyPair: () => keyPair('x25519'),
  x25519Secret: (privateKey, publicKey) =>
    awaitKey((callback) =>
      diffieHellman(
        {
          privateKey: privateKeyOf(privateKey),
          publicKey: createPublicKey({ key: asBuffer(publicKey), ...SPKI }),
        },
        callback,
      ),
    ),
  rsaKeyPair: () => keyPair('rsa', { modulusLength: 2048 }),
  rsaSign: (privateKey, message) =>
    promised(
      () => new Uint8Array(createSign('sha256').update(message).sign(privateKeyOf(privateKey))),
    ),
};
