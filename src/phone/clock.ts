import { AppState } from 'react-native';
import { system } from '../../modules/toolkit-system';
import type { Clock } from '../device/clock';
import { createTimers } from './timers';

const elapsed = () => system.elapsed();
const { after, catchUp } = createTimers(elapsed);

AppState.addEventListener('change', catchUp);

export const clock: Clock = {
  now: () => Date.now(),
  elapsed,
  utcOffsetMinutes: (at) => system.utcOffsetMinutes(at),
  after,
};
