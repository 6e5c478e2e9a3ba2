import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { DAY, HOUR, instantOf, MINUTE, SECOND, wallClock } from '../../src/base/calendar';
import type { PreviewPhone } from '../stand-ins/browser/device';
import { Select } from './Select';

const STEPS = {
  '31 seconds': 31 * SECOND,
  '1 minute': MINUTE,
  '15 minutes': 15 * MINUTE,
  '1 hour': HOUR,
  '1 day': DAY,
  '31 days': 31 * DAY,
};
const ZONES = Intl.supportedValuesOf('timeZone');

export function ClockControls({ phone }: { phone: PreviewPhone }) {
  const { timeZone } = useStore(phone.state);
  const { clock } = phone.device;
  const { day, time } = wallClock(clock, clock.now());
  const [, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, 5 * SECOND);
    return () => clearInterval(timer);
  }, []);

  function reboot() {
    phone.reboot();
    location.reload();
  }

  return (
    <fieldset>
      <legend>Clock</legend>
      {Object.entries(STEPS).map(([label, step]) => (
        <button key={label} onClick={() => phone.advance(step)}>
          +{label}
        </button>
      ))}
      <button onClick={reboot}>Reboot</button>
      <label>
        Set the clock
        <input
          type="datetime-local"
          value={`${day}T${time}`}
          max="9999-01-01T00:00"
          onChange={({ target: { value } }) =>
            value && phone.setDate(instantOf(clock, value.slice(0, 10), value.slice(11)))
          }
        />
      </label>
      <Select
        label="Zone"
        options={[...new Set([timeZone, ...ZONES])]}
        value={timeZone}
        onChange={(zone) => phone.state.setState({ timeZone: zone })}
      />
    </fieldset>
  );
}
