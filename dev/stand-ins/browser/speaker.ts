import { noop } from 'es-toolkit';
import { SECOND } from '../../../src/base/calendar';
import type { Speaker } from '../../../src/device/speaker';

export const speaker: Speaker = {
  async openPlayback(url, listener) {
    const audio = new Audio(url);
    await new Promise((resolve, reject) => {
      audio.onloadedmetadata = resolve;
      audio.onerror = () =>
        reject(new Error(`Audio failed to load: ${audio.error?.message ?? ''}`));
    });

    const controller = new AbortController();
    const options = { signal: controller.signal };
    const emitStatus = () =>
      listener.onStatus({ isPlaying: !audio.paused, positionMs: audio.currentTime * SECOND });
    for (const type of ['play', 'pause', 'timeupdate'])
      audio.addEventListener(type, emitStatus, options);
    audio.addEventListener('ended', listener.onEnd, options);
    audio.addEventListener('error', listener.onError, options);

    return {
      // `play` rejects when `pause` interrupts it. Playback errors arrive as `error` events.
      play: () => void audio.play().catch(noop),
      pause: () => audio.pause(),
      seek(positionMs) {
        audio.currentTime = positionMs / SECOND;
        return Promise.resolve();
      },
      setRate(rate) {
        audio.playbackRate = rate;
      },
      close() {
        controller.abort();
        audio.removeAttribute('src');
        audio.load();
      },
    };
  },
};
