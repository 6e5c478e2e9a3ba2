import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Power from 'lucide-react-native/icons/power';
import { useState } from 'react';
import {
  Button,
  Center,
  IconBadge,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
  useAnnouncement,
} from '../../../../ui';
import { LockActor } from '../lock-actor';
import type { StartProps } from './Welcome';

export function KeyLost({ onContinue, onRestore }: StartProps) {
  const actor = LockActor.useActorRef();
  const busy = LockActor.useSelector((state) => state.hasTag('busy'));
  const [looked, setLooked] = useState(false);
  const retryError = looked && !busy ? 'The key is still missing.' : null;
  useAnnouncement(retryError);

  function lookAgain() {
    setLooked(true);
    actor.send({ type: 'lookAgain' });
  }

  return (
    <Screen
      footer={
        <>
          <Text variant="small" tone="danger" centered>
            {retryError}
          </Text>
          <Button label="Restore a backup" onPress={onRestore} />
          <Row wrap gap="sm">
            <Button grow kind="secondary" label="Try again" disabled={busy} onPress={lookAgain} />
            <Button grow kind="secondary" label="Start empty" onPress={onContinue} />
          </Row>
        </>
      }
    >
      <Center gap="lg" padding="lg">
        <IconBadge glyph={KeyRound} tint="orange" size={72} />
        <Text role="heading" variant="heading" centered>
          The phone has lost a key
        </Text>
        <Text tone="muted" centered>
          Your encrypted data is still here, but the phone’s key store no longer has its key. No PIN
          can open it without that key.
        </Text>
      </Center>
      <Section>
        <ListRow
          icon={Power}
          title="Restart the phone first"
          detail="A key store that only failed to answer may then find the key."
        />
        <ListRow
          icon={ArchiveRestore}
          title="Otherwise, restore a backup"
          detail="You need the backup file and its passphrase."
        />
        <ListRow
          icon={HardDrive}
          title="Nothing is overwritten"
          detail="The old data keeps its room until you reinstall the app."
        />
      </Section>
    </Screen>
  );
}
