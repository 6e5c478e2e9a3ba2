import { partition } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { clearMe, findContact, getSortName, listGroups, ME, reachesThem } from '..';
import { useLeaveWhen } from '../../../shell/leaving';
import { useLive } from '../../../shell/live';
import { useCopy } from '../../../shell/phone';
import { useAppNavigation, type ScreenProps } from '../../../shell/routes';
import { useRevealed, useSpace } from '../../../shell/session';
import type { ContactField } from '../../../storage/schema/contacts';
import {
  BarButton,
  Column,
  IconButton,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
  useDialogs,
} from '../../../ui';
import { Avatar } from './Avatar';
import { ChannelButtons } from './ChannelButtons';
import { FieldRow } from './FieldRow';
import { useContactActions } from './useContactActions';

function FieldSection({ fields, note }: { fields: ContactField[]; note?: string }) {
  if (fields.length === 0) return null;
  return (
    <Section note={note}>
      {fields.map((field, index) => (
        <FieldRow key={index} field={field} />
      ))}
    </Section>
  );
}

function ContactFooter({ id }: { id: string }) {
  const space = useSpace();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const { exportVcard, trashContacts } = useContactActions();

  async function deleteMeCard() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete your own card?',
      message: 'This cannot be undone.',
      action: 'Delete card',
      destructive: true,
    });
    if (isConfirmed) await clearMe(space);
  }

  return (
    <Row>
      <BarButton
        label="Edit"
        icon={Pencil}
        onPress={() => navigation.navigate('EditContact', { id })}
      />
      <BarButton label="Export" icon={Download} onPress={() => exportVcard([id])} />
      <BarButton
        label="Delete"
        icon={Trash}
        tone="danger"
        onPress={id === ME ? deleteMeCard : () => trashContacts([id])}
      />
    </Row>
  );
}

export function ContactScreen({ route }: ScreenProps<'Contact'>) {
  const { id } = route.params;
  const copyText = useCopy();
  const groups = useLive(listGroups) ?? [];
  const contact = useLive(findContact, id, useRevealed());
  const title = id === ME ? 'Me' : 'Contact';
  useLeaveWhen(contact === null);
  if (!contact) return <Screen title={title} />;
  const [channelFields, otherFields] = partition(contact.fields, reachesThem);
  const groupNames = groups
    .filter((group) => contact.groupIds.includes(group.id))
    .map(({ name }) => name);

  return (
    <Screen title={title} footer={<ContactFooter id={id} />}>
      <Column gap="sm" style={{ alignItems: 'center' }}>
        <Avatar name={getSortName(contact)} blobId={contact.faceBlobId} size={104} />
        <Text role="heading" variant="heading" centered style={{ alignSelf: 'stretch' }}>
          {contact.name}
        </Text>
        {groupNames.length > 0 && (
          <Text variant="small" tone="muted" centered>
            {groupNames.join(' · ')}
          </Text>
        )}
      </Column>
      {channelFields.length > 0 && <ChannelButtons fields={channelFields} />}
      <FieldSection
        fields={channelFields}
        note="Calls and messages go through other apps, which keep their own history."
      />
      <FieldSection fields={otherFields} />
      {contact.notes !== '' && (
        <Section title="Notes">
          <ListRow
            title={contact.notes}
            actions={
              <IconButton
                label="Copy notes"
                icon={Copy}
                tone="muted"
                onPress={() => copyText(contact.notes)}
              />
            }
          />
        </Section>
      )}
    </Screen>
  );
}
