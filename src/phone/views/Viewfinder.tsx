import { useEffect, useImperativeHandle, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../device/views';
import { createFrameGrabber } from '../frames';
import { lifecycle } from '../system';

export function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const photos = usePhotoOutput({ containerFormat: 'jpeg' });
  const [frameGrabber] = useState(createFrameGrabber);
  const appState = useSyncExternalStore(lifecycle.onChange, lifecycle.state);

  useEffect(() => frameGrabber.subscribe(), [frameGrabber]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await photos.capturePhoto({ enableShutterSound: false }, {});
      try {
        // On Android this is the camera's own memory, which it takes back below.
        return new Uint8Array(await photo.getFileDataAsync()).slice();
      } finally {
        photo.dispose();
      }
    },
    grabFrame: frameGrabber.grabFrame,
  }));

  return (
    <Camera
      // On Android the library would keep the camera running behind another app.
      isActive={appState !== 'background'}
      device={facing}
      outputs={[photos, frameGrabber.output]}
      resizeMode="contain"
      // Android's faster surface would ignore its parent's corners and opacity.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
