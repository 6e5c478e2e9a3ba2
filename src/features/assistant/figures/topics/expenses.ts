import { addDays, enclosing, type Day, type DayRange } from '../../../../base/calendar';
import { expensesIn, expenseTotals, type Expense } from '../../../insights';
import { getAllDaysUntil, hasStarted, isSingleDay } from '../periods';
import { CONSUMED, createScanner, type Scanner } from '../scanner';
import { getExpenseFigure, type ExpenseMeasure } from './expense-figures';
import { consumeCategories, consumeCurrency, consumeMerchant } from './expense-filters';
import { undefinedIfEmpty, WHEN, type Topic, type TopicMatch } from './topic';

const STRONG_KEYWORDS = [
  'spend|spends|spent|spendings?|expenses?|expenditures?|outgoings?|outlay|splurged?',
  '(?:shell|fork|splash)(?:ed|ing)? (?:out|over)|(?:cough|stump)(?:ed)? up',
].join('|');

const WEAK_KEYWORDS = [
  '(?:pay|paid|paying)(?: out)?|payments?|costs?|costing|buy|bought|purchased?|purchases|transactions?|charges|outflows?',
  `money|(?<!in |with )cash|blow|blown|blew|set \\S+ back|(?:went|gone) (?:on|out)|out of pocket|left \\S+ (?:account|wallet|pocket)`,
  '(?<=(?:is|was) the (?:total )?)damage|(?<=was the )price|expensive|cheaper|pricier',
].join('|');

/** These mean "spend" only in a question that asks "how much" and names no other quantity. */
const SPENDING_IDIOMS = [
  '(?:go|gone|went|going|get|got|gotten|burn|burned|burnt|blow|blown|blew|run|ran) through',
  '(?:rack|racked|run|ran) up|(?:lay|laid) out|hand(?:ed)? over|part(?:ed)? with|drop(?:ped)? (?:on|at)',
  '(?:put|go|went|gone|sink|sunk|pour|poured) (?:to|towards?|into)|(?:throw|thrown) at|wasted?|charged',
].join('|');
const ASKS_HOW_MUCH_MONEY = 'how much (?:money|cash|did|have|has|was|am|is|i|went)';

const PRICE_ADJECTIVES = 'pricie(?:r|st)|costliest|cheape(?:r|st)|expensive|costly';

const EXPENSE_NOUN =
  '(?:expense|expenditure|purchase|payment|transaction|outlay|outgoing|splurge|spend|cost|charge|buy|bill|amount|entry|entrie|thing|item)';
/** A lookahead for the noun, past an already consumed category as in "biggest food expense". */
const BEFORE_NOUN = `(?= (?:single |individual |separate |one off )?(?:${CONSUMED} )*${EXPENSE_NOUN}s? )`;

const AFTER_NOUN =
  '(?<=^ (?:which|what) (?:of \\S+ )?(?:\\S+ )?(?:expense|purchase|payment|transaction|item|thing)s? .*)';

const MEASURES: Record<ExpenseMeasure, string> = {
  'By category': [
    '(?:by|per|each|into) categor(?:y|ies)|break ?down|break(?= .*down )|broken down|split|rank|ranked|ranking',
    '(?:biggest|largest|top|main|most expensive)(?= (?:spending |expense )?(?:categor|area))|categor(?:y|ies)',
    '(?:the )?most(?: money)? on|(?<=(?:on what|costs?|costing) .*)(?<!(?:expense|purchase|payment|transaction|item|thing) .*)the most|mostly|mainly',
    `(?:(?:ate|eats|eating|took|takes|taking|swallowed|made)(?: up)? |account(?:s|ed) for )?(?:most|the bulk|the (?:biggest|largest) (?:chunk|share|part)) of(?= (?:the|${CONSUMED}) (?:money|cash|spending|expenses))|where(?! .*(?:at|stand|standing) )(?= .*(?:money|cash|spen[dt]))`,
  ].join('|'),
  Largest: `(?:biggest|largest|highest|greatest|heftiest|steepest|priciest|costliest|dearest|most (?:expensive|costly)|number one|top|max|maximum)${BEFORE_NOUN}|${AFTER_NOUN}(?:biggest|largest|highest|priciest|most(?: expensive)?)|(?<=(?:is|was) the )most(?! recent)`,
  Smallest: `(?:smallest|lowest|tiniest|cheapest|least (?:expensive|costly)|min|minimum)${BEFORE_NOUN}|${AFTER_NOUN}(?:smallest|lowest|cheapest|least(?: expensive)?)|(?<=(?:is|was) the )least`,
  Latest: `(?:last|latest|newest|most recent)${BEFORE_NOUN}|last time|(?<=(?:when|what|how much) .*)(?:last|latest|most recent(?:ly)?)`,
  Count: `(?:how many|number of)(?:${BEFORE_NOUN}| times|(?= ${CONSUMED} .*(?:buy|bought) ))|how often|count`,
  Itemized:
    'itemi[sz]ed?|(?<=^ )what(?= (?:did|have|has) .*(?:buy|bought|purchased?|pa(?:y|id) for$) )',
  Total: [
    'how (?:much|big|high|bad)|(?:grand |running |cumulative )?totals?(?: up)?|totall?ed(?: up)?|(?:sum|tally|tot)(?: up)?',
    'add(?:ed|s)? up(?: to)?|(?:come|came|comes|amount|amounted) to',
  ].join('|'),
};

/** These use the same vocabulary to ask for a balance, an income, a quantity, a habit or a due date. */
const UNSUPPORTED = [
  `(?<!(?:spen[dt]|most of|chunk of|share of) .*)(?:money|cash)(?!.* (?:${STRONG_KEYWORDS}|${SPENDING_IDIOMS}|blow|blown|blew|go|goes|went|gone|going|out|left my|left her|left his) )`,
  '(?:is|was|were|am|been|get|got)(?: \\S+)? paid(?! (?:for|on|out) )',
  'is .*expensive(?= $)',
  'how much(?! was ) .*(?:buy|bought|purchased?)',
  '(?:do|does) (?!.*(?:most|come to|add up)).*(?:spend|pay|cost|buy)',
  `(?:${WHEN}) (?:is|are|am)(?!.* (?:last|latest|recent) )`,
];

/** These say where or when money was spent, as in "When did Mum last go to the pharmacy?". */
const VISIT_VERBS =
  '(?:go|went|gone|been) to|visit(?:ed)?|(?:trip|visit)s?(?: to)?|get|got|stay(?:ed)?';

interface ExpenseParams {
  measure?: ExpenseMeasure;
  /** Empty or undefined for all categories. */
  categories?: string[];
  excludedCategories?: string[];
  currency?: string;
  /** Tokens that the note must contain. */
  merchant?: string;
  /** Expenses have no time, so "this morning" is answered for the whole day, item by item. */
  hasDayPart?: boolean;
  isUnsupported: boolean;
}

/** Listing categories decrypts every expense in the range, so it spans only `period` and the past year. */
const getCategoryLookupRange = (period: DayRange | undefined, today: Day): DayRange =>
  period ? enclosing(period.from, addDays(today, -365), today) : getAllDaysUntil(today);

function consumeMeasure(scanner: Scanner, hasPeriod: boolean): ExpenseMeasure | undefined {
  // A total over all dates would read as a yes to "Did I pay the rent?".
  const asksWhenPaid = scanner.startsWith(hasPeriod ? WHEN : `${WHEN}|did|has|have`);
  const measure = scanner.consumeFirstOf(MEASURES) ?? (asksWhenPaid ? 'Latest' : undefined);
  if (measure === 'By category')
    scanner.consumeAll('which|most|biggest|highest|totals?|down|areas?|(?<=(?:go|went|gone) )to');
  if (measure === 'Latest' || measure === 'Largest' || measure === 'Smallest')
    scanner.consumeAll(
      `${WHEN}|which|in (?:one|a single) go|at once|(?<=(?:on|for) )one(?= ${EXPENSE_NOUN} )`,
    );
  if (measure === 'Count' || measure === 'Itemized') scanner.consumeAll('totals?');
  if (measure && measure !== 'Count') scanner.consumeAll('how much');
  return measure;
}

function consumeKeyword(scanner: Scanner): TopicMatch<ExpenseParams>['keyword'] {
  const hasIdiom = scanner.contains(ASKS_HOW_MUCH_MONEY) && scanner.consumeAll(SPENDING_IDIOMS);
  const hasWeakKeyword = scanner.consumeAll(WEAK_KEYWORDS) || hasIdiom;
  if (scanner.consumeAll(STRONG_KEYWORDS)) return 'strong';
  return hasWeakKeyword || scanner.contains(PRICE_ADJECTIVES) ? 'weak' : undefined;
}

/** Whether a question that names a category but has no keyword can only be about its expenses. */
function isCategoryQuestion(scanner: Scanner, measure?: ExpenseMeasure, period?: DayRange) {
  // "How much coffee did I have?" asks for a quantity.
  if (measure === 'Total')
    return !scanner.contains(
      'how much (?:is|are)(?!.* (?:total|bill) )|how much .*(?:did|do|does|have|has|had)(?!.* (?:come to|add up|total) )',
    );
  if (measure ?? scanner.contains('bill|tab|log|logged')) return true;
  return period !== undefined && !scanner.contains('did|do|does|have|has|had|how|like');
}

const normalizeName = (name: string) => name.normalize().toLowerCase();

export const expensesTopic: Topic<ExpenseParams> = {
  alternativeParams: ['categories', 'excludedCategories'],

  async parse(scanner, { space, profileId, period, today, isFollowUp, isFallback }) {
    const hasKeyword = scanner.contains(`${STRONG_KEYWORDS}|${WEAK_KEYWORDS}`);
    if (!hasKeyword && !isFollowUp && !isFallback)
      return { keyword: undefined, params: { isUnsupported: true } };

    const lookupRange = getCategoryLookupRange(period, today);
    const totals = await expenseTotals(space, profileId, lookupRange);
    const knownNames = [
      ...new Set(totals.flatMap((total) => total.categories.map(({ category }) => category))),
    ];
    const { included: categories, excluded } = consumeCategories(scanner, knownNames);
    if (!categories) return { keyword: 'weak', params: { isUnsupported: true } };
    const currency = consumeCurrency(
      scanner,
      totals.map((total) => total.currency),
    );
    const measure = consumeMeasure(scanner, period !== undefined);
    const merchant = await consumeMerchant(scanner, () =>
      expensesIn(space, profileId, lookupRange),
    );
    const hasDayPart = isSingleDay(period) && scanner.consumeAll('morning|afternoon|evening|night');
    const isImplied =
      (categories.length > 0 ||
        (scanner.contains('totals?|how much|categor(?:y|ies)') && period !== undefined)) &&
      isCategoryQuestion(scanner, measure, period);
    const keyword = consumeKeyword(scanner) ?? (isFallback && isImplied ? 'weak' : undefined);

    const isForAllCategories = scanner.consumeAll(
      'overall|altogether|everything|all (?:told|in all|together)',
    );
    if (categories.length > 0) scanner.consumeAll(`tab|just|only|alone|${VISIT_VERBS}`);
    if (categories.length > 0 && scanner.contains('it costs? .*to')) scanner.consumeAll('it|to');
    if (scanner.contains(`${EXPENSE_NOUN}s?`))
      scanner.consumeAll(`make|made|single|individual|separate|one off|(?!bills)${EXPENSE_NOUN}s?`);
    scanner.consumeAll(
      'what|where(?= .*(?:at|stand|standing) )|how(?= is | are | was | has | does )|go|goes|went|gone|going|all|anything|something|stuff|much|combined|together|(?:look |looking |looked )?like|looking|look|list|(?:after|including|net of|less|minus) (?:the |any )?refunds?|net|towards?(?! $)|worth|at(?! $)|up to(?= $)',
    );
    if (scanner.contains('how expensive')) scanner.consume('how');
    // "Except rent, food" may exclude both.
    const hasMixedFilters = categories.length > 0 && excluded.length > 0;

    return {
      keyword,
      knownNames,
      params: {
        measure: hasDayPart && (measure ?? 'Total') === 'Total' ? 'Itemized' : measure,
        hasDayPart,
        merchant,
        currency,
        categories: isForAllCategories ? categories : undefinedIfEmpty(categories),
        excludedCategories: isForAllCategories ? excluded : undefinedIfEmpty(excluded),
        isUnsupported: hasMixedFilters || UNSUPPORTED.some(scanner.contains),
      },
    };
  },

  isSupported: ({ measure, categories = [], isUnsupported }, { period, today }) =>
    !isUnsupported &&
    hasStarted(period, today) &&
    !(measure === 'By category' && categories.length > 0),

  async run(
    { measure = 'Total', categories = [], excludedCategories = [], currency, merchant, hasDayPart },
    context,
  ) {
    const { space, profileId, period, today } = context;
    const includesCategory = (names: string[], { category }: Expense) =>
      names.map(normalizeName).includes(normalizeName(category));
    const expenses = (await expensesIn(space, profileId, period ?? getAllDaysUntil(today))).filter(
      (expense) =>
        (categories.length > 0
          ? includesCategory(categories, expense)
          : !includesCategory(excludedCategories, expense)) &&
        (!currency || expense.currency === currency) &&
        (!merchant || createScanner(expense.note).contains(merchant)),
    );
    const exclusionLabel = undefinedIfEmpty(excludedCategories.map((name) => `Except ${name}`));
    const figure =
      currency && expenses.length === 0
        ? { headline: `Nothing paid in ${currency}`, details: ['Currencies are never converted.'] }
        : getExpenseFigure(expenses, measure, context);
    return {
      ...figure,
      labels: [
        'Expenses',
        measure,
        (undefinedIfEmpty(categories) ?? exclusionLabel)?.join(' and '),
        currency && `Paid in ${currency}`,
        merchant && `With “${merchant}” in the note`,
        hasDayPart ? 'The whole day' : undefined,
      ],
      period,
    };
  },
};
