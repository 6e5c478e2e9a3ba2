import type { Bytes } from './bytes';
import type { Unsubscribe } from './system';

/** About 100 ms of mono 16-bit little-endian PCM. */
export interface PcmBuffer {
  pcm: Bytes;
  /** Constant during a capture. Equals the requested rate if the hardware supports it. */
  sampleRate: number;
}

export interface Microphone {
  /**
   * Captures audio to memory until the returned function is called. Rejects without the microphone
   * permission. After an interruption or an audio route change, `onBuffer` may stop without an error.
   */
  startCapture(sampleRate: number, onBuffer: (buffer: PcmBuffer) => void): Promise<Unsubscribe>;
}
