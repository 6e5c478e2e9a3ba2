import { useEffect, useState } from 'react';
import type { Permission, PermissionStatus } from '../device/system';
import { useDevice } from './phone';

/** A permission's status, read again whenever the owner may have changed it in the system's settings. */
export function usePermission(permission: Permission) {
  const { permissions, lifecycle } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const read = () =>
      void permissions.status(permission).then(setStatus, () => setStatus('denied'));
    read();
    return lifecycle.onChange(read);
  }, [permissions, lifecycle, permission]);

  /** Shows the system's question, or its settings once it will not ask again. */
  async function request(): Promise<boolean> {
    if ((await permissions.status(permission)) === 'denied')
      await permissions.openSettings(permission);
    const answer = await permissions.request(permission);
    setStatus(answer);
    return answer === 'granted';
  }

  return { status, request };
}
