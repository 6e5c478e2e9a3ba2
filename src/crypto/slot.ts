/** A slot is a space's record in the key store: all that is needed to turn a PIN into its keys. */
import * as v from 'valibot';
import { fromUtf8, sameBytes, toUtf8 } from '../base/bytes';
import { failure } from '../base/failure';
import type { Bytes } from '../device/bytes';
import type { Cipher } from '../device/cipher';
import { deriveKey, HexBytes, newKey, newName, toKeyJson } from './keys';

export const PIN_ROUNDS = 600_000;
const SLOT_VERSION = 1;
const SALT_BYTES = 16;
/** Secrets are padded to one length, so that a slot's size does not tell whether it has a child. */
const SECRETS_LENGTH = 320;

const Slot = v.object({
  version: v.literal(SLOT_VERSION),
  id: v.string(),
  /** Higher in a slot whose PIN was set later. */
  serial: v.number(),
  /** The same in every slot of an install, so that one PBKDF2 run serves them all. */
  pinSalt: HexBytes,
  slotSalt: HexBytes,
  pinHash: HexBytes,
  wrappedDataKey: HexBytes,
  /** Lets the locked app seal something that only this space can open. */
  publicKey: HexBytes,
  sealedSecrets: HexBytes,
});
export type Slot = v.InferOutput<typeof Slot>;

const Secrets = v.object({
  privateKey: HexBytes,
  child: v.nullable(v.object({ id: v.string(), dataKey: HexBytes })),
});
export type Secrets = v.InferOutput<typeof Secrets>;

/** What opens a space. */
export interface SpaceKey {
  id: string;
  dataKey: Bytes;
}

/** A PIN after the slow step. */
export interface StretchedPin {
  salt: Bytes;
  secret: Bytes;
}

export const newSpaceKey = (cipher: Cipher): SpaceKey => ({
  id: newName(cipher),
  dataKey: newKey(cipher),
});

export const newPinSalt = (cipher: Cipher): Bytes => cipher.randomBytes(SALT_BYTES);

export async function stretchPin(cipher: Cipher, pin: string, salt: Bytes): Promise<StretchedPin> {
  return { salt, secret: await cipher.pbkdf2(toUtf8(pin), salt, PIN_ROUNDS) };
}

async function pinKeys(cipher: Cipher, pin: StretchedPin, slotSalt: Bytes) {
  const [pinHash, wrappingKey] = await Promise.all([
    deriveKey(cipher, pin.secret, 'pin-hash', slotSalt),
    deriveKey(cipher, pin.secret, 'pin-wrap', slotSalt),
  ]);
  return { pinHash, wrappingKey };
}

/** The fields of a slot that change with its PIN. */
export async function wrapDataKey(cipher: Cipher, key: SpaceKey, pin: StretchedPin) {
  const slotSalt = cipher.randomBytes(SALT_BYTES);
  const { pinHash, wrappingKey } = await pinKeys(cipher, pin, slotSalt);
  const wrappedDataKey = await cipher.seal(wrappingKey, key.dataKey, toUtf8(key.id));
  return { pinSalt: pin.salt, slotSalt, pinHash, wrappedDataKey };
}

/** Null for a wrong PIN. Does the same work whether the PIN is right or wrong. */
export async function unwrapDataKey(
  cipher: Cipher,
  slot: Slot,
  pin: StretchedPin,
): Promise<SpaceKey | null> {
  const { pinHash, wrappingKey } = await pinKeys(cipher, pin, slot.slotSalt);
  const dataKey = await cipher.open(wrappingKey, slot.wrappedDataKey, toUtf8(slot.id));
  return sameBytes(pinHash, slot.pinHash) && dataKey ? { id: slot.id, dataKey } : null;
}

export async function sealSecrets(cipher: Cipher, key: SpaceKey, secrets: Secrets): Promise<Bytes> {
  const text = toUtf8(toKeyJson(secrets).padEnd(SECRETS_LENGTH));
  return cipher.seal(await deriveKey(cipher, key.dataKey, 'slot'), text, toUtf8(key.id));
}

export async function openSecrets(cipher: Cipher, key: SpaceKey, slot: Slot): Promise<Secrets> {
  const secretsKey = await deriveKey(cipher, key.dataKey, 'slot');
  const text = await cipher.open(secretsKey, slot.sealedSecrets, toUtf8(key.id));
  if (!text) throw failure('damaged');
  return v.parse(Secrets, JSON.parse(fromUtf8(text)));
}

export async function createSlot(
  cipher: Cipher,
  key: SpaceKey,
  pin: StretchedPin,
  { serial, child }: { serial: number; child: SpaceKey | null },
): Promise<Slot> {
  const { publicKey, privateKey } = await cipher.x25519KeyPair();
  return {
    version: SLOT_VERSION,
    id: key.id,
    serial,
    ...(await wrapDataKey(cipher, key, pin)),
    publicKey,
    sealedSecrets: await sealSecrets(cipher, key, { privateKey, child }),
  };
}

const Versioned = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));

/** Null when the record is missing or makes no sense. */
export function parseSlot(text: string | null): Slot | null {
  const record = v.safeParse(Versioned, text);
  if (!record.success) return null;
  if (record.output.version > SLOT_VERSION) throw failure('newerVersion');
  const slot = v.safeParse(Slot, record.output);
  return slot.success ? slot.output : null;
}
