import { hex } from '@scure/base';
import { range } from 'es-toolkit';
import { concatBytes, NO_BYTES, toUtf8 } from '../../src/base/bytes';
import type { Bytes } from '../../src/device/bytes';
import type { Cipher } from '../../src/device/cipher';
import { assertEqual, assertTrue } from './assertions';
import { defineContract } from './contract';
import { logDuration, MIB } from './fixtures';

const KEY = new Uint8Array(32).fill(7);
const AAD = toUtf8('header');
const MESSAGE = toUtf8('secret');
const SALT = toUtf8('salt');
const INFO = toUtf8('info');
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** DER fragments, in hexadecimal. */
const X25519_PRIVATE_PREFIX = '302e020100300506032b656e04220420';
const X25519_PUBLIC_PREFIX = '302a300506032b656e032100';
const RSA_ALGORITHM_ID = '300d06092a864886f70d0101010500';
const SHA256_DIGEST_INFO = '3031300d060960864801650304020105000420';

const decodeHex = (text: string): Bytes => new Uint8Array(hex.decode(text));

const generateRandomMib = (cipher: Cipher): Bytes =>
  concatBytes(range(16).map(() => cipher.randomBytes(MIB / 16)));

/** Large buffers are compared by hash, because a per-byte loop is slow on Hermes. */
function computeSha256(cipher: Cipher, ...chunks: Bytes[]): string {
  const hash = cipher.sha256();
  for (const chunk of chunks) hash.update(chunk);
  return hex.encode(hash.digest());
}

/** Computes `signature` to the power of 65,537, modulo `modulus`. */
function applyRsaPublicKey(signature: bigint, modulus: bigint): bigint {
  let power = signature;
  for (let squaringCount = 0; squaringCount < 16; squaringCount++)
    power = (power * power) % modulus;
  return (power * signature) % modulus;
}

export default defineContract('Cipher', ['cipher'], {
  'generates the requested number of random bytes'({ cipher }) {
    assertEqual(cipher.randomBytes(65_536).length, 65_536);
  },

  'generates different random bytes on each call'({ cipher }) {
    const [first, second] = range(2).map(() => hex.encode(cipher.randomBytes(16)));
    assertTrue(first !== second, 'the values differ');
  },

  async 'decrypts an AES-GCM vector from OpenSSL'({ cipher }) {
    const sealed = '0101010101010101010101010584eac5f5cbf23bf264de09cbf5d760d8fceaf6054c';
    assertEqual(await cipher.open(KEY, decodeHex(sealed), AAD), MESSAGE);
  },

  async 'round-trips any length, from views with a non-zero byteOffset'({ cipher }) {
    const buffer = generateRandomMib(cipher);
    for (const length of [0, 1, 65_520, 65_536, 65_537, MIB - 6]) {
      const plaintext = buffer.subarray(3, 3 + length);
      const sealed = await cipher.seal(KEY, plaintext, AAD);
      assertEqual(sealed.length, IV_LENGTH + length + TAG_LENGTH);
      const sealedView = concatBytes([KEY, sealed, KEY]).subarray(KEY.length, -KEY.length);
      const decrypted = await cipher.open(KEY, sealedView, AAD);
      assertTrue(decrypted, `${length} bytes decrypt`);
      assertEqual(computeSha256(cipher, decrypted), computeSha256(cipher, plaintext));
    }
  },

  async 'uses a new IV for each encryption'({ cipher }) {
    for (const plaintext of [MESSAGE, generateRandomMib(cipher)]) {
      const results = await Promise.all(range(2).map(() => cipher.seal(KEY, plaintext, NO_BYTES)));
      const [first, second] = results.map((sealed) => hex.encode(sealed.slice(0, IV_LENGTH)));
      assertTrue(first !== second, 'the IVs differ');
    }
  },

  async 'returns null for modified or truncated ciphertext'({ cipher }) {
    for (const plaintext of [NO_BYTES, MESSAGE, generateRandomMib(cipher)]) {
      const sealed = await cipher.seal(KEY, plaintext, AAD);
      const modified = sealed.slice();
      modified[IV_LENGTH] = (sealed[IV_LENGTH] ?? 0) ^ 1;
      for (const invalid of [modified, sealed.subarray(0, -1), sealed.subarray(0, 13), NO_BYTES])
        assertEqual(await cipher.open(KEY, invalid, AAD), null);
    }
  },

  async 'returns null for a different key or associated data'({ cipher }) {
    for (const plaintext of [NO_BYTES, MESSAGE, generateRandomMib(cipher)]) {
      const sealed = await cipher.seal(KEY, plaintext, AAD);
      assertEqual(await cipher.open(new Uint8Array(32), sealed, AAD), null);
      assertEqual(await cipher.open(KEY, sealed, NO_BYTES), null);
    }
  },

  async 'handles concurrent operations'({ cipher }, context) {
    const runRoundTrips = (count: number, plaintext: Bytes) =>
      Promise.all(
        range(count).map(async () => {
          const decrypted = await cipher.open(KEY, await cipher.seal(KEY, plaintext, AAD), AAD);
          assertEqual(decrypted?.length, plaintext.length);
        }),
      );
    const chunk = generateRandomMib(cipher);
    await logDuration(context, '8 MiB', () => runRoundTrips(8, chunk));
    await logDuration(context, '500 short values', () => runRoundTrips(500, MESSAGE));
  },

  async 'matches a PBKDF2 vector from OpenSSL'({ cipher }, context) {
    const key = await logDuration(context, '600,000 iterations', () =>
      cipher.pbkdf2(toUtf8('4821'), SALT, 600_000),
    );
    assertEqual(key, decodeHex('a903d064e49c9f125db1813e87c5ec8417b95ec7e17e93e2e8e04f3c1b121c4b'));
  },

  async 'matches HKDF vectors from OpenSSL, with and without a salt'({ cipher }) {
    assertEqual(
      await cipher.hkdf(KEY, SALT, INFO),
      decodeHex('4054a68338d4f0d6056eb8df097e9c6a405216aeff799102cd931e10a46f9b53'),
    );
    assertEqual(
      await cipher.hkdf(KEY, NO_BYTES, INFO),
      decodeHex('866aa54c23632fd0064804126b22bc8795376f8b59289d8ad4c16de7432ca079'),
    );
  },

  'computes SHA-256 incrementally'({ cipher }) {
    assertEqual(
      computeSha256(cipher, toUtf8('a'), NO_BYTES, toUtf8('abcd').subarray(1, 3)),
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  },

  async 'matches the X25519 vector of RFC 7748'({ cipher }) {
    const privateKey = '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a';
    const publicKey = 'de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f';
    assertEqual(
      await cipher.x25519Secret(
        decodeHex(X25519_PRIVATE_PREFIX + privateKey),
        decodeHex(X25519_PUBLIC_PREFIX + publicKey),
      ),
      decodeHex('4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742'),
    );
  },

  async 'encodes X25519 keys as PKCS#8 and SPKI'({ cipher }) {
    const { privateKey, publicKey } = await cipher.x25519KeyPair();
    assertEqual(hex.encode(privateKey.slice(0, -32)), X25519_PRIVATE_PREFIX);
    assertEqual(hex.encode(publicKey.slice(0, -32)), X25519_PUBLIC_PREFIX);
  },

  async 'derives one shared secret from two generated X25519 pairs'({ cipher }) {
    const [first, second] = await Promise.all([cipher.x25519KeyPair(), cipher.x25519KeyPair()]);
    assertEqual(
      await cipher.x25519Secret(first.privateKey, second.publicKey),
      await cipher.x25519Secret(second.privateKey, first.publicKey),
    );
  },

  async 'generates an RSA pair whose PKCS#1 v1.5 signature verifies'({ cipher }, context) {
    const { publicKey, privateKey } = await logDuration(context, 'Key pair', cipher.rsaKeyPair);
    assertTrue(hex.encode(privateKey).includes(RSA_ALGORITHM_ID), 'privateKey is PKCS#8');
    const spkiPattern = new RegExp(`^30820122${RSA_ALGORITHM_ID}.{28}(.{512})0203010001$`);
    const [, modulus] = spkiPattern.exec(hex.encode(publicKey)) ?? [];
    assertTrue(modulus, 'publicKey is SPKI, with 2,048 bits and the exponent 65,537');

    const signature = hex.encode(await cipher.rsaSign(privateKey, MESSAGE));
    assertEqual(
      applyRsaPublicKey(BigInt(`0x${signature}`), BigInt(`0x${modulus}`)).toString(16),
      `1${'ff'.repeat(202)}00${SHA256_DIGEST_INFO}${computeSha256(cipher, MESSAGE)}`,
    );
  },
});
