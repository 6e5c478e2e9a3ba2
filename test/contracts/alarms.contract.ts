import { DAY, HOUR, SECOND, wallClock } from '../../src/base/calendar';
import type { Alarms, Trigger } from '../../src/device/alarms';
import { defineContract } from './contract';
import { waitUntil, assertEqual } from './assertions';

const ID = 'contract-08:00';

const timesPending = async (alarms: Alarms) =>
  (await alarms.pending()).filter((id) => id === ID).length;

export default defineContract('Alarms', ['alarms', 'clock', 'permissions'], {
  async 'takes each kind of trigger, keeps one for an id, and cancels it'(
    { alarms, clock, permissions },
    context,
  ) {
    context.addCleanup(() => alarms.cancel(ID));
    await permissions.request('notifications');
    const { time } = wallClock(clock, clock.now() + HOUR);
    const triggers: Trigger[] = [
      { kind: 'once', at: clock.now() + DAY },
      { kind: 'daily', time },
      { kind: 'weekly', weekday: 0, time },
      { kind: 'weekly', weekday: 6, time },
      { kind: 'monthly', day: 28, time },
      { kind: alarms.repeatsInUtc ? 'dailyUtc' : 'daily', time },
    ];
    for (const trigger of triggers) {
      await alarms.set(ID, trigger);
      await alarms.set(ID, trigger);
      assertEqual(await timesPending(alarms), 1);
      await alarms.cancel(ID);
      assertEqual(await timesPending(alarms), 0);
    }
  },

  async 'rings a single alarm, and then forgets it'({ alarms, clock, permissions }, context) {
    context.addCleanup(() => alarms.clearDelivered());
    await permissions.request('notifications');
    await alarms.set(ID, { kind: 'once', at: clock.now() + 3 * SECOND });
    assertEqual(await timesPending(alarms), 1);
    await context.advanceTime(3 * SECOND);
    await waitUntil(async () => (await timesPending(alarms)) === 0, 'the alarm has rung');
  },

  async 'leaves pending alarms alone when it clears the tray or cancels an unknown id'(
    { alarms, clock, permissions },
    context,
  ) {
    context.addCleanup(() => alarms.cancel(ID));
    await permissions.request('notifications');
    await alarms.set(ID, { kind: 'once', at: clock.now() + DAY });
    await alarms.clearDelivered();
    await alarms.cancel('contract-unknown');
    assertEqual(await timesPending(alarms), 1);
  },
});
