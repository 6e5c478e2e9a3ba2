import { useStore } from 'zustand';
import { wallClock } from '../../src/base/calendar';
import { counted } from '../../src/base/format';
import type { PreviewPhone } from '../stand-ins/browser/device';

const SHOWN = 5;

/** What the phone's lock screen shows, and what its system holds. */
export function Notifications({ phone }: { phone: PreviewPhone }) {
  const { pending, delivered } = useStore(phone.notifications.tray);
  const when = (at: number) => Object.values(wallClock(phone.device.clock, at)).join(' ');
  return (
    <fieldset>
      <legend>Notifications</legend>
      <div role="log" aria-label="Delivered notifications">
        {delivered
          .slice(-SHOWN)
          .reverse()
          .map(({ text, at }, index) => (
            <p key={delivered.length - index}>
              <strong>{text}</strong> {when(at)}
            </p>
          ))}
      </div>
      {delivered.length > SHOWN && <p>and {delivered.length - SHOWN} earlier</p>}
      {delivered.length === 0 && <p>None showing.</p>}
      <p>
        {counted(pending.length, 'alarm')} set
        {pending.length > 0 && `, next at ${when(Math.min(...pending.map(({ due }) => due)))}`}
      </p>
    </fieldset>
  );
}
