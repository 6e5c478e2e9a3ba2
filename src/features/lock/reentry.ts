import { unwrapDataKey } from '../../crypto/slot';
import { readSlots, stretchFor, type SlotPorts } from '../../storage/slots';

/** Checks a PIN against this space alone, so that nothing in one space tests a guess at another's. */
export async function isOwnPin(ports: SlotPorts, spaceId: string, pin: string): Promise<boolean> {
  const own = (await readSlots(ports)).slots.find((slot) => slot.id === spaceId);
  if (!own) return false;
  return (await unwrapDataKey(ports.cipher, own, await stretchFor(ports, [own], pin))) !== null;
}
