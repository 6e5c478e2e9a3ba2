/** What Setup and Settings both offer, in the same words. */
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { usePermission } from '../../../shell/permission';
import { useDevice } from '../../../shell/phone';
import { Banner, Section, SwitchRow } from '../../../ui';

export const PIN_ADVICE =
  '4 to 12 digits; longer is safer. A forgotten PIN is final: nobody can reset it.';

export const DURESS = {
  row: {
    icon: VenetianMask,
    title: 'Duress PIN',
    detail: 'A second PIN that opens a decoy',
  },
  advice: 'It must differ from your PIN. Unlock with it later to fill the decoy.',
  note:
    'The decoy starts empty, and an unused one looks unused. Only the reminders of the PIN that you used last go off. ' +
    'It stops a person holding the phone, not a forensic lab.',
};

interface ChoiceProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function DisguiseChoice(choice: ChoiceProps) {
  const limit = useDevice().launcher.canChangeLabel
    ? 'The phone’s settings still show the app’s name, size and permissions.'
    : 'iOS changes the icon but not the name, and its settings still show the app’s size and permissions.';
  return (
    <Section
      note={`Reminders still appear, no intruder photo is taken, and many wrong entries bring a silent wait of up to 15 minutes. ${limit}`}
    >
      <SwitchRow
        icon={Calculator}
        title="Calculator disguise"
        detail="To get in, type your PIN and then ="
        {...choice}
      />
    </Section>
  );
}

/** `onChange` resolves to whether the change was made. */
export function CaptureChoice({
  value,
  onChange,
}: {
  value: boolean;
  onChange: (value: boolean) => boolean | Promise<boolean>;
}) {
  const { status, request } = usePermission('camera');

  async function change(on: boolean) {
    if ((await onChange(on)) && on && status !== 'denied') await request();
  }

  return (
    <>
      <Section note="Three wrong PINs in a row are always logged; this adds a photo from the front camera. The phone shows its camera light, and in some countries plays a sound.">
        <SwitchRow
          icon={Camera}
          title="Intruder capture"
          detail="A photo after three wrong PINs"
          value={value}
          onChange={change}
        />
      </Section>
      {value && status && status !== 'granted' && (
        <Banner
          kind="warning"
          message="The camera is not allowed, so no photo can be taken."
          action={{
            label: status === 'denied' ? 'Open settings' : 'Allow camera',
            onPress: request,
          }}
        />
      )}
    </>
  );
}
