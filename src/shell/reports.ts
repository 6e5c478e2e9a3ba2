import { sentenceFor } from '../base/failure';
import { listed } from '../base/format';

/** One line for each thing that failed in a batch: its name, then why. */
export const failureLines = (failed: { name: string; error: unknown }[]): string =>
  listed(failed.map(({ name, error }) => `${name}: ${sentenceFor(error)}`));
