/** How many records are generated in addition to the fixed samples, which every size has. */
export interface SeedSize {
  photoCount: number;
  noteCount: number;
  contactCount: number;
  hintCount: number;
  activeReminderCount: number;
  doneReminderCount: number;
  /** The number of trashed photos, and also of trashed notes. */
  trashedCount: number;
  /** The days of Insights history for each profile. */
  insightDayCount: number;
}

/** Every list fills one screen, so that its opening time is comparable with the heavy size's. */
export const SMALL_SIZE: SeedSize = {
  photoCount: 12,
  noteCount: 0,
  contactCount: 0,
  hintCount: 0,
  activeReminderCount: 0,
  doneReminderCount: 2,
  trashedCount: 7,
  insightDayCount: 90,
};

export const HEAVY_SIZE: SeedSize = {
  photoCount: 10_000,
  noteCount: 10_000,
  contactCount: 2_000,
  hintCount: 300,
  activeReminderCount: 50,
  doneReminderCount: 1_000,
  trashedCount: 250,
  insightDayCount: 5 * 365,
};
