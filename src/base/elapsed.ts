/** The time between two readings of `clock.elapsed`. A lower one means a reboot, and credits only itself. */
export const elapsedSince = (last: number, now: number): number => (now >= last ? now - last : now);
