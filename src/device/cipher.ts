import type { Bytes } from './bytes';

export interface KeyPair {
  publicKey: Bytes;
  privateKey: Bytes;
}

interface Sha256 {
  update(bytes: Bytes): void;
  digest(): Bytes;
}

/** Cryptographic primitives, all run in native code. Every symmetric key is 32 bytes. */
export interface Cipher {
  /** At most 65,536 bytes from the system's secure generator. */
  randomBytes(length: number): Bytes;
  /** AES-256-GCM under a fresh random IV. Returns IV (12 bytes), ciphertext, tag (16 bytes). */
  seal(key: Bytes, plain: Bytes, associated: Bytes): Promise<Bytes>;
  /** Undoes `seal`. Resolves to null for anything that does not authenticate, however short. */
  open(key: Bytes, sealed: Bytes, associated: Bytes): Promise<Bytes | null>;
  /** PBKDF2-HMAC-SHA256, 32 bytes, off the JavaScript thread. */
  pbkdf2(secret: Bytes, salt: Bytes, rounds: number): Promise<Bytes>;
  /** HKDF-SHA256, 32 bytes. */
  hkdf(secret: Bytes, salt: Bytes, info: Bytes): Promise<Bytes>;
  sha256(): Sha256;
  /** An X25519 pair, as DER: SPKI for the public key and PKCS#8 for the private one. */
  x25519KeyPair(): Promise<KeyPair>;
  x25519Secret(privateKey: Bytes, publicKey: Bytes): Promise<Bytes>;
  /** An RSA-2048 pair, as DER: SPKI for the public key and PKCS#8 for the private one. */
  rsaKeyPair(): Promise<KeyPair>;
  /** RSASSA-PKCS1-v1_5 with SHA-256. */
  rsaSign(privateKey: Bytes, message: Bytes): Promise<Bytes>;
}
