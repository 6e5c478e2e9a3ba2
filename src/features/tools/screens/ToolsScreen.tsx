import Languages from 'lucide-react-native/icons/languages';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanText from 'lucide-react-native/icons/scan-text';
import { counted } from '../../../base/format';
import type { ScreenProps } from '../../../shell/routes';
import {
  Card,
  Column,
  IconBadge,
  Row,
  Screen,
  Text,
  Touchable,
  type Command,
  type Glyph,
} from '../../../ui';
import { useScanPages } from './useTools';

function ToolCard({
  label,
  icon,
  onPress,
  detail,
  notice,
}: Command & { icon: Glyph; detail: string; notice?: string }) {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row gap="lg">
          <IconBadge glyph={icon} tint="pink" size={56} />
          <Column grow gap="xs">
            <Text variant="strong">{label}</Text>
            <Text variant="small" tone="muted">
              {detail}
            </Text>
            {notice ? (
              <Text variant="label" tone="warning">
                {notice}
              </Text>
            ) : null}
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

export function ToolsScreen({ navigation }: ScreenProps<'Tools'>) {
  const unsavedPageCount = useScanPages()?.length;
  return (
    <Screen title="Tools">
      <Column gap="md">
        <ToolCard
          label="Scanner"
          icon={ScanText}
          detail="Turn paper into a PDF that you can search."
          notice={
            unsavedPageCount ? `${counted(unsavedPageCount, 'page')} not saved yet` : undefined
          }
          onPress={() => navigation.navigate('Scanner')}
        />
        <ToolCard
          label="QR"
          icon={QrCode}
          detail="See what a code says before you open it, or make your own."
          onPress={() => navigation.navigate('Qr')}
        />
        <ToolCard
          label="Translate"
          icon={Languages}
          detail="Translate text with no connection."
          onPress={() => navigation.navigate('Translate')}
        />
      </Column>
      <Text variant="small" tone="muted" centered>
        All three run on this phone. Nothing is sent anywhere.
      </Text>
    </Screen>
  );
}
