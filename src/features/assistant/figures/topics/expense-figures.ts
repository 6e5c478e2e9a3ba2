import { counted, isolateRightToLeft } from '../../../../base/format';
import { totalsOf, writeMoney, type Expense } from '../../../insights';
import { joinFields, NOTHING_RECORDED, type Figure, type RunContext } from './topic';

export type ExpenseMeasure =
  'Total' | 'Itemized' | 'By category' | 'Count' | 'Largest' | 'Smallest' | 'Latest';

const isPurchase = ({ amount }: Expense) => Number(amount) > 0;

/** Returns one list per currency, largest category first. */
const formatCategoryTotals = (expenses: Expense[], { locale }: RunContext) =>
  totalsOf(expenses).map(({ categories, currency }) =>
    categories.map(
      ({ category, total }) =>
        `${isolateRightToLeft(category)}: ${writeMoney(total, currency, locale)}`,
    ),
  );

function getTotalFigure(expenses: Expense[], context: RunContext): Figure {
  const purchaseCount = expenses.filter(isPurchase).length;
  const refundCount = expenses.length - purchaseCount;
  const refunds = refundCount > 0 ? `, less ${counted(refundCount, 'refund')}` : '';
  const categoryLines = formatCategoryTotals(expenses, context).flat();
  return {
    headline: totalsOf(expenses)
      .map(({ total, currency }) => writeMoney(total, currency, context.locale))
      .join('\n'),
    details: [counted(purchaseCount, 'expense') + refunds, ...categoryLines],
  };
}

/** Currencies are never converted, so each has its own largest and smallest purchase. */
function selectPurchases(purchases: Expense[], measure: ExpenseMeasure): Expense[] {
  if (measure === 'Latest') return purchases.slice(-1);
  const direction = measure === 'Largest' ? -1 : 1;
  const sorted = [...purchases].sort((a, b) => direction * (Number(a.amount) - Number(b.amount)));
  return totalsOf(purchases).flatMap(
    ({ currency }) => sorted.find((expense) => expense.currency === currency) ?? [],
  );
}

/** `expenses` are sorted oldest first. */
export function getExpenseFigure(
  expenses: Expense[],
  measure: ExpenseMeasure,
  context: RunContext,
): Figure {
  if (expenses.length === 0) return NOTHING_RECORDED;
  if (measure === 'Total') return getTotalFigure(expenses, context);
  if (measure === 'Itemized') {
    const details = expenses.map(({ day, category, amount, currency, note }) =>
      joinFields(
        context.formats.day(day),
        category,
        writeMoney(amount, currency, context.locale),
        note,
      ),
    );
    return { ...getTotalFigure(expenses, context), details: details.reverse() };
  }
  if (measure === 'By category') {
    const linesByCurrency = formatCategoryTotals(expenses, context);
    return {
      headline: linesByCurrency.map((lines) => lines[0]).join('\n'),
      details: linesByCurrency.flatMap((lines) => lines.slice(1)),
    };
  }
  const purchases = expenses.filter(isPurchase);
  if (measure === 'Count') return { headline: counted(purchases.length, 'expense'), details: [] };

  const selected = selectPurchases(purchases, measure);
  if (selected.length === 0) return NOTHING_RECORDED;
  return {
    headline: selected
      .map(({ amount, currency }) => writeMoney(amount, currency, context.locale))
      .join('\n'),
    details: selected.map(({ day, category, note }) =>
      joinFields(context.formats.day(day), category, note),
    ),
  };
}
