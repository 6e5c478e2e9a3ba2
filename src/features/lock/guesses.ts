/** The limits on guessing: the Lock screen's growing wait, and beneath it one budget for every place. */
import * as v from 'valibot';
import { fromUtf8, toUtf8 } from '../../base/bytes';
import { MINUTE, SECOND } from '../../base/calendar';
import { closing } from '../../base/closing';
import { elapsedSince } from '../../base/elapsed';
import { createQueue } from '../../base/queue';
import type { Device } from '../../device';
import { explainWriteError, readFile } from '../../storage/disk';
import { INSTALL_FOLDER } from '../../storage/paths';

const LOCKOUT = { after: 5, first: 30 * SECOND, longest: 15 * MINUTE };
const BUDGET = 20;
const REFILL_MS = 15 * MINUTE;
/** The highest debt at which one whole guess is left. */
const LAST_GUESS = (BUDGET - 1) * REFILL_MS;

const PATH = `${INSTALL_FOLDER}/guesses.json`;
/** The file never changes size, so it can be rewritten on a full disk. */
const FILE_BYTES = 256;

type GuessPorts = Pick<Device, 'clock' | 'files'>;
export type Place = 'lock' | 'calculator' | 'reentry';

const Tally = v.object({
  /** The elapsed time at which the rest held. */
  at: v.number(),
  /** How long the budget takes to be full again. */
  debt: v.number(),
  wrongInRow: v.number(),
  /** How long the Lock screen stays shut. */
  lockout: v.number(),
});
type Tally = v.InferOutput<typeof Tally>;
const StoredTally = v.pipe(v.string(), v.parseJson(), Tally);

async function readTally({ clock, files }: GuessPorts): Promise<Tally> {
  const bytes = await readFile(files, PATH);
  const at = Math.floor(clock.elapsed());
  const stored = v.safeParse(StoredTally, bytes && fromUtf8(bytes));
  // A damaged file must neither refill the budget nor shut the owner out, so it leaves one guess.
  if (!stored.success)
    return { at, debt: bytes?.length ? LAST_GUESS : 0, wrongInRow: 0, lockout: 0 };
  const { debt, wrongInRow, lockout } = stored.output;
  const left = (time: number) => Math.max(0, time - elapsedSince(stored.output.at, at));
  return { at, debt: left(debt), wrongInRow, lockout: left(lockout) };
}

async function writeTally({ files }: GuessPorts, tally: Tally): Promise<void> {
  try {
    await files.makeFolder(INSTALL_FOLDER);
    await closing(files.openWrite(PATH, 'overwrite'), async (writer) => {
      await writer.write(toUtf8(JSON.stringify(tally).padEnd(FILE_BYTES)));
      await writer.sync();
    });
  } catch (error) {
    throw await explainWriteError(files, error);
  }
}

function charge(tally: Tally, place: Place): Tally {
  const debt = tally.debt + REFILL_MS;
  if (place !== 'lock') return { ...tally, debt };
  const wrongInRow = tally.wrongInRow + 1;
  const doublings = wrongInRow - LOCKOUT.after;
  const lockout = doublings < 0 ? 0 : Math.min(LOCKOUT.first * 2 ** doublings, LOCKOUT.longest);
  return { at: tally.at, debt, wrongInRow, lockout };
}

function retryTime({ at, debt, lockout }: Tally, place: Place): number | null {
  const wait = Math.max(debt - LAST_GUESS, place === 'lock' ? lockout : 0);
  return wait > 0 ? at + wait : null;
}

const inTurn = createQueue();

/** The elapsed time from which a place takes a guess again, or null if it takes one now. */
export const nextGuessAt = (ports: GuessPorts, place: Place): Promise<number | null> =>
  inTurn(async () => retryTime(await readTally(ports), place));

/** Stores the tally as it stands. That reserves its room, and after a reboot starts its count anew. */
export const settleGuesses = (ports: GuessPorts): Promise<void> =>
  inTurn(async () => writeTally(ports, await readTally(ports)));

export interface Verdict<Match> {
  /** Null for a wrong guess, and for one that came too soon to be checked. */
  match: Match | null;
  /** Which wrong guess in a row on the Lock screen this was, or 0. */
  strike: number;
  /** As from `nextGuessAt`. */
  retryAt: number | null;
}

/** Checks a guess if the limits allow one. It is paid for first, so that a kill never makes it free. */
export const guess = <Match>(
  ports: GuessPorts,
  place: Place,
  check: () => Promise<Match | null>,
): Promise<Verdict<Match>> =>
  inTurn(async () => {
    const before = await readTally(ports);
    const retryAt = retryTime(before, place);
    if (retryAt !== null) return { match: null, strike: 0, retryAt };

    const charged = charge(before, place);
    await writeTally(ports, charged);
    const match = await check();
    if (match === null) {
      const strike = place === 'lock' ? charged.wrongInRow : 0;
      return { match, strike, retryAt: retryTime(charged, place) };
    }
    // A refund that fails costs the owner one guess, and must not cost them the unlock.
    await writeTally(ports, { ...before, wrongInRow: 0, lockout: 0 }).catch(() => undefined);
    return { match, strike: 0, retryAt: null };
  });
