import { faker } from '@faker-js/faker/locale/en_GB';
import { DAY } from '../../src/base/calendar';
import type { Space } from '../../src/storage/space';

/** A view of `space` whose clock reads `timestamp`, so that new records get that date. */
export const backdateSpace = (space: Space, timestamp: number): Space => ({
  ...space,
  clock: { ...space.clock, now: () => timestamp },
});

/** Runs all writes of `work` in one transaction. These writes must not add blobs. */
export const runInTransaction = <Result>(space: Space, work: (space: Space) => Promise<Result>) =>
  space.write((tx) => work({ ...space, db: tx, write: (write) => write(tx) }));

/** A timestamp for a generated record: within five years, and older than every sample. */
export const pickPastTimestamp = ({ clock }: Space): number =>
  clock.now() - faker.number.int({ min: 120 * DAY, max: 5 * 365 * DAY });
