import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useStore } from 'zustand';
import { deleteClip, getDurationMs, type Clip, type Player } from '../..';
import { useFormats } from '../../../../shell/phone';
import { useSpace } from '../../../../shell/session';
import { Column, IconButton, Row, Text, useDialogs } from '../../../../ui';
import { formatDuration } from './format-duration';
import { PlaybackControls } from './PlaybackControls';
import { SeekBar } from './SeekBar';

interface ClipRowProps {
  clip: Clip;
  /** One-based. */
  clipNumber: number;
  player: Player;
}

export function ClipRow({ clip, clipNumber, player }: ClipRowProps) {
  const space = useSpace();
  const formats = useFormats();
  const dialogs = useDialogs();
  const playback = useStore(player.state, (state) => (state.clipId === clip.id ? state : null));
  const isPlaying = playback?.isPlaying ?? false;
  const clipName = `clip ${clipNumber}`;

  async function confirmDelete() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${clipName}?`,
      message: 'This cannot be undone.',
      action: 'Delete forever',
      destructive: true,
    });
    if (!isConfirmed) return;
    if (playback) player.stop();
    await deleteClip(space, clip.id);
  }

  return (
    <Column padding="xs">
      {/* The list grows upward, so a seek bar above the buttons does not move them. */}
      {playback && (
        <SeekBar
          label={`Position in ${clipName}`}
          positionMs={playback.positionMs}
          durationMs={getDurationMs(clip)}
          onSeek={(positionMs) => player.seek(clip, positionMs)}
        />
      )}
      <Row>
        <IconButton
          label={`${isPlaying ? 'Pause' : 'Play'} ${clipName}`}
          icon={isPlaying ? Pause : Play}
          tone="accent"
          onPress={isPlaying ? player.pause : () => player.play(clip)}
        />
        <Column grow>
          <Text variant="label" numberOfLines={1}>
            Clip {clipNumber}
          </Text>
          {!playback && (
            <Text variant="caption" tone="muted" figures>
              {formatDuration(getDurationMs(clip))} · {formats.instant(clip.createdAt)}
            </Text>
          )}
        </Column>
        {playback && (
          <PlaybackControls
            rate={playback.rate}
            onSkip={(offsetMs) => player.seek(clip, playback.positionMs + offsetMs)}
            onCycleRate={player.cycleRate}
          />
        )}
        <IconButton
          label={`Delete ${clipName}`}
          icon={Trash}
          tone="muted"
          onPress={confirmDelete}
        />
      </Row>
    </Column>
  );
}
