import { useStore } from 'zustand';
import type { Connection, Permission, PermissionStatus } from '../../src/device/system';
import type { PreviewPhone } from '../stand-ins/browser/device';
import { ClockControls } from './ClockControls';
import { Notifications } from './Notifications';
import { Select } from './Select';

const PERMISSIONS: [Permission, string][] = [
  ['camera', 'Camera permission'],
  ['microphone', 'Microphone permission'],
  ['notifications', 'Notification permission'],
  ['exactAlarms', 'Exact alarm permission'],
];
const STATUSES: PermissionStatus[] = ['undecided', 'granted', 'denied'];
const CONNECTIONS: Connection[] = ['wifi', 'cellular', 'none'];

/** Plays the phone's part beside the preview. */
export function Panel({ phone }: { phone: PreviewPhone }) {
  const state = useStore(phone.state);
  const inFront = state.appState === 'active';
  return (
    <aside aria-label="Phone controls">
      <h1>The phone</h1>
      <p>
        This preview has no hardware key store: only the PIN protects its data folder. Keep nothing
        real in it.
      </p>
      <fieldset>
        <legend>System</legend>
        <button onClick={() => phone.setAppState(inFront ? 'background' : 'active')}>
          {inFront ? 'Send to background' : 'Bring to front'}
        </button>
        <button onClick={() => location.reload()}>Kill and restart</button>
        <Select
          label="Network"
          options={CONNECTIONS}
          value={state.connection}
          onChange={(connection) => phone.state.setState({ connection })}
        />
        {PERMISSIONS.map(([permission, label]) => (
          <Select
            key={permission}
            label={label}
            options={STATUSES}
            value={state.permissions[permission]}
            onChange={(status) => phone.setPermission(permission, status)}
          />
        ))}
        <label>
          Camera sees
          <input
            type="file"
            accept="image/*"
            onChange={({ target: { files } }) =>
              phone.cameraPicture.setState(files?.[0] ? URL.createObjectURL(files[0]) : null)
            }
          />
        </label>
        <label>
          Clipboard
          <input
            value={state.clipboard}
            onChange={({ target }) => phone.state.setState({ clipboard: target.value })}
          />
        </label>
      </fieldset>
      <ClockControls phone={phone} />
      <Notifications phone={phone} />
      <fieldset>
        <legend>What the app has asked for</legend>
        <p>Launcher shows: {state.disguised ? 'Calculator' : 'Toolkit'}</p>
        <p>Screenshots: {state.captureBlocked ? 'blocked' : 'allowed'}</p>
        <p>Screen: {state.awake ? 'kept awake' : 'may sleep'}</p>
        {state.openedLink && <p>Opened: {state.openedLink}</p>}
      </fieldset>
    </aside>
  );
}
