import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { I18nManager, StyleSheet, View } from 'react-native';
import { movePage, type ScanPage } from '../..';
import { useAppNavigation } from '../../../../shell/routes';
import { useSpace } from '../../../../shell/session';
import {
  IconButton,
  radius,
  Row,
  spacing,
  Text,
  TOUCH_SIZE,
  Touchable,
  useDialogs,
  useTheme,
} from '../../../../ui';
import { BlobImage } from './BlobImage';

export function PageCard({ page, pages }: { page: ScanPage; pages: ScanPage[] }) {
  const { color } = useTheme();
  const space = useSpace();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const index = pages.indexOf(page);
  const pageNumber = index + 1;
  const moveToPage = (target?: ScanPage | null) => target && movePage(space, page.id, target.id);

  const selectPosition = async () =>
    moveToPage(
      await dialogs.choose({
        title: `Move page ${pageNumber} to`,
        options: pages.map((value, optionIndex) => ({
          value,
          label: `Position ${optionIndex + 1}`,
        })),
        selected: page,
      }),
    );

  return (
    <View style={styles.cell}>
      <View style={[styles.card, { backgroundColor: color.surface }]}>
        <Touchable
          aria-label={`Page ${pageNumber}`}
          onPress={() => navigation.navigate('ScanPage', { id: page.id })}
          style={[styles.preview, { backgroundColor: color.fill }]}
        >
          <View style={styles.image}>
            <BlobImage blobId={page.previewId} />
          </View>
        </Touchable>
        <Row>
          <IconButton
            label={`Move page ${pageNumber} earlier`}
            icon={I18nManager.isRTL ? ChevronRight : ChevronLeft}
            disabled={index === 0}
            onPress={() => moveToPage(pages[index - 1])}
          />
          <Touchable
            aria-label={`Move page ${pageNumber}`}
            onPress={selectPosition}
            style={styles.numberButton}
          >
            <Text variant="label" figures centered>
              {pageNumber}
            </Text>
          </Touchable>
          <IconButton
            label={`Move page ${pageNumber} later`}
            icon={I18nManager.isRTL ? ChevronLeft : ChevronRight}
            disabled={pageNumber === pages.length}
            onPress={() => moveToPage(pages[index + 1])}
          />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', padding: spacing.sm },
  card: { borderRadius: radius.lg, overflow: 'hidden' },
  preview: { padding: spacing.md },
  image: { aspectRatio: 3 / 4 },
  numberButton: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
