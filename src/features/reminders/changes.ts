import { eq } from 'drizzle-orm';
import { MINUTE } from '../../base/calendar';
import { failure } from '../../base/failure';
import { requireValid } from '../../base/fields';
import type { Tx } from '../../storage/database';
import { reminders } from '../../storage/schema/reminders';
import { reindex } from '../../storage/search';
import type { Space } from '../../storage/space';
import {
  checkReminder,
  reminderDraft,
  ruleFieldsOf,
  sameTimes,
  type ReminderDraft,
} from './drafts';
import { reminderSearch } from './search';
import { momentsOf, TIMING, type Timing } from './timing';

type Undo = () => Promise<unknown>;

/** A write that may change a reminder's words, after which the index is brought in line. */
const rewrite = <Result>(space: Space, id: string, work: (tx: Tx) => Promise<Result>) =>
  space.write(async (tx) => {
    const result = await work(tx);
    await reindex(tx, reminderSearch, [id]);
    return result;
  });

/** New times start afresh from now. New words alone leave it due, snoozed or done as it was. */
export const saveReminder = (space: Space, draft: ReminderDraft, id = space.newId()) =>
  rewrite(space, id, async (tx) => {
    const { clock } = space;
    const [before] = await tx.select().from(reminders).where(eq(reminders.id, id));
    const saved = before && reminderDraft(before, clock);
    requireValid(checkReminder(draft, clock, saved));
    const timing: Timing =
      saved && sameTimes(draft, saved)
        ? before
        : {
            id,
            ...ruleFieldsOf(draft, clock),
            status: before?.status === 'paused' ? 'paused' : 'active',
            doneThrough: clock.now(),
            snoozedUntil: null,
            updatedAt: clock.now(),
          };
    const set = { ...timing, title: draft.title.trim(), body: draft.body.trim() };
    await tx.insert(reminders).values(set).onConflictDoUpdate({ target: reminders.id, set });
    return id;
  });

export async function deleteReminder(space: Space, id: string): Promise<Undo> {
  const rows = await rewrite(space, id, (tx) =>
    tx.delete(reminders).where(eq(reminders.id, id)).returning(),
  );
  return () => rewrite(space, id, (tx) => tx.insert(reminders).values(rows));
}

async function retime(
  space: Space,
  id: string,
  change: (timing: Timing, now: number) => Partial<Timing>,
): Promise<Undo> {
  const row = eq(reminders.id, id);
  const before = await space.write(async (tx) => {
    const [timing] = await tx.select(TIMING).from(reminders).where(row);
    if (!timing) throw failure('gone');
    const now = space.clock.now();
    await tx
      .update(reminders)
      .set({ snoozedUntil: null, updatedAt: now, ...change(timing, now) })
      .where(row);
    return timing;
  });
  return () => space.write((tx) => tx.update(reminders).set(before).where(row));
}

/** Deals with what is due or snoozed. With neither, it is the next time that is done, ahead of itself. */
export const markDone = (space: Space, id: string): Promise<Undo> =>
  retime(space, id, (timing, now) => {
    if (timing.repeat === 'none') return { status: 'done' };
    const { dueAt, nextAt } = momentsOf(timing, space.clock);
    const early = dueAt === null && timing.snoozedUntil === null;
    return { doneThrough: early ? (nextAt ?? now) : now };
  });

/** Rings once more after a while. The rule's own times stay as they are. */
export const snoozeReminder = (space: Space, id: string, duration: number): Promise<Undo> =>
  retime(space, id, (_timing, now) => ({
    doneThrough: now,
    snoozedUntil: Math.floor((now + duration) / MINUTE) * MINUTE,
  }));

/** What a repeating reminder passed over while paused is not due afterwards. A single one is. */
export const setPaused = (space: Space, id: string, paused: boolean): Promise<Undo> =>
  retime(space, id, ({ repeat }, now) => ({
    status: paused ? 'paused' : 'active',
    doneThrough: repeat === 'none' ? 0 : now,
  }));
