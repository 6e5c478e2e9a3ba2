import { HOUR } from '../../../base/calendar';
import type { Bytes } from '../../../device/bytes';
import type { Space } from '../../../storage/space';
import { noteFailure } from '../failures';
import { runOnAbort } from './abort';
import { captureAudio, type CapturePorts } from './capture';
import { createClipWriter } from './clip-writer';
import { BYTES_PER_SAMPLE } from './clips';

/** At Android's highest fallback rate, 48 kHz, this stays under the 4 GiB limit of a WAV file. */
const MAX_CLIP_DURATION_MS = 12 * HOUR;

const METER_RANGE_DECIBELS = 60;
/** The meter reads only every seventh sample, because Hermes has no JIT. */
const METER_STRIDE_BYTES = 7 * BYTES_PER_SAMPLE;
const FULL_SCALE_AMPLITUDE = 2 ** 15;

interface RecordingOptions {
  noteId: string;
  signal: AbortSignal;
  /** Called for each buffer. `level` is between 0 and 1. */
  onProgress: (progress: { level: number; durationMs: number }) => void;
}

function measureLevel(pcm: Bytes): number {
  const samples = new DataView(pcm.buffer, pcm.byteOffset, pcm.length);
  let peak = 0;
  for (let offset = 0; offset + BYTES_PER_SAMPLE <= pcm.length; offset += METER_STRIDE_BYTES)
    peak = Math.max(peak, Math.abs(samples.getInt16(offset, true)));
  const decibels = 20 * Math.log10(peak / FULL_SCALE_AMPLITUDE);
  return Math.max(0, 1 + decibels / METER_RANGE_DECIBELS);
}

async function recordOneClip(ports: CapturePorts, space: Space, options: RecordingOptions) {
  const controller = new AbortController();
  const abortCapture = () => controller.abort();
  runOnAbort(options.signal, abortCapture);
  const writer = createClipWriter(space, options.noteId, abortCapture);
  let durationMs = 0;

  const stopReason = await captureAudio(ports, controller.signal, (buffer) => {
    durationMs = writer.appendBuffer(buffer);
    options.onProgress({ level: measureLevel(buffer.pcm), durationMs });
    if (durationMs >= MAX_CLIP_DURATION_MS) abortCapture();
  }).finally(writer.flushBuffers);

  if (durationMs >= MAX_CLIP_DURATION_MS) throw noteFailure('maxClipDuration');
  return { stopReason, durationMs };
}

/**
 * Records into note `options.noteId` until `options.signal` aborts. If the recording ends for any
 * other reason, the captured audio is saved and the promise rejects.
 */
export async function recordClips(
  ports: CapturePorts,
  space: Space,
  options: RecordingOptions,
): Promise<void> {
  let result = await recordOneClip(ports, space, options);
  if (result.stopReason === 'unavailable') throw noteFailure('microphoneUnavailable');

  // iOS stops the audio engine on a route change, such as plugging in a headset. The recording
  // continues in a new clip, so that the gap is visible.
  while (result.stopReason === 'stalled' && result.durationMs > 0 && !options.signal.aborted)
    result = await recordOneClip(ports, space, options);

  if (result.stopReason === 'background') throw noteFailure('appInBackground');
  if (result.stopReason !== 'aborted') throw noteFailure('captureInterrupted');
}
