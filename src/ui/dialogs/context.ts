import { useCallback, type ReactNode } from 'react';
import { sentenceFor, wasStopped } from '../../base/failure';
import { requiredContext } from '../context';

export interface ToastRequest {
  message: string;
  failed?: boolean;
  undo?: () => unknown;
}

export interface Overlays {
  /** Shows a `Sheet`. Resolves to what it is closed with, or to null when it is dismissed. */
  open: <Result>(
    render: (close: (result: Result | null) => void) => ReactNode,
  ) => Promise<Result | null>;
  toast: (message: string, options?: Omit<ToastRequest, 'message'>) => void;
}

export const [OverlaysContext, useOverlays] = requiredContext<Overlays>('A dialog');

/** Runs work that no control started, and shows its failure. */
export function useAttempt(): (work: () => unknown) => void {
  const { toast } = useOverlays();
  return useCallback(
    (work) => {
      new Promise((resolve) => resolve(work())).catch((error: unknown) => {
        if (!wasStopped(error)) toast(sentenceFor(error), { failed: true });
      });
    },
    [toast],
  );
}
