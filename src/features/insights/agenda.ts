import { daysUpTo, today } from '../../base/calendar';
import type { Space } from '../../storage/space';
import { waitingDoses } from './dose-alarms';
import { dosesIn } from './doses';
import { habitsIn } from './habits';
import { activeProfile } from './profiles';

const URGENCY = ['due', 'missed', 'upcoming', 'taken', 'skipped'];
const MOST_PRESSING = 4;

/** What today holds for the active profile, and who else has a dose waiting. */
export async function agenda(space: Space) {
  const day = today(space.clock);
  const profile = await activeProfile(space);
  const [recent, habits, waiting] = await Promise.all([
    dosesIn(space, profile.id, daysUpTo(day, 2)),
    habitsIn(space, profile.id, daysUpTo(day, 1)),
    waitingDoses(space),
  ]);
  // A dose of late last night can still be due.
  const doses = recent.filter((dose) => dose.day === day || dose.status === 'due');
  const urgent = [...doses]
    .sort((a, b) => URGENCY.indexOf(a.status) - URGENCY.indexOf(b.status))
    .slice(0, MOST_PRESSING);
  return {
    profile,
    day,
    doses,
    /** The few that most need a look, in order of time. */
    pressing: doses.filter((dose) => urgent.includes(dose)),
    habits,
    others: waiting.filter((other) => other.profile.id !== profile.id),
  };
}
