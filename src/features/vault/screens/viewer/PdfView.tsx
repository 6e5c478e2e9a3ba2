import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { VaultItem } from '../..';
import type { PdfEvents, PdfPage } from '../../../../engines/pdf-messages';
import { useBlobAddress } from '../../../../shell/blobs';
import { EnginePage } from '../../../../shell/EnginePage';
import { useSession } from '../../../../shell/session';
import {
  Button,
  Column,
  IconButton,
  radius,
  Row,
  spacing,
  Text,
  TextField,
  useAttempt,
  useTheme,
} from '../../../../ui';
import { vaultFailure } from '../../failures';

const ZOOM_STEP = 1.5;

function PasswordForm({ open }: { open: (password: string) => Promise<void> }) {
  const { color } = useTheme();
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState<string>();
  const submit = () => open(password).then(() => setTried(password));
  return (
    <Column
      gap="lg"
      padding="xl"
      style={[StyleSheet.absoluteFill, { backgroundColor: color.background }]}
    >
      <Text variant="strong">This PDF needs a password</Text>
      <TextField
        label="PDF password"
        secureTextEntry
        autoCapitalize="none"
        value={password}
        onChangeText={setPassword}
        onSubmit={submit}
        error={tried === password ? 'That password is wrong.' : null}
      />
      <Button label="Open" onPress={submit} />
    </Column>
  );
}

interface PdfViewProps {
  item: VaultItem;
  onFailure: (error: unknown) => void;
  onSwipe: (step: number) => void;
}

export function PdfView({ item, onFailure, onSwipe }: PdfViewProps) {
  const { color } = useTheme();
  const { touch } = useSession();
  const attempt = useAttempt();
  const url = useBlobAddress(item.blobId, item.mime, onFailure);
  const [connection, setConnection] = useState<{ page: PdfPage }>();
  const [needsPassword, setNeedsPassword] = useState(false);
  const [pageLabel, setPageLabel] = useState<string>();
  // `EnginePage` keeps the `events` that it connected with, but `onSwipe` changes with the folder.
  const latestOnSwipe = useRef(onSwipe);
  useEffect(() => {
    latestOnSwipe.current = onSwipe;
  });
  if (!url) return null;

  const open = async (page: PdfPage, password: string) => {
    const opening = await page.open(url, password);
    setNeedsPassword(opening === 'needsPassword');
    if (opening === 'unreadable') onFailure(vaultFailure('cannotShow'));
  };

  return (
    <Column grow>
      <EnginePage<PdfPage, PdfEvents>
        name="pdf"
        label={item.name}
        events={{
          touched: touch,
          swiped: (step) => latestOnSwipe.current(step),
          pageChanged: (page, pages) => setPageLabel(`Page ${page} of ${pages}`),
        }}
        onConnect={(connected) => {
          setConnection(connected);
          attempt(() => open(connected.page, ''));
        }}
        onCrash={() => onFailure(vaultFailure('cannotShow'))}
      />
      {connection && pageLabel !== undefined && (
        <Row
          style={[styles.controls, { backgroundColor: color.surface, borderColor: color.border }]}
        >
          <IconButton
            label="Zoom out"
            icon={ZoomOut}
            onPress={() => connection.page.zoomBy(1 / ZOOM_STEP)}
          />
          <Text variant="label" figures>
            {pageLabel}
          </Text>
          <IconButton
            label="Zoom in"
            icon={ZoomIn}
            onPress={() => connection.page.zoomBy(ZOOM_STEP)}
          />
        </Row>
      )}
      {connection && needsPassword && (
        <PasswordForm open={(password) => open(connection.page, password)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
