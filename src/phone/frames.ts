import { withTimeout } from 'es-toolkit';
import { CommonResolutions, HybridFrameConverter, VisionCamera } from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { SECOND } from '../base/calendar';
import type { Bytes } from '../device/bytes';

const JPEG_QUALITY = 85;
const PATIENCE_MS = 5 * SECOND;

/** A camera output that gives single frames of its video as JPEG. Unlike a photo, a frame is silent. */
export function createFrames() {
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
  const wanted = createSynchronizable(false);
  const waiting: ((jpeg: Bytes) => void)[] = [];

  function deliver(jpeg: ArrayBuffer) {
    for (const resolve of waiting.splice(0)) resolve(new Uint8Array(jpeg));
  }

  return {
    output,
    /** Takes frames from the camera until the returned function is called. */
    watch(): () => void {
      cameraThread.setOnFrameCallback(output, (frame) => {
        'worklet';
        try {
          if (!wanted.getDirty()) return;
          const image = HybridFrameConverter.convertFrameToImage(frame);
          const { buffer } = image.toEncodedImageData('jpg', JPEG_QUALITY);
          image.dispose();
          wanted.setBlocking(false);
          scheduleOnRN(deliver, buffer);
        } finally {
          // The camera stalls until it has its buffer back.
          frame.dispose();
        }
      });
      return () => cameraThread.setOnFrameCallback(output, undefined);
    },
    next(): Promise<Bytes> {
      wanted.setBlocking(true);
      return withTimeout(() => new Promise((resolve) => waiting.push(resolve)), PATIENCE_MS);
    },
  };
}
