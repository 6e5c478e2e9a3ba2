/**
 * Seals bytes to an X25519 public key, so that whoever sealed them cannot open them again. A box is
 * a one-time public key, then the content under AES-256-GCM.
 */
import { concatBytes } from '../base/bytes';
import type { Bytes } from '../device/bytes';
import type { Cipher, KeyPair } from '../device/cipher';
import { deriveKey } from './keys';

const boxKey = (cipher: Cipher, secret: Bytes, sender: Bytes) =>
  deriveKey(cipher, secret, 'box', sender);

export async function sealBox(cipher: Cipher, recipient: Bytes, plain: Bytes): Promise<Bytes> {
  const { publicKey: sender, privateKey } = await cipher.x25519KeyPair();
  const key = await boxKey(cipher, await cipher.x25519Secret(privateKey, recipient), sender);
  return concatBytes([sender, await cipher.seal(key, plain, recipient)]);
}

/** Null for a box that is damaged, or was sealed to another key. */
export async function openBox(
  cipher: Cipher,
  { publicKey, privateKey }: KeyPair,
  box: Bytes,
): Promise<Bytes | null> {
  const sender = box.slice(0, publicKey.length);
  const secret = await cipher.x25519Secret(privateKey, sender).catch(() => null);
  if (!secret) return null;
  return cipher.open(await boxKey(cipher, secret, sender), box.subarray(sender.length), publicKey);
}
