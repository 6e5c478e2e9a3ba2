import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet } from 'react-native';
import { canOpenLink } from '../..';
import { useCopy, useDevice } from '../../../../shell/phone';
import { IconButton, radius, Row, spacing, Text, useDialogs, useTheme } from '../../../../ui';
import { noteFailure } from '../../failures';

/** Displays the `href` of the link at the caret. Tapping a link in the editor never opens it. */
export function LinkBar({ href, onRemove }: { href: string; onRemove: () => void }) {
  const { color } = useTheme();
  const { links } = useDevice();
  const dialogs = useDialogs();
  const copyText = useCopy();

  async function openLink() {
    const isConfirmed = await dialogs.confirm({
      title: 'Open in another app?',
      message: `${href}\n\nThat app may go online, and may keep a history.`,
      action: 'Open',
    });
    if (isConfirmed && !(await links.open(href))) throw noteFailure('noLinkHandler');
  }

  return (
    <Row style={[styles.bar, { backgroundColor: color.surface }]}>
      <Text variant="small" tone="accent" numberOfLines={1} style={styles.href}>
        {href}
      </Text>
      {canOpenLink(href) && <IconButton label="Open link" icon={ExternalLink} onPress={openLink} />}
      <IconButton label="Copy link" icon={Copy} onPress={() => copyText(href)} />
      <IconButton label="Remove link" icon={Unlink} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.sm,
    marginTop: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radius.lg,
  },
  href: { flex: 1 },
});
