/** Calls `callback` when `signal` aborts, or immediately if it is already aborted. */
export function runOnAbort(signal: AbortSignal, callback: () => void): void {
  if (signal.aborted) callback();
  else signal.addEventListener('abort', () => callback());
}
