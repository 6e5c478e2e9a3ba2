import type { PickedFolder } from '../../../device/pickers';
import { definePick } from '../../../shell/picking';
import { useSession } from '../../../shell/session';

type BackupRoute = 'Backup' | 'Restore';

export const DirectoryPick = definePick<PickedFolder>('backup-directory');
export const FilePick = definePick('backup-file');
/** Carries the route that a pending pick belongs to. The Home card receives it and navigates there. */
export const RoutePick = definePick<BackupRoute>('backup-route');

/** Returns a callback for when a picker closes. If the app locked meanwhile, unlock reopens `route`. */
export function useReopenAfterLock(route: BackupRoute): () => void {
  const session = useSession();
  const sendRoute = RoutePick.useSendDetails();
  return () => {
    if (!session.isOpen()) sendRoute(route);
  };
}
