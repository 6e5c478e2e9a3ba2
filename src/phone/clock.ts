import { AppState, Platform } from 'react-native';
import { system } from '../../modules/toolkit-system';
import { SECOND } from '../base/calendar';
import type { Clock } from '../device/clock';
import { createTimers } from './timers';

const elapsed = () => system.elapsed();
const { after, checkTimers, pollTimers } = createTimers(elapsed);

/** Android suspends only the timers in the background, not sockets or jobs. iOS suspends the app. */
const areTimersSuspended = () =>
  Platform.OS === 'android' && AppState.currentState === 'background';

AppState.addEventListener('change', () => {
  checkTimers();
  if (areTimersSuspended()) void pollTimers(() => system.delay(SECOND), areTimersSuspended);
});

export const clock: Clock = {
  now: () => Date.now(),
  elapsed,
  utcOffsetMinutes: (at) => system.utcOffsetMinutes(at),
  after,
};
