import { AudioModule } from 'expo-audio';
import type { Microphone } from '../device/microphone';

/** Uses expo-audio's `AudioStream`, because its `AudioRecorder` writes an unencrypted file. */
export const microphone: Microphone = {
  async startCapture(sampleRate, onBuffer) {
    const stream = new AudioModule.AudioStream({ sampleRate, channels: 1, encoding: 'int16' });
    const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
      onBuffer({ pcm: new Uint8Array(buffer.data), sampleRate: buffer.sampleRate }),
    );

    function stopCapture() {
      subscription.remove();
      stream.stop();
      stream.release();
    }

    try {
      await stream.start();
      return stopCapture;
    } catch (error) {
      stopCapture();
      throw error;
    }
  },
};
