import type { Job } from '../../session/jobs';

/** One phase of a job: its label, and the range of the progress bar (0 to 1) that it covers. */
interface Phase {
  label: string;
  start: number;
  end: number;
}

export const EXPORT_PHASES = {
  records: { label: 'Writing', start: 0, end: 0.1 },
  blobs: { label: 'Writing', start: 0.1, end: 0.6 },
  verify: { label: 'Reading it back', start: 0.6, end: 1 },
} satisfies Record<string, Phase>;

export const RESTORE_PHASES = {
  scan: { label: 'Checking', start: 0, end: 0.05 },
  stage: { label: 'Checking', start: 0.05, end: 0.1 },
  copy: { label: 'Files', start: 0.1, end: 0.7 },
  merge: { label: 'Records', start: 0.7, end: 0.85 },
  index: { label: 'Search', start: 0.85, end: 1 },
} satisfies Record<string, Phase>;

/** Starts `phase`, and returns a callback that advances it by an amount out of `totalAmount`. */
export function startPhase(
  job: Job,
  { label, start, end }: Phase,
  totalAmount: number,
): (amount: number) => void {
  let processedAmount = 0;
  job.progress(start, label);
  return (amount) => {
    processedAmount += amount;
    job.progress(start + ((end - start) * processedAmount) / (totalAmount || 1), label);
  };
}
