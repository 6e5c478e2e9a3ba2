import * as v from 'valibot';
import { newSpaceKey, type SpaceKey } from '../../crypto/slot';
import type { Device } from '../../device';
import { installDocument } from '../../storage/install-document';
import type { StoragePorts } from '../../storage/ports';
import { createSpace, readSlots, sweepDiscarded, type SlotPorts } from '../../storage/slots';
import { nextGuessAt, settleGuesses } from './guesses';
import { requireDuressPin, requirePin } from './pin';
import { setDuressPin } from './pin-changes';
import { alignLauncher, protections, type Protections } from './protections';

export type InstallPorts = StoragePorts & Pick<Device, 'launcher'>;

/** What the locked app knows. */
export interface Install extends Protections {
  /** `none` is a fresh install. A key is lost when its space's data is there and its slot is not. */
  keys: 'none' | 'whole' | 'someLost' | 'allLost';
  /** The elapsed time until which the Lock screen is shut. */
  retryAt: number | null;
}

export interface SetupChoices extends Protections {
  pin: string;
  duressPin: string | null;
}

/** Keyless spaces that the owner has moved on from. Their data stays, since a loss can be passing. */
const givenUp = installDocument<string[]>('lost-keys', v.array(v.string()), []);

async function surveyKeys(ports: SlotPorts): Promise<Install['keys']> {
  const { slots, keyless } = await readSlots(ports);
  if (keyless.length === 0) return slots.length === 0 ? 'none' : 'whole';
  if (slots.length === 0) return 'allLost';
  const known = await givenUp.read(ports.files);
  return keyless.every((id) => known.includes(id)) ? 'whole' : 'someLost';
}

export async function surveyInstall(ports: InstallPorts): Promise<Install> {
  // Whatever fails here must not lift the disguise. It fails again, and is told, once a PIN is entered.
  const [settings, keys, retryAt] = await Promise.all([
    protections.read(ports.files),
    surveyKeys(ports).catch(() => 'whole' as const),
    nextGuessAt(ports, 'lock').catch(() => null),
  ]);
  return { ...settings, keys, retryAt };
}

/** Finishes, at launch, whatever a kill or a reboot cut short. */
export async function mendInstall(ports: InstallPorts): Promise<void> {
  await Promise.allSettled([settleGuesses(ports), alignLauncher(ports), sweepDiscarded(ports)]);
}

/** Makes a new space as Setup describes it, beside any data that is there. */
export async function setUp(
  ports: InstallPorts,
  { pin, duressPin, disguise, capture }: SetupChoices,
): Promise<SpaceKey> {
  requirePin(pin);
  if (duressPin !== null) requireDuressPin(duressPin, pin);
  const { keyless } = await readSlots(ports);
  await settleGuesses(ports);
  await protections.update(ports.files, () => ({ disguise, capture }));
  // A space that is born with a link to its decoy can tell the owner if that decoy was never made.
  const key = await createSpace(ports, pin, duressPin === null ? null : newSpaceKey(ports.cipher));

  // The space exists from here on, so nothing more may fail Setup.
  if (duressPin !== null) await setDuressPin(ports, key, duressPin).catch(() => undefined);
  if (keyless.length > 0) await givenUp.update(ports.files, () => keyless).catch(() => undefined);
  await alignLauncher(ports).catch(() => undefined);
  return key;
}
