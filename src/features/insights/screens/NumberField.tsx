import type { ComponentProps } from 'react';
import { useDevice } from '../../../shell/phone';
import { TextField } from '../../../ui';
import type { Decimal } from '../decimal';
import { readNumber } from '../numbers';

const ASSUMED = {
  decimal: ' (the mark is read as a decimal point)',
  thousands: ' (the mark is read as separating thousands)',
};

type Props = ComponentProps<typeof TextField> & {
  value: string;
  /** Writes the number with its unit. */
  write: (value: Decimal) => string;
};

/** Shows, before anything is saved, what the typed number was understood as. */
export function NumberField({ write, ...field }: Props) {
  const typed = readNumber(field.value, useDevice().locale);
  const doubt = typed?.assumed ? ASSUMED[typed.assumed] : '';
  return (
    <TextField
      inputMode="decimal"
      {...field}
      help={typed ? `Will be saved as ${write(typed.value)}${doubt}` : field.help}
      error={
        field.error && typed && doubt
          ? `${field.error} This is ${write(typed.value)}${doubt}.`
          : field.error
      }
    />
  );
}
