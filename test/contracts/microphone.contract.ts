import { delay, uniq } from 'es-toolkit';
import type { Device } from '../../src/device';
import type { PcmBuffer } from '../../src/device/microphone';
import { defineContract } from './contract';
import { waitUntil, assertTrue, assertEqual } from './assertions';

const hasSignal = ({ pcm }: PcmBuffer) => pcm.some((byte) => byte !== 0);

/** Captures until three buffers have arrived and one is not silent. Late buffers still reach the array. */
async function captureBuffers({
  microphone,
  permissions,
}: Pick<Device, 'microphone' | 'permissions'>) {
  assertEqual(await permissions.request('microphone'), 'granted');
  const buffers: PcmBuffer[] = [];
  const stopCapture = await microphone.startCapture(16_000, (buffer) => buffers.push(buffer));
  try {
    await waitUntil(
      () => buffers.length >= 3 && buffers.some(hasSignal),
      'onBuffer receives audio',
    );
  } finally {
    stopCapture();
  }
  return buffers;
}

export default defineContract('Microphone', ['microphone', 'permissions'], {
  async 'emits whole 16-bit samples at a constant sample rate'(ports, context) {
    await context.promptTester('Keep talking after you continue.');
    const buffers = await captureBuffers(ports);
    const sampleRates = uniq(buffers.map((buffer) => buffer.sampleRate));
    context.logMessage(`${sampleRates.join()} Hz`);
    assertEqual(sampleRates.length, 1);
    assertTrue(
      buffers.every(({ pcm }) => pcm.length % 2 === 0),
      'every pcm.length is even',
    );
  },

  async 'emits no buffer after it is stopped'(ports) {
    const buffers = await captureBuffers(ports);
    const bufferCount = buffers.length;
    await delay(250);
    assertEqual(buffers.length, bufferCount);
  },
});
