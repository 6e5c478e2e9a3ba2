import { isPin, PIN_LENGTH } from '../pin';
import { apply, evaluate, multiplies, type Operator, type Term } from './arithmetic';

type Digit = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`;
export type Key = Digit | Operator | '.' | '±' | '%' | '=' | 'C' | '⌫';

/** The display has room for the longest PIN. */
export const DIGITS = PIN_LENGTH.max;

export interface Calculator {
  /** What has been entered before the number on the display. */
  terms: Term[];
  /** The number on the display, or null for an error. */
  value: string | null;
  /** Whether that number is being typed, is a subtotal after an operator, or is finished. */
  stage: 'typing' | 'subtotal' | 'done';
  /** The sum that "=" has just answered. Another "=" repeats its last step. */
  answered: { terms: Term[]; last: string } | null;
  /** The digits pressed since a fresh start, leading zeros included. Null after any other key. */
  digits: string | null;
}

type Working = Calculator & { value: string };

export const CLEARED: Working = {
  terms: [],
  value: '0',
  stage: 'done',
  answered: null,
  digits: '',
};
const FAILED: Calculator = { ...CLEARED, value: null };

function type(state: Working, key: Digit | '.'): Calculator {
  const before = state.stage === 'typing' ? state.value : '0';
  const after = (before + key).replace(/^(-?)0(?=\d)/, '$1');
  const fits = /^-?\d+\.?\d*$/.test(after) && after.replace(/\D/g, '').length <= DIGITS;
  // A number typed over a finished one, with no sum open, is a fresh start too.
  const digits = state.stage === 'done' && state.terms.length === 0 ? '' : state.digits;
  return {
    terms: state.terms,
    value: fits ? after : before,
    stage: 'typing',
    answered: null,
    digits: key === '.' || digits === null || !fits ? null : digits + key,
  };
}

function erase(state: Working): Calculator {
  const term = state.terms.at(-1);
  if (term && state.stage === 'subtotal')
    return { ...state, terms: state.terms.slice(0, -1), value: term.value, stage: 'done' };
  const rest = state.stage === 'typing' ? state.value.slice(0, -1) : '';
  const digits = state.digits?.slice(0, -1) ?? null;
  if (/\d/.test(rest)) return { ...state, value: rest, digits };
  return term || digits ? { ...state, value: '0', stage: 'typing', digits } : CLEARED;
}

function negate(state: Working): Calculator {
  const fresh = state.stage === 'subtotal' || (state.stage === 'done' && state.value === '0');
  const { value, stage } = fresh ? ({ value: '0', stage: 'typing' } as const) : state;
  const negated = value.startsWith('-') ? value.slice(1) : `-${value}`;
  return { terms: state.terms, value: negated, stage, answered: null, digits: null };
}

/** After + or −, a percentage is one of what came before: 200 + 10% is 220. */
function percent({ terms, value }: Working): Calculator {
  const term = terms.at(-1);
  const whole =
    term && !multiplies(term.operator) ? evaluate(terms.slice(0, -1), term.value).total : '1';
  const share = apply(apply(whole, '×', value), '÷', '100');
  return share === null ? FAILED : { ...CLEARED, terms, value: share, digits: null };
}

function chain(state: Working, operator: Operator): Calculator {
  // A second operator takes the place of the first.
  const replaced = state.stage === 'subtotal' ? state.terms.at(-1) : undefined;
  const terms = replaced ? state.terms.slice(0, -1) : state.terms;
  const { value } = replaced ?? state;
  const { total, product } = evaluate(terms, value);
  if (total === null) return FAILED;
  return {
    terms: [...terms, { value, operator }],
    value: multiplies(operator) ? product : total,
    stage: 'subtotal',
    answered: null,
    digits: null,
  };
}

function answer({ terms, value, answered }: Working): Calculator {
  const operator = answered?.terms.at(-1)?.operator;
  const sum =
    answered && operator
      ? { terms: [{ value, operator }], last: answered.last }
      : { terms, last: value };
  const { total } = evaluate(sum.terms, sum.last);
  return { ...CLEARED, value: total, answered: sum.terms.length > 0 ? sum : null };
}

export function press(calculator: Calculator, key: Key): Calculator {
  const state = calculator.value === null ? CLEARED : { ...calculator, value: calculator.value };
  switch (key) {
    case 'C':
      return CLEARED;
    case '⌫':
      return erase(state);
    case '±':
      return negate(state);
    case '%':
      return percent(state);
    case '=':
      return answer(state);
    case '+':
    case '−':
    case '×':
    case '÷':
      return chain(state, key);
    default:
      return type(state, key);
  }
}

/** What "=" would try as a PIN. Sums are never tried, so they cost no guess. */
export const typedPin = ({ digits }: Calculator): string | null =>
  digits !== null && isPin(digits) ? digits : null;
