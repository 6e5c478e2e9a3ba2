import type {
  AppState,
  Connection,
  Permission,
  PermissionStatus,
} from '../../../src/device/system';

/** What a phone's system knows and its owner can change. */
export interface PhoneState {
  appState: AppState;
  permissions: Record<Permission, PermissionStatus>;
  connection: Connection;
  clipboard: string;
  disguised: boolean;
  awake: boolean;
  captureBlocked: boolean;
  openedLink: string | null;
  timeZone: string;
  /** Time that was made to pass, on top of real time. */
  passed: number;
  /** How far the date was set forward, with no time passing. */
  dateShift: number;
  bootedAt: number;
}

export const initialState = (): PhoneState => ({
  appState: 'active',
  permissions: {
    camera: 'undecided',
    microphone: 'undecided',
    notifications: 'undecided',
    exactAlarms: 'granted',
  },
  connection: 'wifi',
  clipboard: '',
  disguised: false,
  awake: false,
  captureBlocked: false,
  openedLink: null,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  passed: 0,
  dateShift: 0,
  // The same in every browser, so that a data folder opened in another one sees no reboot.
  bootedAt: Date.UTC(2020, 0, 1),
});
