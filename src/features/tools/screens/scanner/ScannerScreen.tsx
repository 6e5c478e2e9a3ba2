import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { FlatList, StyleSheet } from 'react-native';
import { discardScan } from '../..';
import { counted } from '../../../../base/format';
import type { ScreenProps } from '../../../../shell/routes';
import { useSession } from '../../../../shell/session';
import { Button, EmptyState, Row, Screen, spacing, useAttempt, useDialogs } from '../../../../ui';
import { useScanPages } from '../useTools';
import { useAddPagesMenu } from './useAddPages';
import { PageCard } from './PageCard';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { space, revealed } = useSession();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const isFocused = useIsFocused();
  const pages = useScanPages();
  const pageCount = pages?.length ?? 0;
  const addCommand = { label: 'Add pages', icon: Plus, onPress: useAddPagesMenu() };

  // `pages` is stale while the save screen covers this one.
  usePreventRemove(isFocused && pageCount > 0, ({ data }) =>
    attempt(async () => {
      const answer = await dialogs.choose({
        title: `${counted(pageCount, 'page')} not saved yet`,
        message: 'Pages that you keep wait here, encrypted, until you come back.',
        options: [
          { value: 'keep', label: 'Keep for later' },
          { value: 'discard', label: 'Discard', destructive: true },
        ],
      });
      if (!answer) return;
      navigation.dispatch(data.action);
      if (answer === 'discard') await discardScan(space, revealed.getState());
    }),
  );

  return (
    <Screen
      title="Scanner"
      scroll={false}
      footer={
        pageCount > 0 && (
          <Row wrap gap="sm">
            <Button grow kind="secondary" {...addCommand} />
            <Button grow label="Save as PDF" onPress={() => navigation.navigate('ScanSave')} />
          </Row>
        )
      }
    >
      {pages && (
        <FlatList
          data={pages}
          numColumns={2}
          windowSize={5}
          renderItem={({ item }) => <PageCard page={item} pages={pages} />}
          contentContainerStyle={styles.grid}
          ListEmptyComponent={
            <EmptyState
              icon={ScanText}
              tint="pink"
              title="No pages yet"
              message="Lay the paper on a darker surface. Edges and shadows are taken care of."
              action={addCommand}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flexGrow: 1, paddingHorizontal: spacing.sm } });
