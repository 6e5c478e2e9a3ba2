import { daysIn, type DayRange } from '../../base/calendar';
import type { Space } from '../../storage/space';
import { planDoses, type PlannedDose } from './dose-plan';
import { grouped } from './lists';

export interface Adherence {
  taken: number;
  skipped: number;
  missed: number;
  /** Their sum. Extra doses are not counted, nor those still to come. */
  total: number;
}

export function adherenceOf(doses: readonly PlannedDose[]): Adherence {
  const count = (wanted: string) =>
    doses.filter(({ scheduled, status }) => scheduled && status === wanted).length;
  const [taken, skipped, missed] = [count('taken'), count('skipped'), count('missed')];
  return { taken, skipped, missed, total: taken + skipped + missed };
}

export async function adherenceIn(space: Space, profileId: string, range: DayRange) {
  const { doses } = await planDoses(space, range, profileId);
  const byDay = grouped(doses, ({ day }) => day);
  const daily = daysIn(range).map((day) => adherenceOf(byDay.get(day) ?? []));
  return { range, daily, ...adherenceOf(doses) };
}
