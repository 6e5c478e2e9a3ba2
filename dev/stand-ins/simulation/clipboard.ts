import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../../src/device/clock';
import type { Clipboard } from '../../../src/device/system';
import type { PhoneState } from './state';

export function simulateClipboard(state: StoreApi<PhoneState>, clock: Clock): Clipboard {
  let expiresAt = Infinity;

  state.subscribe((_now, before) => {
    if (clock.elapsed() < expiresAt) return;
    expiresAt = Infinity;
    if (before.appState === 'background') state.setState({ clipboard: '' });
  });

  return {
    write(clipboard, lifetime) {
      expiresAt = clock.elapsed() + lifetime;
      return Promise.resolve(state.setState({ clipboard }));
    },
    holds: (text) => Promise.resolve(state.getState().clipboard === text),
    clear: () => Promise.resolve(state.setState({ clipboard: '' })),
  };
}
