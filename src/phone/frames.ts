import { CommonResolutions, HybridFrameConverter, VisionCamera } from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { SECOND } from '../base/calendar';
import type { Bytes } from '../device/bytes';
import type { Unsubscribe } from '../device/system';
import { clock } from './clock';

const JPEG_QUALITY = 85;
const FRAME_TIMEOUT_MS = 5 * SECOND;

/** A camera output that encodes single video frames as JPEG. Unlike a photo, a frame is silent. */
export function createFrameGrabber() {
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.HD_4_3,
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
    allowDeferredStart: false,
    dropFramesWhileBusy: true,
  });
  const cameraThread = provider.createRuntimeForThread(output.thread);
  const isFrameRequested = createSynchronizable(false);
  const pendingCallbacks: ((jpeg: Bytes) => void)[] = [];

  function deliverFrame(jpeg: ArrayBuffer) {
    for (const callback of pendingCallbacks.splice(0)) callback(new Uint8Array(jpeg));
  }

  /** Receives the camera's frames. `grabFrame` times out without a subscription. */
  function subscribe(): Unsubscribe {
    cameraThread.setOnFrameCallback(output, (frame) => {
      'worklet';
      try {
        if (!isFrameRequested.getDirty()) return;
        const image = HybridFrameConverter.convertFrameToImage(frame);
        const { buffer } = image.toEncodedImageData('jpg', JPEG_QUALITY);
        image.dispose();
        isFrameRequested.setBlocking(false);
        scheduleOnRN(deliverFrame, buffer);
      } finally {
        // The camera stalls until the frame's buffer is released.
        frame.dispose();
      }
    });
    return () => cameraThread.setOnFrameCallback(output, undefined);
  }

  const grabFrame = () =>
    new Promise<Bytes>((resolve, reject) => {
      const cancelTimeout = clock.after(FRAME_TIMEOUT_MS, () =>
        reject(new Error(`The camera delivered no frame within ${FRAME_TIMEOUT_MS} ms`)),
      );
      pendingCallbacks.push((jpeg) => {
        cancelTimeout();
        resolve(jpeg);
      });
      isFrameRequested.setBlocking(true);
    });

  return { output, subscribe, grabFrame };
}
