/** What happens when a space has just been opened. */
import { useEffect, useState } from 'react';
import { collectIntruders, duressPinStatus } from '..';
import { useLoaded } from '../../../shell/loading';
import { useDevice } from '../../../shell/phone';
import { useAppNavigation } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { Banner } from '../../../ui';
import { LockActor } from './lock-actor';
import { usePinChanges } from './settings/usePinChanges';

/** Says nothing, whatever it finds: the intruder may be the one who is watching this unlock. */
export function IntruderCollector() {
  const device = useDevice();
  const space = useSpace();
  useEffect(() => void collectIntruders(device, space).catch(() => undefined), [device, space]);
  return null;
}

function useRestoreAfterSetup() {
  const actor = LockActor.useActorRef();
  const restoring = LockActor.useSelector((state) => state.context.restoring);
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!restoring) return;
    actor.send({ type: 'restoreShown' });
    navigation.navigate('Restore');
  }, [actor, navigation, restoring]);
}

/** On Home: goes on to the restore that Setup promised, and warns of a duress PIN that would fail. */
export function UnfinishedSetup() {
  const device = useDevice();
  const space = useSpace();
  const { editDuressPin } = usePinChanges();
  const [edits, setEdits] = useState(0);
  const { value: status } = useLoaded(String(edits), () => duressPinStatus(device, space.key));
  const navigation = useAppNavigation();
  const broken = status === 'broken';
  useRestoreAfterSetup();

  // It can be mended from Settings too.
  useEffect(() => {
    if (broken) return navigation.addListener('focus', () => setEdits((count) => count + 1));
  }, [navigation, broken]);

  async function mend() {
    await editDuressPin();
    setEdits((count) => count + 1);
  }

  if (!broken) return null;
  return (
    <Banner
      kind="warning"
      title="Your duress PIN does not work"
      message="A change to it was cut short, or the phone has lost its key."
      action={{ label: 'Set it again', onPress: mend }}
    />
  );
}
