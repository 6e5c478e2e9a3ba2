import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { deletePage, editPage } from '../..';
import type { ScreenProps } from '../../../../shell/routes';
import {
  BarButton,
  Column,
  radius,
  Row,
  Screen,
  Section,
  spacing,
  SwitchRow,
  useDialogs,
  useTheme,
} from '../../../../ui';
import { useTools } from '../useTools';
import { BlobImage } from './BlobImage';
import { usePage } from './usePage';

export function PageScreen({ route, navigation }: ScreenProps<'ScanPage'>) {
  const { id } = route.params;
  const { color } = useTheme();
  const tools = useTools();
  const dialogs = useDialogs();
  const { page, title } = usePage(id);
  if (!page) return <Screen title="Page" />;

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this page?',
      message: 'You would have to scan it again.',
      action: 'Delete page',
      destructive: true,
    });
    if (isConfirmed) await deletePage(tools.space, id);
  }

  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        <>
          <Section>
            <SwitchRow
              title="Remove shadows"
              value={page.shadowsRemoved}
              onChange={(shadowsRemoved) => editPage(tools, id, () => ({ shadowsRemoved }))}
            />
          </Section>
          <Row>
            <BarButton
              label="Crop"
              icon={Crop}
              onPress={() => navigation.navigate('ScanCrop', { id })}
            />
            <BarButton
              label="Rotate"
              icon={RotateCw}
              onPress={() =>
                editPage(tools, id, ({ quarterTurns }) => ({
                  quarterTurns: (quarterTurns + 1) % 4,
                }))
              }
            />
            <BarButton label="Delete" icon={Trash} tone="danger" onPress={confirmDeletion} />
          </Row>
        </>
      }
    >
      <Column grow padding="lg" style={[styles.preview, { backgroundColor: color.fill }]}>
        <Column grow>
          <BlobImage blobId={page.previewId} label={title} />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { marginHorizontal: spacing.lg, borderRadius: radius.lg },
});
