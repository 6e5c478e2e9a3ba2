import { tokenize } from './tokens';

/** Replaces consumed tokens, so that their neighbours cannot match as one phrase. */
export const CONSUMED = '\ufffc';

/** Builds the pattern for a name that the owner chose. `toWordPattern` adds each word's inflections. */
export function toNamePattern(name: string, toWordPattern = (word: string) => word): string {
  const words = tokenize(name).filter((token) => /[\p{L}\p{N}]/u.test(token));
  const neverMatches = '(?!)';
  return words.map((word) => `(?:${toWordPattern(word)})`).join(' ') || neverMatches;
}

export type Scanner = ReturnType<typeof createScanner>;

/**
 * Consumes the tokens of `question` as rules recognize them. A `pattern` is the source of a regular
 * expression over whole, space-separated tokens.
 */
export function createScanner(question: string) {
  const original = ` ${tokenize(question).join(' ')} `;
  let remaining = original;

  const compile = (pattern: string, flags?: string) =>
    new RegExp(`(?<= )(?:${pattern})(?= )`, flags);

  function consume(pattern: string): RegExpExecArray | null {
    const regExp = compile(pattern);
    const match = regExp.exec(remaining);
    if (match) remaining = remaining.replace(regExp, CONSUMED);
    return match;
  }

  function consumeAll(pattern: string): boolean {
    const before = remaining;
    remaining = remaining.replace(compile(pattern, 'g'), CONSUMED);
    return remaining !== before;
  }

  /** Consumes the longest match among `names`, and returns every name that matches that text. */
  function consumeName(names: string[], toPattern: (name: string) => string): string[] {
    const matches = names.flatMap((name) => {
      const pattern = toPattern(name);
      const text = compile(pattern).exec(remaining)?.[0];
      return text ? { name, pattern, text } : [];
    });
    const [longest] = matches.sort((a, b) => b.text.length - a.text.length);
    if (longest) consume(longest.pattern);
    return matches.filter(({ text }) => text === longest?.text).map(({ name }) => name);
  }

  /** Consumes "a", "a and b" or "a, b and c". Returns null for names with no "and", as in "hotel food". */
  function consumeNameList(names: string[], toPattern: (name: string) => string): string[] | null {
    const groups: string[][] = [];
    let group = consumeName(names, toPattern);
    while (group.length > 0) {
      groups.push(group);
      group = consumeName(names, toPattern);
    }
    const conjunction = `(?<=${CONSUMED} )(?:and|plus)(?: on)?(?= ${CONSUMED})`;
    return groups.length <= 1 || consumeAll(conjunction) ? [...new Set(groups.flat())] : null;
  }

  return {
    /** `contains` and `startsWith` test the whole question, consumed tokens included. */
    contains: (pattern: string) => compile(pattern).test(original),
    startsWith: (pattern: string) => new RegExp(`^ (?:${pattern}) `).test(original),
    /** Matches the unconsumed tokens without consuming any. */
    peek: (pattern: string) => compile(pattern).exec(remaining),
    consume,
    consumeAll,
    /** Consumes the first of `patterns` that matches, and returns its key. The others stay. */
    consumeFirstOf: <Key extends string>(patterns: Record<Key, string>) =>
      (Object.keys(patterns) as Key[]).find((key) => consumeAll(patterns[key])),
    consumeName,
    consumeNameList,
    getRemainingTokens: (): string[] =>
      remaining.split(' ').filter((token) => token !== '' && token !== CONSUMED),
  };
}
