/**
 * The install's slots. A space exists once its folder does: the key store cannot be listed, and iOS
 * keeps it over a reinstall, so a slot with no folder counts for nothing.
 */
import { failure } from '../base/failure';
import { toKeyJson } from '../crypto/keys';
import {
  createSlot,
  newPinSalt,
  parseSlot,
  stretchPin,
  unwrapDataKey,
  type Slot,
  type SpaceKey,
  type StretchedPin,
} from '../crypto/slot';
import { requireFreeSpace } from './disk';
import { SPACES_FOLDER, spaceFolder } from './paths';
import type { StoragePorts } from './ports';

export type SlotPorts = Pick<StoragePorts, 'cipher' | 'files' | 'keyStore'>;

export const slotName = (spaceId: string): string => `slot.${spaceId}`;

/** Every space's slot, newest first, and the ids of spaces whose slot the key store has lost. */
export async function readSlots({ files, keyStore }: SlotPorts) {
  const ids = (await files.list(SPACES_FOLDER)).filter((name) => /^[0-9a-f]{32}$/.test(name));
  const found = await Promise.all(
    ids.map(async (id) => parseSlot(await keyStore.get(slotName(id)))),
  );
  return {
    slots: found.filter((slot) => slot !== null).sort((a, b) => b.serial - a.serial),
    keyless: ids.filter((_id, index) => !found[index]),
  };
}

export async function writeSlot({ files, keyStore }: SlotPorts, slot: Slot): Promise<void> {
  // The key store reports success even when its file could not be written.
  await requireFreeSpace(files, 0);
  const record = toKeyJson(slot);
  await keyStore.set(slotName(slot.id), record);
  if ((await keyStore.get(slotName(slot.id))) !== record) throw failure('keyStore');
}

/** Stores a new slot, then brings its space into being. A kill in between leaves no space. */
export async function addSlot(ports: SlotPorts, slot: Slot): Promise<void> {
  await writeSlot(ports, slot);
  await ports.files.makeFolder(spaceFolder(slot.id));
  await ports.files.syncFolder(SPACES_FOLDER);
}

/** Runs the slow step once, with the salt that the install's slots share. */
export const stretchFor = (
  { cipher }: SlotPorts,
  slots: Slot[],
  pin: string,
): Promise<StretchedPin> => stretchPin(cipher, pin, slots[0]?.pinSalt ?? newPinSalt(cipher));

/** Makes a space that is no other's child, as Setup does. */
export async function createSpace(ports: SlotPorts, pin: string): Promise<SpaceKey> {
  const { slots } = await readSlots(ports);
  const stretched = await stretchFor(ports, slots, pin);
  const { slot, key } = await createSlot(ports.cipher, stretched, (slots[0]?.serial ?? 0) + 1);
  await addSlot(ports, slot);
  return key;
}

/** Tries a PIN on every slot, with the same work whichever matches. The newest match wins. */
export async function findSpace(ports: SlotPorts, pin: string): Promise<SpaceKey | null> {
  const { slots } = await readSlots(ports);
  const stretched = await stretchFor(ports, slots, pin);
  const keys = await Promise.all(slots.map((slot) => unwrapDataKey(ports.cipher, slot, stretched)));
  return keys.find((key) => key !== null) ?? null;
}
