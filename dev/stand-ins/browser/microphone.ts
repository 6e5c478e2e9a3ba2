import type { StoreApi } from 'zustand';
import type { Microphone } from '../../../src/device/microphone';
import type { PhoneState } from '../simulation';

const PCM_WORKLET_URL = `data:text/javascript,${encodeURIComponent(`
  registerProcessor('pcm', class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      for (const sample of channel) this.samples.push(Math.max(-1, Math.min(1, sample)) * 32767);
      if (this.samples.length >= sampleRate / 10)
        this.port.postMessage(Int16Array.from(this.samples.splice(0)).buffer);
      return true;
    }
  })`)}`;

function createTestTone(context: AudioContext): AudioNode {
  const oscillator = new OscillatorNode(context, { frequency: 330 });
  oscillator.start();
  return oscillator.connect(new GainNode(context, { gain: 0.1 }));
}

/** Captures the computer's microphone, or a test tone if `getUserMedia` rejects. */
export const createMicrophone = (phoneState: StoreApi<PhoneState>): Microphone => ({
  async startCapture(sampleRate, onBuffer) {
    const permission = phoneState.getState().permissions.microphone;
    if (permission !== 'granted') throw new Error(`The microphone permission is ${permission}`);

    const context = new AudioContext({ sampleRate });
    await context.audioWorklet.addModule(PCM_WORKLET_URL);
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    const source = stream ? context.createMediaStreamSource(stream) : createTestTone(context);
    const worklet = new AudioWorkletNode(context, 'pcm', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    worklet.port.onmessage = ({ data }: MessageEvent<ArrayBuffer>) =>
      onBuffer({ pcm: new Uint8Array(data), sampleRate });
    source.connect(worklet);

    return () => {
      worklet.port.onmessage = null;
      stream?.getTracks().forEach((track) => track.stop());
      void context.close();
    };
  },
});
