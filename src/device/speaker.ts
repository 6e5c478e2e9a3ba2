interface PlaybackListener {
  /** Called several times a second during playback, and on play, pause and seek, also by the OS. */
  onStatus(status: { isPlaying: boolean; positionMs: number }): void;
  onEnd(): void;
  onError(): void;
}

export interface Playback {
  play(): void;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  /** `rate` is between 1 and 2. The pitch is preserved. */
  setRate(rate: number): void;
  /** Releases the native player. The listener receives no further event. */
  close(): void;
}

export interface Speaker {
  /**
   * Opens the audio at the loopback `url`, paused at position 0, or rejects if it cannot be decoded.
   * The audio is not cached and has no lock screen controls.
   */
  openPlayback(url: string, listener: PlaybackListener): Promise<Playback>;
}
