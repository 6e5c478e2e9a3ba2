export interface Clock {
  /** The wall clock, in milliseconds since 1970. Whoever holds the phone can change it. */
  now(): number;
  /** Milliseconds since the phone started, sleep included. Only a reboot sets it back. */
  elapsed(): number;
  /** Minutes east of UTC at an instant, in the time zone that the phone is set to right now. */
  utcOffsetMinutes(at: number): number;
  /** Starts a timer on `elapsed`, and returns its cancel function. A suspended app fires it late. */
  after(milliseconds: number, callback: () => void): () => void;
}
