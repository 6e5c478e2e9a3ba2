import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { StyleSheet } from 'react-native';
import type { VideoProps } from '../../device/views';

/** Full screen is a window of its own, which allows screenshots and would outlive a lock. */
const NO_FULL_SCREEN = { enable: false };

function keepOnThisPhone(player: VideoPlayer) {
  player.allowsExternalPlayback = false;
}

export function Video({ url, label, onPlayingChange, onError }: VideoProps) {
  const player = useVideoPlayer(
    { uri: url, useCaching: false, contentType: 'progressive' },
    keepOnThisPhone,
  );
  useEventListener(player, 'playingChange', ({ isPlaying }) => onPlayingChange(isPlaying));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <VideoView
      player={player}
      aria-label={label}
      fullscreenOptions={NO_FULL_SCREEN}
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface would stay visible when the app hides itself.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
