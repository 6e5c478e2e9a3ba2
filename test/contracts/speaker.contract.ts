import { concatBytes, sourceOf } from '../../src/base/bytes';
import type { Device } from '../../src/device';
import type { Bytes } from '../../src/device/bytes';
import { buildWavHeader, WAV_MIME_TYPE } from '../../src/features/notes/clips/wav';
import { createLoopback } from '../../src/http/loopback';
import { defineContract, type TestContext } from './contract';
import { waitUntil, assertRejects, assertEqual } from './assertions';

type Ports = Pick<Device, 'speaker' | 'assets' | 'cipher' | 'clock' | 'sockets'>;

/** Returns 60 seconds of silence. */
function createWavFile(): Bytes {
  const format = { sampleRate: 8000, size: 60 * 8000 * 2 };
  return concatBytes([buildWavHeader(format), new Uint8Array(format.size)]);
}

/** Serves `file` on the loopback server and opens it. `status` accumulates the playback events. */
async function openFile(ports: Ports, context: TestContext, file = createWavFile()) {
  const loopback = createLoopback(ports);
  context.addCleanup(loopback.close);
  const { url } = await loopback.publish(WAV_MIME_TYPE, () => Promise.resolve(sourceOf(file)));
  const status = { isPlaying: false, positionMs: 0, hasEnded: false, hasFailed: false };
  const playback = await ports.speaker.openPlayback(url, {
    onStatus: (update) => Object.assign(status, update),
    onEnd: () => Object.assign(status, { hasEnded: true }),
    onError: () => Object.assign(status, { hasFailed: true }),
  });
  context.addCleanup(playback.close);
  return { playback, status };
}

export default defineContract('Speaker', ['speaker', 'assets', 'cipher', 'clock', 'sockets'], {
  async 'reports play and pause'(ports, context) {
    const { playback, status } = await openFile(ports, context);
    playback.play();
    await waitUntil(() => status.isPlaying && status.positionMs > 0, 'positionMs advances');
    playback.pause();
    await waitUntil(() => !status.isPlaying, 'isPlaying is false');
  },

  async 'seeks to within 50 ms'(ports, context) {
    const { playback, status } = await openFile(ports, context);
    await playback.seek(42_500);
    await waitUntil(() => Math.abs(status.positionMs - 42_500) < 50, 'positionMs is 42500');
  },

  async 'reports the end of the audio'(ports, context) {
    const { playback, status } = await openFile(ports, context);
    await playback.seek(59_500);
    playback.setRate(2);
    playback.play();
    await waitUntil(() => status.hasEnded, 'onEnd is called');
    assertEqual(status.hasFailed, false);
  },

  async 'rejects a file that is not audio'(ports, context) {
    await assertRejects(openFile(ports, context, new Uint8Array(1000)), 'openPlayback rejects');
  },
});
