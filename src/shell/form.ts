import { useState } from 'react';
import type { FieldErrors } from '../base/fields';
import { useFormValues } from './form-drafts';
import { useLeaveGuard } from './leaving';

/**
 * The state of a form that fills a screen. `check` is the feature's own rule for a draft, the same
 * one that its save enforces. Errors show from the first try to save, and then follow the typing.
 */
export function useForm<Draft extends object>(
  initial: Draft,
  check: (draft: Draft) => FieldErrors<Draft>,
) {
  const { values: draft, setValues, isDirty } = useFormValues(initial);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const leave = useLeaveGuard(isDirty);
  const errors: FieldErrors<Draft> = wasSubmitted ? check(draft) : {};
  const change = (fields: Partial<Draft>) => setValues((current) => ({ ...current, ...fields }));

  return {
    draft,
    errors,
    change,
    /** Leaves the screen without asking. */
    leave,
    /** The props that tie a `TextField` to one field. */
    text: <Name extends keyof Draft>(name: Name) => ({
      value: draft[name],
      error: errors[name],
      onChangeText: (text: string) => change({ [name]: text } as Partial<Draft>),
    }),
    /** Shows the errors, and says whether there are none. */
    validate(): boolean {
      setWasSubmitted(true);
      return Object.values(check(draft)).every((error) => !error);
    },
  };
}
