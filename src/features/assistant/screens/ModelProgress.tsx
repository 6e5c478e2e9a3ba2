import { formatSize } from '../../../base/format';
import { useAppNavigation } from '../../../shell/routes';
import { Card, Column, ProgressBar, Row, Text, Touchable } from '../../../ui';
import type { ModelState } from '../model/state';
import { useModelState } from './useAssistant';

export const OFFLINE_TITLE = 'Connect to download once';

const PROGRESS_TITLES: Partial<Record<ModelState['status'], string>> = {
  waiting: 'Waiting for Wi-Fi',
  downloading: 'Downloading the model',
  paused: 'Paused',
  checking: 'Checking the file',
  importing: 'Importing the model',
};

export const getProgressTitle = ({ status, connection }: ModelState): string | undefined =>
  status === 'waiting' && connection === 'none' ? OFFLINE_TITLE : PROGRESS_TITLES[status];

export function ModelProgress({ title }: { title: string }) {
  const { bytesDone, bytesTotal } = useModelState();
  return (
    <Column gap="sm">
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted" figures>
          {formatSize(bytesDone)} of {formatSize(bytesTotal)}
        </Text>
      </Row>
      <ProgressBar label={title} share={bytesDone / bytesTotal} />
    </Column>
  );
}

/** Shows on Home that the app is using the network, or will as soon as it can. */
export function DownloadNotice() {
  const navigation = useAppNavigation();
  const { status } = useModelState();
  const title = status === 'waiting' ? 'The model’s download is waiting' : PROGRESS_TITLES[status];
  if (!title || status === 'paused') return null;
  return (
    <Touchable aria-label={title} onPress={() => navigation.navigate('Assistant')}>
      <Card>
        <ModelProgress title={title} />
      </Card>
    </Touchable>
  );
}
