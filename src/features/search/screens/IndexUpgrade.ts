import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useSpace } from '../../../shell/session';
import { eraseLegacyTokens } from '../../../storage/search';

/** Mounted from unlock to lock. */
export function IndexUpgrade() {
  const space = useSpace();
  useEffect(() => {
    // After a failure, such as a full disk, the next unlock retries.
    eraseLegacyTokens(space).catch(noop);
  }, [space]);
  return null;
}
