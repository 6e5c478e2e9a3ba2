import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ScannedCode, WebLink } from '../../../../engines/tool-messages';
import { useDevice } from '../../../../shell/phone';
import { Banner, BarButton, Card, Column, Row, Text, useDialogs } from '../../../../ui';
import { useTextActions } from '../useTextActions';

export function CodeCard({ text, link }: ScannedCode) {
  const { links } = useDevice();
  const dialogs = useDialogs();
  const actions = useTextActions(link ? `QR code for ${link.host}` : 'QR code', text);

  async function openLink({ host, url }: WebLink) {
    const isConfirmed = await dialogs.confirm({
      title: 'Open this link?',
      message: `It opens in your browser, outside this app. ${host} will see your internet address.`,
      action: 'Open',
    });
    if (isConfirmed && !(await links.open(url)))
      dialogs.toast('No app on this phone opens links.', { failed: true });
  }

  return (
    <Card>
      <Column gap="xs" aria-live="polite">
        <Text variant="label" tone="muted">
          {link ? 'A link to' : 'Text'}
        </Text>
        {link && (
          <Text role="heading" variant="heading">
            {link.host}
          </Text>
        )}
        <Text tone={link ? 'muted' : 'text'}>{text}</Text>
      </Column>
      {link?.host.includes('xn--') && (
        <Banner
          kind="warning"
          message="This address has letters outside A to Z, which can imitate another site’s name."
        />
      )}
      <Row>
        {actions.map((action) => (
          <BarButton key={action.label} {...action} />
        ))}
        {link && <BarButton label="Open link" icon={ExternalLink} onPress={() => openLink(link)} />}
      </Row>
    </Card>
  );
}
