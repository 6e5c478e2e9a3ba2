import { counted } from '../../../../base/format';
import { expensesIn, expenseTotals, totalsOf, writeMoney, type Expense } from '../../../insights';
import { getAllDaysUntil, hasStarted } from '../periods';
import { CONSUMED, toNamePattern, type Scanner } from '../scanner';
import {
  joinFields,
  NOTHING_RECORDED,
  undefinedIfEmpty,
  type Figure,
  type RunContext,
  type Topic,
} from './topic';

const KEYWORDS = {
  strong:
    'spend|spends|spent|spendings?|expenses?|expenditures?|outgoings|outlay|(?:shell|fork|splash)(?:ed)? out',
  weak: '(?:pay|paid|paying)(?: out)?|payments?|costs?|buy|bought|purchased?|purchases|transactions?|money|blow|blown|blew',
};

const EXPENSE_NOUN = '(?:expense|purchase|payment|transaction|outlay|spend|cost|thing|item)';
/** A lookahead for the noun, past an already consumed category as in "biggest food expense". */
const BEFORE_NOUN = `(?= (?:single )?(?:${CONSUMED} )?${EXPENSE_NOUN}s? )`;

const MEASURES = {
  'By category': [
    '(?:by|per|each) category|(?:a )?break ?down|broken down|split',
    '(?:biggest|largest|top|main)(?= (?:spending |expense )?categor)|categor(?:y|ies)',
    '(?:the )?most(?: money)? on',
    `where(?= .*(?:money|spen[dt]))`,
  ].join('|'),
  Largest: `(?:biggest|largest|highest|priciest|dearest|most expensive)${BEFORE_NOUN}`,
  Smallest: `(?:smallest|lowest|cheapest|least expensive)${BEFORE_NOUN}`,
  Latest: `(?:last|latest|newest|most recent)${BEFORE_NOUN}|(?<=when .*)(?:last(?: time)?|most recently)`,
  Count: `(?:how many|number of|count)${BEFORE_NOUN}|how many times|how often`,
  Total: 'how much|totals?|sum(?: up)?|add(?:ed)? up(?: to)?|(?:come|came|comes) to',
};
type Measure = keyof typeof MEASURES;

/** These use the same vocabulary to ask for a balance, an income, a quantity or a habitual amount. */
const UNSUPPORTED = [
  '(?<!spen[dt] .*)money(?!.* (?:spen[dt]|spending|go|goes|went|gone|going) )',
  '(?:is|was|were|am|been|get|got)(?: \\S+)? paid(?! (?:for|on|out) )',
  '(?:what (?:did|have|has)|how much(?! was )) .*(?:buy|bought|purchased?)',
  '(?:do|does) (?!.*(?:most|come to|add up)).*(?:spend|pay|cost|buy)',
];

const CURRENCY_PATTERNS: Partial<Record<string, string>> = {
  EUR: 'eur|euros?|€',
  GBP: 'gbp|pounds|sterling|£',
  USD: 'usd|(?:us )?dollars|\\$',
  JPY: 'jpy|yen',
  INR: 'inr|rupees',
  CHF: 'chf|francs',
};

/** The expense form suggests no "Food" category, so "food" falls back to these. */
const FOOD_CATEGORY = /^(groceries|eating out|restaurants?|takeaways?)$/i;

interface ExpenseParams {
  measure?: Measure;
  /** Empty or undefined for all categories. */
  categories?: string[];
  currency?: string;
  isUnsupported: boolean;
}

const toSingularOrPlural = (word: string) =>
  word.length < 3 ? word : `${word.replace(/(ies|y|s)$/, '')}(?:ies|y|s)?`;

/** In "my food bill", "bill" means the total, and must not match a category named Bills. */
const toCategoryPattern = (name: string) =>
  `(?!bill )(?:at (?:the )?)?${toNamePattern(name, toSingularOrPlural)}(?: category)?`;

function consumeCategory(scanner: Scanner, knownCategories: string[], suffix = ''): string[] {
  const names = scanner.consumeName(knownCategories, (name) => toCategoryPattern(name) + suffix);
  if (names.length > 0) return names;
  const foodCategories = knownCategories.filter((name) => FOOD_CATEGORY.test(name));
  return foodCategories.length > 0 && scanner.consume(`food${suffix}`) ? foodCategories : [];
}

/** Consumes one category, or two joined by "and". Without it, "hotel food" would be read as both. */
function consumeCategories(scanner: Scanner, knownCategories: string[]): string[] {
  const compoundNames = knownCategories.filter((name) => /&|\band\b/i.test(name));
  const compoundMatches = scanner.consumeName(compoundNames, toCategoryPattern);
  if (compoundMatches.length > 0) return compoundMatches;
  const anyCategory = [...knownCategories.map(toCategoryPattern), 'food'].join('|');
  const first = consumeCategory(
    scanner,
    scanner.contains('and|plus') ? knownCategories : [],
    ` (?:and|plus)(?: on)?(?= (?:${anyCategory}) )`,
  );
  return [...first, ...consumeCategory(scanner, knownCategories)];
}

function consumeMeasure(scanner: Scanner, hasPeriod: boolean): Measure | undefined {
  const measure = scanner.consumeFirstOf(MEASURES);
  if (measure === 'By category') scanner.consumeAll('which|most|biggest|highest|how much|totals?');
  if (measure === 'Latest') scanner.consumeAll('when');
  if (measure && measure !== 'Count') scanner.consumeAll('how much');
  // A total over all dates would read as a yes to "Did I pay the rent?".
  const asksWhetherPaid = !hasPeriod && scanner.startsWith('did|has|have');
  return measure ?? (asksWhetherPaid ? 'Latest' : undefined);
}

const normalizeName = (name: string) => name.normalize().toLowerCase();
const isPurchase = ({ amount }: Expense) => Number(amount) > 0;

/** Returns one list per currency, largest category first. */
const formatCategoryTotals = (expenses: Expense[], { locale }: RunContext) =>
  totalsOf(expenses).map(({ categories, currency }) =>
    categories.map(({ category, total }) => `${category}: ${writeMoney(total, currency, locale)}`),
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
function selectPurchases(purchases: Expense[], measure: Measure): Expense[] {
  if (measure === 'Latest') return purchases.slice(-1);
  const direction = measure === 'Largest' ? -1 : 1;
  const sorted = [...purchases].sort((a, b) => direction * (Number(a.amount) - Number(b.amount)));
  return totalsOf(purchases).flatMap(
    ({ currency }) => sorted.find((expense) => expense.currency === currency) ?? [],
  );
}

function getFigure(expenses: Expense[], measure: Measure, context: RunContext): Figure {
  if (expenses.length === 0) return NOTHING_RECORDED;
  if (measure === 'Total') return getTotalFigure(expenses, context);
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

export const expensesTopic: Topic<ExpenseParams> = {
  async parse(scanner, { space, profileId, period, today, isFollowUp }) {
    const asksForAmount = scanner.contains('totals?|bill|how much|come to|came to');
    const hasKeyword = scanner.contains(`${KEYWORDS.strong}|${KEYWORDS.weak}`);
    // Categories are sealed, so listing them decrypts every expense of the profile.
    if (!isFollowUp && !asksForAmount && !hasKeyword)
      return { keyword: undefined, params: { isUnsupported: true } };

    const totals = await expenseTotals(space, profileId, getAllDaysUntil(today));
    const knownCategories = totals.flatMap((total) =>
      total.categories.map(({ category }) => category),
    );
    const categories = consumeCategories(scanner, [...new Set(knownCategories)]);
    const currency = totals
      .map((total) => total.currency)
      .find((code) => scanner.consume(`in (?:${CURRENCY_PATTERNS[code] ?? toNamePattern(code)})`));
    const measure = consumeMeasure(scanner, period !== undefined);
    const isCategoryAmount = asksForAmount && categories.length > 0;
    const keyword = scanner.consumeFirstOf(KEYWORDS) ?? (isCategoryAmount ? 'weak' : undefined);

    const isForAllCategories = scanner.consumeAll('overall|altogether|everything');
    if (categories.length > 0) scanner.consumeAll('bill|combined|together');
    if (scanner.contains(`${EXPENSE_NOUN}s?`))
      scanner.consumeAll('make|made|single|thing|item|bought|paid|log|record|enter|there');
    scanner.consumeAll(
      'what|money|(?:go|goes|went|gone)(?: out)?|going|amount|all|any|anything|much',
    );

    // Without a keyword, "How much coffee did I have?" asks for a quantity.
    const asksForQuantity = !hasKeyword && scanner.contains('did|do|does|have|has|had|is');
    const isUnsupported =
      UNSUPPORTED.some(scanner.contains) ||
      (asksForQuantity && !scanner.contains('totals?|bill|to'));
    return {
      keyword,
      params: {
        measure,
        currency,
        categories: isForAllCategories ? categories : undefinedIfEmpty(categories),
        isUnsupported,
      },
    };
  },

  isSupported: ({ measure, categories = [], isUnsupported }, { period, today }) =>
    !isUnsupported &&
    hasStarted(period, today) &&
    !(measure === 'By category' && categories.length > 0),

  async run({ measure = 'Total', categories = [], currency }, context) {
    const { space, profileId, period, today } = context;
    const categoryKeys = categories.map(normalizeName);
    const expenses = (await expensesIn(space, profileId, period ?? getAllDaysUntil(today))).filter(
      (expense) =>
        (categories.length === 0 || categoryKeys.includes(normalizeName(expense.category))) &&
        (!currency || expense.currency === currency),
    );
    return {
      ...getFigure(expenses, measure, context),
      labels: [
        'Expenses',
        measure,
        undefinedIfEmpty(categories)?.join(' and '),
        currency && `Paid in ${currency}`,
      ],
      period,
    };
  },
};
