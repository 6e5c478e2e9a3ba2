import { delay } from 'es-toolkit';
import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../device/media';
import { createFrames } from './frames';

/** A camera's first frames are dark, until it has found its exposure. */
const SETTLING_MS = 600;

export const camera: Camera = {
  async captureUnseen() {
    // On iOS, opening the camera would ask the intruder for the permission.
    if (VisionCamera.cameraPermissionStatus !== 'authorized')
      throw new Error('No camera permission');
    const frames = createFrames();
    const session = await VisionCamera.createCameraSession(false);
    const stopWatching = frames.watch();
    try {
      const outputs = [{ output: frames.output, mirrorMode: 'off' as const }];
      await session.configure([{ input: 'front', outputs, constraints: [] }]);
      await session.start();
      await frames.next();
      await delay(SETTLING_MS);
      return await frames.next();
    } finally {
      await session.stop();
      await session.configure([]);
      stopWatching();
    }
  },
};
