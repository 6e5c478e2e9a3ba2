import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { SECOND } from '../base/calendar';
import type { Speaker } from '../device/speaker';

const STATUS_EVENT = 'playbackStatusUpdate';

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener(STATUS_EVENT, ({ error, isLoaded }) => {
      if (error) reject(new Error(error));
      else if (isLoaded) resolve();
    });
  });
}

function releasePlayer(player: AudioPlayer) {
  player.removeAllListeners(STATUS_EVENT);
  player.pause();
  player.remove();
  player.release();
}

export const speaker: Speaker = {
  async openPlayback(url, listener) {
    // A capture leaves the iOS audio session in the `record` category, which mutes playback.
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      allowsRecording: false,
      allowsBackgroundRecording: false,
      shouldPlayInBackground: false,
      shouldRouteThroughEarpiece: false,
    });
    const player = createAudioPlayer(
      { uri: url },
      { updateInterval: 250, preferredForwardBufferDuration: 60, allowsExternalPlayback: false },
    );
    try {
      await waitUntilLoaded(player);
    } catch (error) {
      releasePlayer(player);
      throw error;
    }

    player.addListener(STATUS_EVENT, (status) => {
      if (status.error) return listener.onError();
      if (status.didJustFinish) return listener.onEnd();
      listener.onStatus({
        // On iOS, `status.playing` is false while the player buffers.
        isPlaying: status.timeControlStatus !== 'paused',
        positionMs: status.currentTime * SECOND,
      });
    });
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      // On iOS, both seek tolerances default to infinity.
      seek: (positionMs) => player.seekTo(positionMs / SECOND, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate),
      close: () => releasePlayer(player),
    };
  },
};
