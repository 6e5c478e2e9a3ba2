import { asUtc, daysUpTo, wallClock } from '../../base/calendar';
import type { Space } from '../../storage/space';
import { listDoseSummaries } from './dose-alarms';
import { DUE_WINDOW_MS } from './dose-plan';
import { dosesIn, isUnloggedMiss, type Dose } from './doses';
import { habitsIn } from './habits';
import { activeProfile } from './profiles';

/** Above this count, `visibleDoses` holds only the doses within `DUE_WINDOW_MS` of now. */
const MAX_UNFILTERED_DOSES = 4;

/** Today's doses and habits of the active profile, and other profiles with due or missed doses. */
export async function getAgenda(space: Space) {
  const { day, time } = wallClock(space.clock, space.clock.now());
  const profile = await activeProfile(space);
  const [recentDoses, habits, summaries] = await Promise.all([
    dosesIn(space, profile.id, daysUpTo(day, 2)),
    habitsIn(space, profile.id, daysUpTo(day, 1)),
    listDoseSummaries(space),
  ]);
  const isInWindow = (dose: Dose) =>
    Math.abs(asUtc(dose.day, dose.time) - asUtc(day, time)) < DUE_WINDOW_MS;
  const doses = recentDoses.filter((dose) => dose.day === day || isInWindow(dose));
  return {
    profile,
    day,
    doses,
    /** Filtered by time and not by status, so that logging a dose never reorders the rows. */
    visibleDoses: doses.length > MAX_UNFILTERED_DOSES ? doses.filter(isInWindow) : doses,
    yesterdayUnloggedCount: recentDoses.filter((dose) => dose.day < day && isUnloggedMiss(dose))
      .length,
    habits,
    summary: summaries.find((summary) => summary.profile.id === profile.id),
    otherSummaries: summaries.filter(
      (summary) => summary.profile.id !== profile.id && summary.dueCount + summary.missedCount > 0,
    ),
  };
}
