import { addDays, instantOf, today } from '../../base/calendar';
import { EVER, type Schedule } from '../../base/recurrence';
import type { Space } from '../../storage/space';
import { planDoses } from './dose-plan';
import { listProfiles, type Profile } from './profiles';

/** The alarm schedules of every profile's doses. They identify neither profile nor medication. */
export async function listDoseSchedules(space: Space): Promise<Schedule[]> {
  const day = today(space.clock);
  const { timings, doses } = await planDoses(space, { from: day, to: day });
  return [...timings].flatMap(([medicationId, history]) => {
    const current = history.at(-1);
    const unloggedTimes = doses
      .filter((dose) => dose.medicationId === medicationId && !dose.logged)
      .map(({ time }) => time);
    return (current?.active ? current.times : []).map((time) => ({
      rule: { repeat: 'daily', firstDay: EVER, time },
      // The alarm of a dose that was logged early must not fire, or the dose may be given twice.
      after: unloggedTimes.includes(time) ? 0 : instantOf(space.clock, day, time),
    }));
  });
}

export interface DoseSummary {
  profile: Profile;
  dueCount: number;
  /** Today's unlogged doses whose due window has ended. */
  missedCount: number;
  nextAt: number | null;
}

/** One summary for each profile that has a due, missed or upcoming dose. */
export async function listDoseSummaries(space: Space): Promise<DoseSummary[]> {
  const day = today(space.clock);
  // The due window of yesterday's last dose can extend past midnight.
  const range = { from: addDays(day, -1), to: addDays(day, 1) };
  const { timings, doses } = await planDoses(space, range);
  const unloggedDoses = doses.filter(({ logged }) => !logged);
  if (unloggedDoses.length === 0) return [];
  return (await listProfiles(space)).flatMap((profile) => {
    const pending = unloggedDoses.filter(
      (dose) => timings.get(dose.medicationId)?.[0].owner === profile.id,
    );
    const dueCount = pending.filter(({ status }) => status === 'due').length;
    const missedCount = pending.filter(
      (dose) => dose.status === 'missed' && dose.day === day,
    ).length;
    const next = pending.find(({ status }) => status === 'upcoming');
    const nextAt = next ? instantOf(space.clock, next.day, next.time) : null;
    return dueCount + missedCount > 0 || next ? { profile, dueCount, missedCount, nextAt } : [];
  });
}
