import type { UriScheme } from '..';
import type { ContactField } from '../../../storage/schema/contacts';
import { BarButton, Card, Row, useDialogs } from '../../../ui';
import { CHANNELS, useOpenChannel } from './channels';

function ChannelButton({ scheme, fields }: { scheme: UriScheme; fields: ContactField[] }) {
  const dialogs = useDialogs();
  const openChannel = useOpenChannel();
  const { label, icon, fieldType } = CHANNELS[scheme];
  const commands = fields
    .filter((field) => field.type === fieldType)
    .map((field) => ({
      label: field.value,
      detail: field.label,
      onPress: () => openChannel(scheme, field.value),
    }));
  return (
    <BarButton
      label={label}
      icon={icon}
      tone="accent"
      disabled={commands.length === 0}
      onPress={() => (commands.length > 1 ? dialogs.menu(label, commands) : commands[0]?.onPress())}
    />
  );
}

/** Call, message and e-mail buttons. Each asks for the recipient if `fields` has more than one. */
export function ChannelButtons({ fields }: { fields: ContactField[] }) {
  return (
    <Card padding="sm">
      <Row>
        <ChannelButton scheme="tel" fields={fields} />
        <ChannelButton scheme="sms" fields={fields} />
        <ChannelButton scheme="mailto" fields={fields} />
      </Row>
    </Card>
  );
}
