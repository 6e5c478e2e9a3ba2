import { createQueue } from '../../base/queue';
import { openSecrets, type Secrets, type Slot, type SpaceKey } from '../../crypto/slot';
import { listSpaces, readSlot, type SlotPorts } from '../../storage/slots';
import { pinFailure } from './pin';

export interface Member {
  key: SpaceKey;
  slot: Slot;
  secrets: Secrets;
}

/** All that a space can know of the install: itself and what descends from it, never its parent. */
export interface Lineage {
  own: Member;
  /** Its child, that one's child, and so on. */
  descendants: Member[];
  /** The next in line, if its data is there but the key store has lost its slot. */
  keyless: SpaceKey | null;
}

async function openMember(ports: SlotPorts, key: SpaceKey): Promise<Member | null> {
  const slot = await readSlot(ports, key.id);
  return slot && { key, slot, secrets: await openSecrets(ports.cipher, key, slot) };
}

async function openLineage(ports: SlotPorts, key: SpaceKey): Promise<Lineage> {
  const [own, existing] = await Promise.all([openMember(ports, key), listSpaces(ports.files)]);
  if (!own) throw pinFailure('slotLost');
  const descendants: Member[] = [];
  let next = own.secrets.child;
  while (next && existing.includes(next.id)) {
    const member = await openMember(ports, next);
    if (!member) return { own, descendants, keyless: next };
    descendants.push(member);
    next = member.secrets.child;
  }
  return { own, descendants, keyless: null };
}

const inTurn = createQueue();

/** Lends a space's lineage to `work`, while no other work can change a slot. */
export function withLineage<Result>(
  ports: SlotPorts,
  { id, dataKey }: SpaceKey,
  work: (lineage: Lineage) => Result | Promise<Result>,
): Promise<Result> {
  // A lock wipes the space's key. Work that outlasts it must not go on to store the wiped bytes.
  const key = { id, dataKey: dataKey.slice() };
  return inTurn(async () => {
    const lineage = await openLineage(ports, key);
    try {
      return await work(lineage);
    } finally {
      for (const { secrets } of [lineage.own, ...lineage.descendants]) {
        secrets.privateKey.fill(0);
        secrets.child?.dataKey.fill(0);
      }
    }
  }).finally(() => key.dataKey.fill(0));
}
