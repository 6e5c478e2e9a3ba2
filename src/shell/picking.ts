import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '../device/pickers';
import { releaseAll, type Pick } from '../session/picks';
import { useAttempt } from '../ui';
import { usePicks } from './phone';
import { useSession } from './session';

/**
 * Declares a kind of pick that must not be lost to a lock. A screen starts one with `useSend`, and
 * the feature's resident component takes it with `useReceive`, now or after the next unlock.
 */
export function definePick<Details = void>(name: string) {
  return {
    useSend() {
      const picks = usePicks();
      const { space } = useSession();
      return async (picking: Promise<PickedFile[]>, details: Details): Promise<void> => {
        const files = await picking;
        if (files.length > 0) picks.deliver(`${space.id}/${name}`, { files, details });
      };
    },
    /** For a pick that is no file, such as a folder. */
    useSendDetails() {
      const picks = usePicks();
      const { space } = useSession();
      return (details: Details): void =>
        picks.deliver(`${space.id}/${name}`, { files: [], details });
    },
    useReceive(take: (files: PickedFile[], details: Details) => Promise<void>) {
      const picks = usePicks();
      const session = useSession();
      const attempt = useAttempt();
      const receive = useEffectEvent(({ files, details }: Pick) =>
        attempt(async () => {
          // A sheet that `take` waits on is never answered after a lock.
          const stop = session.beforeClose(() => releaseAll(files));
          await take(files, details as Details).finally(() => releaseAll(files).then(stop));
        }),
      );
      useEffect(() => {
        const stop = picks.receive(`${session.space.id}/${name}`, (pick) => receive(pick));
        // The tree goes a moment after the lock. A pick in between must wait too.
        session.beforeClose(stop);
        return stop;
      }, [picks, session]);
    },
  };
}
