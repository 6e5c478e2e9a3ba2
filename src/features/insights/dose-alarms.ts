import { daysUpTo, instantOf, today } from '../../base/calendar';
import { EVER, type Schedule } from '../../base/recurrence';
import type { Space } from '../../storage/space';
import { planDoses } from './dose-plan';
import { listProfiles, type Profile } from './profiles';

/** The times at which anyone's doses ring. They say nothing of whose they are, or of what. */
export async function doseSchedules(space: Space): Promise<Schedule[]> {
  const day = today(space.clock);
  const { timings, doses } = await planDoses(space, { from: day, to: day });
  return [...timings].flatMap(([medicationId, history]) => {
    const current = history.at(-1);
    const awaited = doses
      .filter((dose) => dose.medicationId === medicationId && dose.status === 'upcoming')
      .map(({ time }) => time);
    return (current?.active ? current.times : []).map((time) => ({
      rule: { repeat: 'daily', firstDay: EVER, time },
      // A dose that was logged ahead of its time must not ring, or it may be given twice.
      after: awaited.includes(time) ? 0 : instantOf(space.clock, day, time),
    }));
  });
}

export interface WaitingDoses {
  profile: Profile;
  due: number;
  missed: number;
}

/** Each profile that has a dose due now, or one missed today. */
export async function waitingDoses(space: Space): Promise<WaitingDoses[]> {
  const day = today(space.clock);
  // A dose of late last night can still be due.
  const { timings, doses } = await planDoses(space, daysUpTo(day, 2));
  if (doses.length === 0) return [];
  return (await listProfiles(space)).flatMap((profile) => {
    const own = doses.filter((dose) => timings.get(dose.medicationId)?.[0].owner === profile.id);
    const due = own.filter(({ status }) => status === 'due').length;
    const missed = own.filter((dose) => dose.status === 'missed' && dose.day === day).length;
    return due + missed > 0 ? { profile, due, missed } : [];
  });
}
