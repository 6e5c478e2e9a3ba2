import { createStore } from 'zustand/vanilla';
import type { Device } from '../../../src/device';
import type { AppState, Permission, PermissionStatus } from '../../../src/device/system';
import { simulateClipboard } from './clipboard';
import { localeFor } from './locale';
import { initialState, type PhoneState } from './state';
import { simulateTime } from './time';

export type { PhoneState };
export type Simulation = ReturnType<typeof createSimulation>;

type SystemPorts = Pick<
  Device,
  | 'clipboard'
  | 'clock'
  | 'display'
  | 'launcher'
  | 'lifecycle'
  | 'links'
  | 'locale'
  | 'network'
  | 'permissions'
>;

export interface SimulationOptions {
  localeTag?: string;
  frozenAt?: number;
  state?: Partial<PhoneState>;
}

/** A phone's system, in the browser or in Node: its ports, and the controls that its owner has. */
export function createSimulation({
  localeTag = 'en-GB',
  frozenAt,
  state: given,
}: SimulationOptions = {}) {
  const state = createStore<PhoneState>(() => ({ ...initialState(), ...given }));
  const { clock, fireDue, ...timeControls } = simulateTime(state, frozenAt);
  const backListeners = new Set<() => boolean>();
  const change = (fields: Partial<PhoneState>) => Promise.resolve(state.setState(fields));
  const status = (permission: Permission) =>
    Promise.resolve(state.getState().permissions[permission]);

  const setPermission = (permission: Permission, next: PermissionStatus) =>
    state.setState(({ permissions }) => ({ permissions: { ...permissions, [permission]: next } }));

  function setAppState(appState: AppState) {
    state.setState({ appState });
    fireDue();
  }

  const ports: SystemPorts = {
    clock,
    clipboard: simulateClipboard(state, clock),
    locale: localeFor(localeTag),
    display: {
      keepAwake: (awake) => change({ awake }),
      blockCapture: (captureBlocked) => change({ captureBlocked }),
    },
    launcher: { canChangeLabel: true, setDisguised: (disguised) => change({ disguised }) },
    links: { open: (openedLink) => change({ openedLink }).then(() => true) },
    lifecycle: {
      state: () => state.getState().appState,
      onChange: (listener) =>
        state.subscribe(
          (now, before) => now.appState !== before.appState && listener(now.appState),
        ),
      onBack(listener) {
        backListeners.add(listener);
        return () => backListeners.delete(listener);
      },
    },
    network: {
      connection: () => Promise.resolve(state.getState().connection),
      onChange: (listener) =>
        state.subscribe((now, before) => now.connection !== before.connection && listener()),
      wifiAddress: () =>
        Promise.resolve(state.getState().connection === 'wifi' ? '127.0.0.1' : null),
    },
    permissions: {
      status,
      /** The owner says yes to the system's question. */
      async request(permission) {
        if ((await status(permission)) === 'undecided') setPermission(permission, 'granted');
        return status(permission);
      },
      openSettings: (permission) => change({ openedLink: `settings:${permission}` }),
    },
  };

  return {
    ...timeControls,
    state,
    ports,
    setAppState,
    /** Changes a permission in the system's settings, which takes the app out of the front for a moment. */
    setPermission: (permission: Permission, next: PermissionStatus) => {
      const { appState } = state.getState();
      setPermission(permission, next);
      if (appState === 'active') setAppState('inactive');
      setAppState(appState);
    },
    /** Whether the app kept the press. */
    pressBack: () => [...backListeners].reverse().some((listener) => listener()),
  };
}
