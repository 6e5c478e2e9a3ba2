import { createContext, use, useLayoutEffect, type Dispatch, type SetStateAction } from 'react';

/** Provides the setter of a count of the descendants that are still loading. */
export const PendingLoadsContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the calling component in the nearest `PendingLoadsContext` while `isLoading` is true. */
export function useReportLoading(isLoading: boolean): void {
  const setPendingCount = use(PendingLoadsContext);
  useLayoutEffect(() => {
    if (!isLoading || !setPendingCount) return;
    setPendingCount((count) => count + 1);
    return () => setPendingCount((count) => count - 1);
  }, [isLoading, setPendingCount]);
}
