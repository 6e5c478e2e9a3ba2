import { onTestFinished } from 'vitest';
import { unlock } from '../../src/features/lock';
import { setUp } from '../../src/features/lock/install';
import { findSpace } from '../../src/storage/slots';
import { lowIterationCipher } from './cipher';
import { createFreshPhone, PIN } from './phone';
import { photo } from './samples';

export const DURESS_PIN = '9035';
export const WRONG_PIN = '0000';
export const CHOICES = { pin: PIN, duressPin: DURESS_PIN, disguise: false, capture: false };

/** A fresh install with a camera. `roundsAsked` records the iteration count of each PBKDF2 call. */
export function quickPhone() {
  const phone = createFreshPhone();
  const roundsAsked = [];
  phone.ports.cipher = {
    ...lowIterationCipher,
    pbkdf2(secret, salt, rounds) {
      roundsAsked.push(rounds);
      return lowIterationCipher.pbkdf2(secret, salt, rounds);
    },
  };
  phone.ports.camera = { captureUnseen: async () => new Uint8Array(await photo()) };

  /** Enters a PIN, and locks again at once. Gives the id of the space that opened, if one did. */
  async function enter(pin, place = 'lock') {
    const { match } = await unlock(phone.ports, place, pin);
    await match?.close();
    return match?.space.id ?? null;
  }

  return {
    ...phone,
    roundsAsked,
    enter,
    async miss(times, place = 'lock') {
      for (let count = 0; count < times; count++) await enter(WRONG_PIN, place);
    },
    /** Which space a PIN belongs to, whatever the limits on guessing. */
    spaceOf: async (pin) => (await findSpace(phone.ports, pin))?.id ?? null,
    async open(pin) {
      const session = await phone.unlock(pin);
      onTestFinished(() => session.close());
      return session;
    },
  };
}

/** Such an install, set up with a decoy and locked. */
export async function guardedPhone(choices = {}) {
  const phone = quickPhone();
  const real = await setUp(phone.ports, { ...CHOICES, ...choices });
  return { phone, ports: phone.ports, real, decoy: await findSpace(phone.ports, DURESS_PIN) };
}

/** From now on no file can be made or grow. Returns a function that frees the room again. */
export function fillDisk(ports) {
  const { files } = ports;
  ports.files = {
    ...files,
    freeBytes: async () => 0,
    async openWrite(path, mode) {
      let room = mode === 'overwrite' ? ((await files.size(path)) ?? 0) : 0;
      const writer = await files.openWrite(path, mode);
      async function write(bytes) {
        if ((room -= bytes.length) < 0) throw new Error('ENOSPC');
        await writer.write(bytes);
      }
      return { ...writer, write };
    },
  };
  return () => (ports.files = files);
}
