/** Intruder events on their way to a space: one numbered file each, sealed to that space's slot. */
import * as v from 'valibot';
import { concatBytes, fromUtf8, NO_BYTES, toUtf8 } from '../../base/bytes';
import { openBox, sealBox } from '../../crypto/sealed-box';
import type { Slot } from '../../crypto/slot';
import type { Bytes } from '../../device/bytes';
import type { KeyPair } from '../../device/cipher';
import type { Files } from '../../device/files';
import { readFile, replaceFile } from '../../storage/disk';
import { pendingFolder } from '../../storage/paths';
import type { SlotPorts } from '../../storage/slots';

/** A flood of events can neither fill the disk nor push out the ones that began it. */
const KEPT = { first: 10, newest: 10 };
const HEADER_BYTES = 128;

const Header = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ id: v.string(), at: v.number(), attempts: v.number() }),
);

export interface PendingEvent extends v.InferOutput<typeof Header> {
  photo: Bytes | null;
}

const pathOf = (spaceId: string, number: number) => `${pendingFolder(spaceId)}/${number}`;

/** The numbers of a space's events, oldest first. */
export async function listPending(files: Files, spaceId: string): Promise<number[]> {
  const names = await files.list(pendingFolder(spaceId));
  return names
    .map(Number)
    .filter(Number.isInteger)
    .sort((a, b) => a - b);
}

/** Leaves an event for a space. Resolves to a function that adds a photo to it. */
export async function addPending(
  { cipher, files }: SlotPorts,
  slot: Slot,
  event: Omit<PendingEvent, 'photo'>,
): Promise<(photo: Bytes) => Promise<void>> {
  const earlier = await listPending(files, slot.id);
  const number = (earlier.at(-1) ?? 0) + 1;
  const header = toUtf8(JSON.stringify(event).padEnd(HEADER_BYTES));

  async function write(photo: Bytes) {
    const box = await sealBox(cipher, slot.publicKey, concatBytes([header, photo]));
    await replaceFile(files, pathOf(slot.id, number), box);
  }

  await write(NO_BYTES);
  for (const surplus of [...earlier, number].slice(KEPT.first, -KEPT.newest))
    await files.remove(pathOf(slot.id, surplus));
  return write;
}

/** Null for a file that does not open. */
export async function readPending(
  { cipher, files }: SlotPorts,
  spaceId: string,
  keys: KeyPair,
  number: number,
): Promise<PendingEvent | null> {
  const box = await readFile(files, pathOf(spaceId, number));
  const plain = box && (await openBox(cipher, keys, box));
  if (!plain) return null;
  const header = v.safeParse(Header, fromUtf8(plain.subarray(0, HEADER_BYTES)));
  const photo = plain.length > HEADER_BYTES ? plain.subarray(HEADER_BYTES) : null;
  return header.success ? { ...header.output, photo } : null;
}

export const dropPending = (files: Files, spaceId: string): Promise<void> =>
  files.remove(pendingFolder(spaceId));
