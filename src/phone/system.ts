import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import { system } from '../../modules/toolkit-system';
import type { Clipboard, Launcher, Lifecycle, Links, Network } from '../device/system';

const remover = (subscription: { remove(): void }) => () => subscription.remove();

const stateOf = (state: string | null | undefined) =>
  state === 'active' || state === 'background' ? state : 'inactive';

export const lifecycle: Lifecycle = {
  state: () => stateOf(AppState.currentState),
  onChange: (listener) =>
    remover(AppState.addEventListener('change', (state) => listener(stateOf(state)))),
  onBack: (listener) => remover(BackHandler.addEventListener('hardwareBackPress', listener)),
};

export const network: Network = {
  async connection() {
    const { type, isConnected } = await getNetworkStateAsync();
    if (type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET) return 'wifi';
    // Whatever else connects may be charged by the byte.
    return isConnected ? 'cellular' : 'none';
  },
  onChange: (listener) => remover(addNetworkStateListener(() => listener())),
  wifiAddress: async () => (await system.wifiAddress()) ?? null,
};

export const clipboard: Clipboard = {
  write: (text, lifetime) => system.writeClipboard(text, lifetime),
  holds: (text) => system.clipboardHolds(text),
  clear: () => system.clearClipboard(),
};

export const launcher: Launcher = {
  canChangeLabel: Platform.OS === 'android',
  setDisguised: (disguised) => system.setDisguised(disguised),
};

export const links: Links = {
  open: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};
