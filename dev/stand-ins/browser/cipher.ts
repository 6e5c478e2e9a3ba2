import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '../../../src/base/bytes';
import type { Bytes } from '../../../src/device/bytes';
import type { Cipher, KeyPair } from '../../../src/device/cipher';

const IV_BYTES = 12;
const RSA = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };

const { subtle } = crypto;
const randomBytes = (length: number) => crypto.getRandomValues(new Uint8Array(length));
const rawKey = (key: Bytes, name: string, usage: KeyUsage) =>
  subtle.importKey('raw', key, name, false, [usage]);

const derive = async (secret: Bytes, algorithm: Pbkdf2Params | HkdfParams) =>
  new Uint8Array(
    await subtle.deriveBits(algorithm, await rawKey(secret, algorithm.name, 'deriveBits'), 256),
  );

const exportPair = async (pair: CryptoKeyPair): Promise<KeyPair> => ({
  publicKey: new Uint8Array(await subtle.exportKey('spki', pair.publicKey)),
  privateKey: new Uint8Array(await subtle.exportKey('pkcs8', pair.privateKey)),
});

export const webCipher: Cipher = {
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
  sha256() {
    const hash = sha256.create();
    return {
      update: (bytes) => void hash.update(bytes),
      digest: () => new Uint8Array(hash.digest()),
    };
  },
  x25519KeyPair: async () =>
    exportPair(await subtle.generateKey({ name: 'X25519' }, true, ['deriveBits'])),
  async x25519Secret(privateKey, publicKey) {
    const ours = await subtle.importKey('pkcs8', privateKey, 'X25519', false, ['deriveBits']);
    const theirs = await subtle.importKey('spki', publicKey, 'X25519', false, []);
    return new Uint8Array(await subtle.deriveBits({ name: 'X25519', public: theirs }, ours, 256));
  },
  async rsaKeyPair() {
    const algorithm = { ...RSA, modulusLength: 2048, publicExponent: Uint8Array.of(1, 0, 1) };
    return exportPair(await subtle.generateKey(algorithm, true, ['sign', 'verify']));
  },
  async rsaSign(privateKey, message) {
    const key = await subtle.importKey('pkcs8', privateKey, RSA, false, ['sign']);
    return new Uint8Array(await subtle.sign(RSA, key, message));
  },
};
