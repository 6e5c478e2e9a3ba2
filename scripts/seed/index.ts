/** Fills a preview install with fictional data, through the same functions that the screens call. */
import { mkdir, readdir } from 'node:fs/promises';
import { faker } from '@faker-js/faker/locale/en_GB';
import { createNodePhone } from '../../dev/stand-ins/node/phone';
import { rebuildIndexIfPending } from '../../src/features/search';
import type { Vault } from '../../src/features/vault';
import { seedContacts } from './contacts';
import { seedHints } from './hints';
import { seedInsights } from './insights';
import { seedNotes } from './notes';
import { seedReminders } from './reminders';
import { SMALL_SIZE, type SeedSize } from './sizes';
import { seedVault } from './vault';

export { HEAVY_SIZE, SMALL_SIZE, type SeedSize } from './sizes';

export const SEED_PIN = '4821';

const RANDOM_SEED = 5;

/** Adds the sample records, and as many generated ones as `size` specifies, to an empty space. */
export async function seedSpace(vault: Vault, size = SMALL_SIZE): Promise<void> {
  faker.seed(RANDOM_SEED);
  await seedInsights(vault.space, size);
  await seedReminders(vault.space, size);
  await seedHints(vault.space, size);
  await seedContacts(vault.space, size);
  await seedVault(vault, size);
  await seedNotes(vault.space, size);
}

interface SeedOptions {
  size?: SeedSize;
  /** The timestamp that record dates are relative to. Defaults to the current time. */
  now?: number;
  /** Defaults to the system time zone. */
  timeZone?: string;
}

/** Creates an install that `SEED_PIN` unlocks. `dataDirectory` must be missing or empty. */
export async function seedDataDirectory(
  dataDirectory: string,
  { size, now = Date.now(), timeZone }: SeedOptions = {},
): Promise<void> {
  await mkdir(dataDirectory, { recursive: true });
  if ((await readdir(dataDirectory)).length > 0)
    throw new Error(`The data directory ${dataDirectory} is not empty. Nothing was changed.`);

  const phone = createNodePhone(dataDirectory, timeZone ? { state: { timeZone } } : {});
  phone.setDate(now);
  const session = await phone.setUp(SEED_PIN);
  try {
    // The app does this at the first unlock, while the index is still empty.
    await rebuildIndexIfPending(session);
    await seedSpace(session.vault, size);
  } finally {
    await session.close();
  }
}
