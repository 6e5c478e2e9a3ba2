/**
 * The install's slots. A space exists once its folder does: the key store cannot be listed, and iOS
 * keeps it over a reinstall, so a slot with no folder counts for nothing.
 */
import { hex } from '@scure/base';
import { maxBy, memoize } from 'es-toolkit';
import { failure } from '../base/failure';
import { toKeyJson } from '../crypto/keys';
import {
  createSlot,
  newPinSalt,
  newSpaceKey,
  parseSlot,
  stretchPin,
  unwrapDataKey,
  type Slot,
  type SpaceKey,
} from '../crypto/slot';
import type { Bytes } from '../device/bytes';
import type { Files } from '../device/files';
import { requireFreeSpace } from './disk';
import { DISCARDED_FOLDER, pendingFolder, SPACES_FOLDER, spaceFolder } from './paths';
import type { StoragePorts } from './ports';

export type SlotPorts = Pick<StoragePorts, 'cipher' | 'files' | 'keyStore'>;

export const slotName = (spaceId: string): string => `slot.${spaceId}`;

const idsIn = async (files: Files, folder: string) =>
  (await files.list(folder)).filter((name) => /^[0-9a-f]{32}$/.test(name)).sort();

export const listSpaces = (files: Files): Promise<string[]> => idsIn(files, SPACES_FOLDER);

/** A record that the key store refuses counts as lost, so that it cannot keep the other spaces shut. */
const readRecord = ({ keyStore }: SlotPorts, id: string) =>
  keyStore.get(slotName(id)).catch(() => null);

export const readSlot = async (ports: SlotPorts, id: string): Promise<Slot | null> =>
  parseSlot(await readRecord(ports, id));

/** Every space's slot, and the ids of spaces whose slot the key store has lost. */
export async function readSlots(ports: SlotPorts) {
  const ids = await listSpaces(ports.files);
  const found = await Promise.all(ids.map((id) => readSlot(ports, id)));
  const slots = found.filter((slot) => slot !== null);
  return {
    slots,
    keyless: ids.filter((_id, index) => !found[index]),
    nextSerial: Math.max(0, ...slots.map((slot) => slot.serial)) + 1,
  };
}

/** Replaces a slot in one step, so that a kill leaves the old one or the new. */
export async function writeSlot(ports: SlotPorts, slot: Slot): Promise<void> {
  // The key store reports success even when its file could not be written.
  await requireFreeSpace(ports.files, 0);
  const store = (record: string) =>
    ports.keyStore.set(slotName(slot.id), record).catch(() => undefined);
  const before = await readRecord(ports, slot.id);
  const after = toKeyJson(slot);
  await store(after);
  if ((await readRecord(ports, slot.id)) === after) return;
  if (before !== null) await store(before);
  throw failure('keyStore');
}

/** Stores a new slot, then brings its space into being. A kill in between leaves no space. */
export async function addSlot(ports: SlotPorts, slot: Slot): Promise<void> {
  await writeSlot(ports, slot);
  await ports.files.makeFolder(spaceFolder(slot.id));
  await ports.files.syncFolder(SPACES_FOLDER);
}

/** Makes a space that is no other's child, as Setup does. `child` is one that it is about to get. */
export async function createSpace(
  ports: SlotPorts,
  pin: string,
  child: SpaceKey | null = null,
): Promise<SpaceKey> {
  const { cipher } = ports;
  const { slots, nextSerial: serial } = await readSlots(ports);
  const stretched = await stretchPin(cipher, pin, slots[0]?.pinSalt ?? newPinSalt(cipher));
  const key = newSpaceKey(cipher);
  await addSlot(ports, await createSlot(cipher, key, stretched, { serial, child }));
  return key;
}

/**
 * Tries a PIN on every slot, with the same work whichever matches. The PIN that was set last wins,
 * so giving one space another's PIN never opens that other space.
 */
export async function findSpace(ports: SlotPorts, pin: string): Promise<SpaceKey | null> {
  const { cipher, files } = ports;
  // The slow step starts with the first slot, and hides the time that reading the others takes.
  const stretch = memoize((salt: Bytes) => stretchPin(cipher, pin, salt), {
    getCacheKey: hex.encode,
  });
  async function tryOn(id: string) {
    const slot = await readSlot(ports, id);
    const key = slot && (await unwrapDataKey(cipher, slot, await stretch(slot.pinSalt)));
    return slot && key ? [{ serial: slot.serial, key }] : [];
  }
  const matches = await Promise.all((await listSpaces(files)).map(tryOn));
  return maxBy(matches.flat(), (match) => match.serial)?.key ?? null;
}

/** Takes a space away in one step. `sweepDiscarded` then deletes its slot and its files. */
export async function discardSpace(files: Files, id: string): Promise<void> {
  await files.makeFolder(DISCARDED_FOLDER);
  await files.rename(spaceFolder(id), `${DISCARDED_FOLDER}/${id}`);
  await files.syncFolder(SPACES_FOLDER);
}

export async function sweepDiscarded({ files, keyStore }: SlotPorts): Promise<void> {
  const ids = await idsIn(files, DISCARDED_FOLDER);
  for (const id of ids) await keyStore.remove(slotName(id));
  for (const id of ids) {
    await files.remove(pendingFolder(id));
    await files.remove(`${DISCARDED_FOLDER}/${id}`);
  }
}
