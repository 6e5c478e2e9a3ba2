import { createCipheriv, createDecipheriv, createHash } from 'node:crypto';
import { concatBytes } from '../../../src/base/bytes';
import type { Cipher } from '../../../src/device/cipher';
import { webCipher } from '../browser/cipher';

/** As on the phone, a small value is sealed on this thread and a large one on another. */
const SMALL_BYTES = 64 * 1024;

export const nodeCipher: Cipher = {
  ...webCipher,
  async seal(key, plain, associated) {
    if (plain.length > SMALL_BYTES) return webCipher.seal(key, plain, associated);
    const iv = webCipher.randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(associated);
    return concatBytes([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  },
  async open(key, sealed, associated) {
    if (sealed.length > SMALL_BYTES) return webCipher.open(key, sealed, associated);
    if (sealed.length < 28) return null;
    const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12))
      .setAAD(associated)
      .setAuthTag(sealed.subarray(-16));
    try {
      return concatBytes([cipher.update(sealed.subarray(12, -16)), cipher.final()]);
    } catch {
      return null;
    }
  },
  sha256() {
    const hash = createHash('sha256');
    return {
      update: (bytes) => void hash.update(bytes),
      digest: () => new Uint8Array(hash.digest()),
    };
  },
};
