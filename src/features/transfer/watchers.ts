import { MINUTE, SECOND } from '../../base/calendar';
import type { Device } from '../../device';
import type { Clock } from '../../device/clock';
import type { Unsubscribe } from '../../device/system';

export const IDLE_TIMEOUT_MINUTES = 10;

/** The system reports a network change before DHCP assigns an address, so the address is also polled. */
const ADDRESS_POLL_MS = 3 * SECOND;

/** Calls `onAddress` with the Wi-Fi address, or null: at once, on network changes, and periodically. */
export function watchAddress(
  { clock, network }: Pick<Device, 'clock' | 'network'>,
  onAddress: (address: string | null) => void,
): Unsubscribe {
  let cancelTimer: (() => void) | undefined;
  function pollAddress() {
    cancelTimer?.();
    cancelTimer = clock.after(ADDRESS_POLL_MS, pollAddress);
    network.wifiAddress().then(onAddress, () => onAddress(null));
  }
  pollAddress();
  const unsubscribe = network.onChange(pollAddress);
  return () => {
    cancelTimer?.();
    unsubscribe();
  };
}

/** Calls `onTimeout` once `IDLE_TIMEOUT_MINUTES` have elapsed since `getLastActivity()`. */
export function watchIdleTimeout(
  clock: Clock,
  getLastActivity: () => number,
  onTimeout: () => void,
): Unsubscribe {
  let cancelTimer: (() => void) | undefined;
  function checkTimeout() {
    const remainingMs = getLastActivity() + IDLE_TIMEOUT_MINUTES * MINUTE - clock.elapsed();
    if (remainingMs > 0) cancelTimer = clock.after(remainingMs, checkTimeout);
    else onTimeout();
  }
  checkTimeout();
  return () => cancelTimer?.();
}
