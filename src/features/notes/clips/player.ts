import { clamp } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { FileReader } from '../../../device/files';
import type { Playback, Speaker } from '../../../device/speaker';
import type { Session } from '../../../session/session';
import { noteFailure } from '../failures';
import { runOnAbort } from './abort';
import { getDurationMs, type Clip } from './clips';
import { createWavReader, WAV_MIME_TYPE } from './wav';

const PLAYBACK_RATES = [1, 1.5, 2];

interface PlayerState {
  clipId: string | null;
  isPlaying: boolean;
  positionMs: number;
  rate: number;
}

const STOPPED_STATE = { clipId: null, isPlaying: false, positionMs: 0 };

export type Player = ReturnType<typeof createPlayer>;

/** The native player sees only a closed connection, so the cause is taken from the failed read. */
function observeReadErrors(reader: FileReader, onError: (error: unknown) => void): FileReader {
  return {
    ...reader,
    async read(offset, length) {
      try {
        return await reader.read(offset, length);
      } catch (error) {
        onError(error);
        throw error;
      }
    },
  };
}

/** Plays one clip at a time, streamed from the loopback server. */
export function createPlayer(
  speaker: Speaker,
  { space, loopback }: Pick<Session, 'space' | 'loopback'>,
  onError: (error: unknown) => void,
) {
  const state = createStore<PlayerState>(() => ({ ...STOPPED_STATE, rate: 1 }));
  /** Set while a clip is loading or loaded. Aborting it releases the URL and the native player. */
  let controller: AbortController | null = null;
  let playback: Playback | null = null;

  function unloadClip() {
    controller?.abort();
    controller = null;
    playback = null;
    state.setState({ isPlaying: false });
  }

  function stopPlayback() {
    unloadClip();
    state.setState(STOPPED_STATE);
  }

  function selectClip({ id }: Clip) {
    if (state.getState().clipId === id) return;
    stopPlayback();
    state.setState({ clipId: id });
  }

  async function loadClip(clip: Clip) {
    controller = new AbortController();
    const { signal } = controller;
    const isUnloaded = () => signal.aborted;

    function handleError(error: unknown) {
      if (isUnloaded()) return;
      unloadClip();
      onError(error);
    }

    try {
      const reader = observeReadErrors(createWavReader(space, clip), handleError);
      const { url, revoke } = await loopback.publish(WAV_MIME_TYPE, () => Promise.resolve(reader));
      runOnAbort(signal, revoke);
      const newPlayback = await speaker.openPlayback(url, {
        onStatus(status) {
          // Until the initial seek completes, the native player reports itself as paused.
          if (playback) state.setState(status);
        },
        onEnd: stopPlayback,
        onError: () => handleError(noteFailure('playbackFailed')),
      });
      runOnAbort(signal, newPlayback.close);
      if (isUnloaded()) return;
      await newPlayback.seek(state.getState().positionMs);
      if (isUnloaded()) return;

      playback = newPlayback;
      playback.setRate(state.getState().rate);
      if (state.getState().isPlaying) playback.play();
    } catch {
      handleError(noteFailure('playbackFailed'));
    }
  }

  return {
    state,
    /** Releases the native player, and keeps the selected clip and its position. */
    unloadClip,
    stop: stopPlayback,
    play(clip: Clip): void {
      selectClip(clip);
      state.setState({ isPlaying: true });
      if (controller) playback?.play();
      else void loadClip(clip);
    },
    pause(): void {
      state.setState({ isPlaying: false });
      playback?.pause();
    },
    async seek(clip: Clip, targetMs: number): Promise<void> {
      selectClip(clip);
      const positionMs = clamp(targetMs, 0, getDurationMs(clip));
      state.setState({ positionMs });
      await playback?.seek(positionMs);
    },
    cycleRate(): void {
      const rate = PLAYBACK_RATES.find((candidate) => candidate > state.getState().rate) ?? 1;
      state.setState({ rate });
      playback?.setRate(rate);
    },
  };
}
