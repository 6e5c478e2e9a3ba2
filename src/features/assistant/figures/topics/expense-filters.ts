import type { Expense } from '../../../insights';
import { toNounPattern } from '../inflections';
import { CONSUMED, createScanner, toNamePattern, type Scanner } from '../scanner';

const CURRENCY_PATTERNS: Partial<Record<string, string>> = {
  EUR: 'eur|euros?|€',
  GBP: 'gbp|pounds|sterling|quid|£',
  USD: 'usd|(?:us )?dollars|\\$',
  JPY: 'jpy|yen',
  INR: 'inr|rupees',
  CHF: 'chf|francs',
};

/** The expense form suggests no "Food" category, so "food" falls back to these. */
const FOOD_CATEGORY = /^(groceries|eating out|restaurants?|takeaways?)$/i;

/** A category also answers to the other names of its group, unless the owner has used them too. */
const CATEGORY_SYNONYMS = [
  'gifts?|presents?',
  'pharmacy|chemists?|drug ?store',
  '(?:eat|eating|ate|eaten|dine|dined|dining|meals?|dinners?) out|dining|restaurants?',
  'grocery|groceries|supermarkets?',
  'transport|getting around',
  'hotels?|accommodation',
  'petrol|fuel',
];

function toCategoryPattern(name: string, knownCategories: string[]): string {
  const isInGroup = (group: string, category: string) =>
    new RegExp(`^(?:${group})$`, 'i').test(category);
  const isOnlyMember = (group: string) =>
    knownCategories.every((category) => isInGroup(group, category) === (category === name));
  const patterns = [toNamePattern(name, toNounPattern), ...CATEGORY_SYNONYMS.filter(isOnlyMember)];
  if (FOOD_CATEGORY.test(name) && !knownCategories.some((category) => isInGroup('food', category)))
    patterns.push('food');
  // In "my food bill", "bill" means the total, and must not match a category named Bills.
  return `(?!bill )(?:(?:at|under) (?:the )?|that |those )?(?:${patterns.join('|')})(?: category| shopping| shop)?`;
}

export function consumeCategories(scanner: Scanner, knownCategories: string[]) {
  const toPattern = (name: string) => toCategoryPattern(name, knownCategories);
  const exclusion = `(?:excluding|except|apart from|aside from|other than|besides|without|ignoring|minus|but|not (?:counting|including))(?: for| on| the| ${CONSUMED})*`;
  return {
    excluded: scanner.consumeName(knownCategories, (name) => `${exclusion} ${toPattern(name)}`),
    included: scanner.consumeNameList(knownCategories, toPattern),
  };
}

export const consumeCurrency = (scanner: Scanner, currencies: string[]) =>
  currencies.find((code) =>
    scanner.consume(`(?:how many )?(?:${CURRENCY_PATTERNS[code] ?? `in ${toNamePattern(code)}`})`),
  );

/**
 * Consumes "at Boots" and returns "boots" if the note of an expense starts with that name. A match
 * elsewhere in a note is not enough: "at night" does not ask for "Late night taxi".
 */
export async function consumeMerchant(scanner: Scanner, listExpenses: () => Promise<Expense[]>) {
  const word = '(?!(?:in|on|for|during|over|the) )[a-z0-9]+';
  const pattern = `at (?:the )?(${word}(?: ${word})?)`;
  const merchant = scanner.peek(pattern)?.[1];
  if (!merchant) return undefined;
  const notes = new Set((await listExpenses()).map(({ note }) => note));
  if (![...notes].some((note) => createScanner(note).startsWith(merchant))) return undefined;
  scanner.consume(pattern);
  return merchant;
}
