import {
  daysIn,
  enclosing,
  isIn,
  monthOf,
  weekOf,
  type Day,
  type DayRange,
} from '../../base/calendar';
import { expenses, type Spending } from '../../storage/schema/insights';
import type { Space } from '../../storage/space';
import { sum, type Decimal } from './decimal';
import { spentIn } from './expenses';
import { grouped, nameKey } from './lists';

export interface Total {
  /** Refunds are taken off. */
  total: Decimal;
  count: number;
}

export interface CurrencyTotal extends Total {
  currency: string;
  /** Largest first. */
  categories: (Total & { category: string })[];
}

const totalOf = (items: Spending[]): Total => ({
  total: sum(items.map(({ amount }) => amount)),
  count: items.length,
});

/** One exact total for each currency, the most used first. Nothing is ever converted. */
export const totalsOf = (items: Spending[]): CurrencyTotal[] =>
  [...grouped(items, ({ currency }) => currency)]
    .map(([currency, spent]) => ({
      currency,
      ...totalOf(spent),
      categories: [...grouped(spent, ({ category }) => nameKey(category)).values()]
        .map((group) => ({ category: group[0].category, ...totalOf(group) }))
        .sort((a, b) => Number(b.total) - Number(a.total)),
    }))
    .sort((a, b) => b.count - a.count || (a.currency < b.currency ? -1 : 1));

async function spendingIn({ db }: Space, profileId: string, range: DayRange) {
  const rows = await db
    .select({ day: expenses.day, spending: expenses.spending })
    .from(expenses)
    .where(spentIn(profileId, range));
  return rows.map(({ day, spending }) => ({ day, ...spending }));
}

export const expenseTotals = async (space: Space, profileId: string, range: DayRange) =>
  totalsOf(await spendingIn(space, profileId, range));

function dailyTotals(items: (Spending & { day: Day })[], range: DayRange): (Total | null)[] {
  const byDay = grouped(items, ({ day }) => day);
  return daysIn(range).map((day) => {
    const spent = byDay.get(day);
    return spent ? totalOf(spent) : null;
  });
}

export type SpendingOverview = Awaited<ReturnType<typeof spendingOverview>>;

/** The totals of a range, day by day too, and of the week and the month in which it ends. */
export async function spendingOverview(
  space: Space,
  profileId: string,
  range: DayRange,
  firstWeekday: number,
) {
  const week = weekOf(range.to, firstWeekday);
  const month = monthOf(range.to);
  const widest = enclosing(range.from, week.from, week.to, month.from, month.to);
  const all = await spendingIn(space, profileId, widest);
  const within = (days: DayRange) => all.filter(({ day }) => isIn(days, day));
  return {
    range,
    week: totalsOf(within(week)),
    month: totalsOf(within(month)),
    totals: totalsOf(within(range)).map((total) => ({
      ...total,
      daily: dailyTotals(
        all.filter(({ currency }) => currency === total.currency),
        range,
      ),
    })),
  };
}
