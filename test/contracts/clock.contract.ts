import { delay } from 'es-toolkit';
import { DAY } from '../../src/base/calendar';
import { assertEqual, assertTrue, waitUntil } from './assertions';
import { defineContract } from './contract';

export default defineContract('Clock', ['clock'], {
  async 'fires a timer that is due, and not one that was cancelled'({ clock }, context) {
    const firedTimers: string[] = [];
    clock.after(2000, () => firedTimers.push('due'));
    const cancelTimer = clock.after(1000, () => firedTimers.push('cancelled'));
    cancelTimer();
    await context.advanceTime(2000);
    await waitUntil(() => firedTimers.length > 0, 'a timer fires');
    assertEqual(firedTimers, ['due']);
  },

  async 'does not overflow on a delay above 2^31 ms'({ clock }, context) {
    let hasFired = false;
    context.addCleanup(clock.after(60 * DAY, () => (hasFired = true)));
    await delay(50);
    assertEqual(hasFired, false);
  },

  async 'includes system sleep in elapsed time'({ clock }, context) {
    const getBootTime = () => clock.now() - clock.elapsed();
    const initialBootTime = getBootTime();
    await context.promptTester('Unplug the phone, lock it for a minute, and come back.', (phone) =>
      phone.advance(60_000),
    );
    assertTrue(Math.abs(getBootTime() - initialBootTime) < 2000, 'both clocks advanced equally');
  },

  async 'excludes a date change from elapsed time'({ clock }, context) {
    const [initialElapsed, initialTime] = [clock.elapsed(), clock.now()];
    context.addCleanup(() =>
      context.promptTester('Restore the date.', (phone) => phone.setDate(initialTime)),
    );
    await context.promptTester('In the phone’s settings, set the date two days ahead.', (phone) =>
      phone.setDate(initialTime + 2 * DAY),
    );
    assertTrue(clock.now() - initialTime > DAY, 'now() advanced by more than a day');
    assertTrue(clock.elapsed() - initialElapsed < DAY, 'elapsed() advanced by less than a day');
  },

  async 'follows a time zone change, including daylight saving time'({ clock }, context) {
    context.addCleanup(() => context.promptTester('Restore the time zone.'));
    await context.promptTester('In the phone’s settings, set the time zone to Adelaide.', (phone) =>
      phone.state.setState({ timeZone: 'Australia/Adelaide' }),
    );
    assertEqual(clock.utcOffsetMinutes(Date.parse('2027-01-15')), 630);
    assertEqual(clock.utcOffsetMinutes(Date.parse('2027-07-15')), 570);
  },
});
