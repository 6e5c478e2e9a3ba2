import { sumBy } from 'es-toolkit';
import type { Job } from '../../session/jobs';

/** One phase of a job: its label, and the range of the progress bar (0 to 1) that it covers. */
interface Phase {
  label: string;
  start: number;
  end: number;
}

/** Returns a callback that takes each processed byte count of `blobs`, and advances `phase`. */
export function createProgressReporter(
  job: Job,
  blobs: { size: number }[],
  { label, start, end }: Phase,
): (byteCount: number) => void {
  const totalBytes = sumBy(blobs, (blob) => blob.size) || 1;
  let processedBytes = 0;
  job.progress(start, label);
  return (byteCount) => {
    processedBytes += byteCount;
    job.progress(start + ((end - start) * processedBytes) / totalBytes, label);
  };
}
