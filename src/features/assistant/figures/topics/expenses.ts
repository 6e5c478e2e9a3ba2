import { addDays, enclosing, type Day, type DayRange } from '../../../../base/calendar';
import { expensesIn, expenseTotals } from '../../../insights';
import { getAllDaysUntil, hasStarted } from '../periods';
import { CONSUMED, toNamePattern, type Scanner } from '../scanner';
import { getExpenseFigure, type ExpenseMeasure } from './expense-figures';
import { undefinedIfEmpty, type Topic } from './topic';

const KEYWORDS = {
  strong:
    'spend|spends|spent|spendings?|expenses?|expenditures?|outgoings|outlay|(?:shell|fork|splash)(?:ed)? out',
  weak: '(?:pay|paid|paying)(?: out)?|payments?|costs?|buy|bought|purchased?|purchases|transactions?|money|blow|blown|blew|set \\S+ back|(?:went|gone) (?:on|out)',
};

const EXPENSE_NOUN = '(?:expense|purchase|payment|transaction|outlay|spend|cost|thing|item)';
/** A lookahead for the noun, past an already consumed category as in "biggest food expense". */
const BEFORE_NOUN = `(?= (?:single )?(?:${CONSUMED} )?${EXPENSE_NOUN}s? )`;

const MEASURES: Record<ExpenseMeasure, string> = {
  'By category': [
    '(?:by|per|each) category|(?:a )?break ?down|broken down|split',
    '(?:biggest|largest|top|main)(?= (?:spending |expense )?categor)|categor(?:y|ies)',
    '(?:the )?most(?: money)? on',
    `where(?= .*(?:money|spen[dt]))`,
  ].join('|'),
  Largest: `(?:biggest|largest|highest|priciest|dearest|most expensive)${BEFORE_NOUN}|(?<=(?:is|was) the )most(?! recent)`,
  Smallest: `(?:smallest|lowest|cheapest|least expensive)${BEFORE_NOUN}`,
  Latest: `(?:last|latest|newest|most recent)${BEFORE_NOUN}|(?<=when .*)(?:last(?: time)?|most recently)`,
  Count: `(?:how many|number of|count)${BEFORE_NOUN}|how many times|how often`,
  Total: 'how much|totals?|sum(?: up)?|add(?:ed)? up(?: to)?|(?:come|came|comes) to',
};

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
  measure?: ExpenseMeasure;
  /** Empty or undefined for all categories. */
  categories?: string[];
  currency?: string;
  isUnsupported: boolean;
}

/** Matches a category named "Gifts" as "gift", and "Transport" as "transportation". */
const toNounPattern = (word: string) =>
  word.length < 3 ? word : `${word.replace(/(ies|y|s)$/, '')}(?:ies|y|s|ation)?`;

/** Listing categories decrypts every expense in the range, so it spans only `period` and the past year. */
const getCategoryLookupRange = (period: DayRange | undefined, today: Day): DayRange =>
  period ? enclosing(period.from, addDays(today, -365), today) : getAllDaysUntil(today);

function consumeCategories(scanner: Scanner, knownCategories: string[]): string[] | null {
  const hasFoodCategory = knownCategories.some((name) => /^food$/i.test(name));
  return scanner.consumeNameList(knownCategories, (name) => {
    // In "my food bill", "bill" means the total, and must not match a category named Bills.
    const pattern = `(?!bill )(?:at (?:the )?)?${toNamePattern(name, toNounPattern)}(?: category)?`;
    return !hasFoodCategory && FOOD_CATEGORY.test(name) ? `${pattern}|food` : pattern;
  });
}

function consumeMeasure(scanner: Scanner, hasPeriod: boolean): ExpenseMeasure | undefined {
  const measure = scanner.consumeFirstOf(MEASURES);
  if (measure === 'By category') scanner.consumeAll('which|most|biggest|highest|how much|totals?');
  if (measure === 'Latest') scanner.consumeAll('when');
  if (measure && measure !== 'Count') scanner.consumeAll('how much');
  // A total over all dates would read as a yes to "Did I pay the rent?".
  const asksWhetherPaid = !hasPeriod && scanner.startsWith('did|has|have');
  return measure ?? (asksWhetherPaid ? 'Latest' : undefined);
}

const normalizeName = (name: string) => name.normalize().toLowerCase();

export const expensesTopic: Topic<ExpenseParams> = {
  async parse(scanner, { space, profileId, period, today, isFollowUp }) {
    const asksForAmount = scanner.contains('totals?|bill|how much|come to|came to');
    const hasKeyword = scanner.contains(`${KEYWORDS.strong}|${KEYWORDS.weak}`);
    if (!isFollowUp && !asksForAmount && !hasKeyword)
      return { keyword: undefined, params: { isUnsupported: true } };

    const totals = await expenseTotals(space, profileId, getCategoryLookupRange(period, today));
    const knownCategories = totals.flatMap((total) =>
      total.categories.map(({ category }) => category),
    );
    const categories = consumeCategories(scanner, [...new Set(knownCategories)]);
    if (!categories) return { keyword: 'weak', params: { isUnsupported: true } };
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
      'what|how(?= is | are )|money|go|goes|went|gone|going|amount|all|any|anything|much|(?:look |looking )?like|looking',
    );

    // Without a keyword, "How much coffee did I have?" asks for a quantity.
    const asksForQuantity =
      !hasKeyword && scanner.contains('how much .*(?:did|do|does|have|has|had|is)(?!.* come to )');
    const isUnsupported = UNSUPPORTED.some(scanner.contains) || asksForQuantity;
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
      ...getExpenseFigure(expenses, measure, context),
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
