import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';
import { today, type Day, type DayRange } from '../../base/calendar';
import { requireValid, type FieldErrors } from '../../base/fields';
import type { Db } from '../../storage/database';
import type { Page } from '../../storage/paging';
import { expenses, type Spending } from '../../storage/schema/insights';
import type { Space } from '../../storage/space';
import { isNegative, magnitude } from './decimal';
import { checkDay, type EntryContext, type Target, type Undo } from './entry';
import { distinctNames } from './lists';
import { editableNumber, readNumber, type NumberLocale } from './numbers';
import { writeRecords } from './profiles';

export interface Expense extends Spending {
  id: string;
  day: Day;
  note: string;
}

export interface ExpenseDraft extends Omit<Expense, 'id'> {
  refund: boolean;
}

const UNCATEGORISED = 'Other';
const CATEGORIES = ['Groceries', 'Eating out', 'Transport', 'Health', 'Home', 'Bills', 'Leisure'];

/** What a draft will be saved as. A minus sign makes a refund, as the switch does. */
export function spendingOf(draft: ExpenseDraft, locale: NumberLocale): Spending {
  const typed = readNumber(draft.amount, locale)?.value ?? '0';
  return {
    amount: draft.refund && typed !== '0' ? `-${magnitude(typed)}` : typed,
    currency: draft.currency.trim().toUpperCase(),
    category: draft.category.trim() || UNCATEGORISED,
  };
}

export const expenseDraft = (expense: Expense, locale: NumberLocale): ExpenseDraft => ({
  ...expense,
  amount: editableNumber(magnitude(expense.amount), locale),
  refund: isNegative(expense.amount),
});

export function checkExpense(
  draft: ExpenseDraft,
  context: EntryContext,
): FieldErrors<ExpenseDraft> {
  const { amount, currency } = spendingOf(draft, context.locale);
  const example = editableNumber('12.50', context.locale);
  return {
    amount: amount === '0' ? `Enter an amount, such as ${example}.` : undefined,
    currency: /^[A-Z]{3}$/.test(currency) ? undefined : 'Use three letters, such as EUR.',
    day: checkDay(draft.day, context.today),
  };
}

export async function saveExpense(
  space: Space,
  { profileId, id = space.newId() }: Target,
  draft: ExpenseDraft,
  locale: NumberLocale,
): Promise<string> {
  requireValid(checkExpense(draft, { locale, today: today(space.clock) }));
  const set = { day: draft.day, spending: spendingOf(draft, locale), note: draft.note.trim() };
  await writeRecords(space, (tx) =>
    tx
      .insert(expenses)
      .values({ id, profileId, createdAt: space.clock.now(), ...set })
      .onConflictDoUpdate({ target: expenses.id, set }),
  );
  return id;
}

export async function deleteExpense(space: Space, id: string): Promise<Undo> {
  const rows = await space.write((tx) =>
    tx.delete(expenses).where(eq(expenses.id, id)).returning(),
  );
  return () => space.write((tx) => tx.insert(expenses).values(rows));
}

const NEWEST_FIRST = [desc(expenses.day), desc(expenses.createdAt), desc(sql`rowid`)];

const select = (db: Db, where: SQL | undefined) =>
  db
    .select()
    .from(expenses)
    .where(where)
    .orderBy(...NEWEST_FIRST);

const flat = (rows: (typeof expenses.$inferSelect)[]): Expense[] =>
  rows.map(({ id, day, note, spending }) => ({ id, day, note, ...spending }));

export const spentIn = (profileId: string, { from, to }: DayRange) =>
  and(eq(expenses.profileId, profileId), between(expenses.day, from, to));

export const findExpense = async ({ db }: Space, id: string): Promise<Expense | null> =>
  flat(await select(db, eq(expenses.id, id)))[0] ?? null;

/** Newest first. */
export const listExpenses = async ({ db }: Space, { offset, limit }: Page, profileId: string) =>
  flat(await select(db, eq(expenses.profileId, profileId)).limit(limit).offset(offset));

/** Oldest first. */
export const expensesIn = async ({ db }: Space, profileId: string, range: DayRange) =>
  flat(await select(db, spentIn(profileId, range))).reverse();

/** What the form offers: the currencies and categories used last, then the usual categories. */
export async function expenseChoices({ db }: Space, profileId: string) {
  const recent = await db
    .select({ spending: expenses.spending })
    .from(expenses)
    .where(eq(expenses.profileId, profileId))
    .orderBy(...NEWEST_FIRST)
    .limit(60);
  const used = recent.map(({ spending }) => spending.category);
  return {
    currencies: distinctNames(recent.map(({ spending }) => spending.currency)),
    categories: distinctNames([...used, ...CATEGORIES]).slice(0, 10),
  };
}
