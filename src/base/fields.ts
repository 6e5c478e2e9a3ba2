import { Failure } from './failure';

/** For each field of a draft that breaks a rule, the sentence to show beside it. */
export type FieldErrors<Draft> = Partial<Record<keyof Draft, string>>;

/** Stops a save whose draft breaks a rule. */
export function requireValid(errors: Partial<Record<string, string>>): void {
  const sentence = Object.values(errors).find(Boolean);
  if (sentence) throw new Failure('invalid', sentence);
}
