import {
  createSlot,
  newSpaceKey,
  sealSecrets,
  stretchPin,
  unwrapDataKey,
  wrapDataKey,
  type SpaceKey,
  type StretchedPin,
} from '../../crypto/slot';
import type { StoragePorts } from '../../storage/ports';
import {
  addSlot,
  discardSpace,
  readSlots,
  slotName,
  sweepDiscarded,
  writeSlot,
  type SlotPorts,
} from '../../storage/slots';
import { openSpace } from '../../storage/space';
import { withLineage, type Lineage, type Member } from './lineage';
import { pinFailure, requirePin } from './pin';

interface NewPin {
  stretched: StretchedPin;
  serial: number;
}

/** Compares a PIN only with spaces whose keys this one holds, so that a refusal tells it nothing new. */
async function admitPin(
  ports: SlotPorts,
  pin: string,
  own: Member,
  descendants: Member[],
): Promise<NewPin> {
  requirePin(pin);
  const [stretched, { nextSerial }] = await Promise.all([
    stretchPin(ports.cipher, pin, own.slot.pinSalt),
    readSlots(ports),
  ]);
  for (const member of [own, ...descendants]) {
    const match = await unwrapDataKey(ports.cipher, member.slot, stretched);
    match?.dataKey.fill(0);
    if (match) throw pinFailure(member === own ? 'ownPin' : 'takenPin');
  }
  return { stretched, serial: nextSerial };
}

async function rewrap(ports: SlotPorts, { key, slot }: Member, { stretched, serial }: NewPin) {
  await writeSlot(ports, { ...slot, serial, ...(await wrapDataKey(ports.cipher, key, stretched)) });
}

async function linkChild(ports: SlotPorts, { key, slot, secrets }: Member, child: SpaceKey | null) {
  // A kill can have left the slot of an earlier child that never came into being.
  if (secrets.child) await ports.keyStore.remove(slotName(secrets.child.id));
  const sealedSecrets = await sealSecrets(ports.cipher, key, { ...secrets, child });
  await writeSlot(ports, { ...slot, sealedSecrets });
}

async function addChild(ports: StoragePorts, { own, keyless }: Lineage, pin: NewPin) {
  const key = keyless ?? newSpaceKey(ports.cipher);
  // The link comes first, so that no kill leaves a child that its parent cannot remove.
  if (!keyless) await linkChild(ports, own, key);
  const details = { serial: pin.serial, child: null };
  await addSlot(ports, await createSlot(ports.cipher, key, pin.stretched, details));
  // With its database made now, the first unlock is no slower than any other, and needs no room.
  await (await openSpace(ports, key)).close();
  key.dataKey.fill(0);
}

export const changePin = (ports: SlotPorts, key: SpaceKey, pin: string): Promise<void> =>
  withLineage(ports, key, async ({ own, descendants }) =>
    rewrap(ports, own, await admitPin(ports, pin, own, descendants)),
  );

/** Makes an empty decoy, or gives the present one a new PIN and leaves its content alone. */
export const setDuressPin = (ports: StoragePorts, key: SpaceKey, pin: string): Promise<void> =>
  withLineage(ports, key, async (lineage) => {
    const [child, ...later] = lineage.descendants;
    const admitted = await admitPin(ports, pin, lineage.own, later);
    await (child ? rewrap(ports, child, admitted) : addChild(ports, lineage, admitted));
  });

/** Deletes the decoy and all that descends from it. */
export const removeDuressPin = (ports: SlotPorts, key: SpaceKey): Promise<void> =>
  withLineage(ports, key, async ({ own, descendants, keyless }) => {
    // The youngest goes first, so that a kill leaves none whose parent is gone.
    const doomed = [...descendants.map((member) => member.key), keyless].reverse();
    for (const space of doomed) if (space) await discardSpace(ports.files, space.id);
    await sweepDiscarded(ports);
    await linkChild(ports, own, null);
  });

/** `broken` means that the owner set one, but a kill or the key store has left it opening nothing. */
export const duressPinStatus = (ports: SlotPorts, key: SpaceKey) =>
  withLineage<'none' | 'set' | 'broken'>(ports, key, ({ own, descendants }) => {
    if (descendants.length > 0) return 'set';
    return own.secrets.child ? 'broken' : 'none';
  });
