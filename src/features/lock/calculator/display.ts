import { Decimal, type Term } from './arithmetic';
import { DIGITS, type Calculator } from './keys';

/** With an exponent beside them, fewer digits fit. */
const SHORT_DIGITS = 8;
const SMALLEST_PLAIN_EXPONENT = -6;

function rounded(value: string): string {
  const number = Decimal(value).prec(DIGITS);
  const plain = number.e < DIGITS && number.e >= SMALLEST_PLAIN_EXPONENT;
  return plain ? number.toFixed() : number.prec(SHORT_DIGITS).toExponential().replace('+', '');
}

function written(number: string, decimalSeparator: string): string {
  const thousands = decimalSeparator === '.' ? ',' : '\u00a0';
  return number
    .replace('.', decimalSeparator)
    .replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, thousands))
    .replaceAll('-', '−');
}

/** The display's two lines: the sum so far, and the number. */
export function readDisplay(
  { terms, value, stage, answered }: Calculator,
  decimalSeparator: string,
): { sum: string; number: string } {
  const finished = (number: string) => written(rounded(number), decimalSeparator);
  const spelled = (term: Term) => `${finished(term.value)} ${term.operator}`;
  const parts = answered
    ? [...answered.terms.map(spelled), finished(answered.last)]
    : terms.map(spelled);
  const sum = parts.join(' ');
  if (value === null) return { sum, number: 'Error' };
  return { sum, number: stage === 'typing' ? written(value, decimalSeparator) : finished(value) };
}
