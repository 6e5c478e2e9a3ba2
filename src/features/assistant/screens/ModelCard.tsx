import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { formatSize } from '../../../base/format';
import { Banner, Button, Card, Column, IconBadge, Text } from '../../../ui';
import { useModelActions } from './useModelActions';
import { ModelProgress, OFFLINE_TITLE, getProgressTitle } from './ModelProgress';
import { useAssistant, useModelState } from './useAssistant';

const START_LABELS = { absent: 'Download', paused: 'Resume', failed: 'Retry' };

function ModelControls() {
  const { model } = useAssistant();
  const { status, connection, bytesDone } = useModelState();
  const { startDownload, pickModelFile, deleteModel } = useModelActions();

  switch (status) {
    case 'unusable':
      return (
        <>
          <Button label="Try again" onPress={model.allowReload} />
          <Button kind="danger" label="Delete model" onPress={deleteModel} />
        </>
      );
    case 'importing':
      return <Button kind="secondary" label="Cancel" onPress={model.pause} />;
    case 'absent':
    case 'paused':
    case 'failed':
      return (
        <>
          {model.offer && (
            <Button
              label={START_LABELS[status]}
              icon={Download}
              disabled={connection === 'none'}
              onPress={startDownload}
            />
          )}
          <Button kind="secondary" label="Import a GGUF file" onPress={pickModelFile} />
          {bytesDone > 0 && <Button kind="plain" label="Discard download" onPress={deleteModel} />}
        </>
      );
    default:
      return (
        <>
          <Button kind="secondary" label="Pause" icon={Pause} onPress={model.pause} />
          {status === 'waiting' && connection === 'cellular' && (
            <Button kind="plain" label="Change network" onPress={startDownload} />
          )}
        </>
      );
  }
}

/** Replaces the chat until a usable model is installed. */
export function ModelCard() {
  const { offer } = useAssistant().model;
  const state = useModelState();
  const { status, problem, connection } = state;
  const progressTitle = getProgressTitle(state);
  const isOffline = offer !== null && connection === 'none' && status in START_LABELS;

  return (
    <Card gap="xl" padding="xl">
      <Column gap="md" style={{ alignItems: 'center' }}>
        <IconBadge glyph={Sparkles} tint="purple" size={72} />
        <Text role="heading" variant="heading" centered>
          {status === 'unusable'
            ? 'The model is not working'
            : 'An assistant that stays on your phone'}
        </Text>
        {status !== 'unusable' && (
          <Text tone="muted" centered>
            It summarizes notes, fixes grammar, drafts emails and answers questions about your
            records.{' '}
            {offer
              ? `Its model is one download of ${formatSize(offer.size)}, and then works offline.`
              : 'Import a model to begin.'}
          </Text>
        )}
      </Column>
      {progressTitle && <ModelProgress title={progressTitle} />}
      {isOffline ? (
        <Banner
          kind="warning"
          title={OFFLINE_TITLE}
          message="Or import a model file, which needs no network."
        />
      ) : (
        problem && (
          <Banner
            kind="danger"
            title={status === 'failed' ? 'Download failed' : undefined}
            message={problem}
          />
        )
      )}
      <Column gap="sm">
        <ModelControls />
      </Column>
    </Card>
  );
}
