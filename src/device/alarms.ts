/**
 * When an alarm rings. `time` is `HH:MM`, on the wall clock except for `dailyUtc`. A repeating
 * trigger has no start date, and each system treats a skipped or repeated hour in its own way.
 */
export type Trigger =
  | { kind: 'once'; at: number }
  | { kind: 'daily' | 'dailyUtc'; time: string }
  /** 0 for Sunday to 6 for Saturday. */
  | { kind: 'weekly'; weekday: number; time: string }
  /** From 1 to 28. */
  | { kind: 'monthly'; day: number; time: string };

/**
 * Notifications that the system shows at set times, across reboots and with the app closed. Each
 * reads "Reminder". The system stores them unencrypted, so this port takes no text.
 */
export interface Alarms {
  /** How many may be pending at once. */
  capacity: number;
  /** Whether the system has the `dailyUtc` trigger. */
  repeatsInUtc: boolean;
  /** Replaces any alarm with this id. May fail for a past instant, or without the permission. */
  set(id: string, trigger: Trigger): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids of those that have still to ring. Android also lists those that a force stop disarmed. */
  pending(): Promise<string[]>;
  /** Takes those that have rung off the lock screen and out of the tray. */
  clearDelivered(): Promise<void>;
}
