import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../device/media';
import { clock } from './clock';
import { createFrameGrabber } from './frames';

/** A camera's first frames are dark, until auto-exposure converges. */
const EXPOSURE_DELAY_MS = 600;

/** `setTimeout` would leave the camera on if the intruder left the app during the capture. */
const waitForExposure = () =>
  new Promise<void>((resolve) => clock.after(EXPOSURE_DELAY_MS, resolve));

export const camera: Camera = {
  async captureUnseen() {
    // On iOS, opening the camera would ask the intruder for the permission.
    if (VisionCamera.cameraPermissionStatus !== 'authorized')
      throw new Error('No camera permission');
    const { output, subscribe, grabFrame } = createFrameGrabber();
    const session = await VisionCamera.createCameraSession(false);
    const unsubscribe = subscribe();
    try {
      const outputs = [{ output, mirrorMode: 'off' as const }];
      await session.configure([{ input: 'front', outputs, constraints: [] }]);
      await session.start();
      await grabFrame();
      await waitForExposure();
      return await grabFrame();
    } finally {
      await session.stop();
      await session.configure([]);
      unsubscribe();
    }
  },
};
