import { changeProtections, type Protections } from '../..';
import { useDevice } from '../../../../shell/phone';
import { useServices } from '../../../../shell/services';
import { useSession } from '../../../../shell/session';
import { ListRow, Screen, Section } from '../../../../ui';
import { LockActor } from '../lock-actor';
import { CaptureChoice, DisguiseChoice, DURESS } from '../protection-choices';
import { usePinChanges } from './usePinChanges';

export function ProtectionScreen() {
  const device = useDevice();
  const { jobs } = useSession();
  const { confirmPin } = useServices();
  const actor = LockActor.useActorRef();
  const { disguise, capture } = LockActor.useSelector((state) => state.context.install);
  const { editDuressPin } = usePinChanges();

  const turn = (setting: keyof Protections, name: string) => async (on: boolean) => {
    if (!(await confirmPin(`To turn ${name} ${on ? 'on' : 'off'}.`))) return false;
    const protections = await jobs.run(null, () => changeProtections(device, { [setting]: on }));
    actor.send({ type: 'protected', protections });
    return true;
  };

  return (
    <Screen title="Extra protection">
      <Section note={DURESS.note}>
        <ListRow {...DURESS.row} onPress={editDuressPin} />
      </Section>
      <DisguiseChoice value={disguise} onChange={turn('disguise', 'the disguise')} />
      <CaptureChoice value={capture} onChange={turn('capture', 'intruder capture')} />
    </Screen>
  );
}
