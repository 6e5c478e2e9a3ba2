import { stretchPin, unwrapDataKey, type SpaceKey } from '../../crypto/slot';
import { openSession, type Session, type SessionPorts } from '../../session/session';
import type { StoragePorts } from '../../storage/ports';
import { findSpace, readSlot } from '../../storage/slots';
import { guess, type Verdict } from './guesses';
import { recordIntruder, type IntruderPorts } from './intruders';
import { pinFailure } from './pin';

export type UnlockPorts = SessionPorts & IntruderPorts;

const STRIKES_PER_EVENT = 3;

/** Opens a session, which keeps the only copy of the key. */
export const enterSpace = (ports: SessionPorts, key: SpaceKey): Promise<Session> =>
  openSession(ports, key).finally(() => key.dataKey.fill(0));

/** Takes a PIN at the Lock screen or the calculator, and opens the space that it belongs to. */
export async function unlock(
  ports: UnlockPorts,
  place: 'lock' | 'calculator',
  pin: string,
): Promise<Verdict<Session>> {
  const { match, ...verdict } = await guess(ports, place, () => findSpace(ports, pin)).catch(
    (error: unknown) => {
      // Until a PIN has matched, no fault may show through the disguise.
      if (place === 'calculator') return { match: null, strike: 0, retryAt: null };
      throw error;
    },
  );
  if (verdict.strike > 0 && verdict.strike % STRIKES_PER_EVENT === 0)
    recordIntruder(ports, verdict.strike).catch(() => undefined);
  return { ...verdict, match: match && (await enterSpace(ports, match)) };
}

/** Checks a PIN against this space alone, so that nothing in one space tests a guess at another's. */
export async function reenter(
  ports: StoragePorts,
  spaceId: string,
  pin: string,
): Promise<Verdict<true>> {
  const { cipher } = ports;
  const slot = await readSlot(ports, spaceId);
  if (!slot) throw pinFailure('slotLost');
  return guess(ports, 'reentry', async () => {
    const key = await unwrapDataKey(cipher, slot, await stretchPin(cipher, pin, slot.pinSalt));
    key?.dataKey.fill(0);
    return key && true;
  });
}
