import { sha256 } from '@noble/hashes/sha2.js';
import { webCrypto } from '../../../pages/web-crypto';
import type { Cipher, KeyPair } from '../../../src/device/cipher';

const RSA = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };

const { subtle } = crypto;

const exportPair = async (pair: CryptoKeyPair): Promise<KeyPair> => ({
  publicKey: new Uint8Array(await subtle.exportKey('spki', pair.publicKey)),
  privateKey: new Uint8Array(await subtle.exportKey('pkcs8', pair.privateKey)),
});

export const webCipher: Cipher = {
  ...webCrypto,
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
