import Big from 'big.js';

export type Operator = '+' | '−' | '×' | '÷';

/** A number, and the operator that follows it. */
export interface Term {
  value: string;
  operator: Operator;
}

/** Twice what is shown, so that rounding stays out of sight. */
const PRECISION = 24;
const MAX_EXPONENT = 99;

export const Decimal = Big();
Decimal.DP = MAX_EXPONENT + PRECISION;

export const multiplies = (operator: Operator): boolean => operator === '×' || operator === '÷';

function sum(left: Big, right: Big): Big {
  const total = left.plus(right);
  // What is left of 1 ÷ 3 × 3 − 1 is only the rounding.
  return total.e < left.e - PRECISION + 4 ? Decimal(0) : total;
}

const OPERATIONS: Record<Operator, (left: Big, right: Big) => Big> = {
  '+': sum,
  '−': (left, right) => sum(left, right.neg()),
  '×': (left, right) => left.times(right),
  '÷': (left, right) => left.div(right),
};

/** Null stands for an error: a division by zero, or a result that is too large. */
export function apply(
  left: string | null,
  operator: Operator,
  right: string | null,
): string | null {
  if (left === null || right === null || (operator === '÷' && Decimal(right).eq(0))) return null;
  const result = OPERATIONS[operator](Decimal(left), Decimal(right)).prec(PRECISION);
  if (result.e > MAX_EXPONENT) return null;
  return result.e < -MAX_EXPONENT ? '0' : result.toString();
}

/** Works out `terms` followed by `last`, products first. `product` is the one that ends at `last`. */
export function evaluate(terms: Term[], last: string) {
  const valueAt = (index: number) => terms[index]?.value ?? last;
  let total: string | null = '0';
  let sign: Operator = '+';
  let product: string | null = valueAt(0);
  for (const [index, { operator }] of terms.entries()) {
    if (multiplies(operator)) {
      product = apply(product, operator, valueAt(index + 1));
    } else {
      total = apply(total, sign, product);
      sign = operator;
      product = valueAt(index + 1);
    }
  }
  return { total: apply(total, sign, product), product };
}
