import { SECOND } from '../../../base/calendar';
import type { Device } from '../../../device';
import type { Clock } from '../../../device/clock';
import type { PcmBuffer } from '../../../device/microphone';
import type { Unsubscribe } from '../../../device/system';
import { runOnAbort } from './abort';

/** Sufficient for speech. One hour takes 115 MB. */
const SAMPLE_RATE = 16_000;

/** Counted in timer ticks, not elapsed time, so that a blocked JS thread is not reported as a stall. */
const STALL_TIMEOUT_TICKS = 5;

export type CapturePorts = Pick<Device, 'microphone' | 'lifecycle' | 'clock'>;

type StopReason = 'aborted' | 'unavailable' | 'stalled' | 'background';

function startInterval(clock: Clock, intervalMs: number, onTick: () => void): Unsubscribe {
  let cancelTimer = clock.after(intervalMs, handleTick);
  function handleTick() {
    cancelTimer = clock.after(intervalMs, handleTick);
    onTick();
  }
  return () => cancelTimer();
}

/** Passes audio to `onBuffer` until the capture stops, and resolves to the reason. */
export async function captureAudio(
  { microphone, lifecycle, clock }: CapturePorts,
  signal: AbortSignal,
  onBuffer: (buffer: PcmBuffer) => void,
): Promise<StopReason> {
  let ticksSinceBuffer = 0;
  function handleBuffer(buffer: PcmBuffer) {
    ticksSinceBuffer = 0;
    onBuffer(buffer);
  }
  const stopCapture = await microphone.startCapture(SAMPLE_RATE, handleBuffer).catch(() => null);
  if (!stopCapture) return 'unavailable';

  const cleanupCallbacks = [stopCapture];
  const stopReason = await new Promise<StopReason>((resolve) => {
    runOnAbort(signal, () => resolve('aborted'));
    cleanupCallbacks.push(
      // In the background, Android delivers zeroed samples and iOS suspends the app.
      lifecycle.onChange((appState) => {
        if (appState === 'background') resolve('background');
      }),
      startInterval(clock, SECOND, () => {
        ticksSinceBuffer++;
        if (ticksSinceBuffer >= STALL_TIMEOUT_TICKS) resolve('stalled');
      }),
    );
  });
  for (const callback of cleanupCallbacks) callback();
  return stopReason;
}
