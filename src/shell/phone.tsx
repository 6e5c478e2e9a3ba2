import { useState, type ReactNode } from 'react';
import { SECOND } from '../base/calendar';
import { dateFormats } from '../base/format';
import type { Device } from '../device';
import { CLIPBOARD_MS, createCopier } from '../session/clipboard';
import { createPicks } from '../session/picks';
import { requiredContext, useDialogs } from '../ui';

/** What lasts as long as the app runs, locked or not. */
const phoneOf = (device: Device) => ({
  device,
  formats: dateFormats(device.locale, device.clock),
  picks: createPicks(),
  copy: createCopier(device),
});

const [PhoneContext, usePhone] = requiredContext<ReturnType<typeof phoneOf>>('The device');

export function PhoneProvider({ device, children }: { device: Device; children: ReactNode }) {
  const [phone] = useState(() => phoneOf(device));
  return <PhoneContext value={phone}>{children}</PhoneContext>;
}

export const useDevice = () => usePhone().device;
export const useFormats = () => usePhone().formats;
export const usePicks = () => usePhone().picks;

/** Every Copy in the app. */
export function useCopy(): (text: string) => Promise<void> {
  const { copy } = usePhone();
  const { toast } = useDialogs();
  return async (text) => {
    await copy(text);
    toast(`Copied. The clipboard clears in ${CLIPBOARD_MS / SECOND} seconds.`);
  };
}
