import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import {
  Button,
  Center,
  CheckRow,
  IconBadge,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../../../ui';

export interface StartProps {
  onContinue: () => void;
  onRestore: () => void;
}

export function Welcome({ onContinue, onRestore }: StartProps) {
  const [adult, setAdult] = useState(false);
  return (
    <Screen
      footer={
        <>
          <Section>
            <CheckRow title="I am 18 or older" value={adult} onChange={setAdult} />
          </Section>
          <Button label="Continue" disabled={!adult} onPress={onContinue} />
          <Button kind="plain" label="Restore a backup" disabled={!adult} onPress={onRestore} />
        </>
      }
    >
      <Center gap="lg" padding="lg">
        <IconBadge glyph={ShieldCheck} size={72} />
        <Text role="heading" variant="title" centered>
          Yours alone
        </Text>
        <Text tone="muted" centered>
          A private place for files, notes, contacts and health records.
        </Text>
      </Center>
      <Section>
        <ListRow icon={CloudOff} title="Stays on this phone" detail="No account and no cloud." />
        <ListRow
          icon={KeyRound}
          title="Encrypted"
          detail="It takes this phone and your PIN to open."
        />
        <ListRow icon={EyeOff} title="Unwatched" detail="No ads, analytics or crash reports." />
      </Section>
    </Screen>
  );
}
