import { useDevice } from './phone';
import { useSession } from './session';

/** What the vault's rules need to add a file or to export one. */
export function useVault() {
  const { space, loopback } = useSession();
  return { space, loopback, images: useDevice().images };
}
