import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../session/session';
import { requiredContext } from '../ui';

export const [SessionContext, useSession] = requiredContext<Session>('The session');

export const useSpace = () => useSession().space;

/** Whether hidden folders are shown. */
export const useRevealed = (): boolean => useStore(useSession().revealed);

/** While `active`, the screen stays awake and the app does not count as idle. */
export function useBusy(active: boolean): void {
  const { jobs } = useSession();
  useEffect(() => (active ? jobs.hold() : undefined), [jobs, active]);
}
