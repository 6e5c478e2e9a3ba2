import { useEffect } from 'react';
import { followSpace, noteUnlock } from '..';
import { useDevice } from '../../../shell/phone';
import { useSession } from '../../../shell/session';
import { useAttempt } from '../../../ui';

export function AlarmKeeper() {
  const device = useDevice();
  const session = useSession();
  const attempt = useAttempt();
  useEffect(() => {
    // If this fails, more is listed as new than is. That is no reason to greet an unlock with an error.
    noteUnlock(session.space).catch(() => undefined);
    return followSpace(device, session, attempt);
  }, [device, session, attempt]);
  return null;
}
